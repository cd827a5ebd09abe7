use sqlx::MySqlConnection;
use uuid::Uuid;

use super::BookingStatus;
use crate::error::{ApiError, ApiResult};

/// A booking as read under its row lock, so no other transaction can change these values.
pub struct LockedBooking {
    pub id: Uuid,
    pub client_id: Uuid,
    pub driver_id: Option<Uuid>,
    pub status: BookingStatus,
    pub price_cents: i64,
    pub paid_cents: i64,
}

/// Every transaction that changes a booking, or a record that belongs to it, takes this lock
/// before any other write. Several bookings are locked in id order.
pub async fn lock_booking(
    connection: &mut MySqlConnection,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<LockedBooking> {
    sqlx::query_as!(
        LockedBooking,
        "SELECT id AS `id: _`, client_id AS `client_id: _`, driver_id AS `driver_id: _`,
                status AS `status: _`, price_cents, paid_cents
         FROM bookings WHERE id = ? AND company_id = ? FOR UPDATE",
        id,
        company_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound("booking", id))
}
