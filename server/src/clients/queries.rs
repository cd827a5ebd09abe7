use sqlx::{MySqlConnection, MySqlPool};
use uuid::Uuid;

use super::model::Client;
use crate::{
    error::{ApiError, ApiResult},
    http::NameKey,
    search::SearchQuery,
};

/// A checked query for `Client` rows, completed by `$clauses`.
macro_rules! select_clients {
    ($clauses:literal, $($arguments:tt)*) => {
        sqlx::query_as!(
            Client,
            "SELECT c.id AS `id!: _`, c.name AS `name!`, c.phone AS `phone!`, c.email,
                    c.document_id, c.notes, c.created_at AS `created_at!: _`,
                    (SELECT CAST(COALESCE(SUM(b.balance_due_cents), 0) AS SIGNED)
                     FROM bookings b FORCE INDEX (bookings_by_client_balance)
                     WHERE b.client_id = c.id AND b.has_balance_due = TRUE) AS `open_balance_cents!`,
                    (SELECT COUNT(*)
                     FROM bookings b FORCE INDEX (bookings_by_client_balance)
                     WHERE b.client_id = c.id AND b.has_balance_due = TRUE) AS `open_booking_count!`
             FROM clients c " + $clauses,
            $($arguments)*
        )
    };
}

pub async fn find_client(
    pool: &MySqlPool,
    company_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Client>> {
    select_clients!("WHERE c.company_id = ? AND c.id = ?", company_id, id)
        .fetch_optional(pool)
        .await
}

pub async fn load_client(pool: &MySqlPool, company_id: Uuid, id: Uuid) -> ApiResult<Client> {
    find_client(pool, company_id, id).await?.ok_or(ApiError::NotFound("client", id))
}

pub async fn search_clients(
    pool: &MySqlPool,
    company_id: Uuid,
    search: &SearchQuery,
    after: NameKey,
    row_count: u32,
) -> sqlx::Result<Vec<Client>> {
    select_clients!(
        "FORCE INDEX (clients_by_name)
         WHERE c.company_id = ? AND c.name >= ? AND (c.name > ? OR c.id > ?)
           AND (c.name LIKE ? ESCAPE '!' OR c.phone_digits LIKE ?)
         ORDER BY c.name, c.id LIMIT ?",
        company_id,
        after.name,
        after.name,
        after.id,
        search.build_text_pattern().unwrap_or("%".into()),
        search.build_phone_pattern(),
        row_count,
    )
    .fetch_all(pool)
    .await
}

/// Checks that the company has this client, and blocks its deletion until the transaction ends.
pub async fn lock_client_reference(
    connection: &mut MySqlConnection,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM clients WHERE company_id = ? AND id = ? LOCK IN SHARE MODE",
        company_id,
        id
    )
    .fetch_optional(connection)
    .await?
    .map(drop)
    .ok_or(ApiError::NotFound("client", id))
}

/// The drivers who see this client's name and phone on an unfinished trip.
pub async fn list_assigned_driver_ids(
    pool: &MySqlPool,
    company_id: Uuid,
    client_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT DISTINCT driver_id AS `driver_id!: Uuid` FROM bookings FORCE INDEX (bookings_by_status)
         WHERE company_id = ? AND client_id = ? AND driver_id IS NOT NULL
           AND status IN ('scheduled', 'confirmed', 'in_progress')",
        company_id,
        client_id,
    )
    .fetch_all(pool)
    .await
}
