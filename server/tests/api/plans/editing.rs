//! `PUT /plans`.

use super::*;

async fn spawn_with_draft() -> (TestApp, TestUser, Value) {
    let (app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;
    let draft = generate_plan(&user, json!({})).await;
    (app, user, draft)
}

async fn spawn_with_accepted_plan() -> (TestApp, TestUser, Value) {
    let (app, user, draft) = spawn_with_draft().await;
    let plan = accept_plan(&user, &draft, false).await.expect_status(200);
    (app, user, plan)
}

fn move_first_block(plan: &Value, start: &str, end: &str) -> Value {
    let times = json!({ "start": build_timestamp(start), "end": build_timestamp(end) });
    merge_fields(plan["blocks"][0].clone(), &times)
}

#[tokio::test]
async fn an_accepted_block_can_move_outside_the_window() {
    let (_app, user, plan) = spawn_with_accepted_plan().await;

    put_plan(
        &user,
        &plan,
        json!({ "blocks": [move_first_block(&plan, "20:00", "20:30")] }),
    )
    .await;

    assert_eq!(list_blocks(&pull_plans(&user).await[0]), ["a 20:00-20:30"]);
}

#[tokio::test]
async fn a_removed_block_can_be_restored() {
    let (_app, user, plan) = spawn_with_accepted_plan().await;
    let removal = put_plan(&user, &plan, json!({ "blocks": [] })).await;

    let restoration = put_plan(&user, &plan, json!({})).await;

    assert_eq!(removal["records"][0]["blocks"], json!([]));
    assert_eq!(restoration["records"][0]["blocks"], plan["blocks"]);
}

#[tokio::test]
async fn invalid_blocks_are_rejected_and_change_nothing() {
    let (_app, user, plan) = spawn_with_accepted_plan().await;
    let block = &plan["blocks"][0];
    let block_ending_days_later =
        merge_fields(block.clone(), &json!({ "end": "2027-01-14T09:00:00Z" }));

    for blocks in [
        json!([move_first_block(&plan, "10:00", "10:00")]),
        json!([block, block]),
        json!([block_ending_days_later]),
    ] {
        let result = put_plan(&user, &plan, json!({ "blocks": blocks })).await;
        assert_eq!(result["rejected"][0]["code"], "invalid_record", "{blocks}");
    }
    assert_eq!(pull_plans(&user).await, [plan]);
}

#[tokio::test]
async fn a_put_cannot_create_a_plan() {
    let (_app, user, draft) = spawn_with_draft().await;

    let result = put_plan(&user, &draft, json!({ "id": "new" })).await;

    assert_eq!(result["rejected"][0]["code"], "not_found");
}

#[tokio::test]
async fn a_put_cannot_accept_a_draft_or_change_its_date() {
    let (_app, user, draft) = spawn_with_draft().await;

    let result = put_plan(
        &user,
        &draft,
        json!({ "status": "accepted", "date": "2027-01-12" }),
    )
    .await;

    assert_eq!(result["records"][0]["status"], "draft");
    assert_eq!(result["records"][0]["date"], DATE);
}

#[tokio::test]
async fn an_accepted_plan_can_be_discarded() {
    let (_app, user, plan) = spawn_with_accepted_plan().await;

    put_plan(&user, &plan, json!({ "status": "discarded" })).await;

    assert_eq!(get_plan_status(&user, &plan).await, "discarded");
}

#[tokio::test]
async fn a_discarded_plan_stays_discarded() {
    let (_app, user, plan) = spawn_with_accepted_plan().await;
    put_plan(&user, &plan, json!({ "deleted": true })).await;

    let result = put_plan(&user, &plan, json!({})).await;

    assert_eq!(result["records"][0]["status"], "discarded");
}

#[tokio::test]
async fn a_later_write_to_a_stale_draft_does_not_undo_its_acceptance() {
    let (_app, user, draft) = spawn_with_draft().await;
    let accepted_plan = accept_plan(&user, &draft, false).await.expect_status(200);

    for edit in [
        json!({ "blocks": [] }),
        json!({ "status": "discarded" }),
        json!({ "deleted": true }),
    ] {
        let result = put_plan(&user, &draft, edit).await;
        assert_eq!(result["records"], json!([accepted_plan]));
    }
}
