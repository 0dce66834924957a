//! The sync protocol, shared by every collection.
//!
//! The last write wins per record, by `updatedAt`. Each written record gets the user's next
//! version while the user's row is locked, so version order is commit order and a cursor
//! never skips a record.

mod batch;
mod handlers;
mod pull;
mod purge;
mod push;
mod repository;

pub use batch::PushRequest;
pub use handlers::register_routes;
pub use pull::{Page, PullQuery, pull_changes};
pub use purge::purge_records;
pub use push::{PushResult, Rejection, push_records};
pub use repository::{count_free_slots, find_records, list_records, store_records};
use serde::{Serialize, de::DeserializeOwned};
use sqlx::{FromRow, postgres::PgRow};

use crate::{
    events::Topic,
    types::{RecordId, UtcTimestamp},
};

/// A record type that syncs.
///
/// Its table has `user_id`, `version`, and one snake-case column for each camel-case field.
pub trait Collection:
    Clone + Serialize + DeserializeOwned + for<'r> FromRow<'r, PgRow> + Send + Sync + Unpin
{
    const TABLE: &'static str;
    /// The columns that hold the record's fields.
    const COLUMNS: &'static [&'static str];
    const TOPIC: Topic;
    /// The limit on one user's undeleted records.
    const MAX_RECORD_COUNT: usize = 1_000_000;

    fn id(&self) -> &RecordId;
    fn updated_at(&self) -> UtcTimestamp;
    fn set_updated_at(&mut self, updated_at: UtcTimestamp);
    fn is_deleted(&self) -> bool;

    /// Checks the rules that the field types do not.
    fn validate(&self) -> Result<(), String> {
        Ok(())
    }

    /// Returns the record to store for a write that is newer than `stored`.
    fn merge(incoming: Self, _stored: Option<&Self>) -> Result<Self, Rejection> {
        Ok(incoming)
    }
}

/// Implements the accessors of `Collection` over the fields `id`, `updated_at` and `deleted`.
macro_rules! implement_accessors {
    () => {
        fn id(&self) -> &$crate::types::RecordId {
            &self.id
        }

        fn updated_at(&self) -> $crate::types::UtcTimestamp {
            self.updated_at
        }

        fn set_updated_at(&mut self, updated_at: $crate::types::UtcTimestamp) {
            self.updated_at = updated_at;
        }

        fn is_deleted(&self) -> bool {
            self.deleted
        }
    };
}

pub(crate) use implement_accessors;
