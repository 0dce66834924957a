//! The error that every handler returns, and its `{ code, message }` envelope.

use actix_web::{
    HttpResponse, ResponseError,
    http::{StatusCode, header},
};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

/// The body of every error response.
#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    /// A stable identifier in snake case, such as `quota_reached`.
    pub code: &'static str,
    /// A description for developers that names the parameter and value.
    pub message: String,
}

/// `Display` omits the message, which can quote user input, so it is safe to log.
#[derive(Debug, thiserror::Error)]
#[error("{}", body.code)]
pub struct ApiError {
    pub status: StatusCode,
    pub body: ErrorBody,
    retry_after_seconds: Option<i64>,
    #[source]
    cause: Option<anyhow::Error>,
}

impl ApiError {
    pub fn new(status: StatusCode, code: &'static str, message: impl Into<String>) -> Self {
        let message = message.into();
        Self {
            status,
            body: ErrorBody { code, message },
            retry_after_seconds: None,
            cause: None,
        }
    }

    pub fn invalid_request(message: impl Into<String>) -> Self {
        Self::new(StatusCode::BAD_REQUEST, "invalid_request", message)
    }

    pub fn unauthorized() -> Self {
        let message = "the bearer token is missing or invalid, or its session has ended";
        Self::new(StatusCode::UNAUTHORIZED, "unauthorized", message)
    }

    pub fn not_found(message: impl Into<String>) -> Self {
        Self::new(StatusCode::NOT_FOUND, "not_found", message)
    }

    pub fn payload_too_large(message: impl Into<String>) -> Self {
        Self::new(StatusCode::PAYLOAD_TOO_LARGE, "payload_too_large", message)
    }

    pub fn rate_limited(message: impl Into<String>, retry_after_seconds: i64) -> Self {
        Self {
            retry_after_seconds: Some(retry_after_seconds.max(1)),
            ..Self::new(StatusCode::TOO_MANY_REQUESTS, "rate_limited", message)
        }
    }

    pub fn service_not_configured(message: impl Into<String>) -> Self {
        Self::new(
            StatusCode::SERVICE_UNAVAILABLE,
            "service_not_configured",
            message,
        )
    }

    /// Attaches a cause, which is logged and never sent to the client.
    pub fn with_cause(self, cause: impl Into<anyhow::Error>) -> Self {
        Self {
            cause: Some(cause.into()),
            ..self
        }
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        let message = "the server failed to handle the request";
        Self::new(StatusCode::INTERNAL_SERVER_ERROR, "internal_error", message).with_cause(error)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let constraint = error
            .as_database_error()
            .and_then(|error| error.constraint());
        if constraint.is_some_and(|name| name.ends_with("_user_id_fkey")) {
            // The account was deleted while this request was running.
            return Self::unauthorized();
        }
        anyhow::Error::from(error).into()
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.status
    }

    fn error_response(&self) -> HttpResponse {
        if let Some(cause) = &self.cause {
            tracing::error!(code = self.body.code, "{cause:#}");
        }
        let mut response = HttpResponse::build(self.status);
        if let Some(seconds) = self.retry_after_seconds {
            response.insert_header((header::RETRY_AFTER, seconds));
        }
        response.json(&self.body)
    }
}
