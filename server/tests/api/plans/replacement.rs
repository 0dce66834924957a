//! Regenerating a draft and replanning the rest of an accepted plan.

use super::*;

/// Accepts 09:00, 10:00 and 11:00 blocks for tasks of descending priority.
async fn spawn_with_accepted_plan() -> (TestApp, TestUser, Value) {
    let tasks = [("a", "high"), ("b", "medium"), ("c", "low")]
        .map(|(id, priority)| json!({ "id": id, "priority": priority, "durationMin": 60 }));
    let (app, user) = spawn_with_tasks(&tasks).await;
    let plan = create_accepted_plan(&user, json!({})).await;
    (app, user, plan)
}

/// Replaces `plan` at 09:20, with a new event from 10:00 to 11:00.
async fn replace_plan(user: &TestUser, plan: &Value) -> Value {
    let request = json!({
        "replacesPlanId": plan["id"],
        "requestedAt": build_timestamp("09:20"),
        "busyIntervals": [{ "start": build_timestamp("10:00"), "end": build_timestamp("11:00") }],
    });
    generate_plan(user, request).await
}

#[tokio::test]
async fn regenerating_discards_the_replaced_draft() {
    let (_app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;
    let draft = generate_plan(&user, json!({})).await;

    generate_plan(&user, json!({ "replacesPlanId": draft["id"] })).await;

    assert_eq!(get_plan_status(&user, &draft).await, "discarded");
}

#[tokio::test]
async fn regenerating_shuffles_equal_tasks() {
    let tasks: Vec<_> = (0..30)
        .map(|index| json!({ "id": format!("t{index}"), "durationMin": 5 }))
        .collect();
    let (_app, user) = spawn_with_tasks(&tasks).await;
    let draft = generate_plan(&user, json!({})).await;

    let plan = generate_plan(&user, json!({ "replacesPlanId": draft["id"] })).await;

    assert_ne!(list_blocks(&plan), list_blocks(&draft));
}

#[tokio::test]
async fn replanning_keeps_started_blocks_and_places_the_other_tasks_again() {
    let (_app, user, accepted_plan) = spawn_with_accepted_plan().await;

    let draft = replace_plan(&user, &accepted_plan).await;

    assert_eq!(list_blocks(&draft), ["a 09:00-10:00", "b 11:00-12:00"]);
    assert_eq!(draft["blocks"][0], accepted_plan["blocks"][0]);
}

#[tokio::test]
async fn replanning_leaves_the_accepted_plan_in_place() {
    let (_app, user, accepted_plan) = spawn_with_accepted_plan().await;

    replace_plan(&user, &accepted_plan).await;

    assert!(pull_plans(&user).await.contains(&accepted_plan));
}

#[tokio::test]
async fn regenerating_a_replanned_draft_keeps_the_started_blocks() {
    let (_app, user, accepted_plan) = spawn_with_accepted_plan().await;
    let draft = replace_plan(&user, &accepted_plan).await;

    let regenerated_draft = replace_plan(&user, &draft).await;

    assert_eq!(regenerated_draft["blocks"][0], accepted_plan["blocks"][0]);
}

#[tokio::test]
async fn replanning_frees_the_time_of_a_deleted_task() {
    let (_app, user, accepted_plan) = spawn_with_accepted_plan().await;
    update_task(&user, json!({ "id": "a", "deleted": true })).await;

    let request =
        json!({ "replacesPlanId": accepted_plan["id"], "requestedAt": build_timestamp("09:20") });
    let draft = generate_plan(&user, request).await;

    assert_eq!(list_blocks(&draft), ["b 09:20-10:20", "c 10:20-11:20"]);
}

#[tokio::test]
async fn a_replan_that_changes_nothing_is_not_counted() {
    let (_app, user, accepted_plan) = spawn_with_accepted_plan().await;

    let request =
        json!({ "replacesPlanId": accepted_plan["id"], "requestedAt": build_timestamp("09:20") });
    let draft = generate_plan(&user, request).await;

    assert_eq!(draft["outcome"], "identical");
}

#[tokio::test]
async fn a_plan_for_another_date_cannot_be_replaced() {
    let (_app, user, accepted_plan) = spawn_with_accepted_plan().await;

    let response = request_plan(
        &user,
        json!({ "replacesPlanId": accepted_plan["id"], "date": "2027-01-12" }),
    )
    .await;

    assert!(
        response
            .expect_error(400, "invalid_request")
            .starts_with("replacesPlanId")
    );
}
