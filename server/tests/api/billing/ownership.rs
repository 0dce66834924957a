//! Which account a purchase counts for.

use futures_util::future::join_all;

use super::{
    BillingFixture, build_record_for, get_tier,
    mock_stores::{STORES, Store, StoreRecord},
};
use crate::support::SANDBOX_ACCOUNT_ID;

const OWNERSHIP_ERROR: &str = "purchase_belongs_to_another_account";

#[tokio::test]
async fn a_purchase_that_names_another_account_is_refused() {
    for store in STORES {
        let fixture = BillingFixture::spawn(store).await;
        let other_user = fixture.app.sign_up().await;

        fixture
            .verify_purchase_as(&other_user)
            .await
            .expect_error(409, OWNERSHIP_ERROR);

        assert_eq!(get_tier(&other_user).await, "free");
    }
}

#[tokio::test]
async fn a_purchase_is_restored_from_a_deleted_account() {
    for store in STORES {
        let fixture = BillingFixture::spawn_subscribed(store).await;
        fixture.user.delete("/account").await.expect_status(204);
        let new_user = fixture.app.sign_up().await;

        fixture
            .verify_purchase_as(&new_user)
            .await
            .expect_status(200);
        fixture.run_job_after("1 day").await;

        assert_eq!(get_tier(&new_user).await, "pro");
    }
}

#[tokio::test]
async fn a_guessed_transaction_id_does_not_claim_the_purchase_of_a_deleted_account() {
    let fixture = BillingFixture::spawn_subscribed(Store::AppStore).await;
    fixture.user.delete("/account").await.expect_status(204);
    let other_user = fixture.app.sign_up().await;
    let forged_transaction = build_record_for(&other_user).await;

    for transaction in [None, Some(&forged_transaction)] {
        let response = fixture.present_transaction(&other_user, transaction).await;

        response.expect_error(400, "invalid_purchase");
    }
}

#[tokio::test]
async fn a_guessed_transaction_id_does_not_claim_a_purchase_made_in_the_store() {
    let fixture = BillingFixture::spawn_unnamed(Store::AppStore).await;
    let forged_transaction = StoreRecord {
        app_transaction_id: Some("704000000000000002"),
        ..fixture.record.clone()
    };

    let response = fixture
        .present_transaction(&fixture.user, Some(&forged_transaction))
        .await;

    response.expect_error(400, "invalid_purchase");
}

#[tokio::test]
async fn a_purchase_with_no_holder_secret_cannot_be_claimed() {
    let fixture = BillingFixture::spawn_unnamed(Store::AppStore).await;
    fixture
        .mount_changed_record(|record| record.app_transaction_id = None)
        .await;

    let response = fixture.present_transaction(&fixture.user, None).await;

    response.expect_error(400, "invalid_purchase");
}

#[tokio::test]
async fn a_purchase_that_names_no_account_goes_to_exactly_one_of_parallel_claimants() {
    let fixture = BillingFixture::spawn_unnamed(Store::AppStore).await;
    let users = join_all((0..4).map(|_| fixture.app.sign_up())).await;

    join_all(users.iter().map(|user| fixture.verify_purchase_as(user))).await;

    let tiers = join_all(users.iter().map(get_tier)).await;
    assert_eq!(tiers.iter().filter(|tier| *tier == "pro").count(), 1);
}

#[tokio::test]
async fn a_bound_purchase_that_names_no_account_is_refused_for_others() {
    let fixture = BillingFixture::spawn_unnamed(Store::PlayStore).await;
    fixture.verify_purchase().await.expect_status(200);
    let other_user = fixture.app.sign_up().await;

    fixture
        .verify_purchase_as(&other_user)
        .await
        .expect_error(409, OWNERSHIP_ERROR);
}

#[tokio::test]
async fn a_resubscription_by_another_account_moves_the_purchase() {
    let fixture = BillingFixture::spawn_subscribed(Store::AppStore).await;
    let other_user = fixture.app.sign_up().await;
    fixture
        .mount_record(&build_record_for(&other_user).await)
        .await;

    fixture
        .verify_purchase_as(&other_user)
        .await
        .expect_status(200);

    assert_eq!(get_tier(&other_user).await, "pro");
    assert_eq!(get_tier(&fixture.user).await, "free");
}

#[tokio::test]
async fn the_job_ends_a_subscription_that_now_names_another_account() {
    let fixture = BillingFixture::spawn_subscribed(Store::AppStore).await;
    let other_user = fixture.app.sign_up().await;
    fixture
        .mount_record(&build_record_for(&other_user).await)
        .await;

    fixture.run_job_after("1 day").await;

    assert_eq!(get_tier(&fixture.user).await, "free");
}

async fn mount_sandbox_record(fixture: &BillingFixture) {
    let record = StoreRecord {
        is_sandbox: true,
        ..build_record_for(&fixture.user).await
    };
    fixture.mount_record(&record).await;
}

#[tokio::test]
async fn a_sandbox_purchase_is_refused_for_an_unlisted_account() {
    for store in STORES {
        let fixture = BillingFixture::spawn(store).await;
        mount_sandbox_record(&fixture).await;

        fixture
            .verify_purchase()
            .await
            .expect_error(403, "sandbox_purchase_not_allowed");

        assert_eq!(get_tier(&fixture.user).await, "free");
    }
}

#[tokio::test]
async fn a_sandbox_purchase_counts_for_a_listed_account() {
    for store in STORES {
        let fixture = BillingFixture::spawn(store).await;
        sqlx::query("UPDATE users SET billing_account_id = $1::uuid")
            .bind(SANDBOX_ACCOUNT_ID)
            .execute(&fixture.app.pool)
            .await
            .unwrap();
        mount_sandbox_record(&fixture).await;

        assert_eq!(
            fixture.verify_purchase().await.expect_status(200)["tier"],
            "pro"
        );
    }
}
