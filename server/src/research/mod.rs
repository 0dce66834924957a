//! Research on a task.

pub fn register_routes(_config: &mut utoipa_actix_web::service_config::ServiceConfig) {}

pub struct SearchClient;

impl SearchClient {
    pub fn from_environment(_environment: &crate::config::Environment) -> anyhow::Result<Self> {
        Ok(Self)
    }
}

pub async fn purge_research(_state: &crate::app::AppState) -> anyhow::Result<()> {
    Ok(())
}

pub async fn export_user_data(
    _state: &crate::app::AppState,
    _user_id: uuid::Uuid,
) -> crate::error::ApiResult<serde_json::Value> {
    Ok(serde_json::json!([]))
}
