//! Bounds on the audio that one server holds in memory.

use anyhow::Context;
use tokio::sync::{Semaphore, SemaphorePermit};

/// Two of the largest uploads. The database driver briefly holds two more copies of each.
const UPLOAD_BUDGET_BYTES: usize = 20 * 1024 * 1024;
/// More than one user's three largest uploads, so no user can block the others.
const TRANSCRIPTION_BUDGET_BYTES: usize = 64 * 1024 * 1024;

/// The budgets are separate so that a slow transcription service cannot block uploads.
pub struct AudioBudgets {
    pub(super) upload: MemoryBudget,
    pub(super) transcription: MemoryBudget,
}

impl Default for AudioBudgets {
    fn default() -> Self {
        Self {
            upload: MemoryBudget(Semaphore::new(UPLOAD_BUDGET_BYTES)),
            transcription: MemoryBudget(Semaphore::new(TRANSCRIPTION_BUDGET_BYTES)),
        }
    }
}

pub struct MemoryBudget(Semaphore);

impl MemoryBudget {
    /// Waits until `byte_count` bytes are free, and occupies them until the permit is dropped.
    pub async fn acquire_bytes(&self, byte_count: usize) -> anyhow::Result<SemaphorePermit<'_>> {
        let permit = self.0.acquire_many(byte_count.try_into()?).await;
        permit.context("the memory budget is closed")
    }
}
