//! Runs that fail or are refused. None is stored or counted.

use super::*;
use crate::usage::get_used_count;

async fn assert_run_fails(
    search_response: ResponseTemplate,
    chat_response: ResponseTemplate,
    expected_status: u16,
    expected_code: &str,
) {
    let fixture = ResearchFixture::spawn(search_response, chat_response).await;

    post_research(&fixture.user, "run")
        .await
        .expect_error(expected_status, expected_code);

    assert!(list_runs(&fixture.user).await.is_empty());
    assert_eq!(get_used_count(&fixture.user, "research").await, 0);
}

#[tokio::test]
async fn an_empty_search_fails() {
    assert_run_fails(build_results(&[]), build_findings(&[0]), 422, "no_sources").await;
}

#[tokio::test]
async fn a_search_service_error_fails() {
    assert_run_fails(
        ResponseTemplate::new(403),
        build_findings(&[0]),
        502,
        "search_unavailable",
    )
    .await;
}

#[tokio::test]
async fn a_search_redirect_is_not_followed() {
    let redirect = ResponseTemplate::new(302).insert_header("Location", "/elsewhere");
    let fixture = ResearchFixture::spawn(redirect, build_findings(&[0])).await;

    post_research(&fixture.user, "run")
        .await
        .expect_error(502, "search_unavailable");

    assert_eq!(fixture.service.count_requests().await, 1);
}

#[tokio::test]
async fn output_that_cites_nothing_fails() {
    assert_run_fails(
        build_default_results(),
        build_findings(&[]),
        422,
        "no_sources",
    )
    .await;
}

#[tokio::test]
async fn a_citation_of_a_missing_result_fails() {
    assert_run_fails(
        build_default_results(),
        build_findings(&[0, 2]),
        502,
        "ai_invalid_output",
    )
    .await;
}

#[tokio::test]
async fn output_with_no_steps_fails() {
    let output = json!({ "getItems": [], "cautions": [], "steps": [" "], "sourceIndexes": [0] });

    assert_run_fails(
        build_default_results(),
        build_completion(&output),
        502,
        "ai_invalid_output",
    )
    .await;
}

#[tokio::test]
async fn failed_runs_free_their_slots_and_their_id() {
    let fixture = ResearchFixture::spawn(build_results(&[]), build_findings(&[0])).await;

    for _ in 0..4 {
        post_research(&fixture.user, "run")
            .await
            .expect_error(422, "no_sources");
    }
}

#[tokio::test]
async fn research_without_consent_calls_no_service() {
    let fixture = ResearchFixture::spawn_succeeding().await;
    let user = fixture.app.sign_up().await;
    store_task(&user, "Fix bike brakes").await;

    post_research(&user, "run")
        .await
        .expect_error(403, "consent_required");

    assert_eq!(fixture.service.count_requests().await, 0);
}

#[tokio::test]
async fn another_users_task_is_not_found() {
    let fixture = ResearchFixture::spawn_succeeding().await;
    post_research(&fixture.user, "run").await.expect_status(200);
    let other_user = fixture.app.sign_up_with_consent().await;

    post_research(&other_user, "run")
        .await
        .expect_error(404, "not_found");
    other_user
        .get("/research?taskId=task")
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn research_with_no_model_searches_nothing() {
    let (service, app) = MockAiService::spawn_with_variables(&[("AI_RESEARCH_MODEL", "")]).await;
    let user = app.sign_up_with_consent().await;
    store_task(&user, "Fix bike brakes").await;

    post_research(&user, "run")
        .await
        .expect_error(503, "service_not_configured");

    assert_eq!(service.count_requests().await, 0);
}
