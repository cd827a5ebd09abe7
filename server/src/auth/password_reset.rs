//! Neither a new request nor a wrong guess invalidates a code, so a caller who knows the email
//! cannot stop its owner from resetting the password. Guesses are throttled instead.

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, TimeDelta, Utc};
use serde::Deserialize;
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{
    account::load_account,
    credentials::{MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, normalize_email},
    password_change::replace_password,
};
use crate::{
    error::{ApiError, ApiResult},
    http::{ClientAddress, ValidJson, normalize},
    mail::{Language, build_reset_code_mail, queue_mail},
    state::AppState,
    validation::{MAX_EMAIL_LENGTH, compact_code},
};

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(30);
/// A code with this much time left is mailed again, so at most two codes are valid at once.
const MIN_REUSE_LIFETIME: TimeDelta = TimeDelta::minutes(15);
/// Limits the mail that one account receives, from however many addresses it is requested.
const MIN_MAIL_INTERVAL: TimeDelta = TimeDelta::minutes(1);

#[derive(Deserialize, ToSchema, Validate)]
pub struct PasswordResetRequest {
    #[serde(deserialize_with = "normalize_email")]
    #[validate(length(min = 1, max = MAX_EMAIL_LENGTH), email)]
    email: String,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct PasswordResetConfirmation {
    #[serde(deserialize_with = "normalize_email")]
    #[validate(length(min = 1, max = MAX_EMAIL_LENGTH))]
    email: String,
    #[serde(deserialize_with = "normalize")]
    #[validate(length(min = 1, max = 20))]
    code: String,
    #[validate(length(min = MIN_PASSWORD_LENGTH, max = MAX_PASSWORD_LENGTH))]
    new_password: String,
}

/// Mails a code. The response is the same whether or not the email has an account.
#[utoipa::path(
    post, path = "/auth/password-reset", security(()), request_body = PasswordResetRequest,
    responses((status = NO_CONTENT))
)]
pub async fn request_password_reset(
    State(state): State<AppState>,
    address: ClientAddress,
    language: Language,
    ValidJson(request): ValidJson<PasswordResetRequest>,
) -> ApiResult<StatusCode> {
    state.throttle.check_reset_request(address, &request.email)?;
    let mut transaction = state.pool.begin().await?;
    if let Some(user_id) = lock_user(&mut transaction, &request.email).await? {
        queue_reset_code(&mut transaction, user_id, language).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Revokes all of the user's sessions.
#[utoipa::path(
    post, path = "/auth/password-reset/confirm", security(()),
    request_body = PasswordResetConfirmation, responses((status = NO_CONTENT))
)]
pub async fn confirm_password_reset(
    State(state): State<AppState>,
    address: ClientAddress,
    language: Language,
    ValidJson(request): ValidJson<PasswordResetConfirmation>,
) -> ApiResult<StatusCode> {
    state.throttle.check_reset_confirmation(address, &request.email)?;
    let password_hash = state.password_hasher.hash_password(request.new_password).await?;

    let mut transaction = state.pool.begin().await?;
    let user_id =
        lock_user(&mut transaction, &request.email).await?.ok_or(ApiError::InvalidResetCode)?;
    sqlx::query!(
        "SELECT user_id FROM password_resets WHERE user_id = ? AND code = ? AND expires_at > ?",
        user_id,
        compact_code(&request.code),
        Utc::now(),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::InvalidResetCode)?;
    replace_password(&mut transaction, user_id, &password_hash, None, language).await?;
    let account = load_account(&mut *transaction, user_id).await?;
    transaction.commit().await?;

    state.events.publish_revocation(account.company_id);
    Ok(StatusCode::NO_CONTENT)
}

async fn lock_user(connection: &mut MySqlConnection, email: &str) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!("SELECT id AS `id: Uuid` FROM users WHERE email = ? FOR UPDATE", email)
        .fetch_optional(connection)
        .await
}

async fn queue_reset_code(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    language: Language,
) -> sqlx::Result<()> {
    let now = Utc::now();
    let reusable = sqlx::query!(
        "SELECT code, expires_at AS `expires_at: DateTime<Utc>`, mailed_at AS `mailed_at: DateTime<Utc>`
         FROM password_resets WHERE user_id = ? AND expires_at > ?",
        user_id, now + MIN_REUSE_LIFETIME,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let (code, expires_at) = match reusable {
        Some(reset) if now - reset.mailed_at < MIN_MAIL_INTERVAL => return Ok(()),
        Some(reset) => (reset.code, reset.expires_at),
        None => (format!("{:08}", rand::random_range(0..100_000_000)), now + CODE_LIFETIME),
    };
    sqlx::query!(
        "REPLACE INTO password_resets (user_id, code, expires_at, mailed_at) VALUES (?, ?, ?, ?)",
        user_id,
        code,
        expires_at,
        now,
    )
    .execute(&mut *connection)
    .await?;
    let mail = build_reset_code_mail(language, &code, (expires_at - now).num_minutes());
    queue_mail(connection, user_id, mail).await
}
