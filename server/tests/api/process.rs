//! The server binary: its log and its shutdown.

use std::{
    io::{BufRead, BufReader, Read},
    process::{Child, ChildStdout, Command, ExitStatus, Stdio},
};

use serde_json::json;
use tokio::net::TcpStream;
use voice_do_server::accounts::lock_user;

use crate::support::{
    PASSWORD, TestApp, TestClient, TestDatabase, TestUser, build_credentials, build_task,
    wait_until,
};

struct ServerProcess {
    child: Child,
    stdout: BufReader<ChildStdout>,
    client: TestClient,
    _database: TestDatabase,
}

impl ServerProcess {
    async fn spawn() -> Self {
        let database = TestDatabase::create().await;
        let mut child = Command::new(env!("CARGO_BIN_EXE_voice-do-server"))
            .env_clear()
            .envs(std::env::vars().filter(|(name, _)| name.starts_with("PG")))
            .envs(database.list_server_variables())
            .stdout(Stdio::piped())
            .spawn()
            .unwrap();
        let mut stdout = BufReader::new(child.stdout.take().unwrap());
        let base_url = (&mut stdout)
            .lines()
            .find_map(|line| Some(line.unwrap().split_once("listening on ")?.1.to_owned()))
            .expect("the server exited before it listened");
        Self {
            child,
            stdout,
            client: TestClient::new(base_url),
            _database: database,
        }
    }

    /// Sends SIGTERM, and returns the exit status and the rest of the log.
    fn terminate(mut self) -> (ExitStatus, String) {
        let command = format!("kill -TERM {}", self.child.id());
        Command::new("sh").args(["-c", &command]).status().unwrap();
        let mut log = String::new();
        self.stdout.read_to_string(&mut log).unwrap();
        (self.child.wait().unwrap(), log)
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
    }
}

#[tokio::test]
async fn sigterm_stops_the_server_cleanly() {
    let server = ServerProcess::spawn().await;

    let (exit_status, log) = server.terminate();

    assert!(exit_status.success(), "{log}");
}

#[tokio::test]
async fn shutdown_finishes_a_request_in_progress() {
    let app = TestApp::spawn().await;
    let replica = app.spawn_replica().await;
    let address = replica.client.base_url.replace("http://", "");
    let user = app.sign_up().await;
    let client = user.connect_to(&replica);
    let mut transaction = app.pool.begin().await.unwrap();
    lock_user(&mut transaction, user.id).await.unwrap();
    let request = tokio::spawn(async move {
        client
            .patch("/account", &json!({ "aiConsent": true }))
            .await
    });
    wait_until(async || {
        let query = "SELECT pid FROM pg_stat_activity
                     WHERE datname = current_database() AND wait_event_type = 'Lock'";
        sqlx::query(query).fetch_optional(&app.pool).await.unwrap()
    })
    .await;

    let shutdown = tokio::spawn(replica.shut_down());
    wait_until(async || TcpStream::connect(&address).await.err()).await;
    transaction.commit().await.unwrap();

    request.await.unwrap().expect_status(200);
    shutdown.await.unwrap();
}

#[tokio::test]
async fn log_names_routes_but_no_token_address_or_user_text() {
    let server = ServerProcess::spawn().await;
    let credentials = build_credentials("private@example.com", PASSWORD);
    let sign_up = server.client.post("/auth/signup", &credentials).await;
    let user = TestUser::from_sign_in(&server.client, &sign_up.body);
    server.client.post("/auth/signup", &credentials).await;
    user.put(
        "/tasks",
        &json!({ "records": [build_task(json!({ "title": "private title" }))] }),
    )
    .await;
    user.get("/tasks?cursor=private-query").await;
    user.get("/feed/private-token.ics").await;
    user.get("/private-path").await;

    let (_, log) = server.terminate();

    assert!(log.contains(r#"method=PUT route="/tasks""#), "{log}");
    for secret in [
        "private",
        PASSWORD,
        "127.0.0.1",
        user.token.as_ref().unwrap(),
    ] {
        assert!(!log.contains(secret), "{secret} is in {log}");
    }
}
