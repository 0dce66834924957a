//! The route table.

use actix_web::{HttpRequest, HttpResponse, get, http::StatusCode, web};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::{
    accounts,
    app::AppState,
    billing, captures,
    error::{ApiError, ApiResult},
    feed, identity, password_reset, plans, request, research, sync, usage, websocket,
};

pub fn register_routes(config: &mut ServiceConfig) {
    config
        .app_data(request::create_path_config())
        .service(check_health)
        .service(websocket::open_socket)
        .configure(accounts::register_routes)
        .configure(identity::register_routes)
        .configure(password_reset::register_routes)
        .configure(sync::register_routes)
        .configure(captures::register_routes)
        .configure(plans::register_routes)
        .configure(feed::register_routes)
        .configure(research::register_routes)
        .configure(usage::register_routes)
        .configure(billing::register_routes)
        .default_service(web::to(reject_unknown_route));
}

/// Answers 200 when the database does.
#[utoipa::path(security(()), responses((status = 200)))]
#[get("/health")]
async fn check_health(state: web::Data<AppState>) -> ApiResult<HttpResponse> {
    sqlx::query("SELECT 1")
        .execute(&state.pool)
        .await
        .map_err(|error| {
            ApiError::new(
                StatusCode::SERVICE_UNAVAILABLE,
                "database_unavailable",
                "the database does not answer",
            )
            .with_cause(error)
        })?;
    Ok(HttpResponse::Ok().finish())
}

async fn reject_unknown_route(request: HttpRequest) -> ApiResult<HttpResponse> {
    Err(ApiError::not_found(format!(
        "no route matches {} {}",
        request.method(),
        request.path()
    )))
}
