//! One log line per request. It names the route's pattern, never the path or the query, which
//! can hold a feed token or user text.

use std::time::Instant;

use actix_web::{
    body::MessageBody,
    dev::{ServiceRequest, ServiceResponse},
    middleware::Next,
};
use tracing::Instrument;

use crate::error::ApiError;

pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let started_at = Instant::now();
    let route = request.match_pattern();
    let route = route.as_deref().unwrap_or("unmatched");
    // The span adds the route to whatever the handler logs, at any log level.
    let span = tracing::error_span!("request", method = %request.method(), route);

    let response = next.call(request).instrument(span.clone()).await?;

    let error = response
        .response()
        .error()
        .and_then(|error| error.as_error::<ApiError>());
    tracing::info!(
        parent: &span,
        status = response.status().as_u16(),
        code = error.map(|error| error.body.code),
        duration_ms = started_at.elapsed().as_millis(),
    );
    Ok(response)
}
