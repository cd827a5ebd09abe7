use sqlx::{MySqlConnection, MySqlExecutor};
use uuid::Uuid;

use super::model::{Payment, PaymentBatch, PaymentFilter};
use crate::{
    error::{ApiError, ApiResult},
    http::DateKey,
};

/// A checked query for `Payment` rows through `$index`, completed by `$clauses`.
macro_rules! select_payments {
    ($index:literal, $clauses:literal, $($arguments:tt)*) => {
        sqlx::query_as!(
            Payment,
            "SELECT STRAIGHT_JOIN p.id AS `id: _`, p.booking_id AS `booking_id: _`, b.code AS booking_code,
                    b.client_id AS `client_id: _`, c.name AS client_name, p.amount_cents,
                    p.method AS `method: _`, p.paid_at, p.note, p.batch_id AS `batch_id: _`,
                    p.voided_at AS `voided_at: _`, p.created_at AS `created_at: _`,
                    b.balance_due_cents AS `booking_balance_due_cents!`
             FROM payments p FORCE INDEX (" + $index + ")
             JOIN bookings b ON b.id = p.booking_id
             JOIN clients c ON c.id = b.client_id " + $clauses,
            $($arguments)*
        )
    };
}

pub async fn find_payment(
    executor: impl MySqlExecutor<'_>,
    company_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Payment>> {
    select_payments!("PRIMARY", "WHERE p.company_id = ? AND p.id = ?", company_id, id)
        .fetch_optional(executor)
        .await
}

pub async fn load_payment(
    executor: impl MySqlExecutor<'_>,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<Payment> {
    find_payment(executor, company_id, id).await?.ok_or(ApiError::NotFound("payment", id))
}

pub async fn find_batch(
    executor: impl MySqlExecutor<'_>,
    company_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<PaymentBatch>> {
    let payments = select_payments!(
        "payments_by_batch",
        "WHERE p.company_id = ? AND p.batch_id = ? ORDER BY b.pickup_at, b.id",
        company_id,
        id,
    )
    .fetch_all(executor)
    .await?;
    let total_cents = payments
        .iter()
        .filter(|payment| payment.voided_at.is_none())
        .map(|payment| payment.amount_cents)
        .sum();
    Ok((!payments.is_empty()).then_some(PaymentBatch { id, total_cents, payments }))
}

pub async fn load_batch(
    executor: impl MySqlExecutor<'_>,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<PaymentBatch> {
    find_batch(executor, company_id, id).await?.ok_or(ApiError::NotFound("payment batch", id))
}

/// All of a booking's payments, newest first.
pub async fn list_booking_payments(
    connection: &mut MySqlConnection,
    company_id: Uuid,
    booking_id: Uuid,
) -> sqlx::Result<Vec<Payment>> {
    let filter = PaymentFilter { booking_id: Some(booking_id), batch_id: None };
    filter_payments(connection, company_id, &filter, DateKey::default(), u32::MAX).await
}

/// Newest first. Each filter has its own statement, because each needs a different index.
pub async fn filter_payments(
    executor: impl MySqlExecutor<'_>,
    company_id: Uuid,
    filter: &PaymentFilter,
    after: DateKey,
    row_count: u32,
) -> sqlx::Result<Vec<Payment>> {
    match (filter.booking_id, filter.batch_id) {
        (Some(booking_id), batch_id) => {
            select_payments!(
                "payments_by_booking",
                "WHERE p.company_id = ? AND p.booking_id = ? AND (? OR p.batch_id = ?)
                   AND (p.paid_at, p.created_at, p.id) < (?, ?, ?)
                 ORDER BY p.paid_at DESC, p.created_at DESC, p.id DESC LIMIT ?",
                company_id,
                booking_id,
                batch_id.is_none(),
                batch_id,
                after.date,
                after.created_at.naive_utc(),
                after.id,
                row_count,
            )
            .fetch_all(executor)
            .await
        }
        (None, Some(batch_id)) => {
            select_payments!(
                "payments_by_batch",
                "WHERE p.company_id = ? AND p.batch_id = ?
                   AND (p.paid_at, p.created_at, p.id) < (?, ?, ?)
                 ORDER BY p.paid_at DESC, p.created_at DESC, p.id DESC LIMIT ?",
                company_id,
                batch_id,
                after.date,
                after.created_at.naive_utc(),
                after.id,
                row_count,
            )
            .fetch_all(executor)
            .await
        }
        (None, None) => {
            select_payments!(
                "payments_by_date",
                "WHERE p.company_id = ? AND p.paid_at <= ?
                   AND (p.paid_at, p.created_at, p.id) < (?, ?, ?)
                 ORDER BY p.paid_at DESC, p.created_at DESC, p.id DESC LIMIT ?",
                company_id,
                after.date,
                after.date,
                after.created_at.naive_utc(),
                after.id,
                row_count,
            )
            .fetch_all(executor)
            .await
        }
    }
}
