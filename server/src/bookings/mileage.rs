use validator::ValidationError;

use crate::error::{ApiError, ApiResult};

pub const MAX_ODOMETER: i32 = 9_999_999;
pub const MAX_DISTANCE_KM: f64 = 99_999.9;

/// A booking's odometer readings or, if it has none, the distance that the operator entered.
#[derive(Clone, Copy, PartialEq, sqlx::FromRow)]
pub struct Mileage {
    pub odometer_start: Option<i32>,
    pub odometer_end: Option<i32>,
    pub manual_distance_km: Option<f64>,
}

impl Mileage {
    /// Beside a reading, `distance_km` is accepted only if it repeats the computed distance.
    pub fn new(
        odometer_start: Option<i32>,
        odometer_end: Option<i32>,
        distance_km: Option<f64>,
    ) -> ApiResult<Self> {
        if let (Some(odometer_start), Some(odometer_end)) = (odometer_start, odometer_end)
            && odometer_end < odometer_start
        {
            return Err(ApiError::OdometerOrder { odometer_start, odometer_end });
        }
        let has_reading = odometer_start.is_some() || odometer_end.is_some();
        let mileage = Self {
            odometer_start,
            odometer_end,
            manual_distance_km: distance_km.filter(|_| !has_reading),
        };
        match distance_km {
            Some(distance_km) if mileage.get_distance_km() != Some(distance_km) => {
                Err(ApiError::DistanceConflict(distance_km))
            }
            _ => Ok(mileage),
        }
    }

    /// Replaces the readings. An entered distance stays only while there is no reading.
    pub fn with_readings(
        self,
        odometer_start: Option<i32>,
        odometer_end: Option<i32>,
    ) -> ApiResult<Self> {
        match (odometer_start, odometer_end) {
            (None, None) => Self::new(None, None, self.manual_distance_km),
            _ => Self::new(odometer_start, odometer_end, None),
        }
    }

    pub fn get_distance_km(self) -> Option<f64> {
        match (self.odometer_start, self.odometer_end) {
            (Some(start), Some(end)) => Some(f64::from(end - start)),
            _ => self.manual_distance_km,
        }
    }
}

pub fn validate_distance_precision(distance_km: f64) -> Result<(), ValidationError> {
    if (distance_km * 10.0).round() / 10.0 == distance_km {
        Ok(())
    } else {
        let message = format!("is {distance_km}, which has more than one decimal place");
        Err(ValidationError::new("invalid_value").with_message(message.into()))
    }
}
