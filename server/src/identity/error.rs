//! Why a platform credential was not accepted.

use actix_web::http::StatusCode;

use crate::{error::ApiError, http_client::RequestError};

pub enum IdentityError {
    InvalidCredential(String),
    ProviderUnavailable(anyhow::Error),
}

impl From<anyhow::Error> for IdentityError {
    fn from(cause: anyhow::Error) -> Self {
        Self::ProviderUnavailable(cause)
    }
}

impl From<RequestError> for IdentityError {
    fn from(cause: RequestError) -> Self {
        Self::ProviderUnavailable(cause.into())
    }
}

impl From<IdentityError> for ApiError {
    fn from(error: IdentityError) -> Self {
        match error {
            IdentityError::InvalidCredential(message) => {
                Self::new(StatusCode::UNAUTHORIZED, "invalid_identity_token", message)
            }
            IdentityError::ProviderUnavailable(cause) => Self::new(
                StatusCode::SERVICE_UNAVAILABLE,
                "identity_provider_unavailable",
                "the identity provider gave no usable answer",
            )
            .with_cause(cause),
        }
    }
}
