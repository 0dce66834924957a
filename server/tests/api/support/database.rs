//! A database that exists for the duration of one test.

use sqlx::{AssertSqlSafe, Connection, PgConnection, PgPool};
use url::Url;
use uuid::Uuid;

pub struct TestDatabase {
    url: Url,
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("voice_do_test_{}", Uuid::new_v4().simple());
        execute_admin_statement(format!("CREATE DATABASE {name}")).await;
        let mut url = get_admin_url();
        url.set_path(&name);
        Self { url, name }
    }

    pub async fn connect_pool(&self) -> PgPool {
        PgPool::connect(self.url.as_str()).await.unwrap()
    }

    /// Returns the variables that start a server on this database and on a free port.
    pub fn list_server_variables(&self) -> [(&str, &str); 4] {
        [
            ("DATABASE_URL", self.url.as_str()),
            ("DATABASE_POOL_SIZE", "5"),
            ("SESSION_SECRET", "a-test-secret-of-at-least-32-bytes"),
            ("BIND_ADDRESS", "127.0.0.1:0"),
        ]
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // The test's runtime cannot block on a future, so this one gets its own thread.
        std::thread::spawn(|| {
            actix_web::rt::Runtime::new()
                .unwrap()
                .block_on(execute_admin_statement(statement))
        })
        .join()
        .unwrap();
    }
}

fn get_admin_url() -> Url {
    let url = std::env::var("DATABASE_URL").unwrap_or_else(|_| "postgres:///postgres".to_owned());
    url.parse().expect("DATABASE_URL must be a URL")
}

async fn execute_admin_statement(statement: String) {
    let mut connection = PgConnection::connect(get_admin_url().as_str())
        .await
        .expect("DATABASE_URL must name a running PostgreSQL server");
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await
        .unwrap();
    connection.close().await.unwrap();
}
