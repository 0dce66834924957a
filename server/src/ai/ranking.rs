//! Task ranking by a model. The model orders tasks and never chooses their times.

use serde::{Deserialize, Serialize};
use serde_json::json;

use super::AiError;
use super::chat::{ChatPrompt, attach_indexes, build_object_schema, complete_chat};
use super::model::Model;
use crate::tasks::Priority;

/// Keeps the prompt within a small context window. Later candidates keep their order.
const MAX_RANKED_COUNT: usize = 50;

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct RankingCandidate {
    pub title: String,
    pub priority: Priority,
    pub is_dated: bool,
    pub duration_min: i32,
}

#[derive(Deserialize)]
struct ModelOutput {
    order: Vec<usize>,
}

pub async fn rank_tasks(
    model: &Model,
    candidates: &[RankingCandidate],
) -> Result<Vec<usize>, AiError> {
    let ranked_count = candidates.len().min(MAX_RANKED_COUNT);
    let prompt = ChatPrompt {
        schema_name: "ranking",
        instructions: include_str!("prompts/ranking.txt"),
        input: json!({ "tasks": attach_indexes(&candidates[..ranked_count]) }),
        output_schema: build_object_schema(json!({
            "order": { "type": "array", "items": { "type": "integer" } },
        })),
    };
    let ModelOutput { mut order } = complete_chat(model, prompt).await?;
    if !is_permutation(&order, ranked_count) {
        return Err(AiError::InvalidOutput(
            "order does not list every index exactly once",
        ));
    }
    order.extend(ranked_count..candidates.len());
    Ok(order)
}

fn is_permutation(order: &[usize], length: usize) -> bool {
    order.len() == length && (0..length).all(|index| order.contains(&index))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_reordering_is_a_permutation() {
        assert!(is_permutation(&[2, 0, 1], 3));
    }

    #[test]
    fn a_missing_repeated_or_unknown_index_is_not_a_permutation() {
        for order in [&[0, 1][..], &[0, 1, 1], &[0, 1, 3], &[0, 1, 2, 2]] {
            assert!(!is_permutation(order, 3), "{order:?}");
        }
    }
}
