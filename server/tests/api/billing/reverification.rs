//! The job that applies renewals, refunds and lapses.

use voice_do_server::billing::reverify_subscriptions;
use wiremock::ResponseTemplate;

use super::{
    BillingFixture, get_tier,
    mock_stores::{PURCHASE_TOKEN, STORES, Store, StoreRecord},
};
use crate::support::TestSocket;

#[tokio::test]
async fn a_refund_takes_effect_within_a_day() {
    for store in STORES {
        let fixture = BillingFixture::spawn_subscribed(store).await;
        fixture
            .mount_changed_record(StoreRecord::mark_refunded)
            .await;

        fixture.run_job_after("1 day").await;

        assert_eq!(get_tier(&fixture.user).await, "free");
    }
}

#[tokio::test]
async fn a_renewal_extends_the_subscription() {
    for store in STORES {
        let fixture = BillingFixture::spawn_subscribed(store).await;

        fixture.run_job_after("31 days").await;

        let is_extended =
            sqlx::query_scalar::<_, bool>("SELECT expires_at > now() FROM subscriptions");
        assert!(is_extended.fetch_one(&fixture.app.pool).await.unwrap());
        assert_eq!(get_tier(&fixture.user).await, "pro");
    }
}

#[tokio::test]
async fn a_recovered_payment_makes_the_user_pro_again() {
    for store in STORES {
        let fixture = BillingFixture::spawn(store).await;
        fixture
            .mount_changed_record(|record| {
                record.app_store_status = 3;
                record.play_state = "ON_HOLD";
            })
            .await;
        fixture.verify_purchase().await.expect_status(200);
        fixture.mount_record(&fixture.record).await;

        fixture.run_job_after("1 day").await;

        assert_eq!(get_tier(&fixture.user).await, "pro");
    }
}

#[tokio::test]
async fn a_store_outage_past_the_expiry_keeps_the_user_pro() {
    for store in STORES {
        let fixture = BillingFixture::spawn_subscribed(store).await;
        fixture.mount_response(ResponseTemplate::new(500)).await;

        fixture.run_job_after("31 days").await;

        assert_eq!(get_tier(&fixture.user).await, "pro");
    }
}

#[tokio::test]
async fn a_failed_verification_is_retried() {
    let fixture = BillingFixture::spawn_subscribed(Store::AppStore).await;
    fixture.mount_response(ResponseTemplate::new(500)).await;
    fixture.run_job_after("1 day").await;
    fixture
        .mount_changed_record(StoreRecord::mark_refunded)
        .await;

    fixture.run_job_after("15 minutes").await;

    assert_eq!(get_tier(&fixture.user).await, "free");
}

#[tokio::test]
async fn a_purchase_that_the_store_no_longer_knows_lasts_until_its_expiry() {
    for store in STORES {
        let fixture = BillingFixture::spawn_subscribed(store).await;
        fixture
            .mount_response(store.build_unknown_purchase_response())
            .await;

        fixture.run_job_after("29 days").await;
        assert_eq!(get_tier(&fixture.user).await, "pro");

        fixture.run_job_after("1 day").await;
        assert_eq!(get_tier(&fixture.user).await, "free");
    }
}

#[tokio::test]
async fn a_subscription_that_is_not_due_is_not_looked_up() {
    let fixture = BillingFixture::spawn_subscribed(Store::AppStore).await;
    fixture.mount_record(&fixture.record).await;

    fixture.run_job_after("23 hours").await;

    assert!(fixture.list_store_requests().await.is_empty());
}

#[tokio::test]
async fn a_replaced_play_purchase_is_looked_up_by_the_next_run() {
    let fixture = BillingFixture::spawn_subscribed(Store::PlayStore).await;
    fixture
        .mount_changed_record(|record| record.linked_purchase_token = Some(PURCHASE_TOKEN))
        .await;
    let purchase = Store::PlayStore.build_purchase("upgrade-token");
    fixture
        .user
        .post("/billing/verify", &purchase)
        .await
        .expect_status(200);
    fixture
        .mount_changed_record(StoreRecord::mark_refunded)
        .await;

    fixture.run_job_after("1 minute").await;

    let requests = fixture.list_store_requests().await;
    assert_eq!(requests.len(), 1);
    assert!(requests[0].url.path().ends_with(PURCHASE_TOKEN));
}

#[tokio::test]
async fn two_replicas_look_a_subscription_up_once() {
    let fixture = BillingFixture::spawn_subscribed(Store::AppStore).await;
    let replica = fixture.app.spawn_replica().await;
    fixture.mount_record(&fixture.record).await;
    fixture.advance_time("1 day").await;

    tokio::try_join!(
        reverify_subscriptions(&fixture.app.state),
        reverify_subscriptions(&replica.state)
    )
    .unwrap();

    assert_eq!(fixture.list_store_requests().await.len(), 1);
}

#[tokio::test]
async fn a_tier_change_is_published_as_account_and_usage() {
    let fixture = BillingFixture::spawn(Store::AppStore).await;
    let mut socket = TestSocket::authenticate(&fixture.user).await;

    fixture.verify_purchase().await.expect_status(200);

    let topics = [socket.receive_json().await, socket.receive_json().await]
        .map(|mut message| message["topic"].take());
    assert!(topics.contains(&"account".into()));
    assert!(topics.contains(&"usage".into()));
}
