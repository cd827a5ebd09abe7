use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::{
    http::{define_page, normalize},
    validation::{
        MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_PHONE_LENGTH, validate_phone,
    },
};

#[derive(Serialize, ToSchema)]
pub struct Client {
    pub id: Uuid,
    pub name: String,
    pub phone: String,
    #[schema(required)]
    pub email: Option<String>,
    #[schema(required)]
    pub document_id: Option<String>,
    #[schema(required)]
    pub notes: Option<String>,
    pub open_balance_cents: i64,
    pub open_booking_count: i64,
    pub created_at: DateTime<Utc>,
}

define_page!(ClientPage, Client);

#[derive(Deserialize, ToSchema, Validate)]
pub struct ClientInput {
    /// Ignored by PUT.
    pub id: Option<Uuid>,
    #[serde(deserialize_with = "normalize")]
    #[validate(length(min = 1, max = MAX_NAME_LENGTH))]
    pub name: String,
    #[serde(deserialize_with = "normalize")]
    #[validate(length(min = 1, max = MAX_PHONE_LENGTH), custom(function = validate_phone))]
    pub phone: String,
    #[serde(default, deserialize_with = "normalize")]
    #[validate(length(max = MAX_EMAIL_LENGTH), email)]
    pub email: Option<String>,
    #[serde(default, deserialize_with = "normalize")]
    #[validate(length(max = 40))]
    pub document_id: Option<String>,
    #[serde(default, deserialize_with = "normalize")]
    #[validate(length(max = MAX_NOTES_LENGTH))]
    pub notes: Option<String>,
}

impl ClientInput {
    pub fn has_same_fields(&self, client: &Client) -> bool {
        self.name == client.name
            && self.phone == client.phone
            && self.email == client.email
            && self.document_id == client.document_id
            && self.notes == client.notes
    }
}
