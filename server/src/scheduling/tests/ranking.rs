//! The order of candidates.

use std::collections::HashSet;

use rand::SeedableRng;
use rand::rngs::StdRng;

use super::*;
use crate::scheduling::{apply_ranking, rank_candidates, shuffle_candidates};

fn join_ids(candidates: &[Candidate]) -> String {
    candidates
        .iter()
        .map(|candidate| &*candidate.task_id)
        .collect()
}

#[test]
fn a_dated_task_ranks_above_an_undated_task_of_higher_priority() {
    let mut candidates = [
        Candidate {
            priority: Priority::High,
            ..build_candidate("a", 30)
        },
        Candidate {
            is_dated: true,
            ..build_candidate("b", 30)
        },
    ];

    rank_candidates(&mut candidates);

    assert_eq!(join_ids(&candidates), "ba");
}

#[test]
fn a_higher_priority_ranks_first() {
    let priorities = [
        ("a", Priority::None),
        ("b", Priority::Low),
        ("c", Priority::Medium),
        ("d", Priority::High),
    ];
    let mut candidates = priorities.map(|(task_id, priority)| Candidate {
        priority,
        ..build_candidate(task_id, 30)
    });

    rank_candidates(&mut candidates);

    assert_eq!(join_ids(&candidates), "dcba");
}

#[test]
fn the_older_of_two_equal_tasks_ranks_first() {
    let mut candidates = [
        Candidate {
            created_at: parse_time("09:00"),
            ..build_candidate("a", 30)
        },
        build_candidate("b", 30),
    ];

    rank_candidates(&mut candidates);

    assert_eq!(join_ids(&candidates), "ba");
}

#[test]
fn shuffling_reorders_only_tasks_equal_in_being_dated_and_in_priority() {
    let mut rng = StdRng::seed_from_u64(1);
    let mut candidates = [
        build_candidate("a", 30),
        build_candidate("b", 30),
        Candidate {
            priority: Priority::Low,
            ..build_candidate("c", 30)
        },
        Candidate {
            is_dated: true,
            ..build_candidate("d", 30)
        },
    ];

    let mut orders = HashSet::new();
    for _ in 0..50 {
        shuffle_candidates(&mut candidates, &mut rng);
        orders.insert(join_ids(&candidates));
    }

    assert_eq!(
        orders,
        HashSet::from(["dcab".to_owned(), "dcba".to_owned()])
    );
}

#[test]
fn a_ranking_with_unknown_repeated_and_missing_indices_keeps_each_candidate_once() {
    let candidates = ["a", "b", "c", "d"].map(|task_id| build_candidate(task_id, 30));

    let ranked = apply_ranking(candidates.into(), &[2, 99, 2, 0]);

    assert_eq!(join_ids(&ranked), "cabd");
}
