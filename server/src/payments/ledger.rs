//! The only writer of payments and of `bookings.paid_cents`.
//!
//! Invariant: `0 <= paid_cents <= price_cents`, and `paid_cents` is the sum of the booking's
//! non-voided payments. Each function is one transaction that first locks the bookings concerned.

use std::collections::{BTreeSet, HashMap};

use chrono::Utc;
use sqlx::{MySqlConnection, MySqlPool, MySqlTransaction};
use uuid::Uuid;

use super::{
    model::{Payment, PaymentBatch, PaymentBatchInput, PaymentInput, PaymentUpdate},
    queries::{find_batch, find_payment, load_batch, load_payment},
};
use crate::{
    bookings::{BookingStatus, LockedBooking, lock_booking},
    database::is_duplicate,
    error::{ApiError, ApiResult},
    http::Creation,
};

pub async fn record_payment(
    pool: &MySqlPool,
    company_id: Uuid,
    input: &PaymentInput,
) -> ApiResult<Creation<Payment>> {
    let mut transaction = pool.begin().await?;
    let booking = lock_booking(&mut transaction, company_id, input.booking_id).await?;
    // The insert tests the id before the balance is checked: the retry of a payment that settled
    // the booking must succeed. A failed check rolls the insert back.
    if !insert_payment(&mut transaction, company_id, input, None).await? {
        let stored = find_payment(&mut *transaction, company_id, input.id).await?;
        return Creation::from_taken_id(input.id, stored, |payment| input.has_same_fields(payment));
    }
    apply_new_payment(&mut transaction, &booking, input.amount_cents, "amount_cents").await?;
    let payment = load_payment(&mut *transaction, company_id, input.id).await?;
    transaction.commit().await?;
    Ok(Creation::Created(payment))
}

/// Records all of the allocations or none.
pub async fn record_batch(
    pool: &MySqlPool,
    company_id: Uuid,
    input: &PaymentBatchInput,
) -> ApiResult<Creation<PaymentBatch>> {
    let payments = input.build_payments();
    let mut transaction = pool.begin().await?;
    let bookings = lock_bookings(&mut transaction, company_id, &payments).await?;
    let insertion = sqlx::query!(
        "INSERT INTO payment_batches (id, company_id) VALUES (?, ?)",
        input.id,
        company_id
    )
    .execute(&mut *transaction)
    .await;
    if is_duplicate(insertion)? {
        let stored = find_batch(&mut *transaction, company_id, input.id).await?;
        return Creation::from_taken_id(input.id, stored, |batch| {
            has_same_payments(batch, &payments)
        });
    }
    let client_ids: BTreeSet<Uuid> = bookings.values().map(|booking| booking.client_id).collect();
    if client_ids.len() > 1 {
        return Err(ApiError::MixedClients);
    }
    for (index, payment) in payments.iter().enumerate() {
        let field = format!("allocations[{index}].amount_cents");
        apply_new_payment(
            &mut transaction,
            &bookings[&payment.booking_id],
            payment.amount_cents,
            &field,
        )
        .await?;
        if !insert_payment(&mut transaction, company_id, payment, Some(input.id)).await? {
            return Err(ApiError::IdConflict(payment.id));
        }
    }
    let batch = load_batch(&mut *transaction, company_id, input.id).await?;
    transaction.commit().await?;
    Ok(Creation::Created(batch))
}

/// Also corrects a payment of a cancelled booking.
pub async fn edit_payment(
    pool: &MySqlPool,
    company_id: Uuid,
    id: Uuid,
    update: &PaymentUpdate,
) -> ApiResult<Payment> {
    let (mut transaction, booking, stored) = lock_payment(pool, company_id, id).await?;
    if stored.voided_at.is_some() {
        return Err(ApiError::PaymentVoided(id));
    }
    replace_amount(
        &mut transaction,
        &booking,
        stored.amount_cents,
        update.amount_cents,
        "amount_cents",
    )
    .await?;
    sqlx::query!(
        "UPDATE payments SET amount_cents = ?, method = ?, paid_at = ?, note = ? WHERE id = ?",
        update.amount_cents,
        update.method,
        update.paid_at,
        update.note,
        id,
    )
    .execute(&mut *transaction)
    .await?;
    let payment = load_payment(&mut *transaction, company_id, id).await?;
    transaction.commit().await?;
    Ok(payment)
}

