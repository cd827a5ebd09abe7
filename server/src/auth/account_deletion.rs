use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use sqlx::MySqlPool;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{
    Member,
    credentials::{MAX_PASSWORD_LENGTH, confirm_password},
};
use crate::{
    error::ApiResult,
    events::{Audience, RecordType},
    http::ValidJson,
    state::AppState,
    storage::get_company_directory,
};

#[derive(Deserialize, ToSchema, Validate)]
pub struct AccountDeletion {
    #[validate(length(min = 1, max = MAX_PASSWORD_LENGTH))]
    password: String,
}

/// Deletes a driver's login, or an operator's whole company with its logins and files.
#[utoipa::path(delete, path = "/me", request_body = AccountDeletion, responses((status = NO_CONTENT)))]
pub async fn delete_account(
    State(state): State<AppState>,
    member: Member,
    ValidJson(request): ValidJson<AccountDeletion>,
) -> ApiResult<StatusCode> {
    confirm_password(&state, &member, "password", request.password).await?;
    let company_id = member.company_id;
    if let Some(driver_id) = member.driver_id {
        sqlx::query!("DELETE FROM users WHERE id = ?", member.user_id).execute(&state.pool).await?;
        state.events.publish_change(company_id, RecordType::Driver, driver_id, Audience::Operator);
    } else {
        delete_company(&state.pool, company_id).await?;
        state.storage.remove_directory(&get_company_directory(company_id)).await;
    }
    state.events.publish_revocation(company_id);
    Ok(StatusCode::NO_CONTENT)
}

/// Locks in the order that other writers use: the counter, bookings, then what bookings refer to.
/// Foreign keys cascade to the remaining tables.
async fn delete_company(pool: &MySqlPool, company_id: Uuid) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    let statements = [
        sqlx::query!("DELETE FROM booking_counters WHERE company_id = ?", company_id),
        sqlx::query!("DELETE FROM bookings WHERE company_id = ?", company_id),
        sqlx::query!(
            "DELETE u FROM users u JOIN members m ON m.user_id = u.id WHERE m.company_id = ?",
            company_id
        ),
        sqlx::query!("DELETE FROM companies WHERE id = ?", company_id),
    ];
    for statement in statements {
        statement.execute(&mut *transaction).await?;
    }
    transaction.commit().await
}
