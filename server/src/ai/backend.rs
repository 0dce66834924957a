//! The production [`AiBackend`]. Each job uses its configured model; extraction and ranking use
//! the built-in rules when they have none. A configured model that fails never falls back.

use std::sync::Arc;

use actix_web::web::Bytes;
use async_trait::async_trait;
use jiff::ZonedDateTime;

use super::{
    AiBackend, AiError, RankingCandidate, ResearchFindings, ResearchSubject, SearchResult,
    Transcription, model::Models, ranking, research, task_extraction, transcription,
};
use crate::{
    config::Environment,
    extraction::{self, ExtractedTask},
};

struct ConfiguredBackend {
    provider_name: Option<String>,
    models: Models,
}

pub fn create_backend(environment: &Environment) -> anyhow::Result<Arc<dyn AiBackend>> {
    let models = Models::from_environment(environment)?;
    let provider_name = match environment.get("AI_PROVIDER_NAME") {
        Some(name) => Some(name.to_owned()),
        None => models.describe_hosts(),
    };
    Ok(Arc::new(ConfiguredBackend {
        provider_name,
        models,
    }))
}

#[async_trait]
impl AiBackend for ConfiguredBackend {
    fn get_provider_name(&self) -> Option<&str> {
        self.provider_name.as_deref()
    }

    async fn transcribe_audio(&self, audio: Bytes) -> Result<Transcription, AiError> {
        match &self.models.transcription {
            Some(model) => transcription::transcribe_audio(model, audio).await,
            None => Err(AiError::NotConfigured("AI_TRANSCRIPTION_MODEL")),
        }
    }

    async fn extract_tasks(
        &self,
        note: &str,
        captured_at: &ZonedDateTime,
    ) -> Result<Vec<ExtractedTask>, AiError> {
        let tasks = match &self.models.extraction {
            Some(model) => task_extraction::extract_tasks(model, note, captured_at).await?,
            None => extraction::extract_tasks(note, captured_at),
        };
        Ok(tasks
            .into_iter()
            .map(|task| extraction::apply_defaults(task, captured_at))
            .collect())
    }

    async fn rank_tasks(&self, candidates: &[RankingCandidate]) -> Result<Vec<usize>, AiError> {
        match &self.models.planning {
            Some(model) if candidates.len() > 1 => ranking::rank_tasks(model, candidates).await,
            _ => Ok((0..candidates.len()).collect()),
        }
    }

    async fn research_task(
        &self,
        subject: &ResearchSubject,
        search_results: &[SearchResult],
    ) -> Result<ResearchFindings, AiError> {
        match &self.models.research {
            Some(model) => research::research_task(model, subject, search_results).await,
            None => Err(AiError::NotConfigured("AI_RESEARCH_MODEL")),
        }
    }
}
