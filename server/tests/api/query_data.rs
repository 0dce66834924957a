//! The query data in `.sqlx/`, which a change to a migration alone leaves stale without a compile error.

use serde_json::{Value, json};
use sqlx::{AssertSqlSafe, Connection, Executor, PgConnection, SqlSafeStr};

use crate::support::TestApp;

#[tokio::test]
async fn every_recorded_query_matches_the_migrated_database() {
    let app = TestApp::spawn().await;
    // A pooled connection may have cached a statement without the origins of its columns.
    let options = app.pool.connect_options();
    let mut connection = PgConnection::connect_with(&options).await.unwrap();

    for entry in std::fs::read_dir(concat!(env!("CARGO_MANIFEST_DIR"), "/.sqlx")).unwrap() {
        let json = std::fs::read(entry.unwrap().path()).unwrap();
        let recorded: Value = serde_json::from_slice(&json).unwrap();
        let query = recorded["query"].as_str().unwrap();

        let description = connection
            .describe(AssertSqlSafe(query).into_sql_str())
            .await;

        assert_eq!(
            json!(description.expect(query)),
            recorded["describe"],
            "run server/scripts/regenerate.sh for {query}"
        );
    }
}
