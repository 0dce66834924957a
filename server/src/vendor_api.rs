//! What the clients of Apple's and Google's APIs share: the app's id, the HTTP client and the
//! private keys that authenticate this server.

use std::time::Duration;

use jsonwebtoken::{Algorithm, EncodingKey, Header, get_current_timestamp};
use reqwest::Client;
use serde_json::Value;
use url::Url;

use crate::{config::Environment, http_client::create_client};

/// The iOS bundle id, which is also the Android package name.
pub const BUNDLE_ID: &str = "app.voicedo.planner";

const REQUEST_TIMEOUT: Duration = Duration::from_secs(8);
const JWT_LIFETIME_SECONDS: u64 = 300;

pub fn create_vendor_client() -> reqwest::Result<Client> {
    create_client(REQUEST_TIMEOUT)
}

/// Reads the URL in the variable `name`, which overrides the vendor's `default_url`.
pub fn read_url(environment: &Environment, name: &str, default_url: &str) -> anyhow::Result<Url> {
    Ok(environment
        .parse_web_url(name)?
        .unwrap_or(default_url.parse()?))
}

/// A private key that a vendor issued to this server.
pub struct SigningKey {
    header: Header,
    key: EncodingKey,
}

impl SigningKey {
    /// Parses an Apple `.p8` key. Line breaks in `pem` may be written as `\n`.
    pub fn from_ec_pem(key_id: &str, pem: &str) -> anyhow::Result<Self> {
        let key = EncodingKey::from_ec_pem(pem.replace("\\n", "\n").as_bytes())?;
        Self::new(Algorithm::ES256, key_id, key)
    }

    pub fn from_rsa_pem(key_id: &str, pem: &str) -> anyhow::Result<Self> {
        let key = EncodingKey::from_rsa_pem(pem.as_bytes())?;
        Self::new(Algorithm::RS256, key_id, key)
    }

    /// Signs once, so that an unusable key fails at start and not at the first purchase.
    fn new(algorithm: Algorithm, key_id: &str, key: EncodingKey) -> anyhow::Result<Self> {
        let mut header = Header::new(algorithm);
        header.kid = Some(key_id.to_owned());
        let signing_key = Self { header, key };
        signing_key.sign_jwt(Value::Null)?;
        Ok(signing_key)
    }

    /// Signs `claims` together with `iat` and `exp`.
    pub fn sign_jwt(&self, mut claims: Value) -> anyhow::Result<String> {
        let issued_at = get_current_timestamp();
        claims["iat"] = issued_at.into();
        claims["exp"] = (issued_at + JWT_LIFETIME_SECONDS).into();
        Ok(jsonwebtoken::encode(&self.header, &claims, &self.key)?)
    }
}
