//! A mock of the OpenAI-compatible service and the search service.

use serde_json::{Value, json};
use wiremock::{Mock, MockServer, Request, Respond, ResponseTemplate, matchers::path};

use crate::support::{TestApp, wait_until};

const CHAT_PATH: &str = "/v1/chat/completions";
const TRANSCRIPTION_PATH: &str = "/v1/audio/transcriptions";
const SEARCH_PATH: &str = "/search";

pub struct MockAiService(MockServer);

impl MockAiService {
    /// Starts the mock and a server that uses it for every job.
    pub async fn spawn_with_app() -> (Self, TestApp) {
        Self::spawn_with_variables(&[]).await
    }

    pub async fn spawn_with_variables(overrides: &[(&str, &str)]) -> (Self, TestApp) {
        let service = Self::start().await;
        let overrides = overrides
            .iter()
            .map(|&(name, value)| (name, value.to_owned()));
        let app =
            TestApp::spawn_with_owned(service.list_variables().into_iter().chain(overrides)).await;
        (service, app)
    }

    pub async fn start() -> Self {
        // A pooled server could receive a late request from an earlier test.
        Self(MockServer::builder().start().await)
    }

    pub fn list_variables(&self) -> [(&'static str, String); 6] {
        [
            ("AI_BASE_URL", format!("{}/v1", self.0.uri())),
            ("AI_API_KEY", "test-key".into()),
            ("AI_TRANSCRIPTION_MODEL", "speech-model".into()),
            ("AI_EXTRACTION_MODEL", "extraction-model".into()),
            ("AI_RESEARCH_MODEL", "research-model".into()),
            ("SEARCH_BASE_URL", self.0.uri()),
        ]
    }

    pub async fn mock_chat(&self, response: impl Respond + 'static) {
        self.mount(Mock::given(path(CHAT_PATH)).respond_with(response))
            .await;
    }

    /// Answers the next `request_count` chat requests, ahead of any later mock.
    pub async fn mock_next_chats(&self, request_count: u64, response: ResponseTemplate) {
        let mock = Mock::given(path(CHAT_PATH)).respond_with(response);
        self.mount(mock.up_to_n_times(request_count)).await;
    }

    pub async fn mock_transcription(&self, response: ResponseTemplate) {
        self.mount(Mock::given(path(TRANSCRIPTION_PATH)).respond_with(response))
            .await;
    }

    pub async fn mock_search(&self, response: ResponseTemplate) {
        self.mount(Mock::given(path(SEARCH_PATH)).respond_with(response))
            .await;
    }

    async fn mount(&self, mock: Mock) {
        mock.mount(&self.0).await;
    }

    pub async fn list_requests(&self) -> Vec<Request> {
        self.0.received_requests().await.unwrap()
    }

    pub async fn count_requests(&self) -> usize {
        self.list_requests().await.len()
    }

    pub async fn wait_for_requests(&self, request_count: usize) {
        wait_until(async || (self.count_requests().await >= request_count).then_some(())).await;
    }
}

/// Builds a chat completion whose content is `output` as JSON.
pub fn build_completion(output: &Value) -> ResponseTemplate {
    let choice = json!({ "finish_reason": "stop", "message": { "content": output.to_string() } });
    ResponseTemplate::new(200).set_body_json(json!({ "choices": [choice] }))
}

/// Builds a completion with one task for each element of `overrides`.
pub fn build_extraction(overrides: &[Value]) -> ResponseTemplate {
    let tasks: Vec<Value> = overrides
        .iter()
        .map(|fields| {
            let mut task = json!({ "title": "Buy milk", "priority": "none", "reminder": "none" });
            task.as_object_mut()
                .unwrap()
                .extend(fields.as_object().unwrap().clone());
            task
        })
        .collect();
    build_completion(&json!({ "tasks": tasks }))
}
