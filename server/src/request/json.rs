//! JSON bodies, with errors that name the invalid field.

use std::ops::Deref;

use actix_web::{
    FromRequest, HttpRequest, HttpResponse, Responder, body::BoxBody, dev::Payload, web,
};
use futures_util::future::LocalBoxFuture;
use serde::{Deserializer, Serialize, de::DeserializeOwned};

use crate::error::{ApiError, ApiResult};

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

pub(super) fn deserialize_with_path<'de, T: DeserializeOwned>(
    deserializer: impl Deserializer<'de>,
) -> Result<T, String> {
    serde_path_to_error::deserialize(deserializer).map_err(|error| error.to_string())
}

fn describe_unreadable_body(error: actix_web::Error) -> ApiError {
    ApiError::invalid_request(format!("body could not be read: {error}"))
}
