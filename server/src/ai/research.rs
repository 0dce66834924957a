//! Research by a model, which cites search results by index and so cannot invent a link.

use serde::{Deserialize, Serialize};
use serde_json::json;
use url::Url;
use utoipa::ToSchema;

use super::AiError;
use super::chat::{ChatPrompt, attach_indexes, build_object_schema, complete_chat};
use super::model::Model;
use super::text::{normalize_line, truncate_line};

const MAX_NOTES_LENGTH: usize = 1_000;
const MAX_SECTION_ENTRY_COUNT: usize = 30;
const MAX_ENTRY_LENGTH: usize = 1_000;

#[derive(Serialize)]
pub struct SearchResult {
    pub title: String,
    pub snippet: String,
    /// The model cites by index and never sees the URL.
    #[serde(skip)]
    pub url: Url,
}

pub struct ResearchSubject {
    pub title: String,
    pub notes: Option<String>,
}

#[derive(Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct ResearchFindings {
    pub get_items: Vec<String>,
    pub cautions: Vec<String>,
    pub steps: Vec<String>,
    pub sources: Vec<ResearchSource>,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct ResearchSource {
    pub title: String,
    /// Always an `http` or `https` URL from the search results.
    pub url: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ModelOutput {
    get_items: Vec<String>,
    cautions: Vec<String>,
    steps: Vec<String>,
    source_indexes: Vec<usize>,
}

pub async fn research_task(
    model: &Model,
    subject: &ResearchSubject,
    search_results: &[SearchResult],
) -> Result<ResearchFindings, AiError> {
    let notes = subject
        .notes
        .as_deref()
        .map(|notes| truncate_line(notes, MAX_NOTES_LENGTH));
    let section_schema = json!({ "type": "array", "items": { "type": "string" } });
    let prompt = ChatPrompt {
        schema_name: "research",
        instructions: include_str!("prompts/research.txt"),
        input: json!({
            "task": { "title": subject.title, "notes": notes },
            "searchResults": attach_indexes(search_results),
        }),
        output_schema: build_object_schema(json!({
            "getItems": section_schema,
            "cautions": section_schema,
            "steps": section_schema,
            "sourceIndexes": { "type": "array", "items": { "type": "integer" } },
        })),
    };
    validate_output(complete_chat(model, prompt).await?, search_results)
}

fn validate_output(
    output: ModelOutput,
    search_results: &[SearchResult],
) -> Result<ResearchFindings, AiError> {
    let findings = ResearchFindings {
        sources: resolve_sources(&output.source_indexes, search_results)?,
        get_items: validate_section(&output.get_items)?,
        cautions: validate_section(&output.cautions)?,
        steps: validate_section(&output.steps)?,
    };
    if findings.sources.is_empty() {
        return Err(AiError::NoSources);
    }
    if findings.steps.is_empty() {
        return Err(AiError::InvalidOutput("steps is empty"));
    }
    Ok(findings)
}

fn resolve_sources(
    indexes: &[usize],
    search_results: &[SearchResult],
) -> Result<Vec<ResearchSource>, AiError> {
    let mut sources: Vec<ResearchSource> = Vec::new();
    for &index in indexes {
        let result = search_results.get(index).ok_or(AiError::InvalidOutput(
            "sourceIndexes holds an index with no search result",
        ))?;
        if sources
            .iter()
            .all(|source| source.url != result.url.as_str())
        {
            sources.push(ResearchSource {
                title: result.title.clone(),
                url: result.url.to_string(),
            });
        }
    }
    Ok(sources)
}

/// An oversized section is rejected whole, because half of a safety warning is worse than none.
fn validate_section(entries: &[String]) -> Result<Vec<String>, AiError> {
    let is_oversized = entries.len() > MAX_SECTION_ENTRY_COUNT
        || entries
            .iter()
            .any(|entry| entry.chars().count() > MAX_ENTRY_LENGTH);
    if is_oversized {
        return Err(AiError::InvalidOutput("a section exceeds its size limit"));
    }
    let lines = entries.iter().map(|entry| normalize_line(entry));
    Ok(lines.filter(|line| !line.is_empty()).collect())
}
