//! Captures and their queue.

pub fn register_routes(_config: &mut utoipa_actix_web::service_config::ServiceConfig) {}

#[derive(Default)]
pub struct CaptureQueue {}

pub async fn run_worker(_state: actix_web::web::Data<crate::app::AppState>) {}

pub async fn purge_captures(_state: &crate::app::AppState) -> anyhow::Result<()> {
    Ok(())
}

pub async fn export_user_data(
    _state: &crate::app::AppState,
    _user_id: uuid::Uuid,
) -> crate::error::ApiResult<serde_json::Value> {
    Ok(serde_json::json!([]))
}
