//! Request extractors whose failures use the error envelope and name the field.

use std::{
    future::{Ready, ready},
    net::IpAddr,
    ops::Deref,
};

use actix_web::{
    FromRequest, HttpRequest, HttpResponse, Responder, body::BoxBody, dev::Payload,
    error::PathError, http::header, web,
};
use anyhow::anyhow;
use futures_util::future::LocalBoxFuture;
use ipnet::IpNet;
use serde::{Deserializer, Serialize, de::DeserializeOwned};

use crate::{
    app::AppState,
    error::{ApiError, ApiResult},
};

const MAX_JSON_BYTES: usize = 256 * 1024;

/// A JSON request or response body.
pub struct Json<T>(pub T);

impl<T> Deref for Json<T> {
    type Target = T;

    fn deref(&self) -> &T {
        &self.0
    }
}

impl<T: DeserializeOwned> FromRequest for Json<T> {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let payload = web::Payload::from_request(request, payload);
        Box::pin(async move {
            let payload = payload.await.map_err(describe_unreadable_body)?;
            read_json(payload, MAX_JSON_BYTES).await.map(Json)
        })
    }
}

impl<T: Serialize> Responder for Json<T> {
    type Body = BoxBody;

    fn respond_to(self, _request: &HttpRequest) -> HttpResponse {
        HttpResponse::Ok().json(self.0)
    }
}

/// Reads and parses a JSON body of at most `max_bytes`.
pub async fn read_json<T: DeserializeOwned>(
    payload: web::Payload,
    max_bytes: usize,
) -> ApiResult<T> {
    let body = payload
        .to_bytes_limited(max_bytes)
        .await
        .map_err(|_| ApiError::payload_too_large(format!("body exceeds {max_bytes} bytes")))?
        .map_err(describe_unreadable_body)?;
    parse_json(&body).map_err(ApiError::invalid_request)
}

/// Parses JSON. The error message starts with the path of the invalid field.
pub fn parse_json<T: DeserializeOwned>(json: &[u8]) -> Result<T, String> {
    let mut deserializer = serde_json::Deserializer::from_slice(json);
    let value = deserialize_with_path(&mut deserializer)?;
    deserializer.end().map_err(|error| error.to_string())?;
    Ok(value)
}

fn deserialize_with_path<'de, T: DeserializeOwned>(
    deserializer: impl Deserializer<'de>,
) -> Result<T, String> {
    serde_path_to_error::deserialize(deserializer).map_err(|error| error.to_string())
}

fn describe_unreadable_body(error: actix_web::Error) -> ApiError {
    ApiError::invalid_request(format!("body could not be read: {error}"))
}

/// The parameters in the query string.
pub struct Query<T>(pub T);

impl<T: DeserializeOwned> FromRequest for Query<T> {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _payload: &mut Payload) -> Self::Future {
        let query = request.query_string();
        let pairs = url::form_urlencoded::parse(query.as_bytes());
        let parameters = deserialize_with_path(serde_urlencoded::Deserializer::new(pairs));
        ready(
            parameters.map(Query).map_err(|message| {
                ApiError::invalid_request(format!("query {query:?}: {message}"))
            }),
        )
    }
}

/// Makes `web::Path` failures use the error envelope.
pub fn create_path_config() -> web::PathConfig {
    web::PathConfig::default().error_handler(|error, request| {
        let pattern = request.match_pattern().unwrap_or_default();
        let reason = match error {
            PathError::Deserialize(reason) => reason.to_string(),
            error => error.to_string(),
        };
        ApiError::invalid_request(format!("path {pattern}: {reason}")).into()
    })
}

/// The client's address for rate limits: an IPv4 address, or the /64 network of an IPv6 address.
pub struct ClientIp(pub IpAddr);

impl FromRequest for ClientIp {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _payload: &mut Payload) -> Self::Future {
        let Some(peer) = request.peer_addr() else {
            return ready(Err(anyhow!("the connection has no peer address").into()));
        };
        let trusted_proxies = &AppState::from_request(request).trusted_proxies;
        let forwarded_addresses = request
            .headers()
            .get_all(header::X_FORWARDED_FOR)
            .flat_map(|value| value.to_str().unwrap_or_default().split(','));

        // Each proxy appends its peer, so only entries appended by a trusted proxy are reliable.
        let mut address = peer.ip().to_canonical();
        for entry in forwarded_addresses.rev() {
            let is_trusted = trusted_proxies
                .iter()
                .any(|network| network.contains(&address));
            match entry.trim().parse::<IpAddr>() {
                Ok(forwarded_address) if is_trusted => address = forwarded_address.to_canonical(),
                _ => break,
            }
        }
        let prefix_length = if address.is_ipv4() { 32 } else { 64 };
        ready(Ok(Self(
            IpNet::new_assert(address, prefix_length).network(),
        )))
    }
}
