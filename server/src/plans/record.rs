//! The plan record and its status transitions.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    scheduling::UnscheduledReason,
    tasks::Title,
    types::{LocalDate, LocalTime, RecordId, UtcTimestamp},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum PlanStatus {
    Draft,
    Accepted,
    Discarded,
}

/// Whether generating the draft counted toward the quota, and if not, why.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum DraftOutcome {
    Counted,
    /// No task was placed.
    Empty,
    /// The blocks equal those of the plan that the draft replaces.
    Identical,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlanBlock {
    pub id: RecordId,
    pub task_id: Option<RecordId>,
    /// The title at generation. Readers show the task's current title instead, and hide the block
    /// while the task is deleted.
    pub title: Title,
    pub start: UtcTimestamp,
    pub end: UtcTimestamp,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnscheduledTask {
    pub task_id: RecordId,
    pub reason: UnscheduledReason,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
pub struct Plan {
    pub id: RecordId,
    pub date: LocalDate,
    pub status: PlanStatus,
    pub window_start: LocalTime,
    pub window_end: LocalTime,
    #[sqlx(json)]
    pub blocks: Vec<PlanBlock>,
    /// The first 200 tasks that were not placed: those with a due time, then the others by rank.
    #[sqlx(json)]
    pub unscheduled_tasks: Vec<UnscheduledTask>,
    /// The number of tasks that were not placed, including those beyond `unscheduledTasks`.
    pub unscheduled_count: i32,
    pub outcome: DraftOutcome,
    pub accepted_at: Option<UtcTimestamp>,
    pub created_at: UtcTimestamp,
    pub updated_at: UtcTimestamp,
    /// True for a discarded plan.
    pub deleted: bool,
}

impl Plan {
    pub fn accept(&mut self, now: UtcTimestamp) {
        self.status = PlanStatus::Accepted;
        self.accepted_at = Some(now);
        self.advance_updated_at(now);
    }

    pub fn discard(&mut self, now: UtcTimestamp) {
        self.status = PlanStatus::Discarded;
        self.deleted = true;
        self.unscheduled_tasks.clear();
        self.unscheduled_count = 0;
        self.advance_updated_at(now);
    }

    fn advance_updated_at(&mut self, now: UtcTimestamp) {
        self.updated_at = now.max(self.updated_at.add_millisecond());
    }
}
