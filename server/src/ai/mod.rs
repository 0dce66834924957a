//! The one interface to transcription, extraction, ranking and research.

mod backend;
mod chat;
mod error;
mod model;
mod ranking;
mod research;
mod retry;
mod task_extraction;
pub(crate) mod text;
mod transcription;

use actix_web::web::Bytes;
use async_trait::async_trait;
use jiff::ZonedDateTime;

use crate::extraction::ExtractedTask;
pub use backend::create_backend;
pub use error::AiError;
pub use ranking::RankingCandidate;
pub use research::{ResearchFindings, ResearchSource, ResearchSubject, SearchResult};
pub use retry::call_with_consent;
pub use transcription::Transcription;

/// Each job makes one attempt. Call it through [`call_with_consent`].
#[async_trait]
pub trait AiBackend: Send + Sync {
    /// The outside service that the consent sheet names, if any model is configured.
    fn get_provider_name(&self) -> Option<&str>;

    async fn transcribe_audio(&self, audio: Bytes) -> Result<Transcription, AiError>;

    /// Returns the tasks of `note` in spoken order, with the date defaults applied.
    async fn extract_tasks(
        &self,
        note: &str,
        captured_at: &ZonedDateTime,
    ) -> Result<Vec<ExtractedTask>, AiError>;

    /// Returns a permutation of the indexes of `candidates`, highest rank first.
    async fn rank_tasks(&self, candidates: &[RankingCandidate]) -> Result<Vec<usize>, AiError>;

    async fn research_task(
        &self,
        subject: &ResearchSubject,
        search_results: &[SearchResult],
    ) -> Result<ResearchFindings, AiError>;
}
