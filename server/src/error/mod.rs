//! The one error type of the API. An error's `Display` text is the response's `message`, so it
//! must never contain a password, token, invite code or reset code.

mod code;
mod field;
mod response;

use axum::http::Method;
use chrono::NaiveDate;
use sqlx::mysql::MySqlDatabaseError;
use uuid::Uuid;

pub use self::{code::ErrorCode, field::FieldError, response::ErrorBody};
use crate::bookings::BookingStatus;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("email or password is incorrect")]
    InvalidCredentials,
    #[error("the bearer token is missing, invalid, expired or revoked")]
    Unauthorized,
    #[error("the driver of this account is deactivated")]
    AccountDeactivated,
    #[error("the caller's role may not make this request")]
    Forbidden,
    #[error("{0} {1} not found")]
    NotFound(&'static str, Uuid),
    #[error("no resource matches the request path")]
    RouteNotFound,
    #[error("method {0} is not allowed for the request path")]
    MethodNotAllowed(Method),
    #[error("id {0} belongs to a record with different fields")]
    IdConflict(Uuid),
    #[error("{0}")]
    MalformedRequest(&'static str),
    #[error("the request content exceeds {max_bytes} bytes")]
    PayloadTooLarge { max_bytes: usize },
    #[error("Content-Type must be {expected}")]
    UnsupportedMediaType { expected: &'static str },
    #[error("too many attempts; retry after {retry_after_seconds} s")]
    TooManyRequests { retry_after_seconds: u64 },
    #[error("the service is temporarily unavailable")]
    ServiceUnavailable(#[source] anyhow::Error),
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
    #[error("{}", field::join_messages(.0))]
    Validation(Vec<FieldError>),

    #[error("email already belongs to an account")]
    EmailTaken,
    #[error("invite_code is unknown, used or expired")]
    InvalidInviteCode,
    #[error("code is incorrect, used or expired")]
    InvalidResetCode,
    #[error("{field} is incorrect")]
    WrongPassword { field: &'static str },
    #[error("Amount exceeds balance")]
    AmountExceedsBalance { field: String, balance_due_cents: i64 },
    #[error("price_cents {price_cents} is below paid_cents {paid_cents}")]
    PriceBelowPaid { price_cents: i64, paid_cents: i64 },
    #[error("booking {0} is cancelled and takes no new payments")]
    BookingCancelled(Uuid),
    #[error("payment {0} is voided and cannot be edited")]
    PaymentVoided(Uuid),
    #[error("allocations lists booking {0} more than once")]
    DuplicateBooking(Uuid),
    #[error("allocations lists bookings of more than one client")]
    MixedClients,
    #[error("odometer_end {odometer_end} is below odometer_start {odometer_start}")]
    OdometerOrder { odometer_start: i32, odometer_end: i32 },
    #[error("distance_km {0} cannot be set on a booking that has an odometer reading")]
    DistanceConflict(f64),
    #[error("end_date {end_date} is before start_date {start_date}")]
    PeriodOrder { start_date: NaiveDate, end_date: NaiveDate },
    #[error("the caller cannot change status from {from} to {to}")]
    InvalidStatusTransition { from: BookingStatus, to: BookingStatus },
    #[error("the client cannot be deleted while booking_count is {booking_count}")]
    ClientHasBookings { booking_count: i64 },
    #[error("driver {0} is deactivated")]
    DriverInactive(Uuid),
    #[error("file is not of type {expected}")]
    InvalidFile { expected: &'static str },
    #[error("ping rejected: {0}")]
    PingRejected(String),
}

/// MySQL and MariaDB errors after which a retry gets a definite answer.
const TRANSIENT_ERROR_NUMBERS: [u16; 9] = [
    1040, // Too many connections
    1053, // Server shutdown
    1205, // Lock wait timeout
    1213, // Deadlock
    1317, // Query interrupted
    1451, // A row gained a reference while its account was being deleted
    1452, // The account was deleted after the session check
    1927, // Connection killed
    4031, // Idle connection closed
];

fn is_transient(error: &sqlx::Error) -> bool {
    match error {
        sqlx::Error::Database(error) => error
            .try_downcast_ref::<MySqlDatabaseError>()
            .is_some_and(|error| TRANSIENT_ERROR_NUMBERS.contains(&error.number())),
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::Protocol(_)
        | sqlx::Error::PoolTimedOut
        | sqlx::Error::PoolClosed => true,
        _ => false,
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if is_transient(&error) {
            Self::ServiceUnavailable(error.into())
        } else {
            Self::Internal(error.into())
        }
    }
}

impl From<std::io::Error> for ApiError {
    fn from(error: std::io::Error) -> Self {
        Self::Internal(error.into())
    }
}
