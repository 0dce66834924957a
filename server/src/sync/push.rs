//! Writing a batch of records. Each record is accepted or rejected on its own.

use actix_web::web;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Collection,
    batch::read_batch,
    count_free_slots,
    repository::{self, Entry},
    store_records,
};
use crate::{
    accounts::{LockedUser, lock_user},
    app::AppState,
    error::ApiResult,
    types::{RecordId, UtcTimestamp},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushResult<R> {
    /// The stored winner for each record that was not rejected.
    records: Vec<R>,
    rejected: Vec<RejectedRecord>,
    server_time: UtcTimestamp,
}

#[derive(Serialize, ToSchema)]
pub(super) struct RejectedRecord {
    /// Empty if the record had no id.
    id: String,
    /// `invalid_record`, `purged`, `limit_reached`, or a code of the collection.
    code: &'static str,
    message: String,
}

/// The reason that one record is not stored.
#[derive(Debug)]
pub struct Rejection {
    pub code: &'static str,
    pub message: String,
}

impl Rejection {
    pub fn new(code: &'static str, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
        }
    }

    pub(super) fn attach_id(self, id: &str) -> RejectedRecord {
        RejectedRecord {
            id: id.to_owned(),
            code: self.code,
            message: self.message,
        }
    }
}

pub async fn push_records<R: Collection>(
    state: &AppState,
    user_id: Uuid,
    payload: web::Payload,
) -> ApiResult<PushResult<R>> {
    let (records, rejected) = read_batch::<R>(payload).await?;
    let mut result = PushResult {
        records: Vec::new(),
        rejected,
        server_time: UtcTimestamp::now(),
    };

    let mut transaction = state.pool.begin().await?;
    let user = lock_user(&mut transaction, user_id).await?;
    let writes = select_writes(&mut transaction, &user, records, &mut result).await?;
    store_records(&mut transaction, user_id, &writes).await?;
    transaction.commit().await?;

    if !writes.is_empty() {
        state.events.publish(user_id, R::TOPIC);
    }
    result.records.extend(writes);
    result.server_time = UtcTimestamp::now();
    Ok(result)
}

/// Returns the records to store, and adds the outcome of all others to `result`.
async fn select_writes<R: Collection>(
    transaction: &mut PgConnection,
    user: &LockedUser,
    records: Vec<R>,
    result: &mut PushResult<R>,
) -> ApiResult<Vec<R>> {
    let ids: Vec<RecordId> = records.iter().map(|record| record.id().clone()).collect();
    let mut entries = repository::find_entries::<R>(&mut *transaction, user.id, &ids).await?;
    let now = UtcTimestamp::now();

    let mut writes = Vec::new();
    let mut additions = Vec::new();
    for (id, incoming) in ids.iter().zip(records) {
        match resolve_write(incoming, entries.remove(id), now) {
            Ok(Resolution::Keep(stored)) => result.records.push(stored),
            Ok(Resolution::Write(record)) => writes.push(record),
            Ok(Resolution::Add(record)) => additions.push(record),
            Err(rejection) => result.rejected.push(rejection.attach_id(id)),
        }
    }

    let free_slot_count = count_free_slots::<R>(transaction, user, additions.len()).await?;
    for record in additions.split_off(free_slot_count) {
        let message = format!(
            "an account holds at most {} {}",
            R::MAX_RECORD_COUNT,
            R::TABLE
        );
        result
            .rejected
            .push(Rejection::new("limit_reached", message).attach_id(record.id()));
    }
    writes.extend(additions);
    Ok(writes)
}

enum Resolution<R> {
    /// The stored record wins.
    Keep(R),
    Write(R),
    /// A write that raises the number of undeleted records.
    Add(R),
}

fn resolve_write<R: Collection>(
    incoming: R,
    entry: Option<Entry<R>>,
    now: UtcTimestamp,
) -> Result<Resolution<R>, Rejection> {
    let stored = match entry {
        Some(Entry::Purged(id)) => {
            return Err(Rejection::new(
                "purged",
                format!("record {id} was deleted and purged"),
            ));
        }
        Some(Entry::Stored(stored)) if incoming.updated_at() <= stored.updated_at() => {
            return Ok(Resolution::Keep(stored));
        }
        Some(Entry::Stored(stored)) => Some(stored),
        None => None,
    };
    // A future stamp would block every edit until that time. The clamped stamp still has to
    // be later than the stored one, which another replica's clock may have set.
    let max_stamp = stored
        .as_ref()
        .map_or(now, |stored| now.max(stored.updated_at().add_millisecond()));
    let mut record = R::merge(incoming, stored.as_ref())?;
    record.set_updated_at(record.updated_at().min(max_stamp));

    let is_addition = !record.is_deleted() && stored.is_none_or(|stored| stored.is_deleted());
    Ok(if is_addition {
        Resolution::Add(record)
    } else {
        Resolution::Write(record)
    })
}
