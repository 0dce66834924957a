//! Chat completions with schema-constrained JSON output.

use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};

use super::AiError;
use super::model::Model;
use crate::http_client::fetch_json;

pub struct ChatPrompt {
    pub schema_name: &'static str,
    pub instructions: &'static str,
    /// Sent as JSON in a message of its own, so user text cannot pose as instructions.
    pub input: Value,
    pub output_schema: Value,
}

#[derive(Deserialize)]
struct Completion {
    choices: Vec<Choice>,
}

#[derive(Deserialize)]
struct Choice {
    finish_reason: Option<String>,
    message: Message,
}

#[derive(Deserialize)]
struct Message {
    content: Option<String>,
    refusal: Option<String>,
}

#[derive(Serialize)]
pub struct Indexed<'a, T> {
    index: usize,
    #[serde(flatten)]
    item: &'a T,
}

/// Gives each item the `index` by which the model refers to it.
pub fn attach_indexes<T>(items: &[T]) -> Vec<Indexed<'_, T>> {
    items
        .iter()
        .enumerate()
        .map(|(index, item)| Indexed { index, item })
        .collect()
}

/// Builds an object schema for strict mode, which requires every property and forbids others.
pub fn build_object_schema(properties: Value) -> Value {
    let required: Vec<_> = properties
        .as_object()
        .into_iter()
        .flat_map(|map| map.keys())
        .collect();
    json!({
        "type": "object",
        "properties": properties,
        "required": required,
        "additionalProperties": false,
    })
}

pub async fn complete_chat<T: DeserializeOwned>(
    model: &Model,
    prompt: ChatPrompt,
) -> Result<T, AiError> {
    let request = model.build_request("chat/completions").json(&json!({
        "model": model.name,
        "temperature": 0,
        "messages": [
            { "role": "system", "content": prompt.instructions },
            { "role": "user", "content": prompt.input.to_string() },
        ],
        "response_format": {
            "type": "json_schema",
            "json_schema": {
                "name": prompt.schema_name,
                "strict": true,
                "schema": prompt.output_schema,
            },
        },
    }));
    let content = read_content(fetch_json(request).await?)?;
    // The parser's message quotes the content, which must stay out of the log.
    serde_json::from_str(&content)
        .map_err(|_| AiError::InvalidOutput("content does not match the schema"))
}

fn read_content(completion: Completion) -> Result<String, AiError> {
    let Some(choice) = completion.choices.into_iter().next() else {
        return Err(AiError::InvalidOutput("choices is empty"));
    };
    let Message { content, refusal } = choice.message;
    if refusal.is_some_and(|refusal| !refusal.is_empty()) {
        return Err(AiError::Refused);
    }
    match choice.finish_reason.as_deref() {
        Some("content_filter") => Err(AiError::Refused),
        Some("length") => Err(AiError::InvalidOutput("content is truncated")),
        _ => content.ok_or(AiError::InvalidOutput("content is null")),
    }
}
