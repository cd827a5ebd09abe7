use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Stable identifiers that the app translates, for whole requests and for single fields.
#[derive(Clone, Copy, Debug, Deserialize, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidCredentials,
    Unauthorized,
    AccountDeactivated,
    Forbidden,
    NotFound,
    MethodNotAllowed,
    IdConflict,
    MalformedRequest,
    PayloadTooLarge,
    UnsupportedMediaType,
    TooManyRequests,
    ServiceUnavailable,
    InternalError,
    ValidationFailed,
    Required,
    TooShort,
    TooLong,
    OutOfRange,
    InvalidValue,
    InvalidEmail,
    InvalidPhone,
    InvalidTaxId,
    EmailTaken,
    InvalidInviteCode,
    InvalidResetCode,
    WrongPassword,
    AmountExceedsBalance,
    PriceBelowPaid,
    BookingCancelled,
    PaymentVoided,
    DuplicateBooking,
    MixedClients,
    OdometerOrder,
    DistanceConflict,
    PeriodOrder,
    InvalidStatusTransition,
    ClientHasBookings,
    DriverInactive,
    InvalidFile,
    PingRejected,
}

impl ErrorCode {
    pub fn get_status(self) -> StatusCode {
        match self {
            Self::MalformedRequest => StatusCode::BAD_REQUEST,
            Self::InvalidCredentials | Self::Unauthorized => StatusCode::UNAUTHORIZED,
            Self::AccountDeactivated | Self::Forbidden => StatusCode::FORBIDDEN,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::IdConflict => StatusCode::CONFLICT,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::UnsupportedMediaType => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            Self::TooManyRequests => StatusCode::TOO_MANY_REQUESTS,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Self::ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
            _ => StatusCode::UNPROCESSABLE_ENTITY,
        }
    }
}
