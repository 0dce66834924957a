//! Parses the body of a `PUT` record by record, so that a malformed one fails alone.

use std::{collections::HashMap, fmt, marker::PhantomData};

use actix_web::web;
use serde::{
    Deserialize, Deserializer,
    de::{Error, IgnoredAny, SeqAccess, Visitor},
};
use serde_json::value::RawValue;
use utoipa::ToSchema;

use super::{Collection, Rejection, push::RejectedRecord};
use crate::{
    error::ApiResult,
    request::{parse_json, read_json},
    types::RecordId,
};

const MAX_BATCH_SIZE: usize = 500;
/// Fits a full batch of tasks with the longest notes, at 6 bytes per escaped character.
const MAX_BODY_BYTES: usize = 32 * 1024 * 1024;

#[derive(Deserialize, ToSchema)]
#[serde(bound = "R: Deserialize<'de>")]
pub struct PushRequest<R> {
    #[serde(deserialize_with = "deserialize_batch")]
    #[schema(max_items = 500)]
    records: Vec<R>,
}

/// Stops allocating at `MAX_BATCH_SIZE`, because a body can hold millions of tiny elements.
fn deserialize_batch<'de, D: Deserializer<'de>, R: Deserialize<'de>>(
    deserializer: D,
) -> Result<Vec<R>, D::Error> {
    struct BatchVisitor<R>(PhantomData<R>);

    impl<'de, R: Deserialize<'de>> Visitor<'de> for BatchVisitor<R> {
        type Value = Vec<R>;

        fn expecting(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
            formatter.write_str("an array of records")
        }

        fn visit_seq<A: SeqAccess<'de>>(self, mut sequence: A) -> Result<Vec<R>, A::Error> {
            let mut records = Vec::new();
            while let Some(record) = sequence.next_element()? {
                if records.len() == MAX_BATCH_SIZE {
                    let mut length = MAX_BATCH_SIZE + 1;
                    while sequence.next_element::<IgnoredAny>()?.is_some() {
                        length += 1;
                    }
                    return Err(A::Error::custom(format!(
                        "length ({length}) must be at most {MAX_BATCH_SIZE}"
                    )));
                }
                records.push(record);
            }
            Ok(records)
        }
    }

    deserializer.deserialize_seq(BatchVisitor(PhantomData))
}

/// Returns the valid records in request order, and the rejections of the others.
/// Of several records with one id, the newest is kept.
pub(super) async fn read_batch<R: Collection>(
    payload: web::Payload,
) -> ApiResult<(Vec<R>, Vec<RejectedRecord>)> {
    let request: PushRequest<Box<RawValue>> = read_json(payload, MAX_BODY_BYTES).await?;
    let mut rejected = Vec::new();
    let mut records: Vec<R> = Vec::new();
    let mut index_by_id: HashMap<RecordId, usize> = HashMap::new();
    for raw_record in &request.records {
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
    Ok((records, rejected))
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
