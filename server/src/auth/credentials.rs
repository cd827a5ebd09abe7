use serde::Deserializer;

use super::Member;
use crate::{
    error::{ApiError, ApiResult},
    http::normalize,
    state::AppState,
};

pub const MIN_PASSWORD_LENGTH: u64 = 8;
pub const MAX_PASSWORD_LENGTH: u64 = 128;

pub fn normalize_email<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    normalize(deserializer).map(|email: String| email.to_lowercase())
}

/// Checks a signed-in member's password before a sensitive change. `field` names it in the error.
pub async fn confirm_password(
    state: &AppState,
    member: &Member,
    field: &'static str,
    password: String,
) -> ApiResult<()> {
    state.throttle.check_password_confirmation(member.user_id)?;
    let password_hash =
        sqlx::query_scalar!("SELECT password_hash FROM users WHERE id = ?", member.user_id)
            .fetch_optional(&state.pool)
            .await?
            .ok_or(ApiError::Unauthorized)?;
    if state.password_hasher.verify_password(password, &password_hash).await? {
        Ok(())
    } else {
        Err(ApiError::WrongPassword { field })
    }
}
