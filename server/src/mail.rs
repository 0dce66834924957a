//! Outgoing mail over SMTP.

use std::time::Duration;

use anyhow::{Context, anyhow};
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
    transport::smtp,
};
use tokio::time::timeout;

use crate::config::Environment;

/// Bounds the whole SMTP conversation.
const SEND_TIMEOUT: Duration = Duration::from_secs(60);

#[derive(Clone)]
pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    /// Returns `None` when `SMTP_URL` is unset.
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(url) = environment.get("SMTP_URL") else {
            return Ok(None);
        };
        let sender = environment.require("MAIL_FROM")?.parse();
        Ok(Some(Self {
            sender: sender.context("MAIL_FROM must be an address or `Name <address>`")?,
            transport: AsyncSmtpTransport::<Tokio1Executor>::from_url(url)
                .context("SMTP_URL must be an smtp:// or smtps:// URL")?
                .build(),
        }))
    }

    /// Sends a plain-text message. The error never holds `recipient`.
    pub async fn send_text(
        &self,
        recipient: &str,
        subject: &str,
        text: String,
    ) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, recipient.parse()?))
            .subject(subject)
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(text)?;
        let result = timeout(SEND_TIMEOUT, self.transport.send(message)).await;
        result
            .context("the SMTP server timed out")?
            .map_err(redact_error)?;
        Ok(())
    }
}

/// Keeps only the code of an SMTP reply, whose text often repeats the recipient's address.
fn redact_error(error: smtp::Error) -> anyhow::Error {
    match error.status() {
        Some(code) => anyhow!("the SMTP server replied {code}"),
        None if error.is_response() => anyhow!("the SMTP server sent a malformed reply"),
        None => error.into(),
    }
}
