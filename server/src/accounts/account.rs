//! Reading, changing and deleting the signed-in user's account.

use actix_web::{HttpResponse, delete, get, patch, web::Data};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{AuthProvider, Session, User, get_user};
use crate::{
    app::AppState,
    error::{ApiError, ApiResult},
    events::Topic,
    identity, rate_limit,
    request::Json,
    types::{LocalTime, Timezone},
};

/// Omitted fields keep their values.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct AccountChanges {
    /// Gives or revokes the consent to send data to the AI service.
    ai_consent: Option<bool>,
    work_start: Option<LocalTime>,
    work_end: Option<LocalTime>,
    timezone: Option<Timezone>,
}

/// Returns the signed-in user.
#[utoipa::path(responses((status = 200, body = User)))]
#[get("/account")]
pub(super) async fn get_account(session: Session, state: Data<AppState>) -> ApiResult<Json<User>> {
    get_user(&state, &state.pool, session.user_id)
        .await
        .map(Json)
}

/// Changes the AI consent, working hours or time zone.
#[utoipa::path(responses((status = 200, body = User)))]
#[patch("/account")]
pub(super) async fn update_account(
    session: Session,
    state: Data<AppState>,
    changes: Json<AccountChanges>,
) -> ApiResult<Json<User>> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "UPDATE users SET
             ai_consent_at = CASE $2::boolean WHEN true THEN coalesce(ai_consent_at, now())
                                              WHEN false THEN NULL
                                              ELSE ai_consent_at END,
             work_start = coalesce($3, work_start),
             work_end = coalesce($4, work_end),
             timezone = coalesce($5, timezone)
         WHERE id = $1",
        session.user_id,
        changes.ai_consent,
        changes.work_start,
        changes.work_end,
        changes.timezone.as_ref().map(Timezone::as_str),
    )
    .execute(&mut *transaction)
    .await?;
    let user = get_user(&state, &mut *transaction, session.user_id).await?;
    if user.work_end <= user.work_start {
        return Err(ApiError::invalid_request(format!(
            "workEnd ({}) must be later than workStart ({})",
            user.work_end, user.work_start
        )));
    }
    transaction.commit().await?;

    state.events.publish(user.id, Topic::Account);
    if changes.timezone.is_some() {
        // The time zone decides when the quota month ends.
        state.events.publish(user.id, Topic::Usage);
    }
    Ok(Json(user))
}

/// Deletes the account with all of its data, and ends its sessions.
#[utoipa::path(responses((status = 204)))]
#[delete("/account")]
pub(super) async fn delete_account(
    session: Session,
    state: Data<AppState>,
) -> ApiResult<HttpResponse> {
    identity::revoke_tokens(&state, session.user_id).await?;

    let mut transaction = state.pool.begin().await?;
    // Every table with a `user_id` column cascades from this row.
    let user = sqlx::query!(
        "DELETE FROM users WHERE id = $1 RETURNING auth_provider, email",
        session.user_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(ApiError::unauthorized)?;
    rate_limit::clear_subject(&mut *transaction, session.user_id).await?;
    // A platform account's address can also belong to an e-mail account, whose limits stay.
    if let (AuthProvider::Email, Some(email)) = (user.auth_provider, user.email) {
        rate_limit::clear_subject(&mut *transaction, email).await?;
    }
    transaction.commit().await?;

    state.events.publish_session_end(session.user_id);
    Ok(HttpResponse::NoContent().finish())
}
