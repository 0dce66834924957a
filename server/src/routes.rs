//! The route table, and the OpenAPI document generated from it.

use actix_web::{App, HttpRequest, HttpResponse, get, http::StatusCode, web};
use utoipa::{
    OpenApi, ToSchema,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};
use utoipa_actix_web::{AppExt, service_config::ServiceConfig};

use crate::{
    accounts,
    app::AppState,
    billing, captures,
    error::{ApiError, ApiResult, ErrorBody},
    extract, feed, identity, password_reset, plans, research, sync, usage, websocket,
};

pub fn register_routes(config: &mut ServiceConfig) {
    config
        .app_data(extract::create_path_config())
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

#[derive(OpenApi)]
#[openapi(
    info(title = "Voice Do Planner API", description = "The API behind the Voice Do Planner app."),
    components(schemas(ErrorBody)),
    security(("bearer" = []))
)]
struct ApiDocument;

/// Every operation needs a bearer token unless it declares `security(())`, and can fail with
/// the error envelope.
pub fn generate_openapi() -> openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(ApiDocument::openapi())
        .configure(register_routes)
        .split_for_parts();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearer",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );

    let error_content = Content::new(Some(Ref::from_schema_name(ErrorBody::name())));
    let error_response = ResponseBuilder::new()
        .description("An error")
        .content("application/json", error_content)
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.put,
            &mut path.post,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".to_owned(), error_response.clone().into());
        }
    }
    document
}
