//! What a device may change in a plan through sync.

use std::collections::HashSet;

use jiff::{SignedDuration, tz::Offset};

use super::record::{Plan, PlanStatus};
use crate::{
    events::Topic,
    sync::{Collection, Rejection, implement_accessors},
};

/// More than the minutes in the longest day, so it exceeds any generated plan.
const MAX_BLOCK_COUNT: usize = 2000;
/// A device may move a block after changing time zone, so a plan's day runs from its start at
/// UTC+14 to its end at UTC-12.
const EARLIEST_OFFSET: Offset = Offset::constant(14);
const DAY_IN_ANY_TIME_ZONE: SignedDuration = SignedDuration::from_hours(14 + 24 + 12);

impl Collection for Plan {
    const TABLE: &str = "plans";
    const COLUMNS: &[&str] = &[
        "id",
        "date",
        "status",
        "window_start",
        "window_end",
        "blocks",
        "unscheduled_tasks",
        "unscheduled_count",
        "outcome",
        "accepted_at",
        "created_at",
        "updated_at",
        "deleted",
    ];
    const TOPIC: Topic = Topic::Plans;

    implement_accessors!();

    fn merge(incoming: Self, stored: Option<&Self>) -> Result<Self, Rejection> {
        let Some(mut plan) = stored.cloned() else {
            let message = format!(
                "plan ({}) does not exist; POST /plans creates plans",
                incoming.id
            );
            return Err(Rejection::new("not_found", message));
        };
        let is_edit_of_draft =
            incoming.status != PlanStatus::Accepted && incoming.accepted_at.is_none();
        if plan.status == PlanStatus::Discarded
            || (plan.status == PlanStatus::Accepted && is_edit_of_draft)
        {
            return Ok(plan);
        }

        if incoming.deleted || incoming.status == PlanStatus::Discarded {
            plan.discard(incoming.updated_at);
        } else {
            plan.blocks = incoming.blocks;
            plan.updated_at = incoming.updated_at;
            validate_blocks(&plan).map_err(|message| Rejection::new("invalid_record", message))?;
        }
        Ok(plan)
    }
}

fn validate_blocks(plan: &Plan) -> Result<(), String> {
    if plan.blocks.len() > MAX_BLOCK_COUNT {
        return Err(format!(
            "blocks: length ({}) must be at most {MAX_BLOCK_COUNT}",
            plan.blocks.len()
        ));
    }
    let day_start = EARLIEST_OFFSET
        .to_timestamp(plan.date.to_jiff().into())
        .map_err(|error| error.to_string())?;
    let day_end = day_start + DAY_IN_ANY_TIME_ZONE;

    let mut block_ids = HashSet::new();
    for (index, block) in plan.blocks.iter().enumerate() {
        let (start, end) = (block.start, block.end);
        if !block_ids.insert(&block.id) {
            return Err(format!("blocks[{index}]: id ({}) must be unique", block.id));
        }
        if end <= start {
            return Err(format!(
                "blocks[{index}]: end ({end}) must be later than start ({start})"
            ));
        }
        if start.to_jiff() < day_start || day_end < end.to_jiff() {
            return Err(format!(
                "blocks[{index}]: start ({start}) and end ({end}) must be on date ({})",
                plan.date
            ));
        }
    }
    Ok(())
}
