use axum::{Json, extract::State};
use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use serde::Serialize;
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{delete_driver_login, lock_driver};
use crate::{
    auth::Operator,
    database::is_duplicate,
    error::{ApiError, ApiResult},
    events::{Audience, RecordType},
    http::Path,
    state::AppState,
    validation::compact_code,
};

/// Omits the look-alike characters 0, O, 1, I and L.
const CODE_ALPHABET: &[u8] = b"ABCDEFGHJKMNPQRSTUVWXYZ23456789";
const CODE_LENGTH: usize = 6;
const INVITE_LIFETIME: TimeDelta = TimeDelta::days(7);

#[derive(Serialize, ToSchema)]
pub struct Invite {
    invite_code: String,
    expires_at: DateTime<Utc>,
}

pub struct InvitedDriver {
    pub id: Uuid,
    pub company_id: Uuid,
}

/// Replaces the driver's previous invite.
#[utoipa::path(post, path = "/drivers/{id}/invite", responses((status = OK, body = Invite)))]
pub async fn create_invite(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Invite>> {
    let mut transaction = state.pool.begin().await?;
    if !lock_driver(&mut transaction, company_id, id).await?.active {
        return Err(ApiError::DriverInactive(id));
    }
    let expires_at = Utc::now().trunc_subsecs(0) + INVITE_LIFETIME;
    let invite_code = store_unique_code(&mut transaction, id, expires_at).await?;
    transaction.commit().await?;
    state.events.publish_change(company_id, RecordType::Driver, id, Audience::Operator);
    Ok(Json(Invite { invite_code, expires_at }))
}

async fn store_unique_code(
    connection: &mut MySqlConnection,
    driver_id: Uuid,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<String> {
    loop {
        let invite_code: String = (0..CODE_LENGTH)
            .map(|_| char::from(CODE_ALPHABET[rand::random_range(0..CODE_ALPHABET.len())]))
            .collect();
        let update = sqlx::query!(
            "UPDATE drivers SET invite_code = ?, invite_expires_at = ? WHERE id = ?",
            invite_code,
            expires_at,
            driver_id,
        )
        .execute(&mut *connection)
        .await;
        if !is_duplicate(update)? {
            return Ok(invite_code);
        }
    }
}

/// Consumes the code and deletes the driver's previous login.
pub async fn redeem_invite(
    connection: &mut MySqlConnection,
    invite_code: &str,
) -> ApiResult<InvitedDriver> {
    let invite_code = compact_code(invite_code);
    let driver = sqlx::query_as!(
        InvitedDriver,
        "SELECT id AS `id: _`, company_id AS `company_id: _` FROM drivers
         WHERE invite_code = ? AND invite_expires_at > ?",
        invite_code,
        Utc::now(),
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ApiError::InvalidInviteCode)?;
    // Of two concurrent redemptions, only the first still matches the code.
    let update = sqlx::query!(
        "UPDATE drivers FORCE INDEX (PRIMARY) SET invite_code = NULL, invite_expires_at = NULL
         WHERE id = ? AND invite_code = ?",
        driver.id,
        invite_code,
    )
    .execute(&mut *connection)
    .await?;
    if update.rows_affected() == 0 {
        return Err(ApiError::InvalidInviteCode);
    }
    delete_driver_login(connection, driver.id).await?;
    Ok(driver)
}
