use std::time::Duration;

use anyhow::Context;
use chrono::{TimeDelta, Utc};
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
};
use sqlx::{MySqlConnection, MySqlPool};
use uuid::Uuid;

use super::templates::Mail;

const SEND_TIMEOUT: Duration = Duration::from_secs(30);
/// A claimed message becomes due again after this, in case the server stops while sending it.
const CLAIM_DURATION: TimeDelta = TimeDelta::minutes(2);
/// The delay doubles after each failure, so the attempts span about six hours.
const FIRST_RETRY_DELAY: TimeDelta = TimeDelta::seconds(5);
const MAX_ATTEMPT_COUNT: i32 = 13;

#[derive(Clone)]
pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

struct QueuedMail {
    id: Uuid,
    recipient: String,
    subject: String,
    body: String,
    attempt_count: i32,
}

impl Mailer {
    pub fn new(smtp_url: &str, sender: Mailbox) -> anyhow::Result<Self> {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .context("SMTP_URL is invalid")?;
        Ok(Self { transport: builder.build(), sender })
    }

    async fn send_mail(&self, mail: &QueuedMail) -> anyhow::Result<()> {
        let message = Message::builder()
            .message_id(Some(format!("<{}@{}>", mail.id, self.sender.email.domain())))
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.recipient.parse()?))
            .subject(&mail.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body.clone())?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await??;
        Ok(())
    }
}

pub async fn queue_mail(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    mail: Mail,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO mail_outbox (id, user_id, subject, body, attempt_count, next_attempt_at)
         VALUES (?, ?, ?, ?, 0, ?)",
        Uuid::now_v7(),
        user_id,
        mail.subject,
        mail.body,
        Utc::now(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Sends the messages that are due. Overlapping runs send each message once.
pub async fn send_queued_mail(pool: &MySqlPool, mailer: &Mailer) -> sqlx::Result<()> {
    let due_mails = sqlx::query_as!(
        QueuedMail,
        "SELECT m.id AS `id: _`, u.email AS `recipient: _`, m.subject, m.body, m.attempt_count
         FROM mail_outbox m JOIN users u ON u.id = m.user_id
         WHERE m.next_attempt_at <= ? ORDER BY m.next_attempt_at LIMIT 50",
        Utc::now(),
    )
    .fetch_all(pool)
    .await?;
    for mail in due_mails {
        if !claim_mail(pool, &mail).await? {
            continue;
        }
        match mailer.send_mail(&mail).await {
            Ok(()) => delete_mail(pool, mail.id).await?,
            Err(error) if mail.attempt_count + 1 < MAX_ATTEMPT_COUNT => {
                tracing::warn!(mail_id = %mail.id, "cannot send mail, will retry: {error}");
                schedule_retry(pool, &mail).await?;
            }
            Err(error) => {
                tracing::error!(mail_id = %mail.id, "cannot send mail, discarding it: {error}");
                delete_mail(pool, mail.id).await?;
            }
        }
    }
    Ok(())
}

/// A compare-and-set on `attempt_count`, which only one run can win.
async fn claim_mail(pool: &MySqlPool, mail: &QueuedMail) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE mail_outbox SET attempt_count = attempt_count + 1, next_attempt_at = ?
         WHERE id = ? AND attempt_count = ?",
        Utc::now() + CLAIM_DURATION,
        mail.id,
        mail.attempt_count,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() == 1)
}

async fn schedule_retry(pool: &MySqlPool, mail: &QueuedMail) -> sqlx::Result<()> {
    let next_attempt_at = Utc::now() + FIRST_RETRY_DELAY * (1 << mail.attempt_count);
    sqlx::query!(
        "UPDATE mail_outbox SET next_attempt_at = ? WHERE id = ?",
        next_attempt_at,
        mail.id
    )
    .execute(pool)
    .await?;
    Ok(())
}

async fn delete_mail(pool: &MySqlPool, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM mail_outbox WHERE id = ?", id).execute(pool).await?;
    Ok(())
}
