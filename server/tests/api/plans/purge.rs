//! The removal of old drafts and discarded plans.

use voice_do_server::plans::purge_plans;

use super::*;

#[tokio::test]
async fn only_drafts_whose_date_has_passed_are_discarded() {
    let (app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;
    let past_request = json!({ "date": "2020-01-02", "requestedAt": "2020-01-01T00:00:00Z" });
    let past_draft = generate_plan(&user, past_request.clone()).await;
    let past_accepted_plan = create_accepted_plan(&user, past_request).await;
    let future_draft = generate_plan(&user, json!({ "date": "2999-01-01" })).await;

    purge_plans(&app.state).await.unwrap();

    assert_eq!(get_plan_status(&user, &past_draft).await, "discarded");
    assert_eq!(
        get_plan_status(&user, &past_accepted_plan).await,
        "accepted"
    );
    assert_eq!(get_plan_status(&user, &future_draft).await, "draft");
}

#[tokio::test]
async fn a_discarded_plan_is_purged_after_30_days() {
    let (app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;
    let draft = generate_plan(&user, json!({})).await;
    put_plan(&user, &draft, json!({ "status": "discarded" })).await;
    sqlx::query("UPDATE plans SET updated_at = now() - interval '31 days'")
        .execute(&app.pool)
        .await
        .unwrap();

    purge_plans(&app.state).await.unwrap();

    assert!(pull_plans(&user).await.is_empty());
}
