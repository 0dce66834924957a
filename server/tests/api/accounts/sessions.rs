use jsonwebtoken::{EncodingKey, Header};
use serde_json::{Value, json};
use voice_do_server::jobs::purge_expired_data;

use crate::support::{PASSWORD, TestApp, TestUser};

async fn advance_days(app: &TestApp, day_count: i32) {
    sqlx::query("UPDATE sessions SET expires_at = expires_at - make_interval(days => $1)")
        .bind(day_count)
        .execute(&app.pool)
        .await
        .unwrap();
}

#[tokio::test]
async fn logout_ends_only_its_own_session() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    let other_device =
        TestUser::from_sign_in(&app.client, &app.log_in(&user.email, PASSWORD).await.body);

    user.post("/auth/logout", &json!({}))
        .await
        .expect_status(204);

    user.get("/account").await.expect_error(401, "unauthorized");
    other_device.get("/account").await.expect_status(200);
}

#[tokio::test]
async fn session_in_use_does_not_expire() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;

    for _ in 0..5 {
        advance_days(&app, 80).await;

        user.get("/account").await.expect_status(200);
    }
}

#[tokio::test]
async fn session_expires_after_90_idle_days() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;

    advance_days(&app, 91).await;

    user.get("/account").await.expect_error(401, "unauthorized");
}

#[tokio::test]
async fn purge_removes_only_expired_sessions() {
    let app = TestApp::spawn().await;
    app.sign_up().await;
    advance_days(&app, 91).await;
    let active_user = app.sign_up().await;

    purge_expired_data(&app.state).await.unwrap();

    let user_ids: Vec<uuid::Uuid> = sqlx::query_scalar("SELECT user_id FROM sessions")
        .fetch_all(&app.pool)
        .await
        .unwrap();
    assert_eq!(user_ids, [active_user.id]);
}

#[tokio::test]
async fn token_signed_with_another_secret_is_refused() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    let claims: Value =
        jsonwebtoken::dangerous::insecure_decode_claims(user.token.as_ref().unwrap()).unwrap();
    let other_key = EncodingKey::from_secret(&[7; 32]).unwrap();
    let token = jsonwebtoken::encode(&Header::default(), &claims, &other_key).unwrap();

    let response = app.client.with_token(&token).get("/account").await;

    response.expect_error(401, "unauthorized");
}
