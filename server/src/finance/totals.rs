//! Totals that several responses share. Each is read from a covering index.

use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use serde::Serialize;
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::calendar::Month;

#[derive(Clone, Copy, Serialize, ToSchema)]
pub struct MonthlyTotal {
    #[schema(value_type = String, example = "2027-01")]
    pub month: Month,
    pub received_cents: i64,
    pub expenses_cents: i64,
}

/// Money received and spent, per calendar date.
pub struct CashFlow {
    days: Vec<DailyTotal>,
}

struct DailyTotal {
    date: NaiveDate,
    received_cents: i64,
    expenses_cents: i64,
}

impl CashFlow {
    /// Groups by date, which is the order of both indexes and so needs no temporary table.
    pub async fn load(
        connection: &mut MySqlConnection,
        company_id: Uuid,
        first_month: Month,
        last_month: Month,
    ) -> sqlx::Result<Self> {
        let (start_date, end_date) = (first_month.get_dates().start, last_month.get_dates().end);
        let days = sqlx::query_as!(
            DailyTotal,
            "SELECT paid_at AS `date!`, CAST(SUM(amount_cents) AS SIGNED) AS `received_cents!`,
                    0 AS `expenses_cents!`
             FROM payments FORCE INDEX (payments_by_date)
             WHERE company_id = ? AND paid_at >= ? AND paid_at < ? AND voided_at IS NULL
             GROUP BY paid_at
             UNION ALL
             SELECT spent_at, 0, CAST(SUM(amount_cents) AS SIGNED)
             FROM expenses FORCE INDEX (expenses_by_date)
             WHERE company_id = ? AND spent_at >= ? AND spent_at < ?
             GROUP BY spent_at",
            company_id,
            start_date,
            end_date,
            company_id,
            start_date,
            end_date,
        )
        .fetch_all(connection)
        .await?;
        Ok(Self { days })
    }

    pub fn sum_month(&self, month: Month) -> MonthlyTotal {
        let dates = month.get_dates();
        let days = self.days.iter().filter(|day| dates.contains(&day.date));
        MonthlyTotal {
            month,
            received_cents: days.clone().map(|day| day.received_cents).sum(),
            expenses_cents: days.map(|day| day.expenses_cents).sum(),
        }
    }
}

/// Totals of the bookings whose pickup is in a month.
pub struct BookingTotals {
    pub receivable_cents: i64,
    pub completed_count: i64,
    completed_price_cents: i64,
}

impl BookingTotals {
    pub async fn load(
        connection: &mut MySqlConnection,
        company_id: Uuid,
        month: Month,
        time_zone: Tz,
    ) -> sqlx::Result<Self> {
        let period = month.get_instants(time_zone);
        sqlx::query_as!(
            Self,
            "SELECT CAST(COALESCE(SUM(balance_due_cents), 0) AS SIGNED) AS `receivable_cents!`,
                    COUNT(IF(status = 'completed', 1, NULL)) AS completed_count,
                    CAST(COALESCE(SUM(IF(status = 'completed', price_cents, 0)), 0) AS SIGNED)
                        AS `completed_price_cents!`
             FROM bookings FORCE INDEX (bookings_by_pickup)
             WHERE company_id = ? AND pickup_at >= ? AND pickup_at < ?",
            company_id,
            period.start,
            period.end,
        )
        .fetch_one(connection)
        .await
    }

    /// Rounds half up. `None` without completed bookings.
    pub fn get_average_ticket_cents(&self) -> Option<i64> {
        (2 * self.completed_price_cents + self.completed_count)
            .checked_div(2 * self.completed_count)
    }
}

/// Open balances of all months. A trip is past once it is completed or its pickup time has passed.
pub struct OpenBalanceTotals {
    pub total_cents: i64,
    pub past_cents: i64,
    pub past_client_count: i64,
}

impl OpenBalanceTotals {
    pub async fn load(
        connection: &mut MySqlConnection,
        company_id: Uuid,
        now: DateTime<Utc>,
    ) -> sqlx::Result<Self> {
        sqlx::query_as!(
            Self,
            "SELECT CAST(COALESCE(SUM(balance_due_cents), 0) AS SIGNED) AS `total_cents!`,
                    CAST(COALESCE(SUM(IF(is_past, balance_due_cents, 0)), 0) AS SIGNED) AS `past_cents!`,
                    COUNT(DISTINCT IF(is_past, client_id, NULL)) AS past_client_count
             FROM (SELECT client_id, balance_due_cents, status = 'completed' OR pickup_at <= ? AS is_past
                   FROM bookings FORCE INDEX (bookings_by_balance)
                   WHERE company_id = ? AND has_balance_due = TRUE) open_bookings",
            now, company_id,
        )
        .fetch_one(connection)
        .await
    }
}
