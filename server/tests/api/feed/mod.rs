//! The calendar feed and its link.

use jiff::{Timestamp, ToSpan, civil::Date};
use serde_json::{Value, json};

use crate::{
    plans::{
        accept_plan, create_accepted_plan, generate_plan, merge_fields, put_plan, spawn_with_tasks,
        update_task,
    },
    support::{TIMEZONE, TestApp, TestResponse, TestUser},
};

/// Returns the account's local date `day_offset` days from today.
fn get_local_date(day_offset: i32) -> Date {
    Timestamp::now().in_tz(TIMEZONE).unwrap().date() + day_offset.days()
}

/// Returns the fields of a request for the day `day_offset` days from today, made in advance.
fn build_request(day_offset: i32) -> Value {
    json!({ "date": get_local_date(day_offset), "timezone": TIMEZONE, "requestedAt": "2020-01-01T00:00:00Z" })
}

async fn spawn_with_accepted_plan() -> (TestApp, TestUser, Value) {
    let (app, user) = spawn_with_tasks(&[json!({ "id": "a", "title": "Buy milk" })]).await;
    let plan = create_accepted_plan(&user, build_request(1)).await;
    (app, user, plan)
}

async fn get_feed_path(app: &TestApp, user: &TestUser) -> String {
    let link = user.get("/feed").await.expect_status(200);
    link["url"]
        .as_str()
        .unwrap()
        .strip_prefix(&app.state.public_url)
        .unwrap()
        .to_owned()
}

/// Fetches the feed without a session, as a calendar app does.
async fn fetch_feed(app: &TestApp, user: &TestUser) -> TestResponse {
    let response = app.client.get(&get_feed_path(app, user).await).await;
    assert_eq!(response.status, 200);
    response
}

/// Returns the raw value of the property `name` in each event.
fn list_values(feed: &TestResponse, name: &str) -> Vec<String> {
    let (_, events) = feed.text.split_once("END:VTIMEZONE").unwrap();
    events
        .lines()
        .filter_map(|line| line.strip_prefix(name)?.strip_prefix(':'))
        .map(String::from)
        .collect()
}

fn get_sequence(feed: &TestResponse) -> i64 {
    list_values(feed, "SEQUENCE")[0].parse().unwrap()
}

#[tokio::test]
async fn the_feed_is_a_private_calendar_of_accepted_blocks() {
    let (app, user, _plan) = spawn_with_accepted_plan().await;

    let feed = fetch_feed(&app, &user).await;

    assert_eq!(feed.headers["content-type"], "text/calendar; charset=utf-8");
    assert_eq!(feed.headers["cache-control"], "private, no-cache");
    assert_eq!(list_values(&feed, "SUMMARY"), ["Buy milk"]);
}

#[tokio::test]
async fn a_draft_never_appears() {
    let (app, user) = spawn_with_tasks(&[json!({ "id": "a" })]).await;
    generate_plan(&user, build_request(1)).await;

    assert!(list_values(&fetch_feed(&app, &user).await, "UID").is_empty());
}

#[tokio::test]
async fn the_blocks_of_another_user_never_appear() {
    let (app, _owner, _plan) = spawn_with_accepted_plan().await;

    let feed = fetch_feed(&app, &app.sign_up().await).await;

    assert!(list_values(&feed, "UID").is_empty());
}

#[tokio::test]
async fn a_replaced_plan_disappears() {
    let (app, user, _plan) = spawn_with_accepted_plan().await;
    let draft = generate_plan(&user, build_request(1)).await;

    accept_plan(&user, &draft, true).await.expect_status(200);

    let uids = list_values(&fetch_feed(&app, &user).await, "UID");
    assert_eq!(uids.len(), 1);
    assert!(uids[0].contains(draft["blocks"][0]["id"].as_str().unwrap()));
}

#[tokio::test]
async fn the_feed_covers_30_days_from_today() {
    let day_offsets = [-1, 0, 29, 30];
    let tasks = day_offsets
        .map(|offset| json!({ "id": format!("day{offset}"), "dueDate": get_local_date(offset) }));
    let (app, user) = spawn_with_tasks(&tasks).await;
    for offset in day_offsets {
        create_accepted_plan(&user, build_request(offset)).await;
    }

    assert_eq!(
        list_values(&fetch_feed(&app, &user).await, "SUMMARY"),
        ["day0", "day29"]
    );
}

