//! Lets the work in progress finish before the HTTP workers stop.
//!
//! Actix stops an idle worker at once, and with it the pooled database connections that it opened,
//! which requests and captures on other workers may be using.

use tokio::sync::watch;

/// The channel holds whether the server is draining, and has one receiver for each unit of work.
#[derive(Default)]
pub struct WorkTracker(watch::Sender<bool>);

/// Delays the shutdown until it is dropped.
pub struct WorkGuard(watch::Receiver<bool>);

impl WorkTracker {
    pub fn track_work(&self) -> WorkGuard {
        WorkGuard(self.0.subscribe())
    }

    /// Makes the server refuse new requests, and waits until no guard is left.
    pub async fn drain_work(&self) {
        self.0.send_replace(true);
        self.0.closed().await;
    }
}

impl WorkGuard {
    pub fn is_draining(&self) -> bool {
        *self.0.borrow()
    }
}
