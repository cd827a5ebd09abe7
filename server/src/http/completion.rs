use std::time::Duration;

use anyhow::anyhow;
use axum::{
    extract::{Request, State},
    middleware::Next,
    response::Response,
};
use tracing::Instrument;

use crate::error::{ApiError, ApiResult};

/// Runs the handler in a task of its own, for at most `timeout`. hyper drops the future of a
/// request whose client disconnects, which could otherwise separate a commit from the event or
/// the file removal that follows it.
pub async fn run_to_completion(
    State(timeout): State<Duration>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    let handler = tokio::time::timeout(timeout, next.run(request));
    tokio::spawn(handler.in_current_span())
        .await
        .map_err(anyhow::Error::from)?
        .map_err(|_| ApiError::ServiceUnavailable(anyhow!("request exceeded {timeout:?}")))
}
