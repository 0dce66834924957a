//! Live updates over `/ws`.

use serde_json::{Value, json};
use voice_do_server::events::Topic;

use crate::support::{PASSWORD, TestApp, TestClient, TestSocket, TestUser, build_task};

fn build_change(topic: &str) -> Value {
    json!({ "type": "changed", "topic": topic })
}

async fn add_task(client: &TestClient) {
    client
        .put("/tasks", &json!({ "records": [build_task(json!({}))] }))
        .await
        .expect_status(200);
}

#[tokio::test]
async fn write_signals_every_device_of_the_user() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    let sockets = [
        TestSocket::authenticate(&user).await,
        TestSocket::authenticate(&user).await,
    ];

    add_task(&user).await;

    for mut socket in sockets {
        assert_eq!(socket.receive_json().await, build_change("tasks"));
    }
}

#[tokio::test]
async fn write_signals_a_device_on_another_replica() {
    let app = TestApp::spawn().await;
    let replica = app.spawn_replica().await;
    let user = app.sign_up().await;
    let mut socket = TestSocket::authenticate(&user.connect_to(&replica.client)).await;

    add_task(&user).await;

    assert_eq!(socket.receive_json().await, build_change("tasks"));
}

#[tokio::test]
async fn write_does_not_signal_another_user() {
    let app = TestApp::spawn().await;
    let (writer, other_user) = (app.sign_up().await, app.sign_up().await);
    let mut writer_socket = TestSocket::authenticate(&writer).await;
    let mut other_socket = TestSocket::authenticate(&other_user).await;
    add_task(&writer).await;
    writer_socket.receive_json().await;

    other_user
        .patch("/account", &json!({ "aiConsent": true }))
        .await;

    assert_eq!(other_socket.receive_json().await, build_change("account"));
}

#[tokio::test]
async fn equal_events_for_another_replica_coalesce() {
    let app = TestApp::spawn().await;
    let replica = app.spawn_replica().await;
    let user = app.sign_up().await;
    let mut socket = TestSocket::authenticate(&user.connect_to(&replica.client)).await;

    for _ in 0..1_000 {
        app.state.events.publish(user.id, Topic::HabitChecks);
    }

    assert_eq!(socket.receive_json().await, build_change("habitChecks"));
    app.state.events.publish(user.id, Topic::Usage);
    assert_eq!(socket.receive_json().await, build_change("usage"));
}

#[tokio::test]
async fn invalid_or_ended_token_closes_with_4401() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    user.post("/auth/logout", &json!({})).await;

    for token in [json!("not-a-token"), json!(user.token)] {
        let mut socket = TestSocket::connect(&app.client).await;
        socket.send_json(json!({ "token": token })).await;

        assert_eq!(socket.receive_close_code().await, 4401);
    }
}

#[tokio::test]
async fn malformed_first_message_closes_with_1008() {
    let app = TestApp::spawn().await;
    let mut socket = TestSocket::connect(&app.client).await;

    socket.send_json(json!(["hello", 1])).await;

    assert_eq!(socket.receive_close_code().await, 1008);
}

#[tokio::test]
async fn socket_that_sends_no_token_closes_with_4408() {
    let app = TestApp::spawn().await;

    let mut socket = TestSocket::connect(&app.client).await;

    assert_eq!(socket.receive_close_code().await, 4408);
}

#[tokio::test]
async fn logout_closes_only_that_sessions_socket() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    let other_device =
        TestUser::from_sign_in(&app.client, &app.log_in(&user.email, PASSWORD).await.body);
    let mut socket = TestSocket::authenticate(&user).await;
    let mut other_socket = TestSocket::authenticate(&other_device).await;

    user.post("/auth/logout", &json!({})).await;

    assert_eq!(socket.receive_close_code().await, 4401);
    add_task(&other_device).await;
    assert_eq!(other_socket.receive_json().await, build_change("tasks"));
}

#[tokio::test]
async fn account_deletion_closes_a_socket_on_another_replica() {
    let app = TestApp::spawn().await;
    let replica = app.spawn_replica().await;
    let user = app.sign_up().await;
    let mut socket = TestSocket::authenticate(&user.connect_to(&replica.client)).await;

    user.delete("/account").await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[tokio::test]
async fn lost_listener_connection_makes_devices_reconnect_and_updates_resume() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    let mut socket = TestSocket::authenticate(&user).await;

    sqlx::query(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND query LIKE 'LISTEN%'",
    )
    .execute(&app.pool)
    .await
    .unwrap();

    assert_eq!(socket.receive_close_code().await, 1012);
    let mut socket = TestSocket::authenticate(&user).await;
    add_task(&user).await;
    assert_eq!(socket.receive_json().await, build_change("tasks"));
}

#[tokio::test]
async fn shutdown_closes_sockets_with_1012() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    let mut socket = TestSocket::authenticate(&user).await;

    let ((), close_code) =
        tokio::join!(
            app.shut_down(),
            async move { socket.receive_close_code().await }
        );

    assert_eq!(close_code, 1012);
}

#[tokio::test]
async fn socket_that_answers_pings_stays_open() {
    let app = TestApp::spawn_with(&[("WEBSOCKET_PING_SECONDS", "1")]).await;
    let mut socket = TestSocket::authenticate(&*app.sign_up().await).await;

    for _ in 0..3 {
        assert!(socket.receive_frame().await.is_ping());
    }
}

#[tokio::test]
async fn socket_that_answers_no_ping_closes_with_4408() {
    let app = TestApp::spawn_with(&[("WEBSOCKET_PING_SECONDS", "1")]).await;

    let mut socket = TestSocket::authenticate(&*app.sign_up().await).await;

    assert_eq!(socket.receive_close_code_without_pongs().await, 4408);
}
