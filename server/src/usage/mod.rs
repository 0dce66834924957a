//! Monthly quotas.

pub fn register_routes(_config: &mut utoipa_actix_web::service_config::ServiceConfig) {}

pub async fn export_user_data(
    _state: &crate::app::AppState,
    _user_id: uuid::Uuid,
) -> crate::error::ApiResult<serde_json::Value> {
    Ok(serde_json::json!([]))
}
