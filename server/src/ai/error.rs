//! The ways in which an AI or search call fails.

use actix_web::http::StatusCode;

use crate::error::ApiError;
use crate::http_client::RequestError;

/// The messages go to the log and to API clients, so they never hold user or model text.
#[derive(Debug, thiserror::Error)]
pub enum AiError {
    #[error("aiConsentAt is not set for this account")]
    ConsentRequired,
    #[error("{0} is not set to a usable value")]
    NotConfigured(&'static str),
    #[error("the AI service is unavailable: {0}")]
    Unavailable(#[from] RequestError),
    #[error("the search service is unavailable: {0}")]
    SearchUnavailable(RequestError),
    #[error("the model refused the request")]
    Refused,
    #[error("the model's output is invalid: {0}")]
    InvalidOutput(&'static str),
    #[error("the search gave no result that the model could cite")]
    NoSources,
    #[error(transparent)]
    Database(#[from] sqlx::Error),
}

impl From<AiError> for ApiError {
    fn from(error: AiError) -> Self {
        let message = error.to_string();
        let (status, code) = match error {
            AiError::Database(error) => return error.into(),
            AiError::NotConfigured(_) => return Self::service_not_configured(message),
            AiError::ConsentRequired => (StatusCode::FORBIDDEN, "consent_required"),
            AiError::Unavailable(_) => (StatusCode::BAD_GATEWAY, "ai_unavailable"),
            AiError::SearchUnavailable(_) => (StatusCode::BAD_GATEWAY, "search_unavailable"),
            AiError::Refused => (StatusCode::BAD_GATEWAY, "ai_refused"),
            AiError::InvalidOutput(_) => (StatusCode::BAD_GATEWAY, "ai_invalid_output"),
            AiError::NoSources => (StatusCode::UNPROCESSABLE_ENTITY, "no_sources"),
        };
        Self::new(status, code, message)
    }
}
