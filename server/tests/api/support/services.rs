//! The configuration that points a server at mocks of its outside services.

use serde_json::json;

use super::key_pairs::{EC_KEY, KEY_ID, RSA_KEY};

pub const GOOGLE_CLIENT_ID: &str = "test-client";
pub const SANDBOX_ACCOUNT_ID: &str = "00000000-0000-4000-8000-000000000001";

/// Returns the variables for every model, search, both stores and both identity providers at `url`.
pub fn list_service_variables(url: &str) -> Vec<(&'static str, String)> {
    let service_account_key = json!({
        "client_email": "billing@example.com",
        "private_key_id": KEY_ID,
        "private_key": RSA_KEY.private_key_pem,
        "token_uri": format!("{url}/token"),
    });
    vec![
        ("AI_BASE_URL", format!("{url}/v1")),
        ("AI_TRANSCRIPTION_MODEL", "speech-model".into()),
        ("AI_EXTRACTION_MODEL", "extraction-model".into()),
        ("AI_PLANNING_MODEL", "planning-model".into()),
        ("AI_RESEARCH_MODEL", "research-model".into()),
        ("SEARCH_BASE_URL", url.into()),
        (
            "APP_STORE_PRIVATE_KEY",
            EC_KEY.private_key_pem.replace('\n', "\\n"),
        ),
        ("APP_STORE_KEY_ID", KEY_ID.into()),
        ("APP_STORE_ISSUER_ID", "test-issuer".into()),
        ("APP_STORE_BASE_URL", format!("{url}/production")),
        ("APP_STORE_SANDBOX_BASE_URL", format!("{url}/sandbox")),
        ("PLAY_SERVICE_ACCOUNT_KEY", service_account_key.to_string()),
        ("PLAY_BASE_URL", url.into()),
        ("SANDBOX_BILLING_ACCOUNT_IDS", SANDBOX_ACCOUNT_ID.into()),
        ("APPLE_SIGN_IN_PRIVATE_KEY", EC_KEY.private_key_pem.clone()),
        ("APPLE_SIGN_IN_KEY_ID", KEY_ID.into()),
        ("APPLE_TEAM_ID", "test-team".into()),
        ("APPLE_SIGN_IN_BASE_URL", url.into()),
        ("GOOGLE_CLIENT_ID", GOOGLE_CLIENT_ID.into()),
        ("GOOGLE_JWKS_URL", format!("{url}/auth/keys")),
    ]
}
