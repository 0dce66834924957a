//! The test server, its database and an HTTP client.

mod client;
mod database;
pub mod key_pairs;
mod process;
mod records;
mod services;
mod socket;

use std::{sync::Arc, time::Duration};

use actix_web::web::Data;
pub use client::{TestClient, TestResponse, TestUser};
pub use database::TestDatabase;
pub use process::ServerProcess;
pub use records::{build_focus_session, build_habit, build_habit_check, build_task};
use serde_json::{Value, json};
pub use services::{GOOGLE_CLIENT_ID, SANDBOX_ACCOUNT_ID, list_service_variables};
pub use socket::TestSocket;
use sqlx::PgPool;
use tokio::{sync::oneshot, task::JoinHandle};
use voice_do_server::{
    app::{AppState, Application},
    config::Environment,
};

pub const PASSWORD: &str = "correct horse battery";
pub const TIMEZONE: &str = "America/New_York";
const WAIT_TIMEOUT: Duration = Duration::from_secs(30);

pub struct TestApp {
    /// A client with no token.
    pub client: TestClient,
    pub state: Data<AppState>,
    pub pool: PgPool,
    environment: Environment,
    shutdown_sender: oneshot::Sender<()>,
    server_task: JoinHandle<anyhow::Result<()>>,
    database: Arc<TestDatabase>,
}

impl TestApp {
    pub async fn spawn() -> Self {
        Self::spawn_with(&[]).await
    }

    /// Starts a server with `variables` added to the required ones.
    pub async fn spawn_with(variables: &[(&str, &str)]) -> Self {
        Self::spawn_with_owned(
            variables
                .iter()
                .map(|&(name, value)| (name, value.to_owned())),
        )
        .await
    }

    pub async fn spawn_with_owned(variables: impl IntoIterator<Item = (&str, String)>) -> Self {
        let database = TestDatabase::create().await;
        let default_variables = database
            .list_server_variables()
            .map(|(name, value)| (name.to_owned(), value.to_owned()));
        let variables = variables
            .into_iter()
            .map(|(name, value)| (name.to_owned(), value));
        let environment = default_variables.into_iter().chain(variables).collect();
        Self::start(environment, Arc::new(database)).await
    }

    /// Starts another server with the same configuration and database.
    pub async fn spawn_replica(&self) -> Self {
        Self::start(self.environment.clone(), Arc::clone(&self.database)).await
    }

    async fn start(environment: Environment, database: Arc<TestDatabase>) -> Self {
        let application = Application::build(&environment).await.unwrap();
        let (shutdown_sender, shutdown_receiver) = oneshot::channel();
        Self {
            client: TestClient::new(format!("http://{}", application.address)),
            state: application.state.clone(),
            pool: application.state.pool.clone(),
            environment,
            shutdown_sender,
            // A dropped sender stops the server too.
            server_task: tokio::spawn(
                application.run_until(async { shutdown_receiver.await.unwrap_or_default() }),
            ),
            database,
        }
    }

    /// Shuts the server down as a signal would.
    pub async fn shut_down(self) {
        self.shutdown_sender.send(()).unwrap();
        self.server_task.await.unwrap().unwrap();
    }

    pub async fn sign_up(&self) -> TestUser {
        self.client.sign_up().await
    }

    pub async fn sign_up_with_consent(&self) -> TestUser {
        self.client.sign_up_with_consent().await
    }

    pub async fn log_in(&self, email: &str, password: &str) -> TestResponse {
        self.client
            .post("/auth/login", &build_credentials(email, password))
            .await
    }
}

pub fn build_credentials(email: &str, password: &str) -> Value {
    json!({ "email": email, "password": password, "timezone": TIMEZONE })
}

/// Calls `probe` until it returns a value.
pub async fn wait_until<T>(mut probe: impl AsyncFnMut() -> Option<T>) -> T {
    let polling = async {
        loop {
            if let Some(value) = probe().await {
                return value;
            }
            tokio::time::sleep(Duration::from_millis(20)).await;
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, polling)
        .await
        .expect("the condition was not met before WAIT_TIMEOUT")
}
