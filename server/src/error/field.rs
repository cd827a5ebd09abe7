//! Converts validator and serde errors to field errors. Both libraries embed the rejected value,
//! which can be a password, so only its length or its numeric value is read.

use std::fmt::Display;

use serde::Serialize;
use serde_json::{Value, json};
use utoipa::ToSchema;
use validator::{ValidationError, ValidationErrors, ValidationErrorsKind};

use super::{ApiError, ErrorCode};

#[derive(Debug, Serialize, ToSchema)]
pub struct FieldError {
    field: String,
    code: ErrorCode,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(value_type = Option<HashMap<String, Value>>, nullable = false)]
    params: Option<Value>,
    #[serde(skip)]
    reason: String,
}

impl FieldError {
    pub(super) fn new(field: &str, code: ErrorCode, params: Option<Value>, reason: &str) -> Self {
        Self { field: field.to_owned(), code, params, reason: reason.to_owned() }
    }

    fn new_required(field: &str) -> Self {
        Self::new(field, ErrorCode::Required, None, "is required")
    }

    fn from_length_error(field: &str, error: &ValidationError) -> Self {
        let get_limit = |name: &str| error.params.get(name).and_then(Value::as_u64);
        let length = match error.params.get("value") {
            Some(Value::String(text)) => text.chars().count(),
            Some(Value::Array(items)) => items.len(),
            _ => 0,
        } as u64;
        match (get_limit("min"), get_limit("max")) {
            _ if length == 0 => Self::new_required(field),
            (Some(min), _) if length < min => {
                let reason = format!("has length {length}, below the minimum of {min}");
                Self::new(field, ErrorCode::TooShort, Some(json!({ "min": min })), &reason)
            }
            (_, max) => {
                let reason = format!("has length {length}, above the maximum of {}", json!(max));
                Self::new(field, ErrorCode::TooLong, Some(json!({ "max": max })), &reason)
            }
        }
    }

    fn from_range_error(field: &str, error: &ValidationError) -> Self {
        let [value, min, max] = ["value", "min", "max"].map(|name| json!(error.params.get(name)));
        let reason = format!("is {value}, outside the range {min} to {max}");
        Self::new(field, ErrorCode::OutOfRange, Some(json!({ "min": min, "max": max })), &reason)
    }

    /// A custom validator names an `ErrorCode` as its code.
    fn from_validation_error(field: &str, error: &ValidationError) -> Self {
        match error.code.as_ref() {
            "length" => Self::from_length_error(field, error),
            "range" => Self::from_range_error(field, error),
            "email" => Self::new(field, ErrorCode::InvalidEmail, None, "is not an email address"),
            name => {
                let code = serde_json::from_value(json!(name)).unwrap_or(ErrorCode::InvalidValue);
                Self::new(field, code, None, error.message.as_deref().unwrap_or("is invalid"))
            }
        }
    }
}

pub(super) fn join_messages(errors: &[FieldError]) -> String {
    let messages = errors.iter().map(|error| format!("{} {}", error.field, error.reason));
    messages.collect::<Vec<_>>().join("; ")
}

/// Reports the first error of each field. Nested fields are named like `allocations[2].amount_cents`.
fn flatten_errors(prefix: &str, errors: &ValidationErrors) -> Vec<FieldError> {
    let mut field_errors = Vec::new();
    for (name, kind) in errors.errors() {
        let field = format!("{prefix}{name}");
        match kind {
            ValidationErrorsKind::Field(errors) => field_errors.extend(
                errors.first().map(|error| FieldError::from_validation_error(&field, error)),
            ),
            ValidationErrorsKind::Struct(errors) => {
                field_errors.extend(flatten_errors(&format!("{field}."), errors));
            }
            ValidationErrorsKind::List(items) => {
                for (index, errors) in items {
                    field_errors.extend(flatten_errors(&format!("{field}[{index}]."), errors));
                }
            }
        }
    }
    field_errors
}

impl ApiError {
    pub fn new_required(field: &str) -> Self {
        Self::Validation(vec![FieldError::new_required(field)])
    }

    pub fn invalid_value(field: &str, reason: &str) -> Self {
        Self::Validation(vec![FieldError::new(field, ErrorCode::InvalidValue, None, reason)])
    }
}

impl From<ValidationErrors> for ApiError {
    fn from(errors: ValidationErrors) -> Self {
        let mut field_errors = flatten_errors("", &errors);
        field_errors.sort_by(|left, right| left.field.cmp(&right.field));
        Self::Validation(field_errors)
    }
}

impl<E: Display> From<serde_path_to_error::Error<E>> for ApiError {
    fn from(error: serde_path_to_error::Error<E>) -> Self {
        let path = error.path().to_string();
        let message = error.inner().to_string();
        // serde reports a missing field at the path of the object that lacks it.
        let missing_field =
            message.strip_prefix("missing field `").and_then(|rest| rest.strip_suffix('`'));
        match missing_field {
            Some(field) if path == "." => Self::new_required(field),
            Some(field) => Self::new_required(&format!("{path}.{field}")),
            None => Self::invalid_value(&path, "has an invalid type or value"),
        }
    }
}
