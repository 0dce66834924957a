//! Scheduled jobs. Every replica runs them, so each is idempotent and safe to run concurrently.

use actix_web::web::Data;
use futures_util::future::BoxFuture;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::{
    accounts, app::AppState, billing, captures, focus::FocusSession, habits::Habit, password_reset,
    plans, rate_limit, research, sync::purge_records, tasks::Task, usage,
};

// The fields are second, minute, hour, day, month and weekday.
const HOURLY: &str = "0 17 * * * *";
const EVERY_MINUTE: &str = "0 * * * * *";

pub async fn start_scheduler(state: &Data<AppState>) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    let jobs = [
        create_job("purge", HOURLY, state, |state| {
            Box::pin(purge_expired_data(state))
        })?,
        create_job("subscriptions", EVERY_MINUTE, state, |state| {
            Box::pin(billing::reverify_subscriptions(state))
        })?,
    ];
    for job in jobs {
        scheduler.add(job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

fn create_job(
    name: &'static str,
    schedule: &str,
    state: &Data<AppState>,
    run_job: fn(&AppState) -> BoxFuture<'_, anyhow::Result<()>>,
) -> anyhow::Result<Job> {
    let state = state.clone();
    Ok(Job::new_async(schedule, move |_, _| {
        let state = state.clone();
        Box::pin(async move {
            if let Err(error) = run_job(&state).await {
                tracing::error!(job = name, "{error:#}");
            }
        })
    })?)
}

/// Runs every purge, also after one has failed, and returns the first error.
pub async fn purge_expired_data(state: &AppState) -> anyhow::Result<()> {
    let pool = &state.pool;
    let results = [
        purge_records::<Task>(pool).await,
        purge_records::<Habit>(pool).await,
        purge_records::<FocusSession>(pool).await,
        plans::purge_plans(state).await,
        captures::purge_captures(pool).await,
        research::purge_research(pool).await,
        usage::purge_usage(pool).await,
        password_reset::purge_reset_codes(pool).await,
        accounts::purge_expired_sessions(pool).await,
        rate_limit::purge_expired_counters(pool).await,
    ];
    results.into_iter().collect()
}
