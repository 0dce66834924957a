//! Users, e-mail sign-in, sessions, and account export and deletion.

mod account;
mod credentials;
mod export;
mod session;
mod sign_in;
mod user;

pub use credentials::{EmailAddress, Password, PasswordHasher};
pub use session::{Session, SessionKeys, end_all_sessions, purge_expired_sessions};
pub use sign_in::{SIGN_UP_LIMIT, SignInResponse, clear_sign_in_limits, start_session};
pub use user::{
    AuthProvider, LockedUser, Tier, User, create_platform_user, generate_feed_token, get_user,
    lock_user,
};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn register_routes(config: &mut ServiceConfig) {
    config
        .service(sign_in::sign_up)
        .service(sign_in::log_in)
        .service(sign_in::log_out)
        .service(account::get_account)
        .service(account::update_account)
        .service(account::delete_account)
        .service(export::export_account);
}
