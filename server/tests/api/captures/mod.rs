//! Captures and their queue.

mod consent;
mod events;
mod notes;
mod queue;
mod support;
mod voice;

pub use events::receive_sorted_topics;
pub use support::{
    assert_failed_uncounted, build_hung_response, build_note, build_transcript, capture_memo,
    capture_note, expire_leases, pick_task_fields,
};
