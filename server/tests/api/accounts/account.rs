use serde_json::{Value, json};

use crate::support::{TestApp, TestUser, build_task};

async fn update_account(user: &TestUser, changes: Value) -> Value {
    user.patch("/account", &changes).await.expect_status(200)
}

#[tokio::test]
async fn update_changes_only_the_given_fields() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;
    let mut expected_account = user.get("/account").await.expect_status(200);
    expected_account["workStart"] = json!("07:30");
    expected_account["timezone"] = json!("Europe/Lisbon");

    update_account(
        &user,
        json!({ "workStart": "07:30", "timezone": "Europe/Lisbon" }),
    )
    .await;

    assert_eq!(user.get("/account").await.body, expected_account);
}

#[tokio::test]
async fn repeated_consent_keeps_its_first_time() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    let first_account = update_account(&user, json!({ "aiConsent": true })).await;

    let account = update_account(&user, json!({ "aiConsent": true })).await;

    assert!(account["aiConsentAt"].is_string());
    assert_eq!(account["aiConsentAt"], first_account["aiConsentAt"]);
}

#[tokio::test]
async fn consent_can_be_revoked() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;

    let account = update_account(&user, json!({ "aiConsent": false })).await;

    assert_eq!(account["aiConsentAt"], Value::Null);
}

#[tokio::test]
async fn working_hours_that_end_before_they_start_change_nothing() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;

    let response = user.patch("/account", &json!({ "workEnd": "08:00" })).await;

    assert_eq!(
        response.expect_error(400, "invalid_request"),
        "workEnd (08:00) must be later than workStart (09:00)"
    );
    assert_eq!(user.get("/account").await.body["workEnd"], "17:00");
}

#[tokio::test]
async fn tier_cannot_be_set_by_the_user() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;

    let response = user.patch("/account", &json!({ "tier": "pro" })).await;

    assert!(
        response
            .expect_error(400, "invalid_request")
            .starts_with("tier")
    );
}

#[tokio::test]
async fn export_holds_only_the_users_own_records() {
    let app = TestApp::spawn().await;
    let (user, other_user) = (app.sign_up().await, app.sign_up().await);
    let own_tasks = user
        .put("/tasks", &json!({ "records": [build_task(json!({}))] }))
        .await;
    other_user
        .put("/tasks", &json!({ "records": [build_task(json!({}))] }))
        .await;

    let export = user.get("/account/export").await.expect_status(200);

    assert_eq!(export["user"]["email"], user.email);
    assert_eq!(export["tasks"], own_tasks.body["records"]);
}

#[tokio::test]
async fn export_holds_no_credentials() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    let secrets: Vec<String> =
        sqlx::query_scalar("SELECT ARRAY[password_hash, feed_token] FROM users")
            .fetch_one(&app.pool)
            .await
            .unwrap();

    let export = user
        .get("/account/export")
        .await
        .expect_status(200)
        .to_string();

    assert!(
        secrets.iter().all(|secret| !export.contains(secret)),
        "{export}"
    );
}
