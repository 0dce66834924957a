//! What the user's devices are told when a capture finishes.

use super::support::*;
use crate::support::{TestApp, TestSocket};

pub async fn receive_sorted_topics(socket: &mut TestSocket, topic_count: usize) -> Vec<String> {
    let mut topics = Vec::new();
    for _ in 0..topic_count {
        topics.push(
            socket.receive_json().await["topic"]
                .as_str()
                .unwrap()
                .to_owned(),
        );
    }
    topics.sort();
    topics
}

#[tokio::test]
async fn a_done_capture_announces_captures_tasks_and_usage() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;
    let mut socket = TestSocket::authenticate(&user).await;

    capture_note(&user, "buy milk").await;

    assert_eq!(
        receive_sorted_topics(&mut socket, 3).await,
        ["captures", "tasks", "usage"]
    );
}

#[tokio::test]
async fn a_failed_capture_announces_captures() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;
    let mut socket = TestSocket::authenticate(&user).await;

    capture_memo(&user).await;

    assert_eq!(receive_sorted_topics(&mut socket, 1).await, ["captures"]);
}
