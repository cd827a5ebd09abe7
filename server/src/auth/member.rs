//! An extractor per permission level.

use axum::{
    extract::FromRequestParts,
    http::{header, request::Parts},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::check_session;
use crate::{database::impl_text_type, error::ApiError, state::AppState};

#[derive(Clone, Copy, Deserialize, PartialEq, Serialize, ToSchema, sqlx::Decode, sqlx::Encode)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum Role {
    Operator,
    Driver,
}

impl_text_type!(Role);

/// Any signed-in caller.
pub struct Member {
    pub session_id: Uuid,
    pub user_id: Uuid,
    pub company_id: Uuid,
    pub role: Role,
    /// Set exactly if `role` is `Driver`.
    pub driver_id: Option<Uuid>,
}

impl Member {
    /// A driver sees only the bookings assigned to them.
    pub fn can_see_booking(&self, assigned_driver_id: Option<Uuid>) -> bool {
        self.role == Role::Operator || self.driver_id == assigned_driver_id
    }
}

impl FromRequestParts<AppState> for Member {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, ApiError> {
        let token = parts
            .headers
            .get(header::AUTHORIZATION)
            .and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "))
            .ok_or(ApiError::Unauthorized)?;
        check_session(&state.pool, &state.token_keys.decode_token(token)?).await
    }
}

/// A signed-in operator. A driver is rejected with 403.
pub struct Operator {
    pub company_id: Uuid,
}

impl FromRequestParts<AppState> for Operator {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, ApiError> {
        let member = Member::from_request_parts(parts, state).await?;
        match member.role {
            Role::Operator => Ok(Self { company_id: member.company_id }),
            Role::Driver => Err(ApiError::Forbidden),
        }
    }
}
