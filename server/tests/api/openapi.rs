//! The committed OpenAPI file, and what it promises about authentication.

use serde_json::json;
use voice_do_server::openapi::generate_openapi;

use crate::support::{TestApp, TestResponse};

const OPENAPI_PATH: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");

#[test]
fn openapi_file_is_current() {
    let expected_json = generate_openapi().to_pretty_json().unwrap() + "\n";
    if std::env::var_os("UPDATE_OPENAPI").is_some() {
        std::fs::write(OPENAPI_PATH, &expected_json).unwrap();
    }

    let committed_json = std::fs::read_to_string(OPENAPI_PATH).unwrap();

    assert!(
        committed_json == expected_json,
        "openapi.json is stale; run server/scripts/regenerate.sh"
    );
}

#[tokio::test]
async fn every_authenticated_operation_refuses_a_missing_token() {
    let app = TestApp::spawn().await;
    let document = serde_json::to_value(generate_openapi()).unwrap();

    for (path, operations) in document["paths"].as_object().unwrap() {
        for (method, operation) in operations.as_object().unwrap() {
            if operation["security"] == json!([{}]) {
                continue;
            }
            let method = method.to_uppercase().parse().unwrap();
            let request = app
                .client
                .build_request(method, &path.replace(['{', '}'], ""));

            let response = TestResponse::receive(request).await;

            assert_eq!(response.status, 401, "{}", operation["operationId"]);
        }
    }
}
