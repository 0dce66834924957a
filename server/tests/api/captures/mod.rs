//! Captures and their queue.

mod consent;
mod events;
mod notes;
mod queue;
mod support;
mod voice;

pub use events::receive_sorted_topics;
pub use support::{assert_failed_uncounted, build_note, capture_note, pick_task_fields};
