//! Which tasks a draft considers.

use super::*;

#[tokio::test]
async fn done_deleted_and_later_tasks_are_not_candidates() {
    let (_app, user) = spawn_with_tasks(&[
        json!({ "id": "done", "status": "done", "completedAt": REQUESTED_AT }),
        json!({ "id": "deleted", "deleted": true }),
        json!({ "id": "later", "dueDate": "2027-01-12" }),
        json!({ "id": "undated" }),
        json!({ "id": "with-date", "dueDate": DATE }),
    ])
    .await;

    let plan = generate_plan(&user, json!({})).await;

    assert_eq!(
        list_blocks(&plan),
        ["with-date 09:00-09:30", "undated 09:30-10:00"]
    );
    assert_eq!(plan["unscheduledCount"], 0);
}

#[tokio::test]
async fn the_tasks_of_another_user_are_not_candidates() {
    let (app, _owner) = spawn_with_tasks(&[json!({ "id": "a" })]).await;

    let plan = generate_plan(&app.sign_up_with_consent().await, json!({})).await;

    assert_eq!(plan["blocks"], json!([]));
}

#[tokio::test]
async fn a_task_is_placed_at_its_due_time_in_the_requested_time_zone() {
    let (_app, user) =
        spawn_with_tasks(&[json!({ "id": "a", "dueDate": DATE, "dueTime": "10:15" })]).await;

    let plan = generate_plan(&user, json!({ "timezone": "America/New_York" })).await;

    assert_eq!(list_blocks(&plan), ["a 15:15-15:45"]);
}

#[tokio::test]
async fn an_overdue_task_is_planned_today_without_its_due_time() {
    let (_app, user) =
        spawn_with_tasks(&[json!({ "id": "a", "dueDate": "2027-01-02", "dueTime": "20:00" })])
            .await;

    let plan = generate_plan(&user, json!({ "requestedAt": build_timestamp("08:00") })).await;

    assert_eq!(list_blocks(&plan), ["a 09:00-09:30"]);
}

#[tokio::test]
async fn an_overdue_task_is_not_a_candidate_for_tomorrow() {
    let (_app, user) = spawn_with_tasks(&[json!({ "id": "a", "dueDate": "2027-01-02" })]).await;

    let plan = generate_plan(&user, json!({})).await;

    assert_eq!(plan["blocks"], json!([]));
}

#[tokio::test]
async fn an_undated_task_with_a_block_ahead_on_another_day_is_listed() {
    let (_app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;
    create_accepted_plan(&user, json!({ "date": "2027-01-13" })).await;

    let plan = generate_plan(&user, json!({})).await;

    assert_eq!(
        plan["unscheduledTasks"],
        json!([{ "taskId": "a", "reason": "planned_on_another_day" }])
    );
}

#[tokio::test]
async fn a_task_whose_block_has_ended_is_planned_again() {
    let (_app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;
    create_accepted_plan(&user, json!({})).await;

    let plan = generate_plan(
        &user,
        json!({ "date": "2027-01-12", "requestedAt": build_timestamp("09:30") }),
    )
    .await;

    assert_eq!(list_blocks(&plan), ["a 09:00-09:30"]);
}

#[tokio::test]
async fn a_draft_for_another_day_does_not_hold_a_task() {
    let (_app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;
    generate_plan(&user, json!({ "date": "2027-01-13" })).await;

    let plan = generate_plan(&user, json!({})).await;

    assert_eq!(list_blocks(&plan), ["a 09:00-09:30"]);
}
