use serde_json::json;
use sqlx::{AssertSqlSafe, PgPool};
use voice_do_server::jobs::purge_expired_data;

use crate::support::{
    PASSWORD, TestApp, TestUser, build_focus_session, build_habit, build_habit_check, build_task,
};

async fn fill_account(app: &TestApp, user: &TestUser) {
    let records_by_path = [
        (
            "/tasks",
            json!([
                build_task(json!({})),
                build_task(json!({ "deleted": true }))
            ]),
        ),
        ("/habits", json!([build_habit(json!({}))])),
        ("/habit-checks", json!([build_habit_check(json!({}))])),
        ("/focus-sessions", json!([build_focus_session(json!({}))])),
    ];
    for (path, records) in records_by_path {
        user.put(path, &json!({ "records": records }))
            .await
            .expect_status(200);
    }
    app.log_in(&user.email, "wrong password")
        .await
        .expect_status(401);
    user.get("/account/export").await.expect_status(200);
    purge_expired_data(&app.state).await.unwrap();
}

async fn list_table_names(pool: &PgPool) -> Vec<String> {
    sqlx::query_scalar(
        "SELECT tablename::text FROM pg_tables
         WHERE schemaname = 'public' AND tablename <> '_sqlx_migrations' ORDER BY 1",
    )
    .fetch_all(pool)
    .await
    .unwrap()
}

/// Returns every row of every table as text.
async fn dump_rows(pool: &PgPool) -> Vec<String> {
    let mut rows = Vec::new();
    for table_name in list_table_names(pool).await {
        let query =
            format!("SELECT '{table_name} ' || stored::text FROM {table_name} stored ORDER BY 1");
        let table_rows: Vec<String> = sqlx::query_scalar(AssertSqlSafe(query))
            .fetch_all(pool)
            .await
            .unwrap();
        rows.extend(table_rows);
    }
    // The sign-up limit belongs to the IP address, not to an account.
    rows.retain(|row| !row.contains("sign-ups per IP address"));
    rows
}

#[tokio::test]
async fn deletion_leaves_exactly_the_rows_of_other_users() {
    let app = TestApp::spawn().await;
    fill_account(&app, &app.sign_up().await).await;
    let expected_rows = dump_rows(&app.pool).await;
    let user = app.sign_up().await;
    fill_account(&app, &user).await;

    user.delete("/account").await.expect_status(204);

    assert_eq!(dump_rows(&app.pool).await, expected_rows);
}

#[tokio::test]
async fn every_table_with_user_data_cascades_from_users() {
    let app = TestApp::spawn().await;
    let cascading_table_names: Vec<String> = sqlx::query_scalar(
        "WITH RECURSIVE cascading (table_id) AS (
             SELECT 'users'::regclass::oid
             UNION
             SELECT conrelid FROM pg_constraint JOIN cascading ON confrelid = table_id
             WHERE confdeltype = 'c'
         )
         SELECT table_id::regclass::text FROM cascading",
    )
    .fetch_all(&app.pool)
    .await
    .unwrap();

    let mut table_names = list_table_names(&app.pool).await;
    table_names.retain(|name| !cascading_table_names.contains(name));

    assert_eq!(table_names, ["rate_limits"]);
}

#[tokio::test]
async fn deletion_ends_the_session_and_the_credentials() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;

    user.delete("/account").await.expect_status(204);

    user.get("/tasks").await.expect_error(401, "unauthorized");
    app.log_in(&user.email, PASSWORD)
        .await
        .expect_error(401, "invalid_credentials");
}
