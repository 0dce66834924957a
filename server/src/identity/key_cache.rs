//! An identity provider's public keys (JWKS), cached for as long as its `Cache-Control` allows.

use std::time::{Duration, Instant};

use anyhow::{Context, anyhow};
use jsonwebtoken::{DecodingKey, jwk::JwkSet};
use reqwest::{
    Client,
    header::{CACHE_CONTROL, HeaderMap},
};
use tokio::sync::{Mutex, RwLock};

use crate::http_client::{parse_success_body, send_request};

/// Applies when the response has no `max-age`.
const DEFAULT_LIFETIME: Duration = Duration::from_secs(3600);

/// Bounds the requests that tokens with unknown key ids can cause.
const MIN_FETCH_INTERVAL: Duration = Duration::from_secs(60);

const RETRY_DELAY: Duration = Duration::from_secs(5);

pub struct KeyCache {
    http_client: Client,
    url: String,
    cached_keys: RwLock<Option<CachedKeys>>,
    /// Locked during a fetch, so that concurrent sign-ins share one request.
    next_fetch_at: Mutex<Instant>,
}

struct CachedKeys {
    key_set: JwkSet,
    expires_at: Instant,
}

impl KeyCache {
    pub fn new(http_client: Client, url: String) -> Self {
        Self {
            http_client,
            url,
            cached_keys: RwLock::default(),
            next_fetch_at: Mutex::new(Instant::now()),
        }
    }

    /// Returns `None` when the provider has no such key, and an error when that is unknown.
    pub async fn find_key(
        &self,
        key_id: &str,
        now: Instant,
    ) -> anyhow::Result<Option<DecodingKey>> {
        if let Ok(Some(key)) = self.find_cached_key(key_id, now).await {
            return Ok(Some(key));
        }
        self.refresh_keys(now).await?;
        self.find_cached_key(key_id, now).await
    }

    async fn find_cached_key(
        &self,
        key_id: &str,
        now: Instant,
    ) -> anyhow::Result<Option<DecodingKey>> {
        match &*self.cached_keys.read().await {
            Some(keys) if now < keys.expires_at => {
                let jwk = keys.key_set.find(key_id);
                Ok(jwk.map(DecodingKey::from_jwk).transpose()?)
            }
            _ => Err(anyhow!("no current JWKS is cached")),
        }
    }

    async fn refresh_keys(&self, now: Instant) -> anyhow::Result<()> {
        let mut next_fetch_at = self.next_fetch_at.lock().await;
        if now < *next_fetch_at {
            return Ok(());
        }
        let result = self.fetch_keys(now).await.context("JWKS request failed");
        let delay = if result.is_ok() {
            MIN_FETCH_INTERVAL
        } else {
            RETRY_DELAY
        };
        // The delay follows the fetch, so requests that waited for a timeout do not each repeat it.
        *next_fetch_at = now.max(Instant::now()) + delay;
        *self.cached_keys.write().await = Some(result?);
        Ok(())
    }

    async fn fetch_keys(&self, now: Instant) -> anyhow::Result<CachedKeys> {
        let response = send_request(self.http_client.get(&self.url)).await?;
        let lifetime = parse_max_age(response.headers()).unwrap_or(DEFAULT_LIFETIME);
        Ok(CachedKeys {
            key_set: parse_success_body(response).await?,
            // The keys must outlast the interval in which they cannot be fetched again.
            expires_at: now + lifetime.max(2 * MIN_FETCH_INTERVAL),
        })
    }
}

fn parse_max_age(headers: &HeaderMap) -> Option<Duration> {
    let mut directives = headers.get(CACHE_CONTROL)?.to_str().ok()?.split(',');
    let max_age = directives.find_map(|directive| directive.trim().strip_prefix("max-age="))?;
    Some(Duration::from_secs(max_age.parse::<u32>().ok()?.into()))
}

#[cfg(test)]
mod tests {
    use serde_json::json;
    use wiremock::{Mock, MockServer, ResponseTemplate, matchers::any};

    use super::*;
    use crate::http_client::create_client;

    async fn serve_key(server: &MockServer, key_id: &str) {
        let key = json!({ "kty": "oct", "kid": key_id, "k": "c2VjcmV0" });
        let response = ResponseTemplate::new(200).set_body_json(json!({ "keys": [key] }));
        server.reset().await;
        Mock::given(any())
            .respond_with(response)
            .mount(server)
            .await;
    }

    /// Caches the key `old`, has the provider replace it with `new`, and looks `key_id` up later.
    async fn find_key_after_rotation(key_id: &str, elapsed: Duration) -> Option<DecodingKey> {
        let server = MockServer::start().await;
        let cache = KeyCache::new(create_client(DEFAULT_LIFETIME).unwrap(), server.uri());
        serve_key(&server, "old").await;
        cache.find_key("old", Instant::now()).await.unwrap();
        serve_key(&server, "new").await;
        cache
            .find_key(key_id, Instant::now() + elapsed)
            .await
            .unwrap()
    }

    #[tokio::test]
    async fn a_new_key_is_fetched_before_the_cache_expires() {
        assert!(
            find_key_after_rotation("new", MIN_FETCH_INTERVAL)
                .await
                .is_some()
        );
    }

    #[tokio::test]
    async fn a_withdrawn_key_is_refused_once_the_cache_expires() {
        assert!(
            find_key_after_rotation("old", DEFAULT_LIFETIME)
                .await
                .is_none()
        );
    }

    fn parse_header(value: &str) -> Option<Duration> {
        parse_max_age(&HeaderMap::from_iter([(
            CACHE_CONTROL,
            value.parse().unwrap(),
        )]))
    }

    #[test]
    fn max_age_is_read_among_other_directives() {
        let max_age = parse_header("public, max-age=19845, must-revalidate");
        assert_eq!(max_age, Some(Duration::from_secs(19_845)));
    }

    #[test]
    fn a_header_without_max_age_gives_no_lifetime() {
        assert_eq!(parse_header("no-store"), None);
    }
}
