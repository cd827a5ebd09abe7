use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::{MySqlConnection, MySqlPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Claims, Member, TokenKeys,
    account::{Account, load_account},
};
use crate::error::{ApiError, ApiResult};

/// A session expires after this long without a request.
const SESSION_LIFETIME: TimeDelta = TimeDelta::days(90);
/// The expiry is rewritten at most this often, so that most requests only read the session.
const RENEWAL_INTERVAL: TimeDelta = TimeDelta::days(1);

#[derive(Serialize, ToSchema)]
pub struct Session {
    token: String,
    pub account: Account,
}

pub async fn create_session(
    connection: &mut MySqlConnection,
    token_keys: &TokenKeys,
    user_id: Uuid,
) -> ApiResult<Session> {
    let session_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO sessions (id, user_id, expires_at) VALUES (?, ?, ?)",
        session_id,
        user_id,
        Utc::now() + SESSION_LIFETIME,
    )
    .execute(&mut *connection)
    .await?;
    let account = load_account(connection, user_id).await?;
    let claims = Claims { session_id, company_id: account.company_id, role: account.role };
    Ok(Session { token: token_keys.encode_token(&claims)?, account })
}

/// Returns the member if the session is still valid, and extends its expiry.
pub async fn check_session(pool: &MySqlPool, claims: &Claims) -> ApiResult<Member> {
    let now = Utc::now();
    // The driver is checked too, because a sign-in can race with the deactivation.
    let session = sqlx::query!(
        "SELECT s.user_id AS `user_id: Uuid`, s.expires_at AS `expires_at: DateTime<Utc>`,
                m.driver_id AS `driver_id: Uuid`
         FROM sessions s
         JOIN members m ON m.user_id = s.user_id
         LEFT JOIN drivers d ON d.id = m.driver_id
         WHERE s.id = ? AND s.expires_at > ? AND (m.role = 'operator' OR d.active)",
        claims.session_id,
        now,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::Unauthorized)?;

    let renewed_expiry = now + SESSION_LIFETIME;
    if renewed_expiry - session.expires_at > RENEWAL_INTERVAL {
        sqlx::query!(
            "UPDATE sessions SET expires_at = ? WHERE id = ?",
            renewed_expiry,
            claims.session_id
        )
        .execute(pool)
        .await?;
    }
    Ok(Member {
        session_id: claims.session_id,
        user_id: session.user_id,
        company_id: claims.company_id,
        role: claims.role,
        driver_id: session.driver_id,
    })
}
