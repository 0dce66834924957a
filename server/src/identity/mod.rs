//! Platform sign-in.

pub fn register_routes(_config: &mut utoipa_actix_web::service_config::ServiceConfig) {}

pub struct IdentityProviders;

impl IdentityProviders {
    pub fn from_environment(_environment: &crate::config::Environment) -> anyhow::Result<Self> {
        Ok(Self)
    }
}

pub async fn revoke_tokens(
    _state: &crate::app::AppState,
    _user_id: uuid::Uuid,
) -> crate::error::ApiResult<()> {
    Ok(())
}
