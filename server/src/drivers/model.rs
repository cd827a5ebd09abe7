use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::{
    http::{define_page, normalize},
    validation::{MAX_NAME_LENGTH, MAX_PHONE_LENGTH, MAX_VEHICLE_LENGTH, validate_phone},
};

#[derive(Serialize, ToSchema)]
pub struct Driver {
    pub id: Uuid,
    pub name: String,
    pub phone: String,
    pub licence_no: String,
    pub licence_expiry: NaiveDate,
    pub vehicle: String,
    pub plate: String,
    pub active: bool,
    pub has_login: bool,
    pub has_bookings: bool,
    /// Null once used or expired.
    #[schema(required)]
    pub invite_code: Option<String>,
    #[schema(required)]
    pub invite_expires_at: Option<DateTime<Utc>>,
}

define_page!(DriverPage, Driver);

#[derive(Deserialize, ToSchema, Validate)]
pub struct DriverInput {
    /// Ignored by PUT.
    pub id: Option<Uuid>,
    #[serde(deserialize_with = "normalize")]
    #[validate(length(min = 1, max = MAX_NAME_LENGTH))]
    pub name: String,
    #[serde(deserialize_with = "normalize")]
    #[validate(length(min = 1, max = MAX_PHONE_LENGTH), custom(function = validate_phone))]
    pub phone: String,
    #[serde(deserialize_with = "normalize")]
    #[validate(length(min = 1, max = 30))]
    pub licence_no: String,
    #[serde(deserialize_with = "normalize")]
    pub licence_expiry: NaiveDate,
    #[serde(deserialize_with = "normalize")]
    #[validate(length(min = 1, max = MAX_VEHICLE_LENGTH))]
    pub vehicle: String,
    #[serde(deserialize_with = "normalize")]
    #[validate(length(min = 1, max = 15))]
    pub plate: String,
    /// If absent, a new driver is active and an existing one keeps the stored value.
    pub active: Option<bool>,
}

impl DriverInput {
    pub fn has_same_fields(&self, driver: &Driver) -> bool {
        self.name == driver.name
            && self.phone == driver.phone
            && self.licence_no == driver.licence_no
            && self.licence_expiry == driver.licence_expiry
            && self.vehicle == driver.vehicle
            && self.plate == driver.plate
    }
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct DriverFilter {
    pub active: Option<bool>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DriverDeletionOutcome {
    Deleted,
    Deactivated,
}

#[derive(Serialize, ToSchema)]
pub struct DriverDeletion {
    pub outcome: DriverDeletionOutcome,
}
