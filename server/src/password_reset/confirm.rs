//! `POST /auth/reset/confirm`.

use std::time::Duration;

use actix_web::{HttpResponse, http::StatusCode, post, web::Data};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::repository;
use crate::{
    accounts::{self, EmailAddress, Password},
    app::AppState,
    error::{ApiError, ApiResult},
    rate_limit::RateLimit,
    request::Json,
};

const WRONG_CODE_LIMIT: RateLimit = RateLimit {
    name: "wrong reset codes per e-mail address",
    max_count: 10,
    window: Duration::from_hours(24),
};

#[derive(Deserialize, ToSchema)]
struct ResetConfirmation {
    email: EmailAddress,
    code: String,
    password: Password,
}

/// Sets a new password, ends every session, replaces the feed token and clears the sign-in limits.
#[utoipa::path(security(()), responses((status = 204)))]
#[post("/auth/reset/confirm")]
pub async fn confirm_password_reset(
    state: Data<AppState>,
    Json(request): Json<ResetConfirmation>,
) -> ApiResult<HttpResponse> {
    let code_hash = state
        .reset_code_hasher
        .hash_code(&request.email, &request.code);
    let user_id = check_code(&state, &request.email, &code_hash).await?;
    let password_hash = state
        .password_hasher
        .hash_password(&request.password)
        .await?;

    let mut transaction = state.pool.begin().await?;
    accounts::lock_user(&mut transaction, user_id).await?;
    if !repository::delete_code(&mut transaction, user_id, &code_hash).await? {
        return Err(create_code_error());
    }
    repository::replace_credentials(&mut transaction, user_id, &password_hash).await?;
    accounts::end_all_sessions(&mut *transaction, user_id).await?;
    accounts::clear_sign_in_limits(&mut transaction, &request.email).await?;
    transaction.commit().await?;

    state.events.publish_session_end(user_id);
    Ok(HttpResponse::NoContent().finish())
}

/// Counts the attempt before comparing, so that parallel guesses cannot pass a limit. Known and
/// unknown addresses run the same statements and one commit.
async fn check_code(state: &AppState, email: &EmailAddress, code_hash: &[u8]) -> ApiResult<Uuid> {
    let mut transaction = state.pool.begin().await?;
    WRONG_CODE_LIMIT.consume(&mut *transaction, email).await?;
    let user_id = repository::attempt_code(&mut transaction, email, code_hash).await?;
    if user_id.is_some() {
        WRONG_CODE_LIMIT.refund(&mut *transaction, email).await?;
    }
    transaction.commit().await?;
    user_id.ok_or_else(create_code_error)
}

fn create_code_error() -> ApiError {
    let message = "code is wrong, expired, used or out of attempts";
    ApiError::new(StatusCode::BAD_REQUEST, "invalid_reset_code", message)
}