/// Voiding a voided payment changes nothing.
pub async fn mark_payment_voided(
    pool: &MySqlPool,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<Payment> {
    let (mut transaction, booking, stored) = lock_payment(pool, company_id, id).await?;
    if stored.voided_at.is_some() {
        return Ok(stored);
    }
    replace_amount(&mut transaction, &booking, stored.amount_cents, 0, "amount_cents").await?;
    sqlx::query!("UPDATE payments SET voided_at = ? WHERE id = ?", Utc::now(), id)
        .execute(&mut *transaction)
        .await?;
    let payment = load_payment(&mut *transaction, company_id, id).await?;
    transaction.commit().await?;
    Ok(payment)
}

/// Locks the payment's booking, whose id never changes, and reads the payment again under the lock.
async fn lock_payment(
    pool: &MySqlPool,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<(MySqlTransaction<'static>, LockedBooking, Payment)> {
    let booking_id = load_payment(pool, company_id, id).await?.booking_id;
    let mut transaction = pool.begin().await?;
    let booking = lock_booking(&mut transaction, company_id, booking_id).await?;
    let payment = load_payment(&mut *transaction, company_id, id).await?;
    Ok((transaction, booking, payment))
}

/// Locks in id order, so that batches that share bookings cannot deadlock.
async fn lock_bookings(
    connection: &mut MySqlConnection,
    company_id: Uuid,
    payments: &[PaymentInput],
) -> ApiResult<HashMap<Uuid, LockedBooking>> {
    let mut sorted_ids = BTreeSet::new();
    for payment in payments {
        if !sorted_ids.insert(payment.booking_id) {
            return Err(ApiError::DuplicateBooking(payment.booking_id));
        }
    }
    let mut bookings = HashMap::new();
    for id in sorted_ids {
        bookings.insert(id, lock_booking(connection, company_id, id).await?);
    }
    Ok(bookings)
}

fn has_same_payments(batch: &PaymentBatch, inputs: &[PaymentInput]) -> bool {
    batch.payments.len() == inputs.len()
        && inputs
            .iter()
            .all(|input| batch.payments.iter().any(|payment| input.has_same_fields(payment)))
}

/// Returns `false` if the id is taken.
async fn insert_payment(
    connection: &mut MySqlConnection,
    company_id: Uuid,
    input: &PaymentInput,
    batch_id: Option<Uuid>,
) -> sqlx::Result<bool> {
    let insertion = sqlx::query!(
        "INSERT INTO payments (id, company_id, booking_id, batch_id, amount_cents, method, paid_at, note, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)",
        input.id, company_id, input.booking_id, batch_id, input.amount_cents, input.method, input.paid_at, input.note, Utc::now(),
    )
    .execute(connection)
    .await;
    Ok(!is_duplicate(insertion)?)
}

async fn apply_new_payment(
    connection: &mut MySqlConnection,
    booking: &LockedBooking,
    amount_cents: i64,
    field: &str,
) -> ApiResult<()> {
    if booking.status == BookingStatus::Cancelled {
        return Err(ApiError::BookingCancelled(booking.id));
    }
    replace_amount(connection, booking, 0, amount_cents, field).await
}

/// Replaces one payment's share of `paid_cents`. `field` names the new amount in the error.
async fn replace_amount(
    connection: &mut MySqlConnection,
    booking: &LockedBooking,
    old_cents: i64,
    new_cents: i64,
    field: &str,
) -> ApiResult<()> {
    let other_payments_cents = booking.paid_cents - old_cents;
    let balance_due_cents = booking.price_cents - other_payments_cents;
    if new_cents > balance_due_cents {
        return Err(ApiError::AmountExceedsBalance { field: field.to_owned(), balance_due_cents });
    }
    sqlx::query!(
        "UPDATE bookings SET paid_cents = ?, updated_at = ? WHERE id = ?",
        other_payments_cents + new_cents,
        Utc::now(),
        booking.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
