//! Runs every handler to its end. Actix drops a handler when its client disconnects, which would
//! strand a quota reservation, or lose the events that follow a commit.

use actix_web::{
    body::MessageBody,
    dev::{ServiceRequest, ServiceResponse},
    middleware::Next,
};
use anyhow::anyhow;

use crate::error::ApiError;

pub async fn detach_handler(
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let handler = actix_web::rt::spawn(async move { next.call(request).await });
    handler
        .await
        .map_err(|_| ApiError::from(anyhow!("the handler panicked")))?
}
