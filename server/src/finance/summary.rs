use axum::{Json, extract::State};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use sqlx::MySqlConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::totals::{BookingTotals, CashFlow, MonthlyTotal};
use crate::{
    auth::Operator,
    calendar::{Month, get_default_time_zone},
    database::begin_snapshot,
    error::ApiResult,
    http::ValidQuery,
    payments::PaymentMethod,
    state::AppState,
};

const CHART_MONTH_COUNT: u32 = 6;

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct SummaryQuery {
    #[param(value_type = String, example = "2027-01")]
    month: Month,
    /// An IANA name. Default `America/Sao_Paulo`.
    #[serde(default = "get_default_time_zone")]
    #[param(value_type = Option<String>)]
    time_zone: Tz,
}

#[derive(Default, Serialize, ToSchema)]
struct ReceivedByMethod {
    cash: i64,
    pix: i64,
    card: i64,
    transfer: i64,
    other: i64,
}

#[derive(Serialize, ToSchema)]
pub struct FinanceSummary {
    #[schema(value_type = String, example = "2027-01")]
    month: Month,
    /// By `paid_at`.
    received_cents: i64,
    /// Current balances of the bookings whose pickup is in the month.
    receivable_cents: i64,
    /// By `spent_at`.
    expenses_cents: i64,
    net_cents: i64,
    completed_booking_count: i64,
    #[schema(required)]
    average_ticket_cents: Option<i64>,
    received_cents_by_method: ReceivedByMethod,
    /// Six months, oldest first, ending at `month`.
    monthly_totals: Vec<MonthlyTotal>,
}

#[utoipa::path(get, path = "/finance/summary", params(SummaryQuery), responses((status = OK, body = FinanceSummary)))]
pub async fn get_finance_summary(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    ValidQuery(SummaryQuery { month, time_zone }): ValidQuery<SummaryQuery>,
) -> ApiResult<Json<FinanceSummary>> {
    let first_month = month.subtract_months(CHART_MONTH_COUNT - 1);
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let cash_flow = CashFlow::load(&mut snapshot, company_id, first_month, month).await?;
    let bookings = BookingTotals::load(&mut snapshot, company_id, month, time_zone).await?;
    let received_cents_by_method = sum_by_method(&mut snapshot, company_id, month).await?;

    let total = cash_flow.sum_month(month);
    Ok(Json(FinanceSummary {
        month,
        received_cents: total.received_cents,
        receivable_cents: bookings.receivable_cents,
        expenses_cents: total.expenses_cents,
        net_cents: total.received_cents - total.expenses_cents,
        completed_booking_count: bookings.completed_count,
        average_ticket_cents: bookings.get_average_ticket_cents(),
        received_cents_by_method,
        monthly_totals: (0..CHART_MONTH_COUNT)
            .rev()
            .map(|offset| cash_flow.sum_month(month.subtract_months(offset)))
            .collect(),
    }))
}

async fn sum_by_method(
    connection: &mut MySqlConnection,
    company_id: Uuid,
    month: Month,
) -> sqlx::Result<ReceivedByMethod> {
    let dates = month.get_dates();
    let rows = sqlx::query!(
        "SELECT method AS `method: PaymentMethod`, CAST(SUM(amount_cents) AS SIGNED) AS `total_cents!`
         FROM payments FORCE INDEX (payments_by_date)
         WHERE company_id = ? AND paid_at >= ? AND paid_at < ? AND voided_at IS NULL
         GROUP BY method",
        company_id, dates.start, dates.end,
    )
    .fetch_all(connection)
    .await?;
    let mut totals = ReceivedByMethod::default();
    for row in rows {
        match row.method {
            PaymentMethod::Cash => totals.cash = row.total_cents,
            PaymentMethod::Pix => totals.pix = row.total_cents,
            PaymentMethod::Card => totals.card = row.total_cents,
            PaymentMethod::Transfer => totals.transfer = row.total_cents,
            PaymentMethod::Other => totals.other = row.total_cents,
        }
    }
    Ok(totals)
}
