//! Password reset, with the code read from a real SMTP conversation.

mod confirm;
mod request;
mod smtp_listener;

use serde_json::json;
use smtp_listener::SmtpListener;

use crate::support::{TestApp, TestResponse, TestUser};

const NEW_PASSWORD: &str = "a new password";
const UNKNOWN_EMAIL: &str = "unknown@example.com";

struct ResetFixture {
    app: TestApp,
    smtp_listener: SmtpListener,
    user: TestUser,
}

impl ResetFixture {
    async fn spawn() -> Self {
        let smtp_listener = SmtpListener::start().await;
        let app = spawn_app(&smtp_listener.url).await;
        let user = app.sign_up().await;
        Self {
            app,
            smtp_listener,
            user,
        }
    }

    /// Requests a reset for the user and returns the mailed code.
    async fn request_code(&mut self) -> String {
        request_reset(&self.app, &self.user.email)
            .await
            .expect_status(204);
        self.smtp_listener.receive_mail().await.find_code()
    }

    async fn confirm_code(&self, code: &str) -> TestResponse {
        confirm_reset(&self.app, &self.user.email, code, NEW_PASSWORD).await
    }

    async fn execute_sql(&self, statement: &'static str) {
        sqlx::query(statement)
            .execute(&self.app.pool)
            .await
            .unwrap();
    }
}

async fn spawn_app(smtp_url: &str) -> TestApp {
    let sender = "Voice Do Planner <no-reply@example.com>";
    TestApp::spawn_with(&[("SMTP_URL", smtp_url), ("MAIL_FROM", sender)]).await
}

async fn request_reset(app: &TestApp, email: &str) -> TestResponse {
    app.client
        .post("/auth/reset/request", &json!({ "email": email }))
        .await
}

async fn confirm_reset(app: &TestApp, email: &str, code: &str, password: &str) -> TestResponse {
    let body = json!({ "email": email, "code": code, "password": password });
    app.client.post("/auth/reset/confirm", &body).await
}
