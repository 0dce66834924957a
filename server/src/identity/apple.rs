//! Sign in with Apple: the nonce check, the authorization code exchange and token revocation.

use anyhow::{Context, anyhow, ensure};
use reqwest::{Client, Response, StatusCode};
use serde::Deserialize;
use serde_json::json;
use sha2::{Digest, Sha256};
use url::Url;

use super::{
    error::IdentityError,
    key_cache::KeyCache,
    token_verifier::{IdentityClaims, TokenVerifier},
};
use crate::{
    config::Environment,
    http_client::{build_url, parse_body, parse_success_body, send_request},
    vendor_api::{self, BUNDLE_ID, SigningKey},
};

const ISSUER: &str = "https://appleid.apple.com";

pub struct AppleClient {
    http_client: Client,
    base_url: Url,
    team_id: String,
    signing_key: SigningKey,
    verifier: TokenVerifier,
}

#[derive(Deserialize)]
struct TokenResponse {
    id_token: String,
    refresh_token: String,
}

#[derive(Deserialize)]
struct ErrorResponse {
    error: String,
}

impl AppleClient {
    /// Returns `None` when `APPLE_SIGN_IN_PRIVATE_KEY` is unset.
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(private_key) = environment.get("APPLE_SIGN_IN_PRIVATE_KEY") else {
            return Ok(None);
        };
        let key_id = environment.require("APPLE_SIGN_IN_KEY_ID")?;
        let base_url = vendor_api::read_url(environment, "APPLE_SIGN_IN_BASE_URL", ISSUER)?;
        let http_client = vendor_api::create_vendor_client()?;
        let keys_url = build_url(&base_url, "auth/keys");
        let key_cache = KeyCache::new(http_client.clone(), keys_url);
        Ok(Some(Self {
            http_client,
            base_url,
            team_id: environment.require("APPLE_TEAM_ID")?.to_owned(),
            signing_key: SigningKey::from_ec_pem(key_id, private_key)
                .context("APPLE_SIGN_IN_PRIVATE_KEY must be a P-256 key in PKCS#8 PEM")?,
            verifier: TokenVerifier::new(key_cache, &[ISSUER], BUNDLE_ID),
        }))
    }

    /// Verifies `identity_token` and that it carries the SHA-256 of `nonce`.
    pub async fn verify_token(
        &self,
        identity_token: &str,
        nonce: &str,
    ) -> Result<IdentityClaims, IdentityError> {
        let claims = self.verifier.verify_token(identity_token).await?;
        if claims.nonce != Some(hex::encode(Sha256::digest(nonce))) {
            let message = "nonce does not match identityToken".to_owned();
            return Err(IdentityError::InvalidCredential(message));
        }
        Ok(claims)
    }

    /// Exchanges `authorization_code` for the refresh token of `subject`. Apple accepts a code
    /// once, so this also refuses a replayed credential.
    pub async fn exchange_code(
        &self,
        authorization_code: &str,
        subject: &str,
    ) -> Result<String, IdentityError> {
        let fields = [
            ("grant_type", "authorization_code"),
            ("code", authorization_code),
        ];
        let response = self.post_form("auth/token", &fields).await?;
        if response.status() == StatusCode::BAD_REQUEST {
            let ErrorResponse { error } = parse_body(response).await?;
            if error != "invalid_grant" {
                return Err(anyhow!("the code exchange failed with {error}").into());
            }
            let message = "authorizationCode is expired, used or unknown".to_owned();
            return Err(IdentityError::InvalidCredential(message));
        }
        let tokens: TokenResponse = parse_success_body(response).await?;
        if self.verifier.verify_token(&tokens.id_token).await?.subject != subject {
            let message = "authorizationCode and identityToken name different users".to_owned();
            return Err(IdentityError::InvalidCredential(message));
        }
        Ok(tokens.refresh_token)
    }

    pub async fn revoke_token(&self, refresh_token: &str) -> anyhow::Result<()> {
        let fields = [
            ("token_type_hint", "refresh_token"),
            ("token", refresh_token),
        ];
        let status = self.post_form("auth/revoke", &fields).await?.status();
        ensure!(status.is_success(), "unexpected status {status}");
        Ok(())
    }

    async fn post_form(&self, path: &str, fields: &[(&str, &str)]) -> anyhow::Result<Response> {
        let claims = json!({ "iss": self.team_id, "sub": BUNDLE_ID, "aud": ISSUER });
        let client_secret = self.signing_key.sign_jwt(claims)?;
        let mut form = vec![("client_id", BUNDLE_ID), ("client_secret", &client_secret)];
        form.extend(fields);
        let request = self.http_client.post(build_url(&self.base_url, path));
        Ok(send_request(request.form(&form)).await?)
    }
}
