//! Validated values shared by the features. Deserializing one is what validates it.

mod datetime;
mod number;
mod record_id;
mod text;

pub use datetime::{LocalDate, LocalTime, Timezone, UtcTimestamp};
pub use number::validate_range;
pub use record_id::RecordId;
pub(crate) use text::define_text;
pub use text::validate_text;
