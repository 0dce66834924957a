//! Runs that succeed: their content, their count and their idempotency.

use std::time::Duration;

use futures_util::future::join_all;

use super::*;
use crate::{
    captures::receive_sorted_topics,
    support::{TestSocket, wait_until},
    usage::{assert_only_one_passes_the_quota, get_used_count, seed_counted_runs},
};

async fn spawn_with_slow_model() -> ResearchFixture {
    let chat_response = build_findings(&[0]).set_delay(Duration::from_secs(1));
    ResearchFixture::spawn(build_default_results(), chat_response).await
}

#[tokio::test]
async fn a_run_has_three_sections_and_the_cited_sources() {
    let fixture = ResearchFixture::spawn(build_default_results(), build_findings(&[1, 1])).await;

    let run = post_research(&fixture.user, "run").await.expect_status(200);

    assert_eq!(
        run,
        json!({
            "id": "run",
            "taskId": "task",
            "getItems": ["Brake pads"],
            "cautions": ["Pads must not touch the tire"],
            "steps": ["Swap the pads", "Test at walking speed"],
            "sources": [{ "title": "Rim brakes", "url": "https://repair.example/pads" }],
            "createdAt": run["createdAt"],
        })
    );
}

#[tokio::test]
async fn only_http_and_https_results_can_be_cited() {
    let results = build_results(&["javascript:void(0)", "not a url", "http://bikes.example/"]);
    let fixture = ResearchFixture::spawn(results, build_findings(&[0])).await;

    let run = post_research(&fixture.user, "run").await.expect_status(200);

    assert_eq!(run["sources"][0]["url"], "http://bikes.example/");
}

#[tokio::test]
async fn search_operators_are_removed_from_the_query() {
    let fixture = ResearchFixture::spawn_succeeding().await;
    store_task(&fixture.user, "!!fix :de brakes&format=html <3").await;

    post_research(&fixture.user, "run").await.expect_status(200);

    let url = &fixture.service.list_requests().await[0].url;
    assert_eq!(
        url.query(),
        Some("q=fix+de+brakes%26format%3Dhtml+3&format=json")
    );
}

#[tokio::test]
async fn past_runs_are_listed_newest_first_at_no_cost() {
    let fixture = ResearchFixture::spawn_succeeding().await;
    let first_run = post_research(&fixture.user, "first")
        .await
        .expect_status(200);
    let second_run = post_research(&fixture.user, "second")
        .await
        .expect_status(200);

    assert_eq!(list_runs(&fixture.user).await, [second_run, first_run]);
    assert_eq!(get_used_count(&fixture.user, "research").await, 2);
}

#[tokio::test]
async fn parallel_requests_with_one_id_share_one_run() {
    let fixture = spawn_with_slow_model().await;
    let user = &fixture.user;

    let (first, second) = tokio::join!(post_research(user, "run"), post_research(user, "run"));

    assert_eq!(first.expect_status(200), second.expect_status(200));
    assert_eq!(fixture.service.count_requests().await, 2);
    assert_eq!(get_used_count(user, "research").await, 1);
}

#[tokio::test]
async fn a_run_is_stored_after_the_client_disconnects() {
    let fixture = spawn_with_slow_model().await;

    tokio::select! {
        _ = post_research(&fixture.user, "run") => {}
        () = fixture.service.wait_for_requests(2) => {}
    }

    let run = wait_until(async || list_runs(&fixture.user).await.pop()).await;
    assert_eq!(run["id"], "run");
}

#[tokio::test]
async fn at_two_runs_one_of_ten_parallel_requests_passes() {
    let fixture = spawn_with_slow_model().await;
    seed_counted_runs(&fixture.app, &fixture.user, "research", 2).await;
    let ids: Vec<String> = (0..10).map(|index| format!("run{index}")).collect();

    let responses = join_all(ids.iter().map(|id| post_research(&fixture.user, id))).await;

    assert_only_one_passes_the_quota(&responses);
}

#[tokio::test]
async fn a_run_abandoned_by_a_stopped_server_can_be_retried() {
    let fixture = ResearchFixture::spawn_succeeding().await;
    sqlx::query(
        "INSERT INTO research_runs (user_id, id, task_id, usage_run_id, created_at)
         SELECT id, 'run', 'task', 0, now() - interval '6 minutes' FROM users",
    )
    .execute(&fixture.app.pool)
    .await
    .unwrap();

    post_research(&fixture.user, "run").await.expect_status(200);
}

#[tokio::test]
async fn a_stored_run_announces_research_and_usage() {
    let fixture = ResearchFixture::spawn_succeeding().await;
    let user = fixture.app.sign_up_with_consent().await;
    let mut socket = TestSocket::authenticate(&user).await;
    store_task(&user, "Fix bike brakes").await;

    post_research(&user, "run").await.expect_status(200);

    assert_eq!(
        receive_sorted_topics(&mut socket, 3).await,
        ["research", "tasks", "usage"]
    );
}
