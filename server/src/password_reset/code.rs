//! The 6-digit reset code: its generation, its stored form and the mail that carries it.

use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;

use crate::accounts::EmailAddress;

pub const LIFETIME_MINUTES: i32 = 15;
pub const MAIL_SUBJECT: &str = "Your Voice Do Planner reset code";

/// Hashes codes with a key. A plain hash of one of a million values could be reversed by anyone
/// who reads the table.
pub struct ResetCodeHasher(Hmac<Sha256>);

impl ResetCodeHasher {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        Ok(Self(Hmac::new_from_slice(secret.as_bytes())?))
    }

    /// Ignores whitespace in `code`, which a paste or a grouped "123 456" adds.
    pub(super) fn hash_code(&self, email: &EmailAddress, code: &str) -> Vec<u8> {
        let digits: String = code.split_whitespace().collect();
        let message = format!("password reset\n{email}\n{digits}");
        self.0
            .clone()
            .chain_update(message)
            .finalize()
            .into_bytes()
            .to_vec()
    }
}

pub fn generate_code() -> String {
    format!("{:06}", rand::random_range(0..1_000_000))
}

pub fn build_mail_text(code: &str) -> String {
    format!(
        "Your Voice Do Planner code is {code}\n\n\
         Enter it in the app to choose a new password.\n\
         It works once, for the next {LIFETIME_MINUTES} minutes.\n\n\
         If you didn't ask for it, you can ignore this message.\n\
         Your password stays the same.\n"
    )
}
