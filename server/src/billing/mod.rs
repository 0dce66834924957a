//! The paid tier. Only a subscription that the App Store or Google Play confirms makes a user `pro`,
//! and only an answer from that store makes them `free` again.

mod app_store;
mod binding;
mod handlers;
mod play_store;
mod repository;
mod reverification;
mod service_account;
mod stores;
mod subscription;

pub use repository::{StoredSubscription, list_subscriptions};
pub use reverification::reverify_subscriptions;
pub use stores::Stores;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn register_routes(config: &mut ServiceConfig) {
    config.service(handlers::verify_purchase);
}
