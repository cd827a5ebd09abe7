//! Booking responses. A driver's have no money field, and of the client only name and phone.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{BookingStatus, StatusEvent, selection::BookingRow};
use crate::{auth::Role, documents::Document, http::define_page, payments::Payment};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum PaymentStatus {
    Unpaid,
    PartlyPaid,
    Paid,
}

impl PaymentStatus {
    fn new(price_cents: i64, paid_cents: i64) -> Self {
        if paid_cents == price_cents {
            Self::Paid
        } else if paid_cents == 0 {
            Self::Unpaid
        } else {
            Self::PartlyPaid
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct DriverBooking {
    id: Uuid,
    code: String,
    client_name: String,
    client_phone: String,
    pickup_address: String,
    dropoff_address: String,
    pickup_at: DateTime<Utc>,
    passengers: i32,
    #[schema(required)]
    flight_no: Option<String>,
    #[schema(required)]
    vehicle: Option<String>,
    #[schema(required)]
    notes: Option<String>,
    #[schema(required)]
    odometer_start: Option<i32>,
    #[schema(required)]
    odometer_end: Option<i32>,
    #[schema(required)]
    distance_km: Option<f64>,
    status: BookingStatus,
    /// The statuses to which the caller may move the booking.
    #[schema(value_type = Vec<BookingStatus>)]
    allowed_statuses: &'static [BookingStatus],
}

impl DriverBooking {
    pub(super) fn new(row: BookingRow, role: Role) -> Self {
        Self {
            id: row.id,
            code: row.code,
            client_name: row.client_name,
            client_phone: row.client_phone,
            pickup_address: row.fields.pickup_address,
            dropoff_address: row.fields.dropoff_address,
            pickup_at: row.fields.pickup_at,
            passengers: row.fields.passengers,
            flight_no: row.fields.flight_no,
            vehicle: row.fields.vehicle,
            notes: row.fields.notes,
            odometer_start: row.fields.mileage.odometer_start,
            odometer_end: row.fields.mileage.odometer_end,
            distance_km: row.fields.mileage.get_distance_km(),
            status: row.status,
            allowed_statuses: row.status.get_allowed_statuses(role),
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct Booking {
    #[serde(flatten)]
    trip: DriverBooking,
    client_id: Uuid,
    #[schema(required)]
    driver_id: Option<Uuid>,
    #[schema(required)]
    driver_name: Option<String>,
    #[schema(required)]
    driver_phone: Option<String>,
    #[schema(required)]
    driver_vehicle: Option<String>,
    #[schema(required)]
    driver_plate: Option<String>,
    price_cents: i64,
    paid_cents: i64,
    /// 0 for a cancelled booking.
    balance_due_cents: i64,
    payment_status: PaymentStatus,
    created_at: DateTime<Utc>,
    updated_at: DateTime<Utc>,
}

impl From<BookingRow> for Booking {
    fn from(mut row: BookingRow) -> Self {
        Self {
            client_id: row.fields.client_id,
            driver_id: row.fields.driver_id,
            driver_name: row.driver_name.take(),
            driver_phone: row.driver_phone.take(),
            driver_vehicle: row.driver_vehicle.take(),
            driver_plate: row.driver_plate.take(),
            price_cents: row.fields.price_cents,
            paid_cents: row.paid_cents,
            balance_due_cents: row.balance_due_cents,
            payment_status: PaymentStatus::new(row.fields.price_cents, row.paid_cents),
            created_at: row.created_at,
            updated_at: row.updated_at,
            trip: DriverBooking::new(row, Role::Operator),
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct BookingDetail {
    #[serde(flatten)]
    pub booking: Booking,
    /// Oldest first.
    pub status_events: Vec<StatusEvent>,
    /// Newest first, voided ones included.
    pub payments: Vec<Payment>,
    pub documents: Vec<Document>,
}

define_page!(BookingPage, Booking);
define_page!(DriverBookingPage, DriverBooking);

#[derive(Serialize, ToSchema)]
#[serde(untagged)]
pub enum BookingForRole {
    Operator(Box<BookingDetail>),
    Driver(Box<DriverBooking>),
}

#[derive(Serialize, ToSchema)]
#[serde(untagged)]
pub enum BookingPageForRole {
    Operator(BookingPage),
    Driver(DriverBookingPage),
}
