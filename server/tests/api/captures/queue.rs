//! Concurrency, retries, leases and replicas.

use std::time::Duration;

use futures_util::future::join_all;
use serde_json::json;
use voice_do_server::types::UtcTimestamp;
use wiremock::ResponseTemplate;

use super::support::*;
use crate::{
    ai::{MockAiService, build_extraction},
    support::{TestApp, TestUser, wait_until},
    usage::get_used_count,
};

/// Starts a server whose model answers the first `request_count` requests with `response`, and
/// later ones with one task.
async fn spawn_with_first_responses(
    request_count: u64,
    response: ResponseTemplate,
) -> (MockAiService, TestApp, TestUser) {
    let (service, app) = MockAiService::spawn_with_app().await;
    service.mock_next_chats(request_count, response).await;
    service.mock_chat(build_extraction(&[json!({})])).await;
    let user = app.sign_up_with_consent().await;
    (service, app, user)
}

async fn post_notes(user: &TestUser, ids: &[&str]) {
    for id in ids {
        post_note(user, id, "buy milk").await.expect_status(202);
    }
}

#[tokio::test]
async fn three_of_a_users_captures_are_processed_at_once() {
    let (service, _app, user) = spawn_with_first_responses(10, build_hung_response()).await;
    let ids: Vec<String> = (0..10).map(|index| format!("note{index}")).collect();

    join_all(ids.iter().map(|id| post_note(&user, id, "buy milk"))).await;
    service.wait_for_requests(3).await;

    let captures = join_all(ids.iter().map(|id| get_capture(&user, id))).await;
    assert_eq!(
        captures
            .iter()
            .filter(|capture| capture["status"] == "processing")
            .count(),
        3
    );
}

#[tokio::test]
async fn one_users_full_queue_does_not_delay_another_user() {
    let (service, app, user) = spawn_with_first_responses(3, build_hung_response()).await;
    post_notes(&user, &["first", "second", "third", "fourth"]).await;
    service.wait_for_requests(3).await;

    let capture = capture_note(&app.sign_up_with_consent().await, "buy milk").await;

    assert_eq!(capture["status"], "done");
}

#[tokio::test]
async fn deleting_a_processing_capture_starts_the_next_one() {
    let (service, _app, user) = spawn_with_first_responses(3, build_hung_response()).await;
    post_notes(&user, &["first", "second", "third", "fourth"]).await;
    service.wait_for_requests(3).await;

    user.delete("/captures/first").await.expect_status(204);

    assert_eq!(wait_for_capture(&user, "fourth").await["status"], "done");
}

#[tokio::test]
async fn the_same_id_requeues_a_failed_capture() {
    let (_service, _app, user) = spawn_with_first_responses(1, ResponseTemplate::new(401)).await;
    capture_note(&user, "buy milk").await;

    let capture = capture_note(&user, "buy milk").await;

    assert_eq!(capture["status"], "done");
    assert_eq!(get_used_count(&user, "captures").await, 1);
}

#[tokio::test]
async fn an_expired_lease_is_retried_and_finishes_once() {
    let (service, app, user) = spawn_with_first_responses(1, build_hung_response()).await;
    post_notes(&user, &["note"]).await;
    service.wait_for_requests(1).await;

    expire_leases(&app.pool).await;

    assert_eq!(wait_for_capture(&user, "note").await["status"], "done");
    assert_eq!(count_tasks(&user).await, 1);
    assert_eq!(get_used_count(&user, "captures").await, 1);
}

#[tokio::test]
async fn a_lease_is_renewed_while_the_model_works() {
    let (_service, app, user) = spawn_with_first_responses(1, build_hung_response()).await;
    post_notes(&user, &["note"]).await;
    let get_lease = async || -> (i32, UtcTimestamp) {
        let query = sqlx::query_as("SELECT lease_count, lease_expires_at FROM captures");
        query.fetch_one(&app.pool).await.unwrap()
    };
    let first_lease = get_lease().await;

    let (lease_count, expires_at) =
        wait_until(async || Some(get_lease().await).filter(|lease| *lease != first_lease)).await;

    assert_eq!(lease_count, 1);
    assert!(expires_at > first_lease.1);
}

#[tokio::test]
async fn a_worker_that_lost_its_lease_writes_nothing() {
    let delayed_response = build_extraction(&[json!({})]).set_delay(Duration::from_secs(2));
    let (service, app, user) = spawn_with_first_responses(2, delayed_response).await;
    post_notes(&user, &["stale"]).await;
    service.wait_for_requests(1).await;

    sqlx::query("UPDATE captures SET lease_id = gen_random_uuid()")
        .execute(&app.pool)
        .await
        .unwrap();
    // This response has the same delay, so it arrives after the stale one.
    capture_note(&user, "buy milk").await;

    assert_eq!(get_capture(&user, "stale").await["status"], "processing");
    assert_eq!(count_tasks(&user).await, 1);
}

#[tokio::test]
async fn the_third_expired_lease_fails_the_capture() {
    let (service, app, user) = spawn_with_first_responses(3, build_hung_response()).await;
    post_notes(&user, &["note"]).await;

    for request_count in 1..=3 {
        service.wait_for_requests(request_count).await;
        expire_leases(&app.pool).await;
    }

    let capture = wait_for_capture(&user, "note").await;
    assert_failed_uncounted(&user, &capture, "processing_failed").await;
}

#[tokio::test]
async fn two_replicas_finish_each_capture_once() {
    let response = build_extraction(&[json!({})]).set_delay(Duration::from_millis(100));
    let (service, app, user) = spawn_with_first_responses(12, response).await;
    let replica = app.spawn_replica().await;
    let replica_client = replica.client.with_token(user.token.as_deref().unwrap());
    let ids: Vec<String> = (0..12).map(|index| format!("note{index}")).collect();

    join_all(ids.iter().map(async |id| {
        let note = build_note(id, "buy milk");
        tokio::join!(
            user.post("/captures", &note),
            replica_client.post("/captures", &note)
        );
        wait_for_capture(&user, id).await
    }))
    .await;

    assert_eq!(service.count_requests().await, 12);
    assert_eq!(count_tasks(&user).await, 12);
    assert_eq!(get_used_count(&user, "captures").await, 12);
}
