//! Extractors that validate their input and reject it with the standard error body.

use axum::{
    Json,
    extract::{
        FromRequest, FromRequestParts, Request,
        rejection::{JsonRejection, PathRejection},
    },
    http::{StatusCode, request::Parts},
};
use serde::de::DeserializeOwned;
use serde_json::{Map, Value};
use validator::Validate;

use crate::error::ApiError;

/// Holds the longest contract terms at four bytes per character.
pub const MAX_JSON_BYTES: usize = 256 * 1024;

pub struct ValidJson<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned + Validate> FromRequest<S> for ValidJson<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> Result<Self, ApiError> {
        // Two steps, because axum's rejection does not expose the path of the invalid field.
        let Json(object) = Json::<Map<String, Value>>::from_request(request, state).await?;
        let body: T = serde_path_to_error::deserialize(Value::Object(object))?;
        body.validate()?;
        Ok(Self(body))
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        match rejection.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Self::PayloadTooLarge { max_bytes: MAX_JSON_BYTES },
            StatusCode::UNSUPPORTED_MEDIA_TYPE => {
                Self::UnsupportedMediaType { expected: "application/json" }
            }
            _ => Self::MalformedRequest("the request body is not a JSON object"),
        }
    }
}

pub struct ValidQuery<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned + Validate> FromRequestParts<S> for ValidQuery<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> Result<Self, ApiError> {
        let pairs = form_urlencoded::parse(parts.uri.query().unwrap_or_default().as_bytes());
        let query: T =
            serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs))?;
        query.validate()?;
        Ok(Self(query))
    }
}

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

impl From<PathRejection> for ApiError {
    fn from(_: PathRejection) -> Self {
        Self::RouteNotFound
    }
}
