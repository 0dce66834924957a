//! Password reset.

pub fn register_routes(_config: &mut utoipa_actix_web::service_config::ServiceConfig) {}

pub async fn purge_reset_codes(_state: &crate::app::AppState) -> anyhow::Result<()> {
    Ok(())
}
