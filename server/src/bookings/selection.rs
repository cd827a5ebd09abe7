//! Reads bookings. The statement is built at run time, so that it holds only the conditions in
//! use and names the index that serves them in list order.

use chrono::{DateTime, NaiveDateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{Encode, MySql, MySqlConnection, QueryBuilder, Type};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{BookingStatus, input::BookingFields, search::BookingSearch};
use crate::{
    error::{ApiError, ApiResult},
    http::normalize,
};

const COLUMNS: &str = "
    b.id, b.code, b.client_id, b.driver_id, b.pickup_address, b.dropoff_address, b.pickup_at,
    b.passengers, b.flight_no, b.vehicle, b.notes, b.price_cents, b.paid_cents, b.balance_due_cents,
    b.odometer_start, b.odometer_end, b.manual_distance_km, b.status, b.created_at, b.updated_at,
    c.name AS client_name, c.phone AS client_phone, d.name AS driver_name, d.phone AS driver_phone,
    d.vehicle AS driver_vehicle, d.plate AS driver_plate";

#[derive(sqlx::FromRow)]
pub struct BookingRow {
    pub id: Uuid,
    pub code: String,
    #[sqlx(flatten)]
    pub fields: BookingFields,
    pub paid_cents: i64,
    pub balance_due_cents: i64,
    pub status: BookingStatus,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
    pub client_name: String,
    pub client_phone: String,
    pub driver_name: Option<String>,
    pub driver_phone: Option<String>,
    pub driver_vehicle: Option<String>,
    pub driver_plate: Option<String>,
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SortOrder {
    #[default]
    Asc,
    Desc,
}

/// The sort key of a booking list.
#[derive(Deserialize, Serialize)]
pub struct PickupKey {
    #[serde(deserialize_with = "normalize")]
    pub pickup_at: DateTime<Utc>,
    pub id: Uuid,
}

/// Conditions on a company's bookings. `None` matches every booking.
#[derive(Default)]
pub struct BookingSelection {
    pub ids: Option<Vec<Uuid>>,
    pub client_id: Option<Uuid>,
    pub driver_id: Option<Uuid>,
    pub status: Option<BookingStatus>,
    pub excluded_status: Option<BookingStatus>,
    pub has_balance_due: Option<bool>,
    /// UTC, like `pickup_before`.
    pub pickup_from: Option<NaiveDateTime>,
    pub pickup_before: Option<NaiveDateTime>,
    pub search: Option<BookingSearch>,
    pub order: SortOrder,
    pub after: Option<PickupKey>,
}

impl BookingSelection {
    pub async fn fetch_rows(
        &self,
        connection: &mut MySqlConnection,
        company_id: Uuid,
        row_count: u32,
    ) -> sqlx::Result<Vec<BookingRow>> {
        // STRAIGHT_JOIN reads bookings first, so the scan stops when the page is full.
        let mut query = QueryBuilder::new(format!(
            "SELECT STRAIGHT_JOIN {COLUMNS}
             FROM bookings b FORCE INDEX ({})
             JOIN clients c ON c.id = b.client_id
             LEFT JOIN drivers d ON d.id = b.driver_id
             WHERE b.company_id = ",
            self.choose_index()
        ));
        query.push_bind(company_id);
        self.push_conditions(&mut query);
        self.push_order(&mut query);
        query.push(" LIMIT ").push_bind(row_count);
        // Each length of `ids` is a different statement, and would fill the statement cache.
        let is_reusable = self.ids.as_ref().is_none_or(|ids| ids.len() <= 1);
        query.build_query_as().persistent(is_reusable).fetch_all(connection).await
    }

    /// Whether a scan would cover bookings of every age, not only open ones or one period's.
    pub fn spans_history(&self) -> bool {
        self.has_balance_due != Some(true)
            && (self.pickup_from.is_none() || self.pickup_before.is_none())
    }

    /// Prefers the conditions whose matches do not accumulate with history. A company has fewer
    /// cancelled bookings than a typical driver has trips.
    fn choose_index(&self) -> &'static str {
        let is_open_only = self.has_balance_due == Some(true);
        let is_pending_only = matches!(
            self.status,
            Some(BookingStatus::Scheduled | BookingStatus::Confirmed | BookingStatus::InProgress)
        );
        if self.ids.is_some() {
            "PRIMARY"
        } else if is_open_only && self.client_id.is_some() {
            "bookings_by_client_balance"
        } else if is_open_only {
            "bookings_by_balance"
        } else if is_pending_only {
            "bookings_by_status"
        } else if self.client_id.is_some() {
            "bookings_by_client"
        } else if self.driver_id.is_some() && self.status != Some(BookingStatus::Cancelled) {
            "bookings_by_driver"
        } else if self.status.is_some() {
            "bookings_by_status"
        } else {
            "bookings_by_pickup"
        }
    }

    fn push_conditions(&self, query: &mut QueryBuilder<MySql>) {
        if let Some(ids) = &self.ids {
            // NULL matches nothing, and keeps an empty list valid.
            query.push(" AND b.id IN (NULL");
            for id in ids {
                query.push(", ").push_bind(id);
            }
            query.push(")");
        }
        push_condition(query, "b.client_id =", self.client_id);
        push_condition(query, "b.driver_id =", self.driver_id);
        push_condition(query, "b.status =", self.status);
        push_condition(query, "b.status <>", self.excluded_status);
        push_condition(query, "b.has_balance_due =", self.has_balance_due);
        push_condition(query, "b.pickup_at >=", self.pickup_from);
        push_condition(query, "b.pickup_at <", self.pickup_before);
        if let Some(search) = &self.search {
            query.push(" AND (c.name LIKE ").push_bind(&search.name_pattern);
            query.push(" ESCAPE '!' OR b.code = ").push_bind(&search.code);
            query.push(" OR b.code LIKE ").push_bind(&search.code_pattern);
            query.push(")");
        }
    }

    fn push_order(&self, query: &mut QueryBuilder<MySql>) {
        let (operator, direction) = match self.order {
            SortOrder::Asc => (">", "ASC"),
            SortOrder::Desc => ("<", "DESC"),
        };
        if let Some(key) = &self.after {
            query
                .push(format_args!(" AND b.pickup_at {operator}= "))
                .push_bind(key.pickup_at.naive_utc());
            query
                .push(format_args!(" AND (b.pickup_at {operator} "))
                .push_bind(key.pickup_at.naive_utc());
            query.push(format_args!(" OR b.id {operator} ")).push_bind(key.id);
            query.push(")");
        }
        query.push(format_args!(" ORDER BY b.pickup_at {direction}, b.id {direction}"));
    }
}

fn push_condition<'a, T: Encode<'a, MySql> + Type<MySql>>(
    query: &mut QueryBuilder<MySql>,
    comparison: &'static str,
    value: Option<T>,
) {
    if let Some(value) = value {
        query.push(format_args!(" AND {comparison} ")).push_bind(value);
    }
}

pub async fn find_booking_row(
    connection: &mut MySqlConnection,
    company_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<BookingRow>> {
    let selection = BookingSelection { ids: Some(vec![id]), ..Default::default() };
    Ok(selection.fetch_rows(connection, company_id, 1).await?.pop())
}

pub async fn load_booking_row(
    connection: &mut MySqlConnection,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<BookingRow> {
    find_booking_row(connection, company_id, id).await?.ok_or(ApiError::NotFound("booking", id))
}
