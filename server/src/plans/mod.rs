//! Day plans: generating drafts, accepting them and syncing edits.

mod acceptance;
mod collection;
mod draft;
mod generation;
mod handlers;
mod purge;
mod record;
mod repository;
mod request;

pub use purge::purge_plans;
pub use record::Plan;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn register_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::generate_plan)
        .service(handlers::accept_plan)
        .service(handlers::pull_plans)
        .service(handlers::push_plans);
}
