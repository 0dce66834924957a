//! Sign-in with Apple and Google. An account is keyed by provider and subject, and is never merged
//! with another by e-mail address.

mod apple;
mod error;
mod handlers;
mod key_cache;
mod providers;
mod repository;
mod token_verifier;

use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

pub use self::providers::IdentityProviders;
use crate::{app::AppState, error::ApiResult};

pub fn register_routes(config: &mut ServiceConfig) {
    config.service(handlers::sign_in_with_platform);
}

/// Revokes the user's Apple token, if any, before the account is deleted. A failure at Apple is
/// only logged, since it must not keep a user from deleting their data.
pub async fn revoke_tokens(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    if let Some(refresh_token) = repository::find_apple_refresh_token(&state.pool, user_id).await?
        && let Err(error) = revoke_apple_token(&state.identity, &refresh_token).await
    {
        tracing::error!("Apple token revocation failed: {error:#}");
    }
    Ok(())
}

async fn revoke_apple_token(
    providers: &IdentityProviders,
    refresh_token: &str,
) -> anyhow::Result<()> {
    providers
        .get_apple_client()?
        .revoke_token(refresh_token)
        .await
}
