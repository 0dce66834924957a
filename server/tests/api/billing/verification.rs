//! Which store answers make a user `pro`.

use std::time::Duration;

use jiff::Timestamp;
use serde_json::json;
use wiremock::ResponseTemplate;

use super::{
    BillingFixture, get_tier,
    mock_stores::{PRODUCT_ID, PURCHASE_TOKEN, STORES, Store, StoreRecord},
};
use crate::support::TestApp;

#[tokio::test]
async fn a_confirmed_purchase_makes_the_user_pro() {
    for store in STORES {
        let fixture = BillingFixture::spawn(store).await;

        let entitlement = fixture.verify_purchase().await.expect_status(200);

        assert_eq!(entitlement["status"], "active");
        assert_eq!(entitlement["productId"], PRODUCT_ID);
        assert_eq!(get_tier(&fixture.user).await, "pro");
    }
}

#[tokio::test]
async fn a_purchase_that_the_store_does_not_know_is_refused() {
    for store in STORES {
        let fixture = BillingFixture::spawn(store).await;
        fixture
            .mount_response(store.build_unknown_purchase_response())
            .await;

        fixture
            .verify_purchase()
            .await
            .expect_error(400, "invalid_purchase");

        assert_eq!(get_tier(&fixture.user).await, "free");
    }
}

#[tokio::test]
async fn a_purchase_of_another_product_is_refused() {
    for store in STORES {
        let fixture = BillingFixture::spawn(store).await;
        fixture
            .mount_changed_record(|record| record.product_id = "app.voicedo.planner.tip")
            .await;

        fixture
            .verify_purchase()
            .await
            .expect_error(400, "invalid_purchase");
    }
}

#[tokio::test]
async fn a_purchase_in_another_app_is_refused() {
    let fixture = BillingFixture::spawn(Store::AppStore).await;
    fixture
        .mount_changed_record(|record| record.bundle_id = "com.example.other")
        .await;

    fixture
        .verify_purchase()
        .await
        .expect_error(400, "invalid_purchase");
}

#[tokio::test]
async fn only_the_active_and_grace_statuses_of_the_app_store_grant_pro() {
    let fixture = BillingFixture::spawn(Store::AppStore).await;
    for (app_store_status, expected_tier) in [
        (2, "free"),
        (1, "pro"),
        (3, "free"),
        (4, "pro"),
        (5, "free"),
    ] {
        fixture
            .mount_changed_record(|record| record.app_store_status = app_store_status)
            .await;

        let entitlement = fixture.verify_purchase().await.expect_status(200);

        assert_eq!(entitlement["tier"], expected_tier, "{app_store_status}");
    }
}

#[tokio::test]
async fn only_the_paid_and_grace_states_of_google_play_grant_pro() {
    let fixture = BillingFixture::spawn(Store::PlayStore).await;
    for (play_state, expected_status, expected_tier) in [
        ("PENDING", "pending", "free"),
        ("PENDING_PURCHASE_CANCELED", "inactive", "free"),
        ("ACTIVE", "active", "pro"),
        ("PAUSED", "inactive", "free"),
        ("IN_GRACE_PERIOD", "active", "pro"),
        ("ON_HOLD", "inactive", "free"),
        ("CANCELED", "active", "pro"),
        ("EXPIRED", "inactive", "free"),
    ] {
        fixture
            .mount_changed_record(|record| record.play_state = play_state)
            .await;

        let entitlement = fixture.verify_purchase().await.expect_status(200);

        assert_eq!(entitlement["status"], expected_status, "{play_state}");
        assert_eq!(entitlement["tier"], expected_tier, "{play_state}");
    }
}

#[tokio::test]
async fn a_cancelled_play_subscription_ends_at_its_expiry() {
    let fixture = BillingFixture::spawn_subscribed(Store::PlayStore).await;
    fixture
        .mount_changed_record(|record| {
            record.play_state = "CANCELED";
            record.expires_at = Timestamp::now();
        })
        .await;

    assert_eq!(
        fixture.verify_purchase().await.expect_status(200)["tier"],
        "free"
    );
}

#[tokio::test]
async fn a_refunded_purchase_leaves_the_tier_of_another_active_one() {
    let fixture = BillingFixture::spawn_subscribed(Store::PlayStore).await;
    fixture
        .mount_changed_record(StoreRecord::mark_refunded)
        .await;

    let purchase = Store::PlayStore.build_purchase("other-token");
    let entitlement = fixture
        .user
        .post("/billing/verify", &purchase)
        .await
        .expect_status(200);

    assert_eq!(entitlement["status"], "inactive");
    assert_eq!(entitlement["tier"], "pro");
}

#[tokio::test]
async fn a_failing_store_gives_an_error_and_keeps_the_tier() {
    for store in STORES {
        let fixture = BillingFixture::spawn_subscribed(store).await;
        let unknown_status = StoreRecord {
            app_store_status: 9,
            play_state: "UNSPECIFIED",
            ..fixture.record.clone()
        };
        for response in [
            ResponseTemplate::new(503),
            ResponseTemplate::new(429),
            ResponseTemplate::new(401),
            ResponseTemplate::new(404).set_body_string("<html>Not found</html>"),
            ResponseTemplate::new(200).set_body_string("<html>Maintenance</html>"),
            ResponseTemplate::new(200).set_body_json(json!({})),
            store.build_response(&unknown_status),
        ] {
            fixture.mount_response(response).await;

            fixture
                .verify_purchase()
                .await
                .expect_error(503, "store_unavailable");

            assert_eq!(get_tier(&fixture.user).await, "pro");
        }
    }
}

#[tokio::test]
async fn a_store_that_never_answers_gives_an_error_and_keeps_the_tier() {
    let fixture = BillingFixture::spawn_subscribed(Store::AppStore).await;
    fixture
        .mount_response(ResponseTemplate::new(200).set_delay(Duration::from_hours(1)))
        .await;

    fixture
        .verify_purchase()
        .await
        .expect_error(503, "store_unavailable");

    assert_eq!(get_tier(&fixture.user).await, "pro");
}

#[tokio::test]
async fn a_store_that_is_not_configured_is_off() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    for store in STORES {
        let response = user
            .post("/billing/verify", &store.build_purchase(PURCHASE_TOKEN))
            .await;

        response.expect_error(503, "service_not_configured");
    }
}

#[tokio::test]
async fn verification_needs_a_session() {
    let app = TestApp::spawn().await;
    let purchase = Store::AppStore.build_purchase(PURCHASE_TOKEN);

    app.client
        .post("/billing/verify", &purchase)
        .await
        .expect_error(401, "unauthorized");
}

#[tokio::test]
async fn the_export_lists_the_subscription_without_its_token() {
    let fixture = BillingFixture::spawn_subscribed(Store::PlayStore).await;

    let export = fixture.user.get("/account/export").await.text;

    assert!(export.contains(PRODUCT_ID));
    assert!(!export.contains(PURCHASE_TOKEN));
}
