//! Sign-up, sign-in and sign-out with an e-mail address and a password.

use std::time::Duration;

use actix_web::{HttpResponse, http::StatusCode, post, web::Data};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{EmailAddress, Password, Session, User, get_user, user::create_email_user};
use crate::{
    app::AppState,
    error::{ApiError, ApiResult},
    rate_limit::RateLimit,
    request::{ClientIp, Json},
    types::Timezone,
};

pub const SIGN_UP_LIMIT: RateLimit = RateLimit {
    name: "sign-ups per IP address",
    max_count: 100,
    window: Duration::from_hours(1),
};
const CLIENT_FAILURE_LIMIT: RateLimit = RateLimit {
    name: "failed sign-ins per e-mail and IP address",
    max_count: 10,
    window: Duration::from_mins(15),
};
const EMAIL_FAILURE_LIMIT: RateLimit = RateLimit {
    name: "failed sign-ins per e-mail address",
    max_count: 100,
    window: Duration::from_mins(15),
};

#[derive(Deserialize, ToSchema)]
struct SignUpRequest {
    email: EmailAddress,
    password: Password,
    timezone: Timezone,
}

#[derive(Deserialize, ToSchema)]
struct LogInRequest {
    email: EmailAddress,
    password: String,
    timezone: Timezone,
}

#[derive(Serialize, ToSchema)]
pub struct SignInResponse {
    /// The bearer token for all other calls.
    token: String,
    user: User,
}

/// Creates an account and signs in. Answers 409 `email_taken` if the address has one.
#[utoipa::path(security(()), responses((status = 200, body = SignInResponse)))]
#[post("/auth/signup")]
pub(super) async fn sign_up(
    state: Data<AppState>,
    client_ip: ClientIp,
    request: Json<SignUpRequest>,
) -> ApiResult<Json<SignInResponse>> {
    SIGN_UP_LIMIT.consume(&state.pool, client_ip.0).await?;
    let password_hash = state
        .password_hasher
        .hash_password(&request.password)
        .await?;

    let mut transaction = state.pool.begin().await?;
    let user_id = create_email_user(
        &mut *transaction,
        &request.email,
        &password_hash,
        &request.timezone,
    )
    .await?
    .ok_or_else(|| {
        let message = format!("email ({}) already has an account", request.email);
        ApiError::new(StatusCode::CONFLICT, "email_taken", message)
    })?;
    let response = start_session(&state, &mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(Json(response))
}

/// Signs in and stores the device's time zone. An unknown address and a wrong password both
/// answer 401 `invalid_credentials`.
#[utoipa::path(security(()), responses((status = 200, body = SignInResponse)))]
#[post("/auth/login")]
pub(super) async fn log_in(
    state: Data<AppState>,
    client_ip: ClientIp,
    request: Json<LogInRequest>,
) -> ApiResult<Json<SignInResponse>> {
    let email = &request.email;
    // In this order, one client's refused attempts do not count against the address's owner.
    CLIENT_FAILURE_LIMIT
        .consume_in_scope(&state.pool, email, client_ip.0)
        .await?;
    EMAIL_FAILURE_LIMIT.consume(&state.pool, email).await?;
    let password_hash = verify_credentials(&state, &request).await?;

    let mut transaction = state.pool.begin().await?;
    // Matching the hash again refuses a password that was reset during its verification.
    let user_id = sqlx::query_scalar!(
        "UPDATE users SET timezone = $3
         WHERE auth_provider = 'email' AND email = $1 AND password_hash = $2 RETURNING id",
        &**email,
        password_hash,
        request.timezone.as_str(),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_credentials_error)?;
    CLIENT_FAILURE_LIMIT
        .refund_in_scope(&mut *transaction, email, client_ip.0)
        .await?;
    EMAIL_FAILURE_LIMIT.refund(&mut *transaction, email).await?;
    let response = start_session(&state, &mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(Json(response))
}

/// Ends this session. The user's other sessions continue.
#[utoipa::path(responses((status = 204)))]
#[post("/auth/logout")]
pub(super) async fn log_out(session: Session, state: Data<AppState>) -> ApiResult<HttpResponse> {
    session.end(&state.pool).await?;
    state.events.publish_session_end(session.user_id);
    Ok(HttpResponse::NoContent().finish())
}

/// Returns the stored hash that the password matches.
async fn verify_credentials(state: &AppState, request: &LogInRequest) -> ApiResult<String> {
    let password_hash = sqlx::query_scalar!(
        r#"SELECT password_hash AS "password_hash!" FROM users
           WHERE auth_provider = 'email' AND email = $1"#,
        &*request.email,
    )
    .fetch_optional(&state.pool)
    .await?;
    let is_match = state
        .password_hasher
        .verify_password(&request.password, password_hash.as_deref())
        .await?;
    password_hash
        .filter(|_| is_match)
        .ok_or_else(create_credentials_error)
}

fn create_credentials_error() -> ApiError {
    ApiError::new(
        StatusCode::UNAUTHORIZED,
        "invalid_credentials",
        "email and password match no account",
    )
}

/// Creates a session for a user whose identity the caller has verified.
pub async fn start_session(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<SignInResponse> {
    let session = Session::create(&mut *connection, user_id).await?;
    Ok(SignInResponse {
        token: state.session_keys.encode_token(session)?,
        user: get_user(state, connection, user_id).await?,
    })
}

pub async fn clear_sign_in_limits(
    connection: &mut PgConnection,
    email: &EmailAddress,
) -> sqlx::Result<()> {
    CLIENT_FAILURE_LIMIT.clear(&mut *connection, email).await?;
    EMAIL_FAILURE_LIMIT.clear(connection, email).await
}
