use axum::{Json, extract::State, http::StatusCode};
use chrono::Utc;
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::{
    BookingStatus,
    input::{BookingFields, BookingInput, BookingPatch},
    lock_booking,
    model::BookingDetail,
    read::load_booking_detail,
    search::format_code,
    selection::{find_booking_row, load_booking_row},
    status::insert_status_event,
};
use crate::{
    auth::Operator,
    clients::lock_client_reference,
    database::is_duplicate,
    drivers::lock_driver_reference,
    error::{ApiError, ApiResult},
    events::{Audience, RecordType},
    http::{Creation, Path, ValidJson},
    state::AppState,
    storage::get_booking_directory,
};

#[utoipa::path(
    post, path = "/bookings", request_body = BookingInput,
    responses((status = CREATED, body = BookingDetail), (status = OK, body = BookingDetail))
)]
pub async fn create_booking(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    ValidJson(input): ValidJson<BookingInput>,
) -> ApiResult<Creation<BookingDetail>> {
    let id = input.id.unwrap_or_else(Uuid::now_v7);
    let fields = input.into_fields()?;

    let mut transaction = state.pool.begin().await?;
    // The counter's lock also makes a concurrent repeat of this request wait, and then find the
    // booking. Returning without a commit rolls back the counter.
    let code = allocate_code(&mut transaction, company_id).await?;
    if let Some(stored) = find_booking_row(&mut transaction, company_id, id).await? {
        if stored.fields != fields {
            return Err(ApiError::IdConflict(id));
        }
        lock_booking(&mut transaction, company_id, id).await?;
        return load_booking_detail(&mut transaction, company_id, id).await.map(Creation::Repeated);
    }
    lock_client_reference(&mut transaction, company_id, fields.client_id).await?;
    if let Some(driver_id) = fields.driver_id {
        lock_driver_reference(&mut transaction, company_id, driver_id).await?;
    }
    insert_booking(&mut transaction, company_id, id, &code, &fields).await?;
    insert_status_event(&mut transaction, id, BookingStatus::Scheduled).await?;
    let detail = load_booking_detail(&mut transaction, company_id, id).await?;
    transaction.commit().await?;

    state.events.publish_change(
        company_id,
        RecordType::Booking,
        id,
        Audience::with_driver(fields.driver_id),
    );
    Ok(Creation::Created(detail))
}

#[utoipa::path(patch, path = "/bookings/{id}", request_body = BookingPatch, responses((status = OK, body = BookingDetail)))]
pub async fn update_booking(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    Path(id): Path<Uuid>,
    ValidJson(patch): ValidJson<BookingPatch>,
) -> ApiResult<Json<BookingDetail>> {
    let mut transaction = state.pool.begin().await?;
    let booking = lock_booking(&mut transaction, company_id, id).await?;
    let fields =
        patch.apply_to(load_booking_row(&mut transaction, company_id, id).await?.fields)?;
    if fields.price_cents < booking.paid_cents {
        return Err(ApiError::PriceBelowPaid {
            price_cents: fields.price_cents,
            paid_cents: booking.paid_cents,
        });
    }
    if fields.client_id != booking.client_id {
        lock_client_reference(&mut transaction, company_id, fields.client_id).await?;
    }
    // A booking may keep a driver who has since been deactivated.
    if let Some(driver_id) = fields.driver_id
        && fields.driver_id != booking.driver_id
    {
        lock_driver_reference(&mut transaction, company_id, driver_id).await?;
    }
    store_fields(&mut transaction, id, &fields).await?;
    let detail = load_booking_detail(&mut transaction, company_id, id).await?;
    transaction.commit().await?;

    let audience = Audience::WithDrivers([booking.driver_id, fields.driver_id]);
    state.events.publish_change(company_id, RecordType::Booking, id, audience);
    Ok(Json(detail))
}

/// Also deletes the booking's payments, documents and pings. Its expenses stay, unlinked.
#[utoipa::path(delete, path = "/bookings/{id}", responses((status = NO_CONTENT)))]
pub async fn delete_booking(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let booking = lock_booking(&mut transaction, company_id, id).await?;
    sqlx::query!("DELETE FROM bookings WHERE id = ?", id).execute(&mut *transaction).await?;
    transaction.commit().await?;

    state.storage.remove_directory(&get_booking_directory(company_id, id)).await;
    state.events.publish_change(
        company_id,
        RecordType::Booking,
        id,
        Audience::with_driver(booking.driver_id),
    );
    Ok(StatusCode::NO_CONTENT)
}

async fn allocate_code(connection: &mut MySqlConnection, company_id: Uuid) -> sqlx::Result<String> {
    let result = sqlx::query!(
        "UPDATE booking_counters SET last_number = LAST_INSERT_ID(last_number + 1) WHERE company_id = ?",
        company_id,
    )
    .execute(connection)
    .await?;
    Ok(format_code(&result.last_insert_id().to_string()))
}

async fn insert_booking(
    connection: &mut MySqlConnection,
    company_id: Uuid,
    id: Uuid,
    code: &str,
    fields: &BookingFields,
) -> ApiResult<()> {
    let now = Utc::now();
    let insertion = sqlx::query!(
        "INSERT INTO bookings (
             id, company_id, code, client_id, driver_id, pickup_address, dropoff_address, pickup_at,
             passengers, flight_no, vehicle, notes, price_cents, odometer_start, odometer_end,
             manual_distance_km, created_at, updated_at, paid_cents, status
         ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, 0, 'scheduled')",
        id,
        company_id,
        code,
        fields.client_id,
        fields.driver_id,
        fields.pickup_address,
        fields.dropoff_address,
        fields.pickup_at.naive_utc(),
        fields.passengers,
        fields.flight_no,
        fields.vehicle,
        fields.notes,
        fields.price_cents,
        fields.mileage.odometer_start,
        fields.mileage.odometer_end,
        fields.mileage.manual_distance_km,
        now,
        now,
    )
    .execute(connection)
    .await;
    if is_duplicate(insertion)? {
        return Err(ApiError::IdConflict(id));
    }
    Ok(())
}

async fn store_fields(
    connection: &mut MySqlConnection,
    id: Uuid,
    fields: &BookingFields,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE bookings
         SET updated_at = ?, client_id = ?, driver_id = ?, pickup_address = ?, dropoff_address = ?,
             pickup_at = ?, passengers = ?, flight_no = ?, vehicle = ?, notes = ?, price_cents = ?,
             odometer_start = ?, odometer_end = ?, manual_distance_km = ?
         WHERE id = ?",
        Utc::now(),
        fields.client_id,
        fields.driver_id,
        fields.pickup_address,
        fields.dropoff_address,
        fields.pickup_at.naive_utc(),
        fields.passengers,
        fields.flight_no,
        fields.vehicle,
        fields.notes,
        fields.price_cents,
        fields.mileage.odometer_start,
        fields.mileage.odometer_end,
        fields.mileage.manual_distance_km,
        id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
