use axum::{Json, extract::State};
use chrono::{NaiveDate, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use super::totals::{BookingTotals, CashFlow, OpenBalanceTotals};
use crate::{
    auth::Operator,
    bookings::{Booking, BookingSelection, BookingStatus},
    calendar::{Month, get_default_time_zone, get_end_of_day, get_start_of_day},
    database::begin_snapshot,
    error::ApiResult,
    http::{ValidQuery, normalize},
    state::AppState,
};

const MAX_TODAY_BOOKING_COUNT: u32 = 10;

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct DashboardQuery {
    /// Default: today in `time_zone`.
    #[serde(default, deserialize_with = "normalize")]
    date: Option<NaiveDate>,
    /// An IANA name. Default `America/Sao_Paulo`.
    #[serde(default = "get_default_time_zone")]
    #[param(value_type = Option<String>)]
    time_zone: Tz,
}

#[derive(Serialize, ToSchema)]
pub struct Dashboard {
    /// Excludes cancelled bookings.
    today_booking_count: i64,
    /// The first ten of those, by pickup.
    today_bookings: Vec<Booking>,
    received_cents: i64,
    receivable_cents: i64,
    expenses_cents: i64,
    past_open_balance_cents: i64,
    past_open_client_count: i64,
    has_bookings: bool,
}

/// The day's bookings, its month's totals, and what is still owed for past trips.
#[utoipa::path(get, path = "/dashboard", params(DashboardQuery), responses((status = OK, body = Dashboard)))]
pub async fn get_dashboard(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    ValidQuery(DashboardQuery { date, time_zone }): ValidQuery<DashboardQuery>,
) -> ApiResult<Json<Dashboard>> {
    let now = Utc::now();
    let date = date.unwrap_or_else(|| now.with_timezone(&time_zone).date_naive());
    let month = Month::from_date(date);
    let today = BookingSelection {
        pickup_from: Some(get_start_of_day(date, time_zone)),
        pickup_before: Some(get_end_of_day(date, time_zone)),
        excluded_status: Some(BookingStatus::Cancelled),
        ..Default::default()
    };

    let mut snapshot = begin_snapshot(&state.pool).await?;
    let counts = sqlx::query!(
        "SELECT COUNT(*) AS today_booking_count,
                EXISTS (SELECT 1 FROM bookings WHERE company_id = ?) AS `has_bookings!: bool`
         FROM bookings FORCE INDEX (bookings_by_pickup)
         WHERE company_id = ? AND pickup_at >= ? AND pickup_at < ? AND status <> 'cancelled'",
        company_id,
        company_id,
        today.pickup_from,
        today.pickup_before,
    )
    .fetch_one(&mut *snapshot)
    .await?;
    let today_rows = today.fetch_rows(&mut snapshot, company_id, MAX_TODAY_BOOKING_COUNT).await?;
    let total = CashFlow::load(&mut snapshot, company_id, month, month).await?.sum_month(month);
    let bookings = BookingTotals::load(&mut snapshot, company_id, month, time_zone).await?;
    let open_balances = OpenBalanceTotals::load(&mut snapshot, company_id, now).await?;

    Ok(Json(Dashboard {
        today_booking_count: counts.today_booking_count,
        today_bookings: today_rows.into_iter().map(Booking::from).collect(),
        received_cents: total.received_cents,
        receivable_cents: bookings.receivable_cents,
        expenses_cents: total.expenses_cents,
        past_open_balance_cents: open_balances.past_cents,
        past_open_client_count: open_balances.past_client_count,
        has_bookings: counts.has_bookings,
    }))
}
