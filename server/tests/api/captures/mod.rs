//! Captures and their queue.

mod consent;
mod notes;
mod queue;
mod support;
mod voice;

pub use support::{assert_failed_uncounted, build_note, capture_note, pick_task_fields};
