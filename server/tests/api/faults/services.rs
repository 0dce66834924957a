//! The outside HTTP services while they hang, fail or return garbage.

use futures_util::future::join_all;
use serde_json::json;
use tokio::net::TcpListener;
use wiremock::{Mock, MockServer, ResponseTemplate, matchers::any};

use super::service_calls::{SERVICES, create_user};
use crate::{
    plans::put_tasks,
    support::{TestApp, list_service_variables},
    usage::get_used_count,
};

pub async fn start_service(response: ResponseTemplate) -> MockServer {
    let server = MockServer::builder().start().await;
    Mock::given(any())
        .respond_with(response)
        .mount(&server)
        .await;
    server
}

async fn assert_each_outage_is_named_and_uncounted(response: ResponseTemplate) {
    let server = start_service(response).await;
    let app = TestApp::spawn_with_owned(list_service_variables(&server.uri())).await;
    let user = create_user(&app.client).await;

    let bodies = join_all(SERVICES.map(|service| service.call_api(&user))).await;

    for (service, body) in SERVICES.iter().zip(bodies) {
        let code = body.get("code").unwrap_or(&body["error"]);
        assert_eq!(code, service.get_outage_code(), "{service:?}: {body}");
        assert!(
            !body.to_string().contains("upstream"),
            "{service:?}: {body}"
        );
    }
    for counter_name in ["captures", "plans", "research"] {
        assert_eq!(get_used_count(&user, counter_name).await, 0);
    }
}

#[tokio::test]
async fn an_error_status_is_reported_as_an_outage() {
    let response = ResponseTemplate::new(500).insert_header("Retry-After", "0");
    assert_each_outage_is_named_and_uncounted(response.set_body_string("upstream trace")).await;
}

#[tokio::test]
async fn a_body_that_is_not_json_is_reported_as_an_outage() {
    let response = ResponseTemplate::new(200).set_body_bytes(b"\xff\0<html>upstream");
    assert_each_outage_is_named_and_uncounted(response).await;
}

#[tokio::test]
async fn json_of_another_shape_is_reported_as_an_outage() {
    let response = ResponseTemplate::new(200).set_body_json("upstream");
    assert_each_outage_is_named_and_uncounted(response).await;
}

#[tokio::test]
async fn an_oversized_body_is_reported_as_an_outage() {
    let body = json!({ "keys": [], "data": [], "results": [], "padding": "x".repeat(1 << 20) });
    assert_each_outage_is_named_and_uncounted(ResponseTemplate::new(200).set_body_json(body)).await;
}

#[tokio::test]
async fn a_call_to_a_hanging_service_holds_no_lock_and_no_database_connection() {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let mut variables =
        list_service_variables(&format!("http://{}", listener.local_addr().unwrap()));
    variables.push(("DATABASE_POOL_SIZE", "1".into()));
    let app = TestApp::spawn_with_owned(variables).await;
    let user = create_user(&app.client).await;
    let mut hung_connections = Vec::new();

    for service in SERVICES {
        let write_during_call = async {
            hung_connections.push(listener.accept().await.unwrap());
            put_tasks(&user, &[json!({ "id": format!("{service:?}") })]).await;
        };
        let is_write_first = tokio::select! {
            _ = service.call_api(&user) => false,
            () = write_during_call => true,
        };

        assert!(is_write_first, "{service:?}");
    }
}
