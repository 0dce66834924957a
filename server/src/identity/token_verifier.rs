//! Verification of an OpenID Connect identity token: signature, algorithm, issuer, audience, expiry.

use std::time::Instant;

use jsonwebtoken::{Algorithm, Validation};
use serde::Deserialize;
use serde_json::Value;

use super::{error::IdentityError, key_cache::KeyCache};

pub struct TokenVerifier {
    key_cache: KeyCache,
    validation: Validation,
}

#[derive(Deserialize)]
pub struct IdentityClaims {
    #[serde(rename = "sub")]
    pub subject: String,
    pub nonce: Option<String>,
    email: Option<String>,
    /// Apple sends either a Boolean or a string.
    #[serde(default)]
    email_verified: Value,
}

impl IdentityClaims {
    pub fn get_verified_email(&self) -> Option<&str> {
        let is_verified = self.email_verified == true || self.email_verified == "true";
        self.email.as_deref().filter(|_| is_verified)
    }
}

impl TokenVerifier {
    pub fn new(key_cache: KeyCache, issuers: &[&str], audience: &str) -> Self {
        let mut validation = Validation::new(Algorithm::RS256);
        validation.set_issuer(issuers);
        validation.set_audience(&[audience]);
        // A claim that is not required is checked only when present.
        validation.set_required_spec_claims(&["iss", "aud", "exp", "sub"]);
        Self {
            key_cache,
            validation,
        }
    }

    pub async fn verify_token(&self, token: &str) -> Result<IdentityClaims, IdentityError> {
        let header = jsonwebtoken::decode_header(token).map_err(create_token_error)?;
        let key_id = header
            .kid
            .ok_or_else(|| create_token_error("missing kid"))?;
        let key = self.key_cache.find_key(&key_id, Instant::now()).await?;
        let key = key.ok_or_else(|| create_token_error("unknown kid"))?;
        let token =
            jsonwebtoken::decode(token, &key, &self.validation).map_err(create_token_error)?;
        Ok(token.claims)
    }
}

fn create_token_error(reason: impl std::fmt::Display) -> IdentityError {
    IdentityError::InvalidCredential(format!("identityToken is invalid: {reason}"))
}
