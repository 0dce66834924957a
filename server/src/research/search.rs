//! Web search through a SearXNG-compatible service. The server never fetches a result's URL.

use std::time::Duration;

use reqwest::Client;
use serde::Deserialize;
use url::Url;

use crate::{
    ai::{
        AiError, SearchResult,
        text::{split_words, truncate_line},
    },
    config::Environment,
    http_client::{build_url, create_client, fetch_json, is_web_url},
};

const SEARCH_TIMEOUT: Duration = Duration::from_secs(15);
// These keep the research prompt within a context window of 4,000 tokens.
const MAX_RESULT_COUNT: usize = 8;
const MAX_TITLE_LENGTH: usize = 150;
const MAX_SNIPPET_LENGTH: usize = 500;

#[derive(Deserialize)]
struct SearchResponse {
    results: Vec<RawResult>,
}

#[derive(Deserialize)]
struct RawResult {
    url: Option<String>,
    title: Option<String>,
    content: Option<String>,
}

pub struct SearchClient {
    client: Client,
    base_url: Option<Url>,
}

impl SearchClient {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        let base_url = environment.parse_web_url("SEARCH_BASE_URL")?;
        // Without a model, task titles would be sent to the search service for nothing.
        let has_model = environment.get("AI_RESEARCH_MODEL").is_some();
        Ok(Self {
            client: create_client(SEARCH_TIMEOUT)?,
            base_url: base_url.filter(|_| has_model),
        })
    }

    /// Returns at least one result.
    pub(super) async fn search_sources(&self, title: &str) -> Result<Vec<SearchResult>, AiError> {
        let Some(base_url) = &self.base_url else {
            return Err(AiError::NotConfigured(
                "SEARCH_BASE_URL or AI_RESEARCH_MODEL",
            ));
        };
        let query = remove_operators(title);
        if query.is_empty() {
            return Err(AiError::NoSources);
        }
        let request = self
            .client
            .get(build_url(base_url, "search"))
            .query(&[("q", query.as_str()), ("format", "json")]);
        let response: SearchResponse = fetch_json(request)
            .await
            .map_err(AiError::SearchUnavailable)?;
        let results: Vec<_> = response
            .results
            .into_iter()
            .filter_map(validate_result)
            .take(MAX_RESULT_COUNT)
            .collect();
        if results.is_empty() {
            return Err(AiError::NoSources);
        }
        Ok(results)
    }
}

/// SearXNG treats a term that starts with `!`, `:` or `<` as an operator.
fn remove_operators(title: &str) -> String {
    split_words(title)
        .map(|term| term.trim_start_matches(['!', ':', '<']))
        .filter(|term| !term.is_empty())
        .collect::<Vec<_>>()
        .join(" ")
}

/// Returns `None` unless the result links to an `http` or `https` URL.
fn validate_result(result: RawResult) -> Option<SearchResult> {
    let url = Url::parse(&result.url?).ok().filter(is_web_url)?;
    let mut title = truncate_line(&result.title.unwrap_or_default(), MAX_TITLE_LENGTH);
    if title.is_empty() {
        title = url.host_str()?.to_owned();
    }
    Some(SearchResult {
        title,
        snippet: truncate_line(&result.content.unwrap_or_default(), MAX_SNIPPET_LENGTH),
        url,
    })
}
