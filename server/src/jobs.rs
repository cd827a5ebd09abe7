//! Scheduled work. Runs can overlap, so each job is idempotent.

use chrono::Utc;
use sqlx::MySqlPool;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::{
    mail::{Mailer, send_queued_mail},
    state::AppState,
};

const EVERY_TWO_SECONDS: &str = "*/2 * * * * *";
const EVERY_FIVE_MINUTES: &str = "0 */5 * * * *";

pub(crate) async fn start_scheduler(
    state: AppState,
    mailer: Mailer,
) -> anyhow::Result<JobScheduler> {
    let pool = state.pool.clone();
    let mail_job = Job::new_async(EVERY_TWO_SECONDS, move |_, _| {
        let (pool, mailer) = (pool.clone(), mailer.clone());
        Box::pin(
            async move { log_failure("send_queued_mail", send_queued_mail(&pool, &mailer).await) },
        )
    })?;
    let cleanup_job = Job::new_async(EVERY_FIVE_MINUTES, move |_, _| {
        let state = state.clone();
        Box::pin(async move {
            state.throttle.remove_idle_keys();
            state.events.remove_idle_channels();
            log_failure("clear_expired_records", clear_expired_records(&state.pool).await);
        })
    })?;

    let scheduler = JobScheduler::new().await?;
    scheduler.add(mail_job).await?;
    scheduler.add(cleanup_job).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

/// Only reclaims space: every use of a session or a code checks its expiry.
pub async fn clear_expired_records(pool: &MySqlPool) -> sqlx::Result<()> {
    let now = Utc::now();
    sqlx::query!("DELETE FROM sessions WHERE expires_at <= ?", now).execute(pool).await?;
    sqlx::query!("DELETE FROM password_resets WHERE expires_at <= ?", now).execute(pool).await?;
    sqlx::query!(
        "UPDATE drivers SET invite_code = NULL, invite_expires_at = NULL WHERE invite_expires_at <= ?",
        now,
    )
    .execute(pool)
    .await?;
    Ok(())
}

fn log_failure(job: &str, result: sqlx::Result<()>) {
    if let Err(error) = result {
        tracing::warn!(job, %error, "job failed");
    }
}
