//! Every field of every operation, at and past its limits.

use reqwest::Method;
use serde_json::{Value, json};
use wiremock::MockServer;

use super::{
    create_populated_user,
    operation::{Operation, list_operations},
    schema::{list_extreme_values, list_values_past_limits},
    wait_for_empty_queue,
};
use crate::support::{TestApp, TestResponse, TestUser, list_service_variables};

/// The errors that report the mock services, which answer 404 to everything.
const OUTAGE_CODES: [&str; 2] = ["search_unavailable", "store_unavailable"];

struct InputFixture {
    app: TestApp,
    user: TestUser,
    _services: MockServer,
}

impl InputFixture {
    async fn spawn() -> Self {
        let services = MockServer::builder().start().await;
        let mut variables = list_service_variables(&services.uri());
        variables.retain(|(name, _)| !["AI_EXTRACTION_MODEL", "AI_PLANNING_MODEL"].contains(name));
        variables.extend([
            ("SMTP_URL", services.uri().replace("http", "smtp")),
            ("MAIL_FROM", "no-reply@example.com".into()),
            // A handler that needs two connections at once would block.
            ("DATABASE_POOL_SIZE", "1".into()),
        ]);
        let app = TestApp::spawn_with_owned(variables).await;
        let user = create_populated_user(&app).await;
        Self {
            app,
            user,
            _services: services,
        }
    }

    /// Sends the operation's example with `value` at `pointer`.
    async fn send_value(
        &self,
        operation: &Operation,
        pointer: &str,
        value: &Value,
    ) -> TestResponse {
        // A rate limit, or the stored result for a repeated id, would answer in place of the handler.
        sqlx::query("DELETE FROM rate_limits")
            .execute(&self.app.pool)
            .await
            .unwrap();
        let mut input = operation.build_input();
        if let Some(id) = input.pointer_mut("/body/id") {
            *id = json!(nanoid::nanoid!());
        }
        if operation.path == "/habit-checks" && operation.method == Method::PUT {
            input["body"]["records"][0]["id"] = json!("stored_2027-01-11");
        }
        *input.pointer_mut(pointer).unwrap() = value.clone();
        operation.send_request(&self.user, &input).await
    }
}

#[tokio::test]
async fn no_extreme_value_causes_a_server_error() {
    let fixture = InputFixture::spawn().await;

    for operation in list_operations() {
        for field in operation.list_fields() {
            for value in list_extreme_values(field.schema) {
                let response = fixture.send_value(&operation, &field.pointer, &value).await;

                let is_outage = OUTAGE_CODES
                    .iter()
                    .any(|code| response.body["code"] == *code);
                assert!(
                    response.status < 500 || is_outage,
                    "{operation} with {} = {value}: {}",
                    field.pointer,
                    response.text
                );
            }
        }
    }
    // What was accepted must also be processed, and be readable afterwards.
    wait_for_empty_queue(&fixture.app).await;
    fixture.user.get("/account/export").await.expect_status(200);
}

#[tokio::test]
async fn every_value_past_a_declared_limit_is_refused() {
    let fixture = InputFixture::spawn().await;

    for operation in list_operations() {
        let example = operation.build_input();
        for field in operation.list_fields() {
            let field_example = example.pointer(&field.pointer).unwrap();
            for value in list_values_past_limits(field.schema, field_example) {
                let response = fixture.send_value(&operation, &field.pointer, &value).await;

                assert!(
                    response.body["code"] == "invalid_request"
                        || response.body["rejected"][0]["code"] == "invalid_record",
                    "{operation} with {} past its limit: {}",
                    field.pointer,
                    response.text
                );
            }
        }
    }
}
