//! E-mail addresses, passwords and password hashing.

use std::{fmt, num::NonZero, ops::Deref, sync::Arc};

use argon2::{
    Argon2,
    password_hash::{self, PasswordHasher as _, PasswordVerifier, phc::PasswordHash},
};
use serde::Deserialize;
use tokio::sync::Semaphore;
use utoipa::ToSchema;

const MAX_EMAIL_BYTES: usize = 254;

/// An e-mail address. Surrounding whitespace and case are ignored.
#[derive(Clone, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(max_length = 254)]
pub struct EmailAddress(String);

impl TryFrom<String> for EmailAddress {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        let address = text.trim().to_lowercase();
        let is_valid = address.len() <= MAX_EMAIL_BYTES
            && !address.contains(char::is_control)
            && address.parse::<lettre::Address>().is_ok();
        if is_valid {
            return Ok(Self(address));
        }
        Err(format!(
            "{text:?} must be an e-mail address of at most {MAX_EMAIL_BYTES} bytes"
        ))
    }
}

impl Deref for EmailAddress {
    type Target = str;

    fn deref(&self) -> &str {
        &self.0
    }
}

impl fmt::Display for EmailAddress {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.0.fmt(formatter)
    }
}

/// A new password, taken exactly as typed.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(min_length = 8, max_length = 256)]
pub struct Password(String);

impl TryFrom<String> for Password {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        match text.chars().count() {
            8..=256 => Ok(Self(text)),
            length => Err(format!("length ({length}) must be 8 to 256 characters")),
        }
    }
}

impl Deref for Password {
    type Target = str;

    fn deref(&self) -> &str {
        &self.0
    }
}

/// Runs Argon2 on blocking threads, at most one per core, because each run takes 19 MiB.
pub struct PasswordHasher {
    permits: Arc<Semaphore>,
}

impl Default for PasswordHasher {
    fn default() -> Self {
        let core_count = std::thread::available_parallelism().map_or(1, NonZero::get);
        Self {
            permits: Arc::new(Semaphore::new(core_count)),
        }
    }
}

impl PasswordHasher {
    /// Returns the hash as a PHC string.
    pub async fn hash_password(&self, password: &str) -> anyhow::Result<String> {
        let password = password.to_owned();
        self.run_blocking(move || {
            Ok(Argon2::default()
                .hash_password(password.as_bytes())?
                .to_string())
        })
        .await
    }

    /// With no `stored_hash` it returns false after the same work, so timing reveals nothing.
    pub async fn verify_password(
        &self,
        password: &str,
        stored_hash: Option<&str>,
    ) -> anyhow::Result<bool> {
        let Some(stored_hash) = stored_hash else {
            self.hash_password(password).await?;
            return Ok(false);
        };
        let stored_hash = PasswordHash::new(stored_hash)?;
        let password = password.to_owned();
        self.run_blocking(move || {
            match Argon2::default().verify_password(password.as_bytes(), &stored_hash) {
                Ok(()) => Ok(true),
                Err(password_hash::Error::PasswordInvalid) => Ok(false),
                Err(error) => Err(error.into()),
            }
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        work: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = Arc::clone(&self.permits).acquire_owned().await?;
        tokio::task::spawn_blocking(move || {
            // The thread holds the permit, because it outlives a cancelled request.
            let _permit = permit;
            work()
        })
        .await?
    }
}
