use std::time::Duration;

use anyhow::Context;
use axum::{
    Router,
    extract::{DefaultBodyLimit, Request},
    http::{HeaderValue, Method, header},
    middleware::from_fn_with_state,
};
use tower_http::{
    cors::{Any, CorsLayer},
    set_header::SetResponseHeaderLayer,
    trace::TraceLayer,
};
use utoipa_axum::router::OpenApiRouter;

use crate::{
    auth, bookings, clients, company, documents, drivers,
    error::ApiError,
    events, expenses, finance, health,
    http::{MAX_JSON_BYTES, run_to_completion},
    payments, pings,
    state::AppState,
};

/// The app discards an unconfirmed payment 60 s after sending it, so no write may run that long.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(20);
const FILE_REQUEST_TIMEOUT: Duration = Duration::from_secs(90);
const CORS_MAX_AGE: Duration = Duration::from_secs(3600);

/// Every route, with its OpenAPI description.
pub fn build_routes() -> OpenApiRouter<AppState> {
    let json_routes = OpenApiRouter::new()
        .merge(auth::build_routes())
        .merge(bookings::build_routes())
        .merge(clients::build_routes())
        .merge(company::build_routes())
        .merge(drivers::build_routes())
        .merge(events::build_routes())
        .merge(expenses::build_routes())
        .merge(finance::build_routes())
        .merge(health::build_routes())
        .merge(payments::build_routes())
        .merge(pings::build_routes())
        .layer(DefaultBodyLimit::max(MAX_JSON_BYTES))
        .layer(from_fn_with_state(REQUEST_TIMEOUT, run_to_completion));
    let file_routes = OpenApiRouter::new()
        .merge(company::build_logo_routes())
        .merge(documents::build_routes())
        .layer(from_fn_with_state(FILE_REQUEST_TIMEOUT, run_to_completion));
    json_routes.merge(file_routes)
}

pub fn build_router(state: AppState, cors_allowed_origins: &[String]) -> anyhow::Result<Router> {
    // The span omits the query string, which can hold a client's name or phone number. Failures
    // are logged with their cause when the error becomes a response.
    let trace_layer = TraceLayer::new_for_http()
        .make_span_with(|request: &Request| {
            tracing::info_span!("request", method = %request.method(), path = request.uri().path())
        })
        .on_failure(());
    // A phone's HTTP cache would keep responses on disk after sign-out.
    let no_store_layer = SetResponseHeaderLayer::overriding(
        header::CACHE_CONTROL,
        HeaderValue::from_static("no-store"),
    );
    Ok(Router::from(build_routes())
        .fallback(async || ApiError::RouteNotFound)
        .method_not_allowed_fallback(async |method: Method| ApiError::MethodNotAllowed(method))
        .layer(no_store_layer)
        .layer(build_cors_layer(cors_allowed_origins)?)
        .layer(trace_layer)
        .with_state(state))
}

fn build_cors_layer(allowed_origins: &[String]) -> anyhow::Result<CorsLayer> {
    let origins = allowed_origins
        .iter()
        .map(|origin| HeaderValue::from_str(origin.trim()))
        .collect::<Result<Vec<_>, _>>()
        .context("CORS_ALLOWED_ORIGINS is invalid")?;
    anyhow::ensure!(
        origins.iter().all(|origin| origin != "*"),
        "CORS_ALLOWED_ORIGINS must list origins, not \"*\""
    );
    Ok(CorsLayer::new()
        .allow_origin(origins)
        .allow_methods(Any)
        .allow_headers([header::AUTHORIZATION, header::CONTENT_TYPE, header::ACCEPT_LANGUAGE])
        .max_age(CORS_MAX_AGE))
}
