//! Driver positions during a trip.

use axum::{Json, extract::State};
use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;
use validator::Validate;

use crate::{
    auth::{Member, Operator},
    bookings::{BookingStatus, StatusEvent, list_status_events, lock_booking},
    database::is_duplicate,
    error::{ApiError, ApiResult},
    events::{Audience, RecordType},
    http::{Creation, Path, ValidJson, normalize},
    state::AppState,
};

/// How far the phone's clock may differ from the server's.
const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::minutes(5);

#[derive(Serialize, ToSchema)]
struct Ping {
    id: Uuid,
    booking_id: Uuid,
    lat: f64,
    lng: f64,
    recorded_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema, Validate)]
struct PingInput {
    id: Option<Uuid>,
    #[validate(range(min = -90.0, max = 90.0))]
    lat: f64,
    #[validate(range(min = -180.0, max = 180.0))]
    lng: f64,
    #[serde(deserialize_with = "normalize")]
    recorded_at: DateTime<Utc>,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(create_ping)).routes(routes!(get_latest_ping))
}

/// For the assigned driver. A repeated `id` or `recorded_at` stores nothing and answers 200.
#[utoipa::path(
    post, path = "/bookings/{id}/pings", request_body = PingInput,
    responses((status = CREATED, body = Ping), (status = OK, body = Ping))
)]
async fn create_ping(
    State(state): State<AppState>,
    member: Member,
    Path(id): Path<Uuid>,
    ValidJson(input): ValidJson<PingInput>,
) -> ApiResult<Creation<Ping>> {
    let mut transaction = state.pool.begin().await?;
    let booking = lock_booking(&mut transaction, member.company_id, id).await?;
    let driver_id = member.driver_id.ok_or(ApiError::Forbidden)?;
    if !member.can_see_booking(booking.driver_id) {
        return Err(ApiError::NotFound("booking", id));
    }
    let ping = Ping {
        id: input.id.unwrap_or_else(Uuid::now_v7),
        booking_id: id,
        lat: input.lat,
        lng: input.lng,
        recorded_at: input.recorded_at,
    };
    check_tracking(&mut transaction, member.company_id, &ping).await?;

    let insertion = sqlx::query!(
        "INSERT INTO location_pings (id, booking_id, driver_id, lat, lng, recorded_at) VALUES (?, ?, ?, ?, ?, ?)",
        ping.id, id, driver_id, ping.lat, ping.lng, ping.recorded_at,
    )
    .execute(&mut *transaction)
    .await;
    if is_duplicate(insertion)? {
        return Ok(Creation::Repeated(ping));
    }
    transaction.commit().await?;
    state.events.publish_change(member.company_id, RecordType::Ping, id, Audience::Operator);
    Ok(Creation::Created(ping))
}

/// The latest by `recorded_at`, or 404 if the booking has none.
#[utoipa::path(get, path = "/bookings/{id}/pings/latest", responses((status = OK, body = Ping)))]
async fn get_latest_ping(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Ping>> {
    sqlx::query_as!(
        Ping,
        "SELECT p.id AS `id: _`, p.booking_id AS `booking_id: _`, p.lat, p.lng,
                p.recorded_at AS `recorded_at: _`
         FROM location_pings p JOIN bookings b ON b.id = p.booking_id
         WHERE b.company_id = ? AND b.id = ? ORDER BY p.recorded_at DESC LIMIT 1",
        company_id,
        id,
    )
    .fetch_optional(&state.pool)
    .await?
    .map(Json)
    .ok_or(ApiError::NotFound("ping of booking", id))
}

async fn check_tracking(
    connection: &mut MySqlConnection,
    company_id: Uuid,
    ping: &Ping,
) -> ApiResult<()> {
    let is_tracking_enabled = sqlx::query_scalar!(
        "SELECT tracking_enabled AS `tracking_enabled: bool` FROM companies WHERE id = ?",
        company_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    if !is_tracking_enabled {
        return Err(ApiError::PingRejected("tracking_enabled is false".into()));
    }
    let events = list_status_events(connection, ping.booking_id).await?;
    if !was_in_progress(&events, ping.recorded_at) {
        let reason = format!("the booking was not in progress at recorded_at {}", ping.recorded_at);
        return Err(ApiError::PingRejected(reason));
    }
    Ok(())
}

/// Looks at the history, not the current status, so that a queue can be sent after the trip.
fn was_in_progress(events: &[StatusEvent], instant: DateTime<Utc>) -> bool {
    let end_times = events.iter().skip(1).map(|event| event.created_at).chain([Utc::now()]);
    events.iter().zip(end_times).any(|(event, end_time)| {
        event.status == BookingStatus::InProgress
            && (event.created_at - MAX_CLOCK_SKEW..=end_time + MAX_CLOCK_SKEW).contains(&instant)
    })
}
