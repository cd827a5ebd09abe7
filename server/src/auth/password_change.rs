use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{
    Member,
    credentials::{MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, confirm_password},
};
use crate::{
    error::ApiResult,
    http::ValidJson,
    mail::{Language, build_password_changed_mail, queue_mail},
    state::AppState,
};

#[derive(Deserialize, ToSchema, Validate)]
pub struct PasswordChange {
    #[validate(length(min = 1, max = MAX_PASSWORD_LENGTH))]
    current_password: String,
    #[validate(length(min = MIN_PASSWORD_LENGTH, max = MAX_PASSWORD_LENGTH))]
    new_password: String,
}

/// Revokes the user's other sessions.
#[utoipa::path(put, path = "/me/password", request_body = PasswordChange, responses((status = NO_CONTENT)))]
pub async fn change_password(
    State(state): State<AppState>,
    member: Member,
    language: Language,
    ValidJson(request): ValidJson<PasswordChange>,
) -> ApiResult<StatusCode> {
    confirm_password(&state, &member, "current_password", request.current_password).await?;
    let password_hash = state.password_hasher.hash_password(request.new_password).await?;
    let mut transaction = state.pool.begin().await?;
    replace_password(
        &mut transaction,
        member.user_id,
        &password_hash,
        Some(member.session_id),
        language,
    )
    .await?;
    transaction.commit().await?;
    state.events.publish_revocation(member.company_id);
    Ok(StatusCode::NO_CONTENT)
}

/// Stores the hash, revokes reset codes and every session but `kept_session_id`, and queues the
/// notice to the user.
pub async fn replace_password(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    password_hash: &str,
    kept_session_id: Option<Uuid>,
    language: Language,
) -> sqlx::Result<()> {
    let statements = [
        sqlx::query!("UPDATE users SET password_hash = ? WHERE id = ?", password_hash, user_id),
        sqlx::query!("DELETE FROM password_resets WHERE user_id = ?", user_id),
        sqlx::query!(
            "DELETE FROM sessions WHERE user_id = ? AND NOT (id <=> ?)",
            user_id,
            kept_session_id
        ),
    ];
    for statement in statements {
        statement.execute(&mut *connection).await?;
    }
    queue_mail(connection, user_id, build_password_changed_mail(language)).await
}
