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

use serde_json::{Value, json};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

pub use self::{reverification::reverify_subscriptions, stores::Stores};
use crate::{app::AppState, error::ApiResult};

pub fn register_routes(config: &mut ServiceConfig) {
    config.service(handlers::verify_purchase);
}

pub async fn export_user_data(state: &AppState, user_id: Uuid) -> ApiResult<Value> {
    Ok(json!(
        repository::list_subscriptions(&state.pool, user_id).await?
    ))
}
