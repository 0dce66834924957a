//! Research on a task: a web search, then a plan that a model writes from the results.

mod handlers;
mod repository;
mod run;
mod search;

pub use repository::{ResearchRun, list_runs, purge_research};
pub use search::SearchClient;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn register_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::create_research)
        .service(handlers::list_research);
}
