//! Purchase verification and the paid tier. A test that loops over `STORES` holds for both.

mod mock_stores;
mod ownership;
mod protocol;
mod reverification;
mod verification;

use mock_stores::{PURCHASE_TOKEN, Store, StoreRecord};
use serde_json::Value;
use voice_do_server::billing::reverify_subscriptions;
use wiremock::{MockServer, Request, ResponseTemplate};

use crate::support::{TestApp, TestResponse, TestUser, list_service_variables};

/// A server, a mock of one store, and a free user whose active purchase that store confirms.
struct BillingFixture {
    app: TestApp,
    store: Store,
    store_server: MockServer,
    user: TestUser,
    record: StoreRecord,
}

impl BillingFixture {
    async fn spawn(store: Store) -> Self {
        let store_server = MockServer::start().await;
        let app = TestApp::spawn_with_owned(list_service_variables(&store_server.uri())).await;
        let user = app.sign_up().await;
        let record = build_record_for(&user).await;
        let fixture = Self {
            app,
            store,
            store_server,
            user,
            record,
        };
        fixture.mount_record(&fixture.record).await;
        fixture
    }

    /// Like `spawn`, with the purchase already verified.
    async fn spawn_subscribed(store: Store) -> Self {
        let fixture = Self::spawn(store).await;
        assert_eq!(
            fixture.verify_purchase().await.expect_status(200)["tier"],
            "pro"
        );
        fixture
    }

    /// Like `spawn`, with a purchase that was made in the store and so names no account.
    async fn spawn_unnamed(store: Store) -> Self {
        let mut fixture = Self::spawn(store).await;
        fixture.record.billing_account_id = None;
        fixture.mount_record(&fixture.record).await;
        fixture
    }

    async fn mount_record(&self, record: &StoreRecord) {
        self.mount_response(self.store.build_response(record)).await;
    }

    /// Makes the store report the user's purchase with `change` applied.
    async fn mount_changed_record(&self, change: impl FnOnce(&mut StoreRecord)) {
        let mut record = self.record.clone();
        change(&mut record);
        self.mount_record(&record).await;
    }

    async fn mount_response(&self, response: ResponseTemplate) {
        mock_stores::mount_response(&self.store_server, response).await;
    }

    async fn verify_purchase(&self) -> TestResponse {
        self.verify_purchase_as(&self.user).await
    }

    async fn verify_purchase_as(&self, user: &TestUser) -> TestResponse {
        self.present_transaction(user, Some(&self.record)).await
    }

    /// Verifies the purchase from a device that holds `transaction`.
    async fn present_transaction(
        &self,
        user: &TestUser,
        transaction: Option<&StoreRecord>,
    ) -> TestResponse {
        let mut purchase = self.store.build_purchase(PURCHASE_TOKEN);
        purchase["signedTransaction"] = transaction.map(StoreRecord::sign_transaction).into();
        user.post("/billing/verify", &purchase).await
    }

    async fn list_store_requests(&self) -> Vec<Request> {
        self.store_server.received_requests().await.unwrap()
    }

    /// Moves the stored subscriptions' times into the past, as if `interval` had elapsed.
    async fn advance_time(&self, interval: &str) {
        sqlx::query(
            "UPDATE subscriptions SET expires_at = expires_at - $1::interval,
                 next_verification_at = next_verification_at - $1::interval",
        )
        .bind(interval)
        .execute(&self.app.pool)
        .await
        .unwrap();
    }

    async fn run_job_after(&self, interval: &str) {
        self.advance_time(interval).await;
        reverify_subscriptions(&self.app.state).await.unwrap();
    }
}

async fn get_account(user: &TestUser) -> Value {
    user.get("/account").await.expect_status(200)
}

async fn get_tier(user: &TestUser) -> Value {
    get_account(user).await["tier"].take()
}

async fn build_record_for(user: &TestUser) -> StoreRecord {
    let account = get_account(user).await;
    StoreRecord::build_active(account["billingAccountId"].as_str().map(str::to_owned))
}
