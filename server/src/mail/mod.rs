//! Outgoing mail.

pub struct Mailer;

impl Mailer {
    pub fn from_environment(_environment: &crate::config::Environment) -> anyhow::Result<Self> {
        Ok(Self)
    }
}
