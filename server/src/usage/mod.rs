//! Monthly quotas, and the reservations that enforce them for captures, research and plans.

mod quota;
mod report;
mod reservation;

pub use quota::Action;
pub use report::{Usage, compute_usage};
pub use reservation::{
    RESERVATION_LIFETIME, Reservation, count_run, purge_usage, release_run, reserve_run,
};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn register_routes(config: &mut ServiceConfig) {
    config.service(report::get_usage);
}
