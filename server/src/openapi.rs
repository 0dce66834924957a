//! The OpenAPI document, generated from the route table.

use actix_web::App;
use utoipa::{
    OpenApi, ToSchema,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};
use utoipa_actix_web::AppExt;

use crate::{error::ErrorBody, routes::register_routes};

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
