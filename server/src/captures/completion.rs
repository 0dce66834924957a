//! The writes that end a capture as `done` or `failed`.

use jiff::{SignedDuration, Timestamp};
use sqlx::PgConnection;

use super::{
    lease::Lease,
    record::{CaptureError, CaptureStatus},
};
use crate::{
    accounts::{LockedUser, lock_user},
    error::ApiResult,
    extraction::{ExtractedTask, MAX_TASK_COUNT},
    sync,
    tasks::{Notes, Task, TaskStatus, Title},
    types::{RecordId, UtcTimestamp},
    usage,
};

/// Locks the user's row and writes the capture's final status, its tasks and its usage.
/// Returns `None`, and writes nothing, if `lease` is no longer current.
pub async fn store_outcome(
    transaction: &mut PgConnection,
    lease: &Lease,
    outcome: Result<Vec<ExtractedTask>, CaptureError>,
) -> ApiResult<Option<CaptureStatus>> {
    let user = lock_user(transaction, lease.user_id).await?;
    let outcome = outcome.and_then(|tasks| build_tasks(tasks, &lease.capture_id, Timestamp::now()));
    let (status, error, tasks) = match check_account(transaction, &user, outcome).await? {
        Ok(tasks) => (CaptureStatus::Done, None, tasks),
        Err(error) => (CaptureStatus::Failed, Some(error), Vec::new()),
    };

    let task_ids: Vec<String> = tasks.iter().map(|task| task.id.to_string()).collect();
    let update = sqlx::query!(
        "UPDATE captures SET status = $4, error = $5, task_ids = $6, audio = NULL,
             lease_id = NULL, lease_expires_at = NULL
         WHERE user_id = $1 AND id = $2 AND lease_id = $3",
        user.id,
        &*lease.capture_id,
        lease.id,
        status as CaptureStatus,
        error as Option<CaptureError>,
        &task_ids,
    );
    if update.execute(&mut *transaction).await?.rows_affected() == 0 {
        return Ok(None);
    }

    if status == CaptureStatus::Done {
        sync::store_records(transaction, user.id, &tasks).await?;
        usage::count_run(transaction, lease.reservation).await?;
    } else {
        usage::release_run(transaction, lease.reservation).await?;
    }
    Ok(Some(status))
}

/// Fails a successful `outcome` if consent was revoked meanwhile or the tasks do not fit.
async fn check_account(
    transaction: &mut PgConnection,
    user: &LockedUser,
    outcome: Result<Vec<Task>, CaptureError>,
) -> ApiResult<Result<Vec<Task>, CaptureError>> {
    let Ok(tasks) = &outcome else {
        return Ok(outcome);
    };
    if user.ai_consent_at.is_none() {
        return Ok(Err(CaptureError::ConsentRequired));
    }
    if sync::count_free_slots::<Task>(transaction, user, tasks.len()).await? < tasks.len() {
        return Ok(Err(CaptureError::TaskLimitReached));
    }
    Ok(outcome)
}

fn build_tasks(
    extracted_tasks: Vec<ExtractedTask>,
    capture_id: &RecordId,
    now: Timestamp,
) -> Result<Vec<Task>, CaptureError> {
    match extracted_tasks.len() {
        0 => return Err(CaptureError::NoTasks),
        1..=MAX_TASK_COUNT => {}
        _ => return Err(CaptureError::TooManyTasks),
    }
    // Lists sort by age, so consecutive milliseconds that end at `now` keep the spoken order.
    let ages = (0..extracted_tasks.len() as i64)
        .rev()
        .map(SignedDuration::from_millis);
    extracted_tasks
        .into_iter()
        .zip(ages)
        .map(|(task, age)| build_task(task, capture_id, (now - age).into()))
        .collect()
}

fn build_task(
    task: ExtractedTask,
    capture_id: &RecordId,
    created_at: UtcTimestamp,
) -> Result<Task, CaptureError> {
    let notes = task.notes.map(Notes::try_from).transpose();
    let (Ok(title), Ok(notes)) = (Title::try_from(task.title), notes) else {
        return Err(CaptureError::AiInvalidOutput);
    };
    Ok(Task {
        id: RecordId::generate(),
        capture_id: Some(capture_id.clone()),
        title,
        notes,
        due_date: task.due_date.map(Into::into),
        due_time: task.due_time.map(Into::into),
        priority: task.priority,
        reminder: task.reminder,
        duration_min: None,
        status: TaskStatus::Open,
        completed_at: None,
        created_at,
        updated_at: created_at,
        deleted: false,
    })
}
