use axum::{Json, extract::State};
use chrono::Utc;
use serde::Deserialize;
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{
    BookingStatus, LockedBooking, list_status_events, lock_booking,
    mileage::{MAX_ODOMETER, Mileage},
    model::BookingForRole,
    read::load_booking_for_member,
    selection::load_booking_row,
    status::insert_status_event,
};
use crate::{
    auth::Member,
    error::{ApiError, ApiResult},
    events::{Audience, RecordType},
    http::{Path, ValidJson},
    state::AppState,
};

#[derive(Deserialize, ToSchema, Validate)]
pub struct StatusChange {
    status: BookingStatus,
    #[validate(range(min = 0, max = MAX_ODOMETER))]
    odometer_start: Option<i32>,
    #[validate(range(min = 0, max = MAX_ODOMETER))]
    odometer_end: Option<i32>,
}

/// Repeating the current status succeeds, adds no event, and stores only the missing readings.
#[utoipa::path(post, path = "/bookings/{id}/status", request_body = StatusChange, responses((status = OK, body = BookingForRole)))]
pub async fn change_booking_status(
    State(state): State<AppState>,
    member: Member,
    Path(id): Path<Uuid>,
    ValidJson(change): ValidJson<StatusChange>,
) -> ApiResult<Json<BookingForRole>> {
    let mut transaction = state.pool.begin().await?;
    let booking = lock_booking(&mut transaction, member.company_id, id).await?;
    if !member.can_see_booking(booking.driver_id) {
        return Err(ApiError::NotFound("booking", id));
    }
    let (from, to) = (booking.status, change.status);
    if from != to && !from.get_allowed_statuses(member.role).contains(&to) {
        return Err(ApiError::InvalidStatusTransition { from, to });
    }
    let stored = load_booking_row(&mut transaction, member.company_id, id).await?.fields.mileage;
    let mileage = merge_readings(&mut transaction, &booking, stored, &change).await?;

    sqlx::query!(
        "UPDATE bookings
         SET status = ?, odometer_start = ?, odometer_end = ?, manual_distance_km = ?, updated_at = ?
         WHERE id = ?",
        to, mileage.odometer_start, mileage.odometer_end, mileage.manual_distance_km, Utc::now(), id,
    )
    .execute(&mut *transaction)
    .await?;
    for status in list_recorded_statuses(from, to) {
        insert_status_event(&mut transaction, id, status).await?;
    }
    let response = load_booking_for_member(&mut transaction, &member, id).await?;
    transaction.commit().await?;

    state.events.publish_change(
        member.company_id,
        RecordType::Booking,
        id,
        Audience::with_driver(booking.driver_id),
    );
    Ok(Json(response))
}

/// Starting or completing a scheduled booking implies that it was confirmed.
fn list_recorded_statuses(from: BookingStatus, to: BookingStatus) -> Vec<BookingStatus> {
    match (from, to) {
        _ if from == to => vec![],
        (BookingStatus::Scheduled, BookingStatus::InProgress | BookingStatus::Completed) => {
            vec![BookingStatus::Confirmed, to]
        }
        _ => vec![to],
    }
}

async fn merge_readings(
    connection: &mut MySqlConnection,
    booking: &LockedBooking,
    stored: Mileage,
    change: &StatusChange,
) -> ApiResult<Mileage> {
    if change.status == booking.status {
        return stored.with_readings(
            stored.odometer_start.or(change.odometer_start),
            stored.odometer_end.or(change.odometer_end),
        );
    }
    // The end reading of a reopened booking belongs to its previous run.
    let is_restart =
        change.status == BookingStatus::InProgress && was_completed(connection, booking.id).await?;
    let stored_end = if is_restart { None } else { stored.odometer_end };
    stored.with_readings(
        change.odometer_start.or(stored.odometer_start),
        change.odometer_end.or(stored_end),
    )
}

async fn was_completed(connection: &mut MySqlConnection, booking_id: Uuid) -> sqlx::Result<bool> {
    let events = list_status_events(connection, booking_id).await?;
    Ok(events.iter().any(|event| event.status == BookingStatus::Completed))
}
