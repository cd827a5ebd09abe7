use axum::{
    Json,
    http::StatusCode,
    response::{IntoResponse, Response},
};
use serde::Serialize;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

/// The outcome of an idempotent create: 201 for a new record, 200 for a repeated request.
pub enum Creation<T> {
    Created(T),
    Repeated(T),
}

impl<T> Creation<T> {
    /// Answers a request whose `id` is taken. `stored` is `None` if another company holds it.
    pub fn from_taken_id(
        id: Uuid,
        stored: Option<T>,
        has_same_fields: impl FnOnce(&T) -> bool,
    ) -> ApiResult<Self> {
        stored.filter(has_same_fields).map(Self::Repeated).ok_or(ApiError::IdConflict(id))
    }
}

impl<T: Serialize> IntoResponse for Creation<T> {
    fn into_response(self) -> Response {
        match self {
            Self::Created(record) => (StatusCode::CREATED, Json(record)).into_response(),
            Self::Repeated(record) => Json(record).into_response(),
        }
    }
}
