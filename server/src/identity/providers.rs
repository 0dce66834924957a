//! The configured identity providers, which turn a device's credential into a verified identity.

use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    apple::AppleClient,
    key_cache::KeyCache,
    token_verifier::{IdentityClaims, TokenVerifier},
};
use crate::{
    config::Environment,
    error::{ApiError, ApiResult},
    vendor_api,
};

const GOOGLE_ISSUERS: [&str; 2] = ["accounts.google.com", "https://accounts.google.com"];
const GOOGLE_JWKS_URL: &str = "https://www.googleapis.com/oauth2/v3/certs";

#[derive(Clone, Copy, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum IdentityProvider {
    Apple,
    Google,
}

pub struct VerifiedIdentity {
    pub provider: IdentityProvider,
    pub claims: IdentityClaims,
    pub apple_refresh_token: Option<String>,
}

pub struct IdentityProviders {
    apple: Option<AppleClient>,
    google: Option<TokenVerifier>,
}

impl IdentityProviders {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        Ok(Self {
            apple: AppleClient::from_environment(environment)?,
            google: build_google_verifier(environment)?,
        })
    }

    pub(super) fn get_apple_client(&self) -> ApiResult<&AppleClient> {
        self.apple
            .as_ref()
            .ok_or_else(|| create_disabled_error("apple"))
    }

    pub(super) async fn verify_apple_credential(
        &self,
        identity_token: &str,
        nonce: &str,
        authorization_code: &str,
    ) -> ApiResult<VerifiedIdentity> {
        let apple = self.get_apple_client()?;
        let claims = apple.verify_token(identity_token, nonce).await?;
        let refresh_token = apple
            .exchange_code(authorization_code, &claims.subject)
            .await?;
        Ok(VerifiedIdentity {
            provider: IdentityProvider::Apple,
            claims,
            apple_refresh_token: Some(refresh_token),
        })
    }

    pub(super) async fn verify_google_credential(
        &self,
        identity_token: &str,
    ) -> ApiResult<VerifiedIdentity> {
        let google = self
            .google
            .as_ref()
            .ok_or_else(|| create_disabled_error("google"))?;
        Ok(VerifiedIdentity {
            provider: IdentityProvider::Google,
            claims: google.verify_token(identity_token).await?,
            apple_refresh_token: None,
        })
    }
}

fn build_google_verifier(environment: &Environment) -> anyhow::Result<Option<TokenVerifier>> {
    let Some(client_id) = environment.get("GOOGLE_CLIENT_ID") else {
        return Ok(None);
    };
    let jwks_url = vendor_api::read_url(environment, "GOOGLE_JWKS_URL", GOOGLE_JWKS_URL)?;
    let key_cache = KeyCache::new(vendor_api::create_vendor_client()?, jwks_url.into());
    Ok(Some(TokenVerifier::new(
        key_cache,
        &GOOGLE_ISSUERS,
        client_id,
    )))
}

fn create_disabled_error(name: &str) -> ApiError {
    ApiError::service_not_configured(format!(
        "provider ({name}) is not configured on this server"
    ))
}
