use axum::{
    Json,
    http::header,
    response::{IntoResponse, Response},
};
use serde::Serialize;
use serde_json::{Value, json};
use utoipa::ToSchema;

use super::{ApiError, ErrorCode, FieldError};

#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    code: ErrorCode,
    message: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(value_type = Option<HashMap<String, Value>>, nullable = false)]
    params: Option<Value>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    field_errors: Option<Vec<FieldError>>,
}

impl ApiError {
    fn get_code(&self) -> ErrorCode {
        match self {
            Self::InvalidCredentials => ErrorCode::InvalidCredentials,
            Self::Unauthorized => ErrorCode::Unauthorized,
            Self::AccountDeactivated => ErrorCode::AccountDeactivated,
            Self::Forbidden => ErrorCode::Forbidden,
            Self::NotFound(..) | Self::RouteNotFound => ErrorCode::NotFound,
            Self::MethodNotAllowed(_) => ErrorCode::MethodNotAllowed,
            Self::IdConflict(_) => ErrorCode::IdConflict,
            Self::MalformedRequest(_) => ErrorCode::MalformedRequest,
            Self::PayloadTooLarge { .. } => ErrorCode::PayloadTooLarge,
            Self::UnsupportedMediaType { .. } => ErrorCode::UnsupportedMediaType,
            Self::TooManyRequests { .. } => ErrorCode::TooManyRequests,
            Self::ServiceUnavailable(_) => ErrorCode::ServiceUnavailable,
            Self::Internal(_) => ErrorCode::InternalError,
            Self::Validation(_) => ErrorCode::ValidationFailed,
            Self::EmailTaken => ErrorCode::EmailTaken,
            Self::InvalidInviteCode => ErrorCode::InvalidInviteCode,
            Self::InvalidResetCode => ErrorCode::InvalidResetCode,
            Self::WrongPassword { .. } => ErrorCode::WrongPassword,
            Self::AmountExceedsBalance { .. } => ErrorCode::AmountExceedsBalance,
            Self::PriceBelowPaid { .. } => ErrorCode::PriceBelowPaid,
            Self::BookingCancelled(_) => ErrorCode::BookingCancelled,
            Self::PaymentVoided(_) => ErrorCode::PaymentVoided,
            Self::DuplicateBooking(_) => ErrorCode::DuplicateBooking,
            Self::MixedClients => ErrorCode::MixedClients,
            Self::OdometerOrder { .. } => ErrorCode::OdometerOrder,
            Self::DistanceConflict(_) => ErrorCode::DistanceConflict,
            Self::PeriodOrder { .. } => ErrorCode::PeriodOrder,
            Self::InvalidStatusTransition { .. } => ErrorCode::InvalidStatusTransition,
            Self::ClientHasBookings { .. } => ErrorCode::ClientHasBookings,
            Self::DriverInactive(_) => ErrorCode::DriverInactive,
            Self::InvalidFile { .. } => ErrorCode::InvalidFile,
            Self::PingRejected(_) => ErrorCode::PingRejected,
        }
    }

    fn get_params(&self) -> Option<Value> {
        Some(match self {
            Self::PayloadTooLarge { max_bytes } => json!({ "max_bytes": max_bytes }),
            Self::TooManyRequests { retry_after_seconds } => {
                json!({ "retry_after_seconds": retry_after_seconds })
            }
            Self::AmountExceedsBalance { balance_due_cents, .. } => {
                json!({ "balance_due_cents": balance_due_cents })
            }
            Self::PriceBelowPaid { paid_cents, .. } => json!({ "paid_cents": paid_cents }),
            Self::OdometerOrder { odometer_start, .. } => {
                json!({ "odometer_start": odometer_start })
            }
            Self::InvalidStatusTransition { from, to } => json!({ "from": from, "to": to }),
            Self::ClientHasBookings { booking_count } => json!({ "booking_count": booking_count }),
            _ => return None,
        })
    }

    /// The request field that a rule violation belongs to.
    fn get_field(&self) -> Option<&str> {
        Some(match self {
            Self::EmailTaken => "email",
            Self::InvalidInviteCode => "invite_code",
            Self::InvalidResetCode => "code",
            Self::WrongPassword { field } => field,
            Self::AmountExceedsBalance { field, .. } => field,
            Self::PriceBelowPaid { .. } => "price_cents",
            Self::OdometerOrder { .. } => "odometer_end",
            Self::DistanceConflict(_) => "distance_km",
            Self::PeriodOrder { .. } => "end_date",
            Self::DriverInactive(_) => "driver_id",
            Self::InvalidFile { .. } => "file",
            _ => return None,
        })
    }
}

impl From<ApiError> for ErrorBody {
    fn from(error: ApiError) -> Self {
        let (code, message, params) = (error.get_code(), error.to_string(), error.get_params());
        let field_errors = match error {
            ApiError::Validation(field_errors) => Some(field_errors),
            _ => error
                .get_field()
                .map(|field| vec![FieldError::new(field, code, params.clone(), &message)]),
        };
        Self { code, message, params, field_errors }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let mut retry_after = None;
        match &self {
            Self::Internal(cause) => tracing::error!("request failed: {cause:#}"),
            Self::ServiceUnavailable(cause) => tracing::warn!("service unavailable: {cause:#}"),
            Self::TooManyRequests { retry_after_seconds } => {
                retry_after = Some([(header::RETRY_AFTER, retry_after_seconds.to_string())]);
            }
            _ => {}
        }
        let body = ErrorBody::from(self);
        (body.code.get_status(), retry_after, Json(body)).into_response()
    }
}
