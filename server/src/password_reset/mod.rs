//! Password reset with a mailed, single-use code. No answer reveals whether an address has an account.

mod code;
mod confirm;
mod repository;
mod request;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::{code::ResetCodeHasher, repository::purge_reset_codes};

pub fn register_routes(config: &mut ServiceConfig) {
    config
        .service(request::request_password_reset)
        .service(confirm::confirm_password_reset);
}
