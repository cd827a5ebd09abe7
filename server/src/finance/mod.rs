//! Read-only figures. A response that combines several queries reads them in one snapshot.

mod dashboard;
mod open_balances;
mod summary;
mod totals;
mod transactions;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(dashboard::get_dashboard))
        .routes(routes!(summary::get_finance_summary))
        .routes(routes!(transactions::list_transactions))
        .routes(routes!(open_balances::list_open_balances))
}
