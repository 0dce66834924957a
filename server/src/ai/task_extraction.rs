//! Task extraction by a model: the prompt, the output schema and its validation.

use jiff::{ToSpan, ZonedDateTime};
use serde::Deserialize;
use serde_json::{Value, json};

use super::AiError;
use super::chat::{ChatPrompt, build_object_schema, complete_chat};
use super::model::Model;
use super::text::normalize_line;
use crate::extraction::ExtractedTask;
use crate::tasks::{Priority, Reminder};
use crate::types::{LocalDate, LocalTime};

/// Models miscount weekdays, so the prompt lists the dates through the end of next week.
const UPCOMING_DATE_COUNT: usize = 15;
const MAX_TITLE_LENGTH: usize = 10_000;

#[derive(Deserialize)]
struct ModelOutput {
    tasks: Vec<ModelTask>,
}

/// An unknown field is an error because a misspelled `dueDate` would lose the date.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct ModelTask {
    title: String,
    due_date: Option<LocalDate>,
    due_time: Option<LocalTime>,
    priority: Priority,
    reminder: Reminder,
}

pub async fn extract_tasks(
    model: &Model,
    note: &str,
    captured_at: &ZonedDateTime,
) -> Result<Vec<ExtractedTask>, AiError> {
    let prompt = ChatPrompt {
        schema_name: "extraction",
        instructions: include_str!("prompts/extraction.txt"),
        input: build_input(note, captured_at),
        output_schema: build_output_schema(),
    };
    let output: ModelOutput = complete_chat(model, prompt).await?;
    output.tasks.into_iter().map(validate_task).collect()
}

fn build_input(note: &str, captured_at: &ZonedDateTime) -> Value {
    let upcoming_dates: Vec<_> = captured_at
        .date()
        .series(1.day())
        .take(UPCOMING_DATE_COUNT)
        .map(|date| date.strftime("%A %Y-%m-%d").to_string())
        .collect();
    json!({
        "localTime": captured_at.strftime("%A %Y-%m-%d %H:%M %Q").to_string(),
        "upcomingDates": upcoming_dates,
        "note": note,
    })
}

fn build_output_schema() -> Value {
    let task_schema = build_object_schema(json!({
        "title": { "type": "string" },
        "dueDate": { "type": ["string", "null"] },
        "dueTime": { "type": ["string", "null"] },
        "priority": { "type": "string", "enum": ["none", "low", "medium", "high"] },
        "reminder": { "type": "string", "enum": ["none", "notification", "alarm"] },
    }));
    build_object_schema(json!({ "tasks": { "type": "array", "items": task_schema } }))
}

fn validate_task(task: ModelTask) -> Result<ExtractedTask, AiError> {
    let title = normalize_line(&task.title);
    if !(1..=MAX_TITLE_LENGTH).contains(&title.chars().count()) {
        return Err(AiError::InvalidOutput(
            "title is empty or longer than a note",
        ));
    }
    Ok(ExtractedTask {
        title,
        notes: None,
        due_date: task.due_date.map(LocalDate::to_jiff),
        due_time: task.due_time.map(LocalTime::to_jiff),
        priority: task.priority,
        reminder: task.reminder,
    })
}
