use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::totals::OpenBalanceTotals;
use crate::{
    auth::Operator,
    database::begin_snapshot,
    error::ApiResult,
    http::{PageQuery, ValidQuery, normalize},
    search::SearchQuery,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
struct OpenBalance {
    client_id: Uuid,
    client_name: String,
    open_balance_cents: i64,
    past_open_balance_cents: i64,
    open_booking_count: i64,
    oldest_pickup_at: DateTime<Utc>,
}

/// The totals ignore `search`.
#[derive(Serialize, ToSchema)]
pub struct OpenBalancePage {
    items: Vec<OpenBalance>,
    #[schema(required)]
    next_cursor: Option<String>,
    total_open_balance_cents: i64,
    past_open_balance_cents: i64,
    upcoming_open_balance_cents: i64,
}

#[derive(Default, Deserialize, Serialize)]
struct OpenBalanceKey {
    is_upcoming_only: bool,
    #[serde(deserialize_with = "normalize")]
    oldest_pickup_at: DateTime<Utc>,
    client_id: Uuid,
}

/// Clients who owe for past trips come first, then by oldest open pickup.
#[utoipa::path(
    get, path = "/finance/open-balances", params(SearchQuery, PageQuery),
    responses((status = OK, body = OpenBalancePage))
)]
pub async fn list_open_balances(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    ValidQuery(search): ValidQuery<SearchQuery>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<OpenBalancePage>> {
    let cursor: Option<OpenBalanceKey> = page.decode_cursor()?;
    let is_first_page = cursor.is_none();
    let after = cursor.unwrap_or_default();
    let now = Utc::now();

    let mut snapshot = begin_snapshot(&state.pool).await?;
    let mut items = sqlx::query_as!(
        OpenBalance,
        "SELECT STRAIGHT_JOIN c.id AS `client_id: _`, c.name AS client_name,
                o.total_cents AS `open_balance_cents!`, o.past_cents AS `past_open_balance_cents!`,
                o.booking_count AS open_booking_count, o.oldest_pickup_at AS `oldest_pickup_at!: _`
         FROM (SELECT client_id, COUNT(*) AS booking_count, MIN(pickup_at) AS oldest_pickup_at,
                      CAST(SUM(balance_due_cents) AS SIGNED) AS total_cents,
                      CAST(SUM(IF(status = 'completed' OR pickup_at <= ?, balance_due_cents, 0)) AS SIGNED)
                          AS past_cents
               FROM bookings FORCE INDEX (bookings_by_balance)
               WHERE company_id = ? AND has_balance_due = TRUE
               GROUP BY client_id) o
         JOIN clients c ON c.id = o.client_id
         WHERE (c.name LIKE ? ESCAPE '!' OR c.phone_digits LIKE ?)
           AND (? OR (o.past_cents = 0, o.oldest_pickup_at, c.id) > (?, ?, ?))
         ORDER BY o.past_cents = 0, o.oldest_pickup_at, c.id LIMIT ?",
        now,
        company_id,
        search.build_text_pattern().unwrap_or("%".into()),
        search.build_phone_pattern(),
        is_first_page,
        after.is_upcoming_only,
        after.oldest_pickup_at.naive_utc(),
        after.client_id,
        page.get_fetch_count(),
    )
    .fetch_all(&mut *snapshot)
    .await?;
    let totals = OpenBalanceTotals::load(&mut snapshot, company_id, now).await?;

    let next_cursor = page.finish_page(&mut items, |balance| OpenBalanceKey {
        is_upcoming_only: balance.past_open_balance_cents == 0,
        oldest_pickup_at: balance.oldest_pickup_at,
        client_id: balance.client_id,
    });
    Ok(Json(OpenBalancePage {
        items,
        next_cursor,
        total_open_balance_cents: totals.total_cents,
        past_open_balance_cents: totals.past_cents,
        upcoming_open_balance_cents: totals.total_cents - totals.past_cents,
    }))
}