#[tokio::test]
async fn an_unchanged_feed_is_served_byte_for_byte() {
    let (app, user, _plan) = spawn_with_accepted_plan().await;

    assert_eq!(
        fetch_feed(&app, &user).await.text,
        fetch_feed(&app, &user).await.text
    );
}

#[tokio::test]
async fn a_moved_block_keeps_its_uid_and_gets_new_times_and_a_higher_sequence() {
    let (app, user, plan) = spawn_with_accepted_plan().await;
    let feed_before = fetch_feed(&app, &user).await;
    let date = plan["date"].as_str().unwrap();
    let times = json!({ "start": format!("{date}T16:30:00Z"), "end": format!("{date}T17:00:00Z") });

    put_plan(
        &user,
        &plan,
        json!({ "blocks": [merge_fields(plan["blocks"][0].clone(), &times)] }),
    )
    .await;

    let feed = fetch_feed(&app, &user).await;
    let compact_date = date.replace('-', "");
    assert_eq!(list_values(&feed, "UID"), list_values(&feed_before, "UID"));
    assert_eq!(
        list_values(&feed, "DTSTART"),
        [format!("{compact_date}T163000Z")]
    );
    assert_eq!(
        list_values(&feed, "DTEND"),
        [format!("{compact_date}T170000Z")]
    );
    assert!(get_sequence(&feed) > get_sequence(&feed_before));
}

#[tokio::test]
async fn renaming_a_task_renames_its_event_with_a_higher_sequence() {
    let (app, user, _plan) = spawn_with_accepted_plan().await;
    let feed_before = fetch_feed(&app, &user).await;

    update_task(&user, json!({ "id": "a", "title": "Buy oat milk" })).await;

    let feed = fetch_feed(&app, &user).await;
    assert_eq!(list_values(&feed, "SUMMARY"), ["Buy oat milk"]);
    assert!(get_sequence(&feed) > get_sequence(&feed_before));
}

#[tokio::test]
async fn an_event_is_absent_only_while_its_task_is_deleted() {
    let (app, user, _plan) = spawn_with_accepted_plan().await;

    update_task(&user, json!({ "id": "a", "deleted": true })).await;
    let feed_while_deleted = fetch_feed(&app, &user).await;
    update_task(&user, json!({ "id": "a", "title": "Buy milk" })).await;

    assert!(list_values(&feed_while_deleted, "SUMMARY").is_empty());
    assert_eq!(
        list_values(&fetch_feed(&app, &user).await, "SUMMARY"),
        ["Buy milk"]
    );
}

#[tokio::test]
async fn a_title_with_a_comma_a_semicolon_and_a_line_break_is_one_event() {
    let (app, user, _plan) = spawn_with_accepted_plan().await;

    update_task(
        &user,
        json!({ "id": "a", "title": "Milk, eggs; bread\r\nSUMMARY:jam" }),
    )
    .await;

    assert_eq!(
        list_values(&fetch_feed(&app, &user).await, "SUMMARY"),
        [r"Milk\, eggs\; bread\nSUMMARY:jam"]
    );
}

#[tokio::test]
async fn regenerating_replaces_the_link() {
    let (app, user, _plan) = spawn_with_accepted_plan().await;
    let old_path = get_feed_path(&app, &user).await;

    let link = user
        .post("/feed/regenerate", &json!({}))
        .await
        .expect_status(200);

    app.client
        .get(&old_path)
        .await
        .expect_error(404, "not_found");
    assert_eq!(user.get("/feed").await.expect_status(200), link);
    assert_eq!(
        list_values(&fetch_feed(&app, &user).await, "SUMMARY"),
        ["Buy milk"]
    );
}

#[tokio::test]
async fn a_wrong_token_is_not_found() {
    let (app, _user, _plan) = spawn_with_accepted_plan().await;

    for token in [&"0".repeat(64), "", "%00", "%FF"] {
        app.client
            .get(&format!("/feed/{token}.ics"))
            .await
            .expect_error(404, "not_found");
    }
}
