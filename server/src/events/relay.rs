//! Carries events between replicas with `NOTIFY` and `LISTEN`.

use std::time::Duration;

use actix_web::web::Data;
use anyhow::Context;
use sqlx::{
    PgPool,
    postgres::{PgListener, PgPoolOptions},
};
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::{Event, lock};
use crate::app::AppState;

const CHANNEL_NAME: &str = "user_events";
/// A commit with `NOTIFY` takes a lock on the whole PostgreSQL instance, so a replica sends at
/// most one batch in this interval.
const MIN_FLUSH_INTERVAL: Duration = Duration::from_millis(25);
const RETRY_DELAY: Duration = Duration::from_secs(1);
/// After this long without a notification, the listener tests its connection.
const IDLE_TIMEOUT: Duration = Duration::from_secs(30);

pub async fn run_notifier(state: Data<AppState>) {
    loop {
        state.events.outbox_signal.notified().await;
        match flush_outbox(&state).await {
            Ok(()) => sleep(MIN_FLUSH_INTERVAL).await,
            Err(error) => {
                tracing::warn!("{error:#}");
                sleep(RETRY_DELAY).await;
                state.events.outbox_signal.notify_one();
            }
        }
    }
}

/// Sends the waiting events in one statement. If it fails or is cancelled, the next call sends them.
pub async fn flush_outbox(state: &AppState) -> anyhow::Result<()> {
    let bus = &state.events;
    let mut batch = bus.unsent_batch.lock().await;
    batch.extend(lock(&bus.outbox).drain());
    if batch.is_empty() {
        return Ok(());
    }
    let payloads = batch
        .iter()
        .map(|(user_id, event)| serde_json::to_string(&(bus.replica_id, user_id, event)))
        .collect::<Result<Vec<_>, _>>()?;
    sqlx::query!(
        "SELECT pg_notify($1, payload) FROM unnest($2::text[]) payload",
        CHANNEL_NAME,
        &payloads
    )
    .execute(&state.pool)
    .await
    .context("cannot send events")?;
    batch.clear();
    Ok(())
}

/// Opens a connection outside `pool`, because the listener never returns it.
pub async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let connect_options = (*pool.connect_options()).clone();
    let listener_pool = PgPoolOptions::new()
        .max_connections(1)
        .connect_lazy_with(connect_options);
    let mut listener = PgListener::connect_with(&listener_pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL_NAME).await?;
    Ok(listener)
}

pub async fn run_listener(state: Data<AppState>, mut listener: PgListener) {
    loop {
        if let Err(error) = deliver_next_event(&state, &mut listener).await {
            tracing::warn!("cannot receive events: {error:#}");
            listener = reconnect_listener(&state.pool).await;
            // Events that were sent in the meantime are lost.
            state.events.disconnect_all();
        }
    }
}

async fn deliver_next_event(state: &AppState, listener: &mut PgListener) -> anyhow::Result<()> {
    let Ok(notification) = timeout(IDLE_TIMEOUT, listener.try_recv()).await else {
        timeout(IDLE_TIMEOUT, sqlx::query("SELECT 1").execute(listener)).await??;
        return Ok(());
    };
    let notification = notification?.context("the connection closed")?;
    match serde_json::from_str::<(Uuid, Uuid, Event)>(notification.payload()) {
        Ok((replica_id, ..)) if replica_id == state.events.replica_id => {}
        Ok((_, user_id, event)) => state.events.deliver_event(user_id, event),
        Err(error) => tracing::warn!("ignoring an unknown event: {error}"),
    }
    Ok(())
}

async fn reconnect_listener(pool: &PgPool) -> PgListener {
    loop {
        match connect_listener(pool).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!("cannot listen for events: {error}"),
        }
        sleep(RETRY_DELAY).await;
    }
}
