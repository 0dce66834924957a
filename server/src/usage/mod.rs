//! Monthly quotas, and the reservations that enforce them for captures, research and plans.

mod quota;
mod report;
mod reservation;

pub use quota::Action;
pub use report::export_user_data;
pub use reservation::{
    RESERVATION_LIFETIME, Reservation, count, purge_usage, release, reserve,
    reserve_for_locked_user,
};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn register_routes(config: &mut ServiceConfig) {
    config.service(report::get_usage);
}
