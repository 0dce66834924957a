//! The configured stores behind one lookup.

use std::collections::HashSet;

use actix_web::http::StatusCode;
use anyhow::Context;
use uuid::Uuid;

use super::{
    app_store::AppStoreClient,
    play_store::PlayStoreClient,
    subscription::{Store, Subscription},
};
use crate::{
    config::Environment,
    error::{ApiError, ApiResult},
};

pub struct Stores {
    app_store: Option<AppStoreClient>,
    play_store: Option<PlayStoreClient>,
    sandbox_account_ids: HashSet<Uuid>,
}

impl Stores {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        let account_ids = environment.get("SANDBOX_BILLING_ACCOUNT_IDS").into_iter();
        Ok(Self {
            app_store: AppStoreClient::from_environment(environment)?,
            play_store: PlayStoreClient::from_environment(environment)?,
            sandbox_account_ids: account_ids
                .flat_map(|list| list.split(','))
                .map(|account_id| account_id.trim().parse())
                .collect::<Result<_, _>>()
                .context("SANDBOX_BILLING_ACCOUNT_IDS must be comma-separated UUIDs")?,
        })
    }

    pub(super) fn allows_sandbox(&self, billing_account_id: Uuid) -> bool {
        self.sandbox_account_ids.contains(&billing_account_id)
    }

    /// Returns `None` when the store answers that `purchase_token` is no subscription to this
    /// app, and an error when it gives no usable answer.
    pub(super) async fn fetch_subscription(
        &self,
        store: Store,
        purchase_token: &str,
        is_sandbox: bool,
    ) -> ApiResult<Option<Subscription>> {
        let result = match (store, &self.app_store, &self.play_store) {
            (Store::AppStore, Some(client), _) => {
                client.fetch_subscription(purchase_token, is_sandbox).await
            }
            (Store::PlayStore, _, Some(client)) => client.fetch_subscription(purchase_token).await,
            _ => {
                let message = format!("store ({store:?}) is not configured on this server");
                return Err(ApiError::service_not_configured(message));
            }
        };
        result.map_err(|cause| {
            let message = format!("store ({store:?}) gave no usable answer; the tier is unchanged");
            ApiError::new(
                StatusCode::SERVICE_UNAVAILABLE,
                "store_unavailable",
                message,
            )
            .with_cause(cause.context(format!("{store:?} lookup failed")))
        })
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_configuration_error(name: &str, value: &str) -> String {
        let result = Stores::from_environment(&Environment::from_iter([(name, value)]));
        result.err().unwrap().to_string()
    }

    #[test]
    fn a_partly_configured_store_names_the_missing_variable() {
        let message = get_configuration_error("APP_STORE_PRIVATE_KEY", "key");
        assert_eq!(message, "APP_STORE_KEY_ID must be set");
    }

    #[test]
    fn an_email_address_is_no_sandbox_account_id() {
        let message = get_configuration_error("SANDBOX_BILLING_ACCOUNT_IDS", "user@example.com");
        assert_eq!(
            message,
            "SANDBOX_BILLING_ACCOUNT_IDS must be comma-separated UUIDs"
        );
    }
}
