//! `POST /auth/reset/request`.

use std::time::Duration;

use actix_web::{HttpResponse, post, web::Data};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{code, repository};
use crate::{
    accounts::EmailAddress,
    app::AppState,
    error::{ApiError, ApiResult},
    mail::Mailer,
    rate_limit::RateLimit,
    request::Json,
};

const REQUEST_LIMIT: RateLimit = RateLimit {
    name: "reset requests per e-mail address",
    max_count: 3,
    window: Duration::from_hours(1),
};

#[derive(Deserialize, ToSchema)]
struct ResetRequest {
    email: EmailAddress,
}

/// Mails a reset code if an e-mail account has the address. The answer is the same if none has.
#[utoipa::path(security(()), responses((status = 204)))]
#[post("/auth/reset/request")]
pub async fn request_password_reset(
    state: Data<AppState>,
    Json(ResetRequest { email }): Json<ResetRequest>,
) -> ApiResult<HttpResponse> {
    let Some(mailer) = state.mailer.clone() else {
        return Err(ApiError::service_not_configured(
            "SMTP_URL is not set on this server",
        ));
    };
    REQUEST_LIMIT.consume(&state.pool, &email).await?;

    // The lookup and the mail follow the response, so its timing reveals nothing about the address
    // and does not depend on the mail server.
    let guard = state.work.track_work();
    tokio::spawn(async move {
        let _guard = guard;
        if let Err(error) = send_code(&state, &mailer, &email).await {
            tracing::error!("sending a password reset code failed: {error:#}");
        }
    });
    Ok(HttpResponse::NoContent().finish())
}

async fn send_code(state: &AppState, mailer: &Mailer, email: &EmailAddress) -> anyhow::Result<()> {
    let reset_code = code::generate_code();
    let code_hash = state.reset_code_hasher.hash_code(email, &reset_code);
    if repository::store_code(&state.pool, email, &code_hash).await? {
        let text = code::build_mail_text(&reset_code);
        mailer.send_text(email, code::MAIL_SUBJECT, text).await?;
    }
    Ok(())
}
