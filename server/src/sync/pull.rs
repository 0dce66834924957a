//! Reading the changes after a cursor, one page at a time.

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    Collection,
    repository::{self, Entry},
};
use crate::{
    app::AppState,
    error::{ApiError, ApiResult},
    types::{RecordId, UtcTimestamp},
};

const PAGE_SIZE: usize = 2_000;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PullQuery {
    /// The `cursor` of the previous page. Omit it to read from the start.
    #[param(minimum = 0)]
    cursor: Option<i64>,
}

/// Up to 2,000 changes, oldest first.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<R> {
    /// Includes deleted records.
    records: Vec<R>,
    /// Deleted records of which only the id remains.
    purged_ids: Vec<RecordId>,
    cursor: i64,
    has_more: bool,
    server_time: UtcTimestamp,
}

pub async fn pull_changes<R: Collection>(
    state: &AppState,
    user_id: Uuid,
    query: PullQuery,
) -> ApiResult<Page<R>> {
    let cursor = query.cursor.unwrap_or(0);
    if cursor < 0 {
        return Err(ApiError::invalid_request(format!(
            "cursor ({cursor}) must not be negative"
        )));
    }
    let changes =
        repository::list_changes::<R>(&state.pool, user_id, cursor, PAGE_SIZE + 1).await?;

    let mut page = Page {
        records: Vec::with_capacity(changes.len()),
        purged_ids: Vec::new(),
        cursor,
        has_more: changes.len() > PAGE_SIZE,
        server_time: UtcTimestamp::now(),
    };
    for change in changes.into_iter().take(PAGE_SIZE) {
        page.cursor = change.version;
        match change.entry {
            Entry::Stored(record) => page.records.push(record),
            Entry::Purged(id) => page.purged_ids.push(id),
        }
    }
    Ok(page)
}
