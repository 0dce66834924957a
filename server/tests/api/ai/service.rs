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
        // A pooled server could receive a late request from an earlier test.
        let server = MockServer::builder().start().await;
        let base_url = server.uri();
        let ai_base_url = format!("{base_url}/v1");
        let variables = [
            ("AI_BASE_URL", ai_base_url.as_str()),
            ("AI_API_KEY", "test-key"),
            ("AI_TRANSCRIPTION_MODEL", "speech-model"),
            ("AI_EXTRACTION_MODEL", "extraction-model"),
            ("AI_RESEARCH_MODEL", "research-model"),
            ("SEARCH_BASE_URL", base_url.as_str()),
        ];
        let app = TestApp::spawn_with(&[&variables, overrides].concat()).await;
        (Self(server), app)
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
