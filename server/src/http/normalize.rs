//! Functions for `#[serde(deserialize_with)]` that bring input to the form in which it is stored.

use chrono::{DateTime, Datelike, NaiveDate, Utc};
use serde::{Deserialize, Deserializer, de::Error};
use unicode_normalization::UnicodeNormalization;

use crate::calendar::SUPPORTED_YEARS;

pub trait Normalize: Sized {
    /// Returns `None` for a value that cannot be stored.
    fn into_normalized(self) -> Option<Self>;

    fn is_blank(&self) -> bool {
        false
    }
}

impl Normalize for String {
    /// Composes accents, because `LIKE` compares one code point at a time.
    fn into_normalized(self) -> Option<Self> {
        Some(self.trim().nfc().collect())
    }

    fn is_blank(&self) -> bool {
        self.trim().is_empty()
    }
}

impl Normalize for NaiveDate {
    fn into_normalized(self) -> Option<Self> {
        SUPPORTED_YEARS.contains(&self.year()).then_some(self)
    }
}

impl Normalize for DateTime<Utc> {
    /// `DATETIME(6)` holds neither nanoseconds nor leap seconds.
    fn into_normalized(self) -> Option<Self> {
        self.date_naive().into_normalized()?;
        Self::from_timestamp_micros(self.timestamp_micros())
    }
}

impl<T: Normalize> Normalize for Option<T> {
    fn into_normalized(self) -> Option<Self> {
        match self {
            Some(value) if !value.is_blank() => value.into_normalized().map(Some),
            _ => Some(None),
        }
    }
}

pub fn normalize<'de, D, T>(deserializer: D) -> Result<T, D::Error>
where
    D: Deserializer<'de>,
    T: Deserialize<'de> + Normalize,
{
    T::deserialize(deserializer)?
        .into_normalized()
        .ok_or_else(|| D::Error::custom("value is outside the supported range"))
}

/// For a PATCH field: absent is `None`, and `null` is valid only if `T` is itself an `Option`.
pub fn deserialize_present<'de, D, T>(deserializer: D) -> Result<Option<T>, D::Error>
where
    D: Deserializer<'de>,
    T: Deserialize<'de>,
{
    T::deserialize(deserializer).map(Some)
}

/// Combines [`normalize`] and [`deserialize_present`].
pub fn normalize_present<'de, D, T>(deserializer: D) -> Result<Option<T>, D::Error>
where
    D: Deserializer<'de>,
    T: Deserialize<'de> + Normalize,
{
    normalize(deserializer).map(Some)
}
