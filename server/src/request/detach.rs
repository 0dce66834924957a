//! Runs every handler to its end. Actix drops a handler when its client disconnects, which would
//! strand a quota reservation, or lose the events that follow a commit. A shutdown waits for the
//! handlers that have started, and refuses new requests.

use actix_web::{
    body::MessageBody,
    dev::{ServiceRequest, ServiceResponse},
    http::StatusCode,
    middleware::Next,
};
use anyhow::anyhow;

use crate::{app::AppState, error::ApiError};

pub async fn detach_handler(
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let guard = AppState::from_request(request.request()).work.track_work();
    if guard.is_draining() {
        let message = "the server is shutting down";
        return Err(
            ApiError::new(StatusCode::SERVICE_UNAVAILABLE, "shutting_down", message).into(),
        );
    }
    let handler = actix_web::rt::spawn(async move {
        let _guard = guard;
        next.call(request).await
    });
    handler
        .await
        .map_err(|_| ApiError::from(anyhow!("the handler panicked")))?
}
