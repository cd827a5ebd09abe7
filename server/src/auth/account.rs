use axum::{Json, extract::State};
use serde::Serialize;
use sqlx::MySqlExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Member, Role};
use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
pub struct Account {
    user_id: Uuid,
    email: String,
    pub role: Role,
    pub company_id: Uuid,
    company_name: String,
    tracking_enabled: bool,
    #[schema(required)]
    pub driver_id: Option<Uuid>,
    #[schema(required)]
    driver_name: Option<String>,
}

pub async fn load_account(executor: impl MySqlExecutor<'_>, user_id: Uuid) -> ApiResult<Account> {
    sqlx::query_as!(
        Account,
        "SELECT u.id AS `user_id: _`, u.email AS `email: _`, m.role AS `role: _`,
                c.id AS `company_id: _`, c.name AS company_name,
                c.tracking_enabled AS `tracking_enabled: _`,
                m.driver_id AS `driver_id: _`, d.name AS driver_name
         FROM users u
         JOIN members m ON m.user_id = u.id
         JOIN companies c ON c.id = m.company_id
         LEFT JOIN drivers d ON d.id = m.driver_id
         WHERE u.id = ?",
        user_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::Unauthorized)
}

#[utoipa::path(get, path = "/me", responses((status = OK, body = Account)))]
pub async fn get_account(
    State(state): State<AppState>,
    member: Member,
) -> ApiResult<Json<Account>> {
    load_account(&state.pool, member.user_id).await.map(Json)
}
