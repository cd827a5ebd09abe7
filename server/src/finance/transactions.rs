use axum::{Json, extract::State};
use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::{
    auth::Operator,
    calendar::Month,
    database::impl_text_type,
    error::ApiResult,
    expenses::ExpenseCategory,
    http::{DateKey, PageQuery, ValidQuery, define_page},
    payments::PaymentMethod,
    state::AppState,
};

#[derive(Deserialize, PartialEq, Serialize, ToSchema, sqlx::Decode, sqlx::Encode)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
enum TransactionType {
    Payment,
    Expense,
}

impl_text_type!(TransactionType);

#[derive(Serialize, ToSchema)]
pub struct Transaction {
    id: Uuid,
    transaction_type: TransactionType,
    transaction_date: NaiveDate,
    /// Positive for both types.
    amount_cents: i64,
    #[schema(required)]
    method: Option<PaymentMethod>,
    #[schema(required)]
    category: Option<ExpenseCategory>,
    /// A payment's note or an expense's description.
    #[schema(required)]
    description: Option<String>,
    #[schema(required)]
    booking_id: Option<Uuid>,
    #[schema(required)]
    booking_code: Option<String>,
    #[schema(required)]
    client_name: Option<String>,
    #[schema(required)]
    batch_id: Option<Uuid>,
    #[serde(skip)]
    created_at: DateTime<Utc>,
}

define_page!(TransactionPage, Transaction);

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct TransactionFilter {
    #[param(value_type = String, example = "2027-01")]
    month: Month,
    transaction_type: Option<TransactionType>,
    /// Excludes expenses, which have no method.
    method: Option<PaymentMethod>,
}

/// The month's expenses and non-voided payments, newest first.
#[utoipa::path(
    get, path = "/finance/transactions", params(TransactionFilter, PageQuery),
    responses((status = OK, body = TransactionPage))
)]
pub async fn list_transactions(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    ValidQuery(filter): ValidQuery<TransactionFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<TransactionPage>> {
    let after: DateKey = page.decode_cursor()?.unwrap_or_default();
    let dates = filter.month.get_dates();
    let row_count = page.get_fetch_count();
    let has_payments = filter.transaction_type != Some(TransactionType::Expense);
    let has_expenses =
        filter.transaction_type != Some(TransactionType::Payment) && filter.method.is_none();

    // Each side reads at most one page from its index; only the merged page is joined.
    let mut items = sqlx::query_as!(
        Transaction,
        "SELECT t.id AS `id!: _`, t.transaction_type AS `transaction_type!: _`,
                t.transaction_date AS `transaction_date!`, t.amount_cents AS `amount_cents!`,
                t.method AS `method?: _`, t.category AS `category?: _`, t.description,
                t.booking_id AS `booking_id?: _`, b.code AS booking_code, c.name AS client_name,
                t.batch_id AS `batch_id?: _`, t.created_at AS `created_at!: _`
         FROM (
             (SELECT id, 'payment' AS transaction_type, paid_at AS transaction_date, amount_cents, method,
                     NULL AS category, note AS description, booking_id, batch_id, created_at
              FROM payments FORCE INDEX (payments_by_date, payments_by_method)
              WHERE ? AND company_id = ? AND paid_at >= ? AND paid_at < ? AND paid_at <= ?
                AND (paid_at, created_at, id) < (?, ?, ?)
                AND voided_at IS NULL AND (? OR method = ?)
              ORDER BY paid_at DESC, created_at DESC, id DESC LIMIT ?)
             UNION ALL
             (SELECT id, 'expense', spent_at, amount_cents, NULL,
                     category, NULLIF(description, ''), booking_id, NULL, created_at
              FROM expenses FORCE INDEX (expenses_by_date)
              WHERE ? AND company_id = ? AND spent_at >= ? AND spent_at < ? AND spent_at <= ?
                AND (spent_at, created_at, id) < (?, ?, ?)
              ORDER BY spent_at DESC, created_at DESC, id DESC LIMIT ?)
             ORDER BY transaction_date DESC, created_at DESC, id DESC LIMIT ?
         ) t
         LEFT JOIN bookings b ON b.id = t.booking_id
         LEFT JOIN clients c ON c.id = b.client_id
         ORDER BY t.transaction_date DESC, t.created_at DESC, t.id DESC",
        // Payments
        has_payments, company_id, dates.start, dates.end, after.date, after.date, after.created_at.naive_utc(), after.id,
        filter.method.is_none(), filter.method, row_count,
        // Expenses
        has_expenses, company_id, dates.start, dates.end, after.date, after.date, after.created_at.naive_utc(), after.id, row_count,
        // Merged page
        row_count,
    )
    .fetch_all(&state.pool)
    .await?;
    let next_cursor = page.finish_page(&mut items, |item| DateKey {
        date: item.transaction_date,
        created_at: item.created_at,
        id: item.id,
    });
    Ok(Json(TransactionPage { items, next_cursor }))
}
