//! Which drafts count toward the monthly quota.

use futures_util::future::join_all;

use super::*;
use crate::usage::seed_counted_runs;

#[tokio::test]
async fn a_draft_is_counted() {
    let (_app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;

    let plan = generate_plan(&user, json!({})).await;

    assert_eq!(plan["outcome"], "counted");
    assert_eq!(get_used_plan_count(&user).await, 1);
}

#[tokio::test]
async fn an_empty_draft_is_not_counted() {
    let (_app, user) = spawn_with_tasks(&[json!({ "id": "a", "durationMin": 600 })]).await;

    let plan = generate_plan(&user, json!({})).await;

    assert_eq!(plan["outcome"], "empty");
    assert_eq!(get_used_plan_count(&user).await, 0);
}

#[tokio::test]
async fn a_draft_identical_to_the_one_it_replaces_is_not_counted() {
    let (_app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;
    let draft = generate_plan(&user, json!({})).await;

    let plan = generate_plan(&user, json!({ "replacesPlanId": draft["id"] })).await;

    assert_eq!(plan["outcome"], "identical");
    assert_eq!(get_used_plan_count(&user).await, 1);
}

#[tokio::test]
async fn a_regenerated_draft_that_differs_is_counted() {
    let (_app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;
    let draft = generate_plan(&user, json!({})).await;

    generate_plan(
        &user,
        json!({ "replacesPlanId": draft["id"], "windowStart": "10:00" }),
    )
    .await;

    assert_eq!(get_used_plan_count(&user).await, 2);
}

#[tokio::test]
async fn repeating_the_last_allowed_request_returns_the_stored_draft() {
    let (app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;
    seed_counted_runs(&app, &user, "plan", 4).await;
    let draft = generate_plan(&user, json!({ "id": "plan" })).await;

    let repeated_draft = generate_plan(&user, json!({ "id": "plan" })).await;

    assert_eq!(repeated_draft, draft);
    assert_eq!(get_used_plan_count(&user).await, 5);
}

#[tokio::test]
async fn parallel_requests_with_one_id_make_one_counted_draft() {
    let (_app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;

    let drafts = join_all((0..4).map(|_| generate_plan(&user, json!({ "id": "plan" })))).await;

    assert!(drafts.iter().all(|draft| *draft == drafts[0]));
    assert_eq!(get_used_plan_count(&user).await, 1);
}

#[tokio::test]
async fn with_one_plan_left_exactly_one_of_ten_parallel_requests_succeeds() {
    let (app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;
    seed_counted_runs(&app, &user, "plan", 4).await;

    let responses = join_all((0..10).map(|_| request_plan(&user, json!({})))).await;

    let count_status = |status| {
        responses
            .iter()
            .filter(|response| response.status == status)
            .count()
    };
    assert_eq!((count_status(200), count_status(402)), (1, 9));
    assert_eq!(pull_plans(&user).await.len(), 1);
}

#[tokio::test]
async fn a_failed_request_frees_its_quota_slot() {
    let (app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;
    seed_counted_runs(&app, &user, "plan", 4).await;

    request_plan(&user, json!({ "replacesPlanId": "unknown" }))
        .await
        .expect_error(404, "not_found");

    request_plan(&user, json!({})).await.expect_status(200);
}
