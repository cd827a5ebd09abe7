use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::{
    database::impl_text_type,
    http::{define_page, normalize},
    validation::MAX_AMOUNT_CENTS,
};

#[derive(Clone, Copy, Deserialize, PartialEq, Serialize, ToSchema, sqlx::Decode, sqlx::Encode)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ExpenseCategory {
    Fuel,
    Toll,
    Parking,
    Maintenance,
    Salary,
    Other,
}

impl_text_type!(ExpenseCategory);

#[derive(Serialize, ToSchema)]
pub struct Expense {
    pub id: Uuid,
    #[schema(required)]
    pub booking_id: Option<Uuid>,
    #[schema(required)]
    pub booking_code: Option<String>,
    pub category: ExpenseCategory,
    pub amount_cents: i64,
    pub spent_at: NaiveDate,
    pub description: String,
    #[serde(skip)]
    pub created_at: DateTime<Utc>,
}

define_page!(ExpensePage, Expense);

#[derive(Deserialize, ToSchema, Validate)]
pub struct ExpenseInput {
    /// Ignored by PUT.
    pub id: Option<Uuid>,
    pub booking_id: Option<Uuid>,
    pub category: ExpenseCategory,
    #[validate(range(min = 1, max = MAX_AMOUNT_CENTS))]
    pub amount_cents: i64,
    #[serde(deserialize_with = "normalize")]
    pub spent_at: NaiveDate,
    /// May be empty.
    #[serde(deserialize_with = "normalize")]
    #[validate(length(max = 200))]
    pub description: String,
}

impl ExpenseInput {
    pub fn has_same_fields(&self, expense: &Expense) -> bool {
        self.booking_id == expense.booking_id
            && self.category == expense.category
            && self.amount_cents == expense.amount_cents
            && self.spent_at == expense.spent_at
            && self.description == expense.description
    }
}
