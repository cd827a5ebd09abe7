use sqlx::{MySqlConnection, MySqlPool};
use uuid::Uuid;

use super::model::Expense;
use crate::{
    error::{ApiError, ApiResult},
    http::DateKey,
};

/// A checked query for `Expense` rows, completed by `$clauses`.
macro_rules! select_expenses {
    ($clauses:literal, $($arguments:tt)*) => {
        sqlx::query_as!(
            Expense,
            "SELECT e.id AS `id: _`, e.booking_id AS `booking_id: _`, b.code AS booking_code,
                    e.category AS `category: _`, e.amount_cents, e.spent_at, e.description,
                    e.created_at AS `created_at: _`
             FROM expenses e LEFT JOIN bookings b ON b.id = e.booking_id " + $clauses,
            $($arguments)*
        )
    };
}

pub async fn find_expense(
    connection: &mut MySqlConnection,
    company_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Expense>> {
    select_expenses!("WHERE e.company_id = ? AND e.id = ?", company_id, id)
        .fetch_optional(connection)
        .await
}

pub async fn load_expense(
    connection: &mut MySqlConnection,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<Expense> {
    find_expense(connection, company_id, id).await?.ok_or(ApiError::NotFound("expense", id))
}

pub async fn list_expenses_after(
    pool: &MySqlPool,
    company_id: Uuid,
    after: DateKey,
    row_count: u32,
) -> sqlx::Result<Vec<Expense>> {
    select_expenses!(
        "WHERE e.company_id = ? AND e.spent_at <= ? AND (e.spent_at, e.created_at, e.id) < (?, ?, ?)
         ORDER BY e.spent_at DESC, e.created_at DESC, e.id DESC LIMIT ?",
        company_id, after.date, after.date, after.created_at.naive_utc(), after.id, row_count,
    )
    .fetch_all(pool)
    .await
}
