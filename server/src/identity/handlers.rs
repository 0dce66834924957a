//! `POST /auth/platform`.

use actix_web::{post, web::Data};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    providers::{IdentityProvider, IdentityProviders, VerifiedIdentity},
    repository,
};
use crate::{
    accounts::{self, SIGN_UP_LIMIT, SignInResponse},
    app::AppState,
    error::{ApiError, ApiResult},
    request::{ClientIp, Json},
    types::Timezone,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PlatformSignInRequest {
    provider: IdentityProvider,
    identity_token: String,
    /// Required for Apple: the raw value whose SHA-256 is in `identityToken`.
    nonce: Option<String>,
    /// Required for Apple.
    authorization_code: Option<String>,
    timezone: Timezone,
}

/// Signs in with an Apple or Google identity token and stores the device's time zone. The first
/// sign-in creates the account. A refused credential answers 401 `invalid_identity_token`.
#[utoipa::path(security(()), responses((status = 200, body = SignInResponse)))]
#[post("/auth/platform")]
pub async fn sign_in_with_platform(
    state: Data<AppState>,
    client_ip: ClientIp,
    Json(request): Json<PlatformSignInRequest>,
) -> ApiResult<Json<SignInResponse>> {
    let identity = verify_credential(&state.identity, &request).await?;

    let mut transaction = state.pool.begin().await?;
    let user_id = match repository::lock_identity(&mut transaction, &identity).await? {
        Some(user_id) => {
            repository::update_timezone(&mut transaction, user_id, &request.timezone).await?;
            user_id
        }
        None => {
            SIGN_UP_LIMIT
                .consume(&mut *transaction, client_ip.0)
                .await?;
            let email = identity.claims.get_verified_email();
            accounts::create_platform_user(&mut *transaction, email, &request.timezone).await?
        }
    };
    repository::store_identity(&mut transaction, user_id, &identity).await?;
    let response = accounts::start_session(&state, &mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(Json(response))
}

async fn verify_credential(
    providers: &IdentityProviders,
    request: &PlatformSignInRequest,
) -> ApiResult<VerifiedIdentity> {
    let token = &request.identity_token;
    match (
        request.provider,
        &request.nonce,
        &request.authorization_code,
    ) {
        (IdentityProvider::Google, ..) => providers.verify_google_credential(token).await,
        (IdentityProvider::Apple, Some(nonce), Some(code)) => {
            providers.verify_apple_credential(token, nonce, code).await
        }
        (IdentityProvider::Apple, ..) => Err(ApiError::invalid_request(
            "nonce and authorizationCode are required for provider (apple)",
        )),
    }
}
