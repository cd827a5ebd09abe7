//! Valid request bodies. Each builder takes the fields that matter to the test.

use chrono::Utc;
use serde_json::{Value, json};
use uuid::Uuid;

use super::PASSWORD;

pub const PDF_CONTENT: &[u8] = b"%PDF-1.7 content";
pub const PNG_CONTENT: &[u8] = b"\x89PNG\r\n\x1a\ncontent";

pub fn merge_fields(mut body: Value, fields: Value) -> Value {
    body.as_object_mut().unwrap().extend(fields.as_object().unwrap().clone());
    body
}

pub fn build_signup(fields: Value) -> Value {
    merge_fields(
        json!({ "email": format!("{}@example.test", Uuid::now_v7()), "password": PASSWORD }),
        fields,
    )
}

pub fn build_client(fields: Value) -> Value {
    merge_fields(json!({ "name": "Ana Souza", "phone": "(11) 98765-4321" }), fields)
}

pub fn build_driver(fields: Value) -> Value {
    let body = json!({
        "name": "Carlos Lima", "phone": "(11) 91234-5678", "licence_no": "01234567890",
        "licence_expiry": "2030-05-01", "vehicle": "Corolla", "plate": "ABC1D23",
    });
    merge_fields(body, fields)
}

/// Costs R$300.00, with its pickup in January 2027.
pub fn build_booking(client_id: Uuid, fields: Value) -> Value {
    let body = json!({
        "client_id": client_id, "pickup_address": "Av. Paulista, 1000", "dropoff_address": "GRU",
        "pickup_at": "2027-01-15T10:00:00-03:00", "passengers": 2, "price_cents": 30_000,
    });
    merge_fields(body, fields)
}

/// Paid in January 2027.
pub fn build_payment(booking_id: Uuid, amount_cents: i64) -> Value {
    json!({
        "id": Uuid::now_v7(), "booking_id": booking_id, "amount_cents": amount_cents,
        "method": "pix", "paid_at": "2027-01-15",
    })
}

pub fn build_payment_update(amount_cents: i64) -> Value {
    json!({ "amount_cents": amount_cents, "method": "pix", "paid_at": "2027-01-15" })
}

pub fn build_batch(allocations: &[(Uuid, i64)]) -> Value {
    let allocations: Vec<Value> = allocations
        .iter()
        .map(|(booking_id, amount_cents)| json!({ "booking_id": booking_id, "amount_cents": amount_cents }))
        .collect();
    json!({ "id": Uuid::now_v7(), "method": "transfer", "paid_at": "2027-01-15", "allocations": allocations })
}

pub fn build_expense(fields: Value) -> Value {
    merge_fields(
        json!({ "category": "fuel", "amount_cents": 5_000, "spent_at": "2027-01-15", "description": "" }),
        fields,
    )
}

pub fn build_ping(fields: Value) -> Value {
    merge_fields(json!({ "lat": -23.56, "lng": -46.65, "recorded_at": Utc::now() }), fields)
}
