use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::{
    database::impl_text_type,
    http::{define_page, normalize},
    validation::MAX_AMOUNT_CENTS,
};

const MAX_NOTE_LENGTH: u64 = 200;

#[derive(
    Clone, Copy, Debug, Deserialize, PartialEq, Serialize, ToSchema, sqlx::Decode, sqlx::Encode,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum PaymentMethod {
    Cash,
    Pix,
    Card,
    Transfer,
    Other,
}

impl_text_type!(PaymentMethod);

#[derive(Serialize, ToSchema)]
pub struct Payment {
    pub id: Uuid,
    pub booking_id: Uuid,
    pub booking_code: String,
    pub client_id: Uuid,
    pub client_name: String,
    pub amount_cents: i64,
    pub method: PaymentMethod,
    pub paid_at: NaiveDate,
    #[schema(required)]
    pub note: Option<String>,
    #[schema(required)]
    pub batch_id: Option<Uuid>,
    #[schema(required)]
    pub voided_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
    /// The booking's balance now, not at the time of the payment.
    pub booking_balance_due_cents: i64,
}

define_page!(PaymentPage, Payment);

#[derive(Serialize, ToSchema)]
pub struct PaymentBatch {
    pub id: Uuid,
    /// Excludes voided payments.
    pub total_cents: i64,
    /// In the order of their bookings' pickups.
    pub payments: Vec<Payment>,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct PaymentInput {
    pub id: Uuid,
    pub booking_id: Uuid,
    #[validate(range(min = 1, max = MAX_AMOUNT_CENTS))]
    pub amount_cents: i64,
    pub method: PaymentMethod,
    #[serde(deserialize_with = "normalize")]
    pub paid_at: NaiveDate,
    #[serde(default, deserialize_with = "normalize")]
    #[validate(length(max = MAX_NOTE_LENGTH))]
    pub note: Option<String>,
}

impl PaymentInput {
    pub fn has_same_fields(&self, payment: &Payment) -> bool {
        self.booking_id == payment.booking_id
            && self.amount_cents == payment.amount_cents
            && self.method == payment.method
            && self.paid_at == payment.paid_at
            && self.note == payment.note
    }
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct PaymentUpdate {
    #[validate(range(min = 1, max = MAX_AMOUNT_CENTS))]
    pub amount_cents: i64,
    pub method: PaymentMethod,
    #[serde(deserialize_with = "normalize")]
    pub paid_at: NaiveDate,
    #[serde(default, deserialize_with = "normalize")]
    #[validate(length(max = MAX_NOTE_LENGTH))]
    pub note: Option<String>,
}

#[derive(Deserialize, Serialize, ToSchema, Validate)]
pub struct PaymentAllocation {
    pub booking_id: Uuid,
    #[validate(range(min = 1, max = MAX_AMOUNT_CENTS))]
    pub amount_cents: i64,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct PaymentBatchInput {
    pub id: Uuid,
    method: PaymentMethod,
    #[serde(deserialize_with = "normalize")]
    paid_at: NaiveDate,
    #[serde(default, deserialize_with = "normalize")]
    #[validate(length(max = MAX_NOTE_LENGTH))]
    note: Option<String>,
    /// Distinct bookings of one client.
    #[validate(length(min = 1, max = 200), nested)]
    allocations: Vec<PaymentAllocation>,
}

impl PaymentBatchInput {
    /// One payment per allocation, in the request's order, each with a new id.
    pub fn build_payments(&self) -> Vec<PaymentInput> {
        let build_payment = |allocation: &PaymentAllocation| PaymentInput {
            id: Uuid::now_v7(),
            booking_id: allocation.booking_id,
            amount_cents: allocation.amount_cents,
            method: self.method,
            paid_at: self.paid_at,
            note: self.note.clone(),
        };
        self.allocations.iter().map(build_payment).collect()
    }
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct PaymentFilter {
    pub booking_id: Option<Uuid>,
    pub batch_id: Option<Uuid>,
}
