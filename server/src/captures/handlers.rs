//! The capture endpoints.

use actix_web::{
    FromRequest, HttpRequest, HttpResponse, delete, get, post,
    web::{Data, Path, Payload},
};

use super::{
    lifecycle::{self, describe_missing_capture},
    record::{Capture, find_capture},
    request::{NewCapture, TextCaptureRequest, VoiceCaptureRequest},
};
use crate::{accounts::Session, app::AppState, error::ApiResult, request::Json, types::RecordId};

/// Queues a note or a memo. The same id again changes nothing, unless that capture failed.
#[utoipa::path(
    request_body(content(
        (TextCaptureRequest = "application/json"),
        (VoiceCaptureRequest = "multipart/form-data"),
    )),
    responses((status = 202, body = Capture)),
)]
#[post("/captures")]
pub async fn create_capture(
    session: Session,
    state: Data<AppState>,
    request: HttpRequest,
    payload: Payload,
) -> actix_web::Result<HttpResponse> {
    // Arguments are extracted concurrently, so the body is read here, after authentication.
    let new_capture = NewCapture::from_request(&request, &mut payload.into_inner()).await?;
    let capture = lifecycle::accept_capture(&state, session.user_id, new_capture).await?;
    Ok(HttpResponse::Accepted().json(capture))
}

/// Returns a capture with its tasks.
#[utoipa::path(params(("id" = RecordId, Path)), responses((status = 200, body = Capture)))]
#[get("/captures/{id}")]
pub async fn get_capture(
    session: Session,
    state: Data<AppState>,
    id: Path<RecordId>,
) -> ApiResult<Json<Capture>> {
    let mut connection = state.pool.acquire().await?;
    match find_capture(&mut connection, session.user_id, &id).await? {
        Some(stored) if !stored.deleted => Ok(Json(stored.capture)),
        _ => Err(describe_missing_capture(&id)),
    }
}

/// Deletes a capture's text and audio, and cancels it if it is unfinished. Its tasks remain.
#[utoipa::path(params(("id" = RecordId, Path)), responses((status = 204)))]
#[delete("/captures/{id}")]
pub async fn delete_capture(
    session: Session,
    state: Data<AppState>,
    id: Path<RecordId>,
) -> ApiResult<HttpResponse> {
    lifecycle::delete_capture(&state, session.user_id, &id).await?;
    Ok(HttpResponse::NoContent().finish())
}
