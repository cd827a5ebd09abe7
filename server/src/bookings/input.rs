use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::mileage::{MAX_DISTANCE_KM, MAX_ODOMETER, Mileage, validate_distance_precision};
use crate::{
    error::ApiResult,
    http::{deserialize_present, normalize, normalize_present},
    validation::{MAX_ADDRESS_LENGTH, MAX_AMOUNT_CENTS, MAX_NOTES_LENGTH, MAX_VEHICLE_LENGTH},
};

const MAX_PASSENGERS: i32 = 50;
const MAX_FLIGHT_NO_LENGTH: u64 = 20;

/// The stored fields of a booking that the operator edits.
#[derive(Clone, PartialEq, sqlx::FromRow)]
pub struct BookingFields {
    pub client_id: Uuid,
    pub driver_id: Option<Uuid>,
    pub pickup_address: String,
    pub dropoff_address: String,
    pub pickup_at: DateTime<Utc>,
    pub passengers: i32,
    pub flight_no: Option<String>,
    pub vehicle: Option<String>,
    pub notes: Option<String>,
    pub price_cents: i64,
    #[sqlx(flatten)]
    pub mileage: Mileage,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct BookingInput {
    pub id: Option<Uuid>,
    client_id: Uuid,
    driver_id: Option<Uuid>,
    #[serde(deserialize_with = "normalize")]
    #[validate(length(min = 1, max = MAX_ADDRESS_LENGTH))]
    pickup_address: String,
    #[serde(deserialize_with = "normalize")]
    #[validate(length(min = 1, max = MAX_ADDRESS_LENGTH))]
    dropoff_address: String,
    #[serde(deserialize_with = "normalize")]
    pickup_at: DateTime<Utc>,
    #[validate(range(min = 1, max = MAX_PASSENGERS))]
    passengers: i32,
    #[serde(default, deserialize_with = "normalize")]
    #[validate(length(max = MAX_FLIGHT_NO_LENGTH))]
    flight_no: Option<String>,
    #[serde(default, deserialize_with = "normalize")]
    #[validate(length(max = MAX_VEHICLE_LENGTH))]
    vehicle: Option<String>,
    #[serde(default, deserialize_with = "normalize")]
    #[validate(length(max = MAX_NOTES_LENGTH))]
    notes: Option<String>,
    #[validate(range(min = 0, max = MAX_AMOUNT_CENTS))]
    price_cents: i64,
    #[validate(range(min = 0, max = MAX_ODOMETER))]
    odometer_start: Option<i32>,
    #[validate(range(min = 0, max = MAX_ODOMETER))]
    odometer_end: Option<i32>,
    #[validate(range(min = 0.0, max = MAX_DISTANCE_KM), custom(function = validate_distance_precision))]
    distance_km: Option<f64>,
}

impl BookingInput {
    pub fn into_fields(self) -> ApiResult<BookingFields> {
        Ok(BookingFields {
            client_id: self.client_id,
            driver_id: self.driver_id,
            pickup_address: self.pickup_address,
            dropoff_address: self.dropoff_address,
            pickup_at: self.pickup_at,
            passengers: self.passengers,
            flight_no: self.flight_no,
            vehicle: self.vehicle,
            notes: self.notes,
            price_cents: self.price_cents,
            mileage: Mileage::new(self.odometer_start, self.odometer_end, self.distance_km)?,
        })
    }
}

/// An absent field keeps its value, and null clears an optional one.
#[derive(Deserialize, ToSchema, Validate)]
pub struct BookingPatch {
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    client_id: Option<Uuid>,
    #[serde(default, deserialize_with = "deserialize_present")]
    driver_id: Option<Option<Uuid>>,
    #[serde(default, deserialize_with = "normalize_present")]
    #[schema(nullable = false)]
    #[validate(length(min = 1, max = MAX_ADDRESS_LENGTH))]
    pickup_address: Option<String>,
    #[serde(default, deserialize_with = "normalize_present")]
    #[schema(nullable = false)]
    #[validate(length(min = 1, max = MAX_ADDRESS_LENGTH))]
    dropoff_address: Option<String>,
    #[serde(default, deserialize_with = "normalize_present")]
    #[schema(nullable = false)]
    pickup_at: Option<DateTime<Utc>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    #[validate(range(min = 1, max = MAX_PASSENGERS))]
    passengers: Option<i32>,
    #[serde(default, deserialize_with = "normalize_present")]
    #[validate(length(max = MAX_FLIGHT_NO_LENGTH))]
    flight_no: Option<Option<String>>,
    #[serde(default, deserialize_with = "normalize_present")]
    #[validate(length(max = MAX_VEHICLE_LENGTH))]
    vehicle: Option<Option<String>>,
    #[serde(default, deserialize_with = "normalize_present")]
    #[validate(length(max = MAX_NOTES_LENGTH))]
    notes: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    #[validate(range(min = 0, max = MAX_AMOUNT_CENTS))]
    price_cents: Option<i64>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[validate(range(min = 0, max = MAX_ODOMETER))]
    odometer_start: Option<Option<i32>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[validate(range(min = 0, max = MAX_ODOMETER))]
    odometer_end: Option<Option<i32>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[validate(range(min = 0.0, max = MAX_DISTANCE_KM), custom(function = validate_distance_precision))]
    distance_km: Option<Option<f64>>,
}

impl BookingPatch {
    pub fn apply_to(self, stored: BookingFields) -> ApiResult<BookingFields> {
        let odometer_start = self.odometer_start.unwrap_or(stored.mileage.odometer_start);
        let odometer_end = self.odometer_end.unwrap_or(stored.mileage.odometer_end);
        let mileage = match self.distance_km {
            Some(distance_km) => Mileage::new(odometer_start, odometer_end, distance_km)?,
            None => stored.mileage.with_readings(odometer_start, odometer_end)?,
        };
        Ok(BookingFields {
            client_id: self.client_id.unwrap_or(stored.client_id),
            driver_id: self.driver_id.unwrap_or(stored.driver_id),
            pickup_address: self.pickup_address.unwrap_or(stored.pickup_address),
            dropoff_address: self.dropoff_address.unwrap_or(stored.dropoff_address),
            pickup_at: self.pickup_at.unwrap_or(stored.pickup_at),
            passengers: self.passengers.unwrap_or(stored.passengers),
            flight_no: self.flight_no.unwrap_or(stored.flight_no),
            vehicle: self.vehicle.unwrap_or(stored.vehicle),
            notes: self.notes.unwrap_or(stored.notes),
            price_cents: self.price_cents.unwrap_or(stored.price_cents),
            mileage,
        })
    }
}
