use axum::{Json, extract::State};
use chrono::NaiveDate;
use chrono_tz::Tz;
use serde::Deserialize;
use sqlx::MySqlConnection;
use utoipa::IntoParams;
use uuid::Uuid;
use validator::Validate;

use super::{
    Booking, BookingSelection, BookingStatus, SortOrder, list_status_events,
    model::{
        BookingDetail, BookingForRole, BookingPage, BookingPageForRole, DriverBooking,
        DriverBookingPage,
    },
    search::BookingSearch,
    selection::{PickupKey, load_booking_row},
};
use crate::{
    auth::{Member, Role},
    calendar::{get_default_time_zone, get_end_of_day, get_start_of_day},
    database::begin_snapshot,
    documents::list_documents,
    error::{ApiError, ApiResult},
    http::{PageQuery, Path, ValidQuery, normalize},
    payments::list_booking_payments,
    search::SearchQuery,
    state::AppState,
};

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct BookingFilter {
    /// Inclusive.
    #[serde(default, deserialize_with = "normalize")]
    start_date: Option<NaiveDate>,
    /// Inclusive.
    #[serde(default, deserialize_with = "normalize")]
    end_date: Option<NaiveDate>,
    /// An IANA name. Default `America/Sao_Paulo`.
    #[serde(default = "get_default_time_zone")]
    #[param(value_type = Option<String>)]
    time_zone: Tz,
    status: Option<BookingStatus>,
    client_id: Option<Uuid>,
    /// For operators only.
    has_balance_due: Option<bool>,
    /// By `pickup_at`. Default `asc`.
    order: Option<SortOrder>,
}

/// A driver gets the bookings assigned to them. `search` matches the client's name or the code.
#[utoipa::path(
    get, path = "/bookings", params(BookingFilter, SearchQuery, PageQuery),
    responses((status = OK, body = BookingPageForRole))
)]
pub async fn list_bookings(
    State(state): State<AppState>,
    member: Member,
    ValidQuery(filter): ValidQuery<BookingFilter>,
    ValidQuery(search): ValidQuery<SearchQuery>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<BookingPageForRole>> {
    if member.role == Role::Driver && filter.has_balance_due.is_some() {
        return Err(ApiError::Forbidden);
    }
    if let (Some(start_date), Some(end_date)) = (filter.start_date, filter.end_date)
        && end_date < start_date
    {
        return Err(ApiError::PeriodOrder { start_date, end_date });
    }
    let mut selection = BookingSelection {
        client_id: filter.client_id,
        driver_id: member.driver_id,
        status: filter.status,
        has_balance_due: filter.has_balance_due,
        pickup_from: filter.start_date.map(|date| get_start_of_day(date, filter.time_zone)),
        pickup_before: filter.end_date.map(|date| get_end_of_day(date, filter.time_zone)),
        search: BookingSearch::new(&search),
        order: filter.order.unwrap_or_default(),
        after: page.decode_cursor()?,
        ..Default::default()
    };
    let mut connection = state.pool.acquire().await?;
    if let Some(search) = &selection.search
        && selection.spans_history()
    {
        selection.ids = search.find_candidate_ids(&mut connection, member.company_id).await?;
        if selection.ids.is_none() && selection.client_id.is_none() {
            selection.client_id =
                search.find_sole_client_id(&mut connection, member.company_id).await?;
        }
    }
    let mut rows =
        selection.fetch_rows(&mut connection, member.company_id, page.get_fetch_count()).await?;
    let next_cursor = page
        .finish_page(&mut rows, |row| PickupKey { pickup_at: row.fields.pickup_at, id: row.id });

    let rows = rows.into_iter();
    Ok(Json(match member.role {
        Role::Operator => BookingPageForRole::Operator(BookingPage {
            items: rows.map(Booking::from).collect(),
            next_cursor,
        }),
        Role::Driver => BookingPageForRole::Driver(DriverBookingPage {
            items: rows.map(|row| DriverBooking::new(row, Role::Driver)).collect(),
            next_cursor,
        }),
    }))
}

#[utoipa::path(get, path = "/bookings/{id}", responses((status = OK, body = BookingForRole)))]
pub async fn get_booking(
    State(state): State<AppState>,
    member: Member,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<BookingForRole>> {
    let mut snapshot = begin_snapshot(&state.pool).await?;
    load_booking_for_member(&mut snapshot, &member, id).await.map(Json)
}

pub async fn load_booking_for_member(
    connection: &mut MySqlConnection,
    member: &Member,
    id: Uuid,
) -> ApiResult<BookingForRole> {
    if member.role == Role::Operator {
        let detail = load_booking_detail(connection, member.company_id, id).await?;
        return Ok(BookingForRole::Operator(Box::new(detail)));
    }
    let row = load_booking_row(connection, member.company_id, id).await?;
    if !member.can_see_booking(row.fields.driver_id) {
        return Err(ApiError::NotFound("booking", id));
    }
    Ok(BookingForRole::Driver(Box::new(DriverBooking::new(row, Role::Driver))))
}

/// Call in a snapshot or under the booking's lock, so that `paid_cents` agrees with `payments`.
pub async fn load_booking_detail(
    connection: &mut MySqlConnection,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<BookingDetail> {
    Ok(BookingDetail {
        booking: load_booking_row(connection, company_id, id).await?.into(),
        status_events: list_status_events(connection, id).await?,
        payments: list_booking_payments(connection, company_id, id).await?,
        documents: list_documents(connection, id).await?,
    })
}
