//! Captures: a typed note or a voice memo, and the PostgreSQL queue that turns it into tasks.
//!
//! A capture moves from `queued` to `processing` to `done` or `failed`. Every change of status
//! happens under the user's row lock, in a transaction that also leases the user's next queued
//! capture if fewer than three are processing. A queued capture therefore never waits for a poll.

mod completion;
mod export;
mod handlers;
mod lease;
mod lifecycle;
mod memory;
mod pipeline;
mod record;
mod request;
mod worker;

pub use export::{ExportedCapture, list_captures};
pub use lifecycle::purge_captures;
pub use memory::AudioBudgets;
use utoipa_actix_web::service_config::ServiceConfig;
pub use worker::run_lease_recovery;

pub fn register_routes(config: &mut ServiceConfig) {
    config
        .app_data(request::create_multipart_config())
        .service(handlers::create_capture)
        .service(handlers::get_capture)
        .service(handlers::delete_capture);
}
