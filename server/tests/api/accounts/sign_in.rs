use serde_json::json;
use voice_do_server::{accounts::create_platform_user, types::Timezone};

use crate::support::{PASSWORD, TestApp, TestResponse, build_credentials};

async fn sign_up_as(app: &TestApp, email: &str, password: &str) -> TestResponse {
    app.client
        .post("/auth/signup", &build_credentials(email, password))
        .await
}

#[tokio::test]
async fn sign_up_creates_a_free_account_without_consent() {
    let app = TestApp::spawn().await;

    let body = sign_up_as(&app, "new@example.com", PASSWORD)
        .await
        .expect_status(200);

    let fields = [
        "authProvider",
        "tier",
        "aiConsentAt",
        "workStart",
        "workEnd",
    ]
    .map(|name| &body["user"][name]);
    assert_eq!(
        json!(fields),
        json!(["email", "free", null, "09:00", "17:00"])
    );
}

#[tokio::test]
async fn address_ignores_case_and_surrounding_spaces() {
    let app = TestApp::spawn().await;
    sign_up_as(&app, " Zoë@Example.com ", PASSWORD).await;

    let body = app
        .log_in("ZOË@example.COM\n", PASSWORD)
        .await
        .expect_status(200);

    assert_eq!(body["user"]["email"], "zoë@example.com");
}

#[tokio::test]
async fn second_sign_up_with_an_address_is_a_conflict() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;

    let response = sign_up_as(&app, &user.email.to_uppercase(), "another password").await;

    response.expect_error(409, "email_taken");
}

#[tokio::test]
async fn sign_up_does_not_merge_with_a_platform_account() {
    let app = TestApp::spawn().await;
    let timezone = Timezone::try_from("UTC".to_owned()).unwrap();
    let platform_user_id = create_platform_user(&app.pool, Some("same@example.com"), &timezone)
        .await
        .unwrap();

    let body = sign_up_as(&app, "same@example.com", PASSWORD)
        .await
        .expect_status(200);

    assert_ne!(body["user"]["id"], json!(platform_user_id));
}

#[tokio::test]
async fn password_is_taken_exactly_as_typed() {
    let app = TestApp::spawn().await;
    let password = " Pass\0word 🔑 ";
    sign_up_as(&app, "new@example.com", password).await;

    assert_eq!(app.log_in("new@example.com", password).await.status, 200);
    assert_eq!(
        app.log_in("new@example.com", password.trim()).await.status,
        401
    );
}

#[tokio::test]
async fn password_is_stored_as_an_argon2id_hash() {
    let app = TestApp::spawn().await;

    app.sign_up().await;

    let hash: String = sqlx::query_scalar("SELECT password_hash FROM users")
        .fetch_one(&app.pool)
        .await
        .unwrap();
    assert!(hash.starts_with("$argon2id$"), "{hash}");
}

#[tokio::test]
async fn invalid_sign_up_field_is_refused_by_name() {
    let app = TestApp::spawn().await;
    let invalid_fields = [
        ("email", "no-at-sign".to_owned()),
        ("email", "nul\0@example.com".to_owned()),
        ("email", "a@example.com\r\nBcc: b@example.com".to_owned()),
        ("password", "7 chars".to_owned()),
        ("password", "a".repeat(257)),
        ("timezone", "Mars/Olympus".to_owned()),
        ("timezone", "Etc/Unknown".to_owned()),
        ("timezone", "UTC\0".to_owned()),
    ];

    for (field_name, value) in invalid_fields {
        let mut credentials = build_credentials("new@example.com", PASSWORD);
        credentials[field_name] = json!(value);

        let response = app.client.post("/auth/signup", &credentials).await;

        let message = response.expect_error(400, "invalid_request");
        assert!(message.starts_with(field_name), "{message}");
    }
}

#[tokio::test]
async fn unknown_address_and_wrong_password_get_the_same_answer() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;

    let unknown_address = app.log_in("unknown@example.com", PASSWORD).await;
    let wrong_password = app.log_in(&user.email, "short").await;

    assert_eq!(
        unknown_address.expect_error(401, "invalid_credentials"),
        wrong_password.expect_error(401, "invalid_credentials")
    );
}

#[tokio::test]
async fn sign_in_stores_the_devices_time_zone() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    let credentials =
        json!({ "email": user.email, "password": PASSWORD, "timezone": "Asia/Calcutta" });

    let body = app
        .client
        .post("/auth/login", &credentials)
        .await
        .expect_status(200);

    assert_eq!(body["user"]["timezone"], "Asia/Calcutta");
}
