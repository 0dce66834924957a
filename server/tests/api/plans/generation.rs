//! `POST /plans`: the draft and the validation of the request.

use super::*;

#[tokio::test]
async fn a_draft_fits_tasks_around_an_event_and_lists_the_rest() {
    let tasks = ["a", "b", "c"].map(|id| json!({ "id": id, "durationMin": 60 }));
    let (_app, user) = spawn_with_tasks(&tasks).await;
    let event = json!({ "start": build_timestamp("10:00"), "end": build_timestamp("11:00") });

    let plan = generate_plan(&user, json!({ "busyIntervals": [event] })).await;

    assert_eq!(plan["status"], "draft");
    assert_eq!(list_blocks(&plan), ["a 09:00-10:00", "b 11:00-12:00"]);
    assert_eq!(
        plan["unscheduledTasks"],
        json!([{ "taskId": "c", "reason": "no_free_time" }])
    );
}

#[tokio::test]
async fn a_draft_is_synced_as_it_was_returned() {
    let (_app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;

    let plan = generate_plan(&user, json!({})).await;

    assert_eq!(pull_plans(&user).await, [plan]);
}

#[tokio::test]
async fn a_window_across_a_dst_change_holds_its_elapsed_time() {
    let tasks = ["a", "b", "c"].map(|id| json!({ "id": id, "durationMin": 60 }));
    let (_app, user) = spawn_with_tasks(&tasks).await;
    let request = json!({
        "date": "2027-03-14", "windowStart": "01:00", "windowEnd": "04:00", "timezone": "America/New_York",
    });

    let plan = generate_plan(&user, request).await;

    assert_eq!(list_blocks(&plan), ["a 06:00-07:00", "b 07:00-08:00"]);
}

#[tokio::test]
async fn a_plan_for_today_starts_after_the_request() {
    let (_app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;

    let plan = generate_plan(&user, json!({ "requestedAt": build_timestamp("10:02") })).await;

    assert_eq!(list_blocks(&plan), ["a 10:05-10:35"]);
}

#[tokio::test]
async fn a_draft_lists_200_unscheduled_tasks_and_counts_them_all() {
    let tasks: Vec<_> = (0..306)
        .map(|index| json!({ "id": format!("t{index:03}") }))
        .collect();
    let (_app, user) = spawn_with_tasks(&tasks).await;

    let plan = generate_plan(&user, json!({})).await;

    assert_eq!(plan["unscheduledTasks"].as_array().unwrap().len(), 200);
    assert_eq!(plan["unscheduledTasks"][0]["taskId"], "t006");
    assert_eq!(plan["unscheduledCount"], 300);
}

#[tokio::test]
async fn generating_requires_consent() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;

    request_plan(&user, json!({}))
        .await
        .expect_error(403, "consent_required");
}

#[tokio::test]
async fn an_invalid_request_names_the_field_and_is_not_counted() {
    let (_app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;
    let event = json!({ "start": build_timestamp("10:00"), "end": build_timestamp("11:00") });
    let reversed_event = json!({ "start": event["end"], "end": event["start"] });
    let cases = [
        (
            json!({ "windowEnd": "08:00" }),
            "invalid_window",
            "windowEnd (08:00)",
        ),
        (
            json!({ "windowEnd": "09:00" }),
            "invalid_window",
            "windowEnd (09:00)",
        ),
        (
            json!({ "timezone": "Mars/Olympus" }),
            "invalid_request",
            "timezone: \"Mars/Olympus\"",
        ),
        (
            json!({ "date": "2027-01-09" }),
            "date_in_past",
            "date (2027-01-09)",
        ),
        (
            json!({ "busyIntervals": [reversed_event] }),
            "invalid_request",
            "busyIntervals[0]: end",
        ),
        (
            json!({ "busyIntervals": vec![event; 501] }),
            "invalid_request",
            "busyIntervals: length (501)",
        ),
    ];

    for (overrides, expected_code, expected_prefix) in cases {
        let message = request_plan(&user, overrides)
            .await
            .expect_error(400, expected_code);
        assert!(message.starts_with(expected_prefix), "{message}");
    }
    assert_eq!(get_used_plan_count(&user).await, 0);
}

#[tokio::test]
async fn today_is_the_date_in_the_requested_time_zone() {
    let (_app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;
    let request = json!({
        "windowEnd": "23:59", "timezone": "America/Los_Angeles", "requestedAt": "2027-01-12T06:30:00Z",
    });

    let plan = generate_plan(&user, request).await;

    assert_eq!(plan["blocks"][0]["start"], "2027-01-12T06:30:00.000Z");
}

#[tokio::test]
async fn a_window_that_ends_after_the_last_supported_year_is_refused() {
    let (_app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;
    let overrides = json!({
        "date": "2999-12-31",
        "timezone": "Pacific/Honolulu",
        "windowStart": "20:00",
        "windowEnd": "22:00",
    });

    request_plan(&user, overrides)
        .await
        .expect_error(400, "invalid_request");
}
