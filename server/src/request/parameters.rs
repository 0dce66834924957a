//! Query and path parameters, with errors that name the invalid one.

use std::future::{Ready, ready};

use actix_web::{FromRequest, HttpRequest, dev::Payload, error::PathError, web};
use serde::de::DeserializeOwned;

use super::json::deserialize_with_path;
use crate::error::{ApiError, ApiResult};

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
