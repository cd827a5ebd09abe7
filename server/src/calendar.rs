//! Calendar months, and the instants at which calendar days start in a time zone.
//!
//! The instants are UTC, as `NaiveDateTime`, ready to bind.

use std::ops::{Range, RangeInclusive};

use chrono::{Datelike, Days, Months, NaiveDate, NaiveDateTime, NaiveTime, TimeDelta};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};

/// Input is limited to these years, so date arithmetic cannot overflow.
pub const SUPPORTED_YEARS: RangeInclusive<i32> = 1900..=2199;
pub const LAST_DATE: NaiveDate = NaiveDate::from_ymd_opt(*SUPPORTED_YEARS.end(), 12, 31).unwrap();

pub fn get_default_time_zone() -> Tz {
    Tz::America__Sao_Paulo
}

/// Where a daylight saving change skips midnight, the day starts when the gap ends. Where it
/// repeats midnight, the day starts at the first one.
pub fn get_start_of_day(date: NaiveDate, time_zone: Tz) -> NaiveDateTime {
    let mut local_time = date.and_time(NaiveTime::MIN);
    loop {
        match local_time.and_local_timezone(time_zone).earliest() {
            Some(instant) => return instant.naive_utc(),
            None => local_time += TimeDelta::minutes(15),
        }
    }
}

/// The exclusive end of `date`.
pub fn get_end_of_day(date: NaiveDate, time_zone: Tz) -> NaiveDateTime {
    get_start_of_day(date + Days::new(1), time_zone)
}

/// A calendar month, written `2027-01`.
#[derive(Clone, Copy, Deserialize, PartialEq, Serialize)]
#[serde(try_from = "String", into = "String")]
pub struct Month {
    first_day: NaiveDate,
}

impl Month {
    pub fn from_date(date: NaiveDate) -> Self {
        Self { first_day: date - Days::new(date.day0().into()) }
    }

    pub fn subtract_months(self, month_count: u32) -> Self {
        Self { first_day: self.first_day - Months::new(month_count) }
    }

    pub fn get_dates(self) -> Range<NaiveDate> {
        self.first_day..self.first_day + Months::new(1)
    }

    pub fn get_instants(self, time_zone: Tz) -> Range<NaiveDateTime> {
        let dates = self.get_dates();
        get_start_of_day(dates.start, time_zone)..get_start_of_day(dates.end, time_zone)
    }
}

impl TryFrom<String> for Month {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        NaiveDate::parse_from_str(&format!("{text}-01"), "%Y-%m-%d")
            .ok()
            .filter(|first_day| SUPPORTED_YEARS.contains(&first_day.year()))
            .map(|first_day| Self { first_day })
            .ok_or("expected a month as YYYY-MM")
    }
}

impl From<Month> for String {
    fn from(month: Month) -> Self {
        month.first_day.format("%Y-%m").to_string()
    }
}
