//! Bounds on the audio that one server holds in memory.

use anyhow::Context;
use tokio::sync::{Semaphore, SemaphorePermit};

const AUDIO_BUDGET_BYTES: usize = 64 * 1024 * 1024;

/// The queue's state in this process. The budgets are separate so that a slow transcription
/// service cannot block uploads.
#[derive(Default)]
pub struct CaptureQueue {
    pub(super) upload_budget: MemoryBudget,
    pub(super) transcription_budget: MemoryBudget,
}

pub struct MemoryBudget(Semaphore);

impl Default for MemoryBudget {
    fn default() -> Self {
        Self(Semaphore::new(AUDIO_BUDGET_BYTES))
    }
}

impl MemoryBudget {
    /// Waits until `byte_count` bytes are free, and occupies them until the permit is dropped.
    pub async fn acquire_bytes(&self, byte_count: usize) -> anyhow::Result<SemaphorePermit<'_>> {
        let permit = self.0.acquire_many(byte_count.try_into()?).await;
        permit.context("the memory budget is closed")
    }
}
