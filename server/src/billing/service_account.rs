//! OAuth access tokens for the Play Developer API, obtained with a service account key (RFC 7523).

use std::time::{Duration, Instant};

use anyhow::Context;
use reqwest::Client;
use serde::Deserialize;
use serde_json::json;
use tokio::sync::RwLock;
use url::Url;

use crate::{http_client::fetch_json, vendor_api::SigningKey};

const SCOPE: &str = "https://www.googleapis.com/auth/androidpublisher";
const GRANT_TYPE: &str = "urn:ietf:params:oauth:grant-type:jwt-bearer";

/// An access token is replaced this long before it expires.
const EXPIRY_MARGIN_SECONDS: u32 = 60;

pub struct ServiceAccount {
    client_email: String,
    token_url: Url,
    signing_key: SigningKey,
    cached_token: RwLock<Option<AccessToken>>,
}

struct AccessToken {
    value: String,
    replace_at: Instant,
}

#[derive(Deserialize)]
struct KeyFile {
    client_email: String,
    private_key_id: String,
    private_key: String,
    token_uri: Url,
}

#[derive(Deserialize)]
struct TokenResponse {
    access_token: String,
    expires_in: u32,
}

impl ServiceAccount {
    pub fn from_key_file(json: &str) -> anyhow::Result<Self> {
        let key_file: KeyFile = serde_json::from_str(json)?;
        Ok(Self {
            client_email: key_file.client_email,
            token_url: key_file.token_uri,
            signing_key: SigningKey::from_rsa_pem(&key_file.private_key_id, &key_file.private_key)?,
            cached_token: RwLock::default(),
        })
    }

    pub async fn get_access_token(&self, http_client: &Client) -> anyhow::Result<String> {
        if let Some(token) = &*self.cached_token.read().await
            && Instant::now() < token.replace_at
        {
            return Ok(token.value.clone());
        }
        let token = self.fetch_access_token(http_client).await;
        let token = token.context("access token request failed")?;
        let value = token.value.clone();
        *self.cached_token.write().await = Some(token);
        Ok(value)
    }

    async fn fetch_access_token(&self, http_client: &Client) -> anyhow::Result<AccessToken> {
        let claims = json!({ "iss": self.client_email, "aud": self.token_url, "scope": SCOPE });
        let assertion = self.signing_key.sign_jwt(claims)?;
        let form = [("grant_type", GRANT_TYPE), ("assertion", &assertion)];
        let request = http_client.post(self.token_url.clone()).form(&form);
        let body: TokenResponse = fetch_json(request).await?;
        let usable_seconds = body.expires_in.saturating_sub(EXPIRY_MARGIN_SECONDS);
        Ok(AccessToken {
            value: body.access_token,
            replace_at: Instant::now() + Duration::from_secs(usable_seconds.into()),
        })
    }
}
