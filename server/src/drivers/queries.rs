use sqlx::{MySqlConnection, MySqlExecutor, MySqlPool};
use uuid::Uuid;

use super::model::{Driver, DriverFilter};
use crate::{
    error::{ApiError, ApiResult},
    http::NameKey,
    search::SearchQuery,
};

/// A checked query for `Driver` rows, completed by `$clauses`.
macro_rules! select_drivers {
    ($clauses:literal, $($arguments:tt)*) => {
        sqlx::query_as!(
            Driver,
            "SELECT d.id AS `id: _`, d.name, d.phone, d.licence_no, d.licence_expiry, d.vehicle,
                    d.plate, d.active AS `active: _`,
                    EXISTS (SELECT 1 FROM members m WHERE m.driver_id = d.id) AS `has_login!: _`,
                    EXISTS (SELECT 1 FROM bookings b WHERE b.driver_id = d.id) AS `has_bookings!: _`,
                    IF(d.invite_expires_at > UTC_TIMESTAMP(6), d.invite_code, NULL) AS invite_code,
                    IF(d.invite_expires_at > UTC_TIMESTAMP(6), d.invite_expires_at, NULL)
                        AS `invite_expires_at: _`
             FROM drivers d " + $clauses,
            $($arguments)*
        )
    };
}

pub async fn find_driver(
    executor: impl MySqlExecutor<'_>,
    company_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Driver>> {
    select_drivers!("WHERE d.company_id = ? AND d.id = ?", company_id, id)
        .fetch_optional(executor)
        .await
}

pub async fn load_driver(
    executor: impl MySqlExecutor<'_>,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<Driver> {
    find_driver(executor, company_id, id).await?.ok_or(ApiError::NotFound("driver", id))
}

pub async fn search_drivers(
    pool: &MySqlPool,
    company_id: Uuid,
    filter: &DriverFilter,
    search: &SearchQuery,
    after: NameKey,
    row_count: u32,
) -> sqlx::Result<Vec<Driver>> {
    select_drivers!(
        "FORCE INDEX (drivers_by_name)
         WHERE d.company_id = ? AND d.name >= ? AND (d.name > ? OR d.id > ?)
           AND d.active = COALESCE(?, d.active) AND d.name LIKE ? ESCAPE '!'
         ORDER BY d.name, d.id LIMIT ?",
        company_id,
        after.name,
        after.name,
        after.id,
        filter.active,
        search.build_text_pattern().unwrap_or("%".into()),
        row_count,
    )
    .fetch_all(pool)
    .await
}

/// Locks the driver for a change, and reads it once the lock is held.
pub async fn lock_driver(
    connection: &mut MySqlConnection,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<Driver> {
    sqlx::query!(
        "SELECT id FROM drivers WHERE company_id = ? AND id = ? FOR UPDATE",
        company_id,
        id
    )
    .fetch_optional(&mut *connection)
    .await?;
    load_driver(connection, company_id, id).await
}

/// Checks that the company has this driver and that they are active, and blocks their deletion
/// and deactivation until the transaction ends.
pub async fn lock_driver_reference(
    connection: &mut MySqlConnection,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    let is_active = sqlx::query_scalar!(
        "SELECT active AS `active: bool` FROM drivers WHERE company_id = ? AND id = ? LOCK IN SHARE MODE",
        company_id, id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound("driver", id))?;
    if is_active { Ok(()) } else { Err(ApiError::DriverInactive(id)) }
}

/// Also withdraws the driver's invite and revokes their sessions.
pub async fn deactivate_driver(connection: &mut MySqlConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE drivers SET active = FALSE, invite_code = NULL, invite_expires_at = NULL WHERE id = ?",
        id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE s FROM sessions s JOIN members m ON m.user_id = s.user_id WHERE m.driver_id = ?",
        id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes the driver's user, which frees its email and cascades to its sessions.
pub async fn delete_driver_login(connection: &mut MySqlConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE u FROM users u JOIN members m ON m.user_id = u.id WHERE m.driver_id = ?",
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}
