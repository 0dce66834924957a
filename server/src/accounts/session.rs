//! Revocable sessions: a signed token names a row, and the row decides whether it is valid.

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header};
use futures_util::future::LocalBoxFuture;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use crate::{
    app::AppState,
    error::{ApiError, ApiResult},
};

/// A session expires after this many days without use.
const IDLE_TIMEOUT_DAYS: i32 = 90;

/// The signed-in user. As a handler argument, it answers 401 to any other request.
#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct Session {
    #[serde(rename = "sid")]
    pub id: Uuid,
    #[serde(rename = "sub")]
    pub user_id: Uuid,
}

impl Session {
    pub(super) async fn create(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<Self> {
        sqlx::query_as!(
            Session,
            "INSERT INTO sessions (user_id, expires_at) VALUES ($1, now() + make_interval(days => $2))
             RETURNING id, user_id",
            user_id,
            IDLE_TIMEOUT_DAYS,
        )
        .fetch_one(executor)
        .await
    }

    /// Returns a 401 error if the session has ended. Extends its expiry at most once a day.
    pub async fn renew(self, pool: &PgPool) -> ApiResult<()> {
        let is_renewal_due = sqlx::query_scalar!(
            r#"SELECT expires_at < now() + make_interval(days => $3 - 1) AS "is_renewal_due!"
               FROM sessions WHERE id = $1 AND user_id = $2 AND expires_at > now()"#,
            self.id,
            self.user_id,
            IDLE_TIMEOUT_DAYS,
        )
        .fetch_optional(pool)
        .await?
        .ok_or_else(ApiError::unauthorized)?;
        if is_renewal_due {
            sqlx::query!(
                "UPDATE sessions SET expires_at = now() + make_interval(days => $2) WHERE id = $1",
                self.id,
                IDLE_TIMEOUT_DAYS
            )
            .execute(pool)
            .await?;
        }
        Ok(())
    }

    pub(super) async fn end(self, pool: &PgPool) -> sqlx::Result<()> {
        sqlx::query!("DELETE FROM sessions WHERE id = $1", self.id)
            .execute(pool)
            .await?;
        Ok(())
    }
}

impl FromRequest for Session {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _payload: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let token = get_bearer_token(&request).ok_or_else(ApiError::unauthorized)?;
            let state = AppState::from_request(&request);
            let session = state.session_keys.decode_token(token)?;
            session.renew(&state.pool).await?;
            Ok(session)
        })
    }
}

fn get_bearer_token(request: &HttpRequest) -> Option<&str> {
    let authorization = request.headers().get(header::AUTHORIZATION)?;
    let (scheme, token) = authorization.to_str().ok()?.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token)
}

/// Follow the commit with `EventBus::publish_session_end`, which closes the user's sockets.
pub async fn end_all_sessions(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE user_id = $1", user_id)
        .execute(executor)
        .await?;
    Ok(())
}

pub async fn purge_expired_sessions(pool: &PgPool) -> anyhow::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE expires_at <= now()")
        .execute(pool)
        .await?;
    Ok(())
}

pub struct SessionKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl SessionKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        // Tokens have no `exp` claim, because the expiry in the row moves with use.
        validation.set_required_spec_claims(&["sub"]);
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub(super) fn encode_token(&self, session: Session) -> anyhow::Result<String> {
        Ok(jsonwebtoken::encode(
            &Header::new(Algorithm::HS256),
            &session,
            &self.encoding_key,
        )?)
    }

    /// Checks only the signature. `Session::renew` checks that the session still exists.
    pub fn decode_token(&self, token: &str) -> ApiResult<Session> {
        jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
            .map(|token| token.claims)
            .map_err(|_| ApiError::unauthorized())
    }
}
