//! `POST /plans/{id}/accept`.

use super::*;

async fn spawn_with_two_drafts() -> (TestApp, TestUser, [Value; 2]) {
    let (app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;
    let drafts = [
        generate_plan(&user, json!({})).await,
        generate_plan(&user, json!({})).await,
    ];
    (app, user, drafts)
}

#[tokio::test]
async fn accepting_a_draft_keeps_its_blocks() {
    let (_app, user, [draft, _]) = spawn_with_two_drafts().await;

    let plan = accept_plan(&user, &draft, false).await.expect_status(200);

    assert_eq!(plan["blocks"], draft["blocks"]);
    assert_eq!(get_plan_status(&user, &draft).await, "accepted");
}

#[tokio::test]
async fn accepting_again_changes_nothing() {
    let (_app, user, [draft, _]) = spawn_with_two_drafts().await;
    let plan = accept_plan(&user, &draft, false).await.expect_status(200);

    assert_eq!(
        accept_plan(&user, &draft, true).await.expect_status(200),
        plan
    );
}

#[tokio::test]
async fn a_second_plan_for_a_date_needs_replace() {
    let (_app, user, [first, second]) = spawn_with_two_drafts().await;
    accept_plan(&user, &first, false).await.expect_status(200);

    accept_plan(&user, &second, false)
        .await
        .expect_error(409, "accepted_plan_exists");

    assert_eq!(get_plan_status(&user, &first).await, "accepted");
}

#[tokio::test]
async fn replacing_discards_the_accepted_plan() {
    let (_app, user, [first, second]) = spawn_with_two_drafts().await;
    accept_plan(&user, &first, false).await.expect_status(200);

    accept_plan(&user, &second, true).await.expect_status(200);

    assert_eq!(get_plan_status(&user, &first).await, "discarded");
    assert_eq!(get_plan_status(&user, &second).await, "accepted");
}

#[tokio::test]
async fn of_two_devices_that_accept_at_once_one_gets_a_conflict() {
    let (_app, user, [first, second]) = spawn_with_two_drafts().await;

    let responses = tokio::join!(
        accept_plan(&user, &first, false),
        accept_plan(&user, &second, false)
    );

    let mut statuses = [responses.0.status, responses.1.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 409]);
}

#[tokio::test]
async fn the_database_refuses_two_accepted_plans_for_a_date() {
    let (app, _user, _drafts) = spawn_with_two_drafts().await;

    let result = sqlx::query("UPDATE plans SET status = 'accepted'")
        .execute(&app.pool)
        .await;

    assert!(
        result
            .unwrap_err()
            .as_database_error()
            .unwrap()
            .is_unique_violation()
    );
}

#[tokio::test]
async fn a_discarded_draft_cannot_be_accepted() {
    let (_app, user, [draft, _]) = spawn_with_two_drafts().await;
    put_plan(&user, &draft, json!({ "status": "discarded" })).await;

    accept_plan(&user, &draft, true)
        .await
        .expect_error(409, "plan_discarded");
}

#[tokio::test]
async fn the_draft_of_another_user_is_not_found() {
    let (app, _owner, [draft, _]) = spawn_with_two_drafts().await;

    accept_plan(&app.sign_up().await, &draft, false)
        .await
        .expect_error(404, "not_found");
}
