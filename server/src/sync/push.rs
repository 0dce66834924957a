//! Writing a batch of records. Each record is accepted or rejected on its own.

use std::collections::HashMap;

use actix_web::web;
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Collection, count_free_slots,
    repository::{self, Entry},
    store_records,
};
use crate::{
    accounts::{LockedUser, lock_user},
    app::AppState,
    error::{ApiError, ApiResult},
    extract::{parse_json, read_json},
    types::{RecordId, UtcTimestamp},
};

const MAX_BATCH_SIZE: usize = 500;
/// Fits a full batch of tasks with the longest notes, at 6 bytes per escaped character.
const MAX_BODY_BYTES: usize = 32 * 1024 * 1024;

#[derive(Deserialize, ToSchema)]
pub struct PushRequest<R> {
    #[schema(max_items = 500)]
    records: Vec<R>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushResult<R> {
    /// The stored winner for each record that was not rejected.
    records: Vec<R>,
    rejected: Vec<RejectedRecord>,
    server_time: UtcTimestamp,
}

#[derive(Serialize, ToSchema)]
struct RejectedRecord {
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

    fn attach_id(self, id: &str) -> RejectedRecord {
        RejectedRecord {
            id: id.to_owned(),
            code: self.code,
            message: self.message,
        }
    }
}

pub async fn push<R: Collection>(
    state: &AppState,
    user_id: Uuid,
    payload: web::Payload,
) -> ApiResult<PushResult<R>> {
    let request: PushRequest<Box<RawValue>> = read_json(payload, MAX_BODY_BYTES).await?;
    if request.records.len() > MAX_BATCH_SIZE {
        return Err(ApiError::invalid_request(format!(
            "records: length ({}) must be at most {MAX_BATCH_SIZE}",
            request.records.len()
        )));
    }
    let mut result = PushResult {
        records: Vec::new(),
        rejected: Vec::new(),
        server_time: UtcTimestamp::now(),
    };
    let records = parse_records::<R>(&request.records, &mut result.rejected);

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

/// Returns the valid records in request order. Of several with one id, the newest is kept.
fn parse_records<R: Collection>(
    raw_records: &[Box<RawValue>],
    rejected: &mut Vec<RejectedRecord>,
) -> Vec<R> {
    let mut records: Vec<R> = Vec::new();
    let mut index_by_id: HashMap<RecordId, usize> = HashMap::new();
    for raw_record in raw_records {
        match parse_record::<R>(raw_record) {
            Ok(record) => match index_by_id.get(record.id()) {
                Some(&index) if record.updated_at() > records[index].updated_at() => {
                    records[index] = record
                }
                Some(_) => {}
                None => {
                    index_by_id.insert(record.id().clone(), records.len());
                    records.push(record);
                }
            },
            Err(message) => rejected
                .push(Rejection::new("invalid_record", message).attach_id(&read_id(raw_record))),
        }
    }
    records
}

fn parse_record<R: Collection>(raw_record: &RawValue) -> Result<R, String> {
    let record: R = parse_json(raw_record.get().as_bytes())?;
    record.validate()?;
    Ok(record)
}

fn read_id(raw_record: &RawValue) -> String {
    #[derive(Default, Deserialize)]
    struct Identified {
        id: String,
    }
    serde_json::from_str::<Identified>(raw_record.get())
        .unwrap_or_default()
        .id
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
