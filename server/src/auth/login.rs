use axum::{Json, extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{
    Member,
    credentials::{MAX_PASSWORD_LENGTH, normalize_email},
    session::{Session, create_session},
};
use crate::{
    error::{ApiError, ApiResult},
    http::{ClientAddress, ValidJson},
    state::AppState,
    validation::MAX_EMAIL_LENGTH,
};

#[derive(Deserialize, ToSchema, Validate)]
pub struct LoginRequest {
    #[serde(deserialize_with = "normalize_email")]
    #[validate(length(min = 1, max = MAX_EMAIL_LENGTH))]
    email: String,
    #[validate(length(min = 1, max = MAX_PASSWORD_LENGTH))]
    password: String,
}

#[utoipa::path(
    post, path = "/auth/login", security(()), request_body = LoginRequest,
    responses((status = OK, body = Session))
)]
pub async fn log_in(
    State(state): State<AppState>,
    address: ClientAddress,
    ValidJson(request): ValidJson<LoginRequest>,
) -> ApiResult<Json<Session>> {
    state.throttle.check_login(address, &request.email)?;
    let user = sqlx::query!(
        "SELECT u.id AS `id: Uuid`, u.password_hash, d.active AS `is_active_driver?: bool`
         FROM users u
         JOIN members m ON m.user_id = u.id
         LEFT JOIN drivers d ON d.id = m.driver_id
         WHERE u.email = ?",
        request.email,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(user) = user else {
        // Takes as long as a verification, so that timing does not reveal an unknown email.
        state.password_hasher.hash_password(request.password).await?;
        return Err(ApiError::InvalidCredentials);
    };
    if !state.password_hasher.verify_password(request.password, &user.password_hash).await? {
        return Err(ApiError::InvalidCredentials);
    }
    if user.is_active_driver == Some(false) {
        return Err(ApiError::AccountDeactivated);
    }

    let mut transaction = state.pool.begin().await?;
    // The password may have been replaced during the verification, and the old one must not
    // create a session after the others were revoked.
    sqlx::query!(
        "SELECT id FROM users WHERE id = ? AND password_hash = ? LOCK IN SHARE MODE",
        user.id,
        user.password_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::InvalidCredentials)?;
    let session = create_session(&mut transaction, &state.token_keys, user.id).await?;
    transaction.commit().await?;
    Ok(Json(session))
}

#[utoipa::path(post, path = "/auth/logout", responses((status = NO_CONTENT)))]
pub async fn log_out(State(state): State<AppState>, member: Member) -> ApiResult<StatusCode> {
    sqlx::query!("DELETE FROM sessions WHERE id = ?", member.session_id)
        .execute(&state.pool)
        .await?;
    state.events.publish_revocation(member.company_id);
    Ok(StatusCode::NO_CONTENT)
}
