//! Every accepted capture finishes once and is counted once, whatever interrupts it.

use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;

use crate::{
    ai::{MockAiService, build_extraction},
    captures::{build_hung_response, build_note, build_transcript, capture_memo, expire_leases},
    support::{ServerProcess, TestClient, TestDatabase, TestUser, wait_until},
};

const USER_COUNT: usize = 10;
const CAPTURE_COUNT: usize = 100;
/// These are still in progress at the fault, however fast the others finish.
const HUNG_CAPTURE_COUNT: u64 = 2;

struct FaultFixture {
    service: MockAiService,
    users: Vec<TestUser>,
    pool: PgPool,
    database: TestDatabase,
}

impl FaultFixture {
    async fn spawn() -> (Self, ServerProcess) {
        let service = MockAiService::start().await;
        service
            .mock_next_chats(HUNG_CAPTURE_COUNT, build_hung_response())
            .await;
        service.mock_chat(build_extraction(&[json!({})])).await;
        let database = TestDatabase::create().await;
        let server = ServerProcess::spawn(&database, &service.list_variables());
        let users = join_all((0..USER_COUNT).map(|_| server.client.sign_up_with_consent())).await;
        let pool = database.connect_pool().await;
        (
            Self {
                service,
                users,
                pool,
                database,
            },
            server,
        )
    }

    fn spawn_server(&self) -> ServerProcess {
        ServerProcess::spawn(&self.database, &self.service.list_variables())
    }

    /// Posts the captures with `indexes` at once, each user's to all of `servers` in turn, and
    /// returns the indexes of those that were not acknowledged.
    async fn post_captures(&self, servers: &[&TestClient], indexes: Vec<usize>) -> Vec<usize> {
        let requests = indexes.into_iter().map(async |index| {
            let server = servers[index / USER_COUNT % servers.len()];
            let client = self.users[index % USER_COUNT].connect_to(server);
            let note = build_note(&format!("note{index}"), "buy milk");
            let request = client.build_request(Method::POST, "/captures").json(&note);
            let response = request.send().await;
            (!response.is_ok_and(|response| response.status() == 202)).then_some(index)
        });
        join_all(requests).await.into_iter().flatten().collect()
    }

    /// Posts all captures, and runs `fault` when a quarter of them have reached the model.
    async fn post_during_fault(
        &self,
        servers: &[&TestClient],
        fault: impl Future<Output = ()>,
    ) -> Vec<usize> {
        let posting = self.post_captures(servers, (0..CAPTURE_COUNT).collect());
        let (unsent_indexes, ()) = tokio::join!(posting, async {
            self.service.wait_for_requests(CAPTURE_COUNT / 4).await;
            fault.await;
        });
        unsent_indexes
    }

    /// Resends the unacknowledged captures, as the app does, and waits until none is unfinished.
    async fn recover_captures(&self, server: &TestClient, mut unsent_indexes: Vec<usize>) {
        wait_until(async || {
            unsent_indexes = self.post_captures(&[server], unsent_indexes.clone()).await;
            // This also expires live leases, which must not add up to the limit that fails a capture.
            self.count_rows(
                "UPDATE captures SET lease_count = 0 WHERE (user_id, id) IN (
                     SELECT user_id, id FROM captures WHERE lease_count > 0 FOR UPDATE SKIP LOCKED)",
            ).await;
            expire_leases(&self.pool).await;
            let unfinished_query = "SELECT FROM captures WHERE status IN ('queued', 'processing')";
            (unsent_indexes.is_empty() && self.count_rows(unfinished_query).await == 0).then_some(())
        })
        .await;
    }

    async fn count_rows(&self, statement: &'static str) -> usize {
        let result = sqlx::query(statement).execute(&self.pool).await;
        result.unwrap().rows_affected() as usize
    }

    async fn assert_each_capture_finished_once(&self) {
        for query in [
            "SELECT FROM captures WHERE status = 'done'",
            "SELECT FROM tasks",
            "SELECT DISTINCT capture_id FROM tasks",
            "SELECT FROM usage_runs",
            "SELECT FROM usage_runs WHERE status = 'counted'",
        ] {
            assert_eq!(self.count_rows(query).await, CAPTURE_COUNT, "{query}");
        }
    }
}

#[tokio::test]
async fn captures_finish_once_after_the_server_is_killed_and_restarted() {
    let (fixture, server) = FaultFixture::spawn().await;
    let client = server.client.clone();

    let unsent_indexes = fixture
        .post_during_fault(&[&client], async { drop(server) })
        .await;
    let server = fixture.spawn_server();
    fixture
        .recover_captures(&server.client, unsent_indexes)
        .await;

    fixture.assert_each_capture_finished_once().await;
}

#[tokio::test]
async fn captures_finish_once_after_one_of_two_replicas_is_killed() {
    let (fixture, server) = FaultFixture::spawn().await;
    let replica = fixture.spawn_server();
    let clients = [&server.client.clone(), &replica.client];

    let unsent_indexes = fixture
        .post_during_fault(&clients, async { drop(server) })
        .await;
    fixture
        .recover_captures(&replica.client, unsent_indexes)
        .await;

    fixture.assert_each_capture_finished_once().await;
}

#[tokio::test]
async fn captures_finish_once_after_the_database_connections_are_cut() {
    let (fixture, server) = FaultFixture::spawn().await;
    let cut_connections = async {
        // The test's own pool has no connection in use, and replaces any that this closes.
        let query = "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
                     WHERE datname = current_database() AND backend_type = 'client backend'
                       AND pid <> pg_backend_pid()";
        assert!(fixture.count_rows(query).await > 0);
    };

    let unsent_indexes = fixture
        .post_during_fault(&[&server.client], cut_connections)
        .await;
    fixture
        .recover_captures(&server.client, unsent_indexes)
        .await;

    fixture.assert_each_capture_finished_once().await;
}

#[tokio::test]
async fn a_connection_cut_while_the_transcript_is_stored_does_not_fail_the_capture() {
    let (service, app) = MockAiService::spawn_with_app().await;
    service
        .mock_transcription(build_transcript("buy milk"))
        .await;
    service.mock_chat(build_extraction(&[json!({})])).await;
    let user = app.sign_up_with_consent().await;
    // A sequence does not roll back, so the trigger cuts only the first attempt.
    sqlx::raw_sql(
        "CREATE SEQUENCE attempts;
         CREATE FUNCTION cut_connection() RETURNS trigger LANGUAGE plpgsql
             AS 'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); RETURN NEW; END';
         CREATE TRIGGER cut_connection BEFORE UPDATE OF text ON captures
             FOR EACH ROW WHEN (nextval('attempts') = 1) EXECUTE FUNCTION cut_connection()",
    )
    .execute(&app.pool)
    .await
    .unwrap();

    let (capture, ()) = tokio::join!(capture_memo(&user), async {
        wait_until(async || {
            let query = sqlx::query(
                "SELECT FROM captures WHERE pg_sequence_last_value('attempts') = 1 FOR UPDATE",
            );
            query.fetch_optional(&app.pool).await.unwrap()
        })
        .await;
        expire_leases(&app.pool).await;
    });

    assert_eq!(capture["status"], "done");
}
