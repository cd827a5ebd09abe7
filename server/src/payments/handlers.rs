use axum::{Json, extract::State};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    ledger,
    model::{
        Payment, PaymentBatch, PaymentBatchInput, PaymentFilter, PaymentInput, PaymentPage,
        PaymentUpdate,
    },
    queries::{filter_payments, load_batch, load_payment},
};
use crate::{
    auth::Operator,
    error::ApiResult,
    events::{Audience, RecordType},
    http::{Creation, DateKey, PageQuery, Path, ValidJson, ValidQuery},
    state::AppState,
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_payments, create_payment))
        .routes(routes!(get_payment, update_payment, void_payment))
        .routes(routes!(create_payment_batch))
        .routes(routes!(get_payment_batch))
}

/// Newest first, voided payments included.
#[utoipa::path(get, path = "/payments", params(PaymentFilter, PageQuery), responses((status = OK, body = PaymentPage)))]
async fn list_payments(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    ValidQuery(filter): ValidQuery<PaymentFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<PaymentPage>> {
    let after = page.decode_cursor()?.unwrap_or_default();
    let mut items =
        filter_payments(&state.pool, company_id, &filter, after, page.get_fetch_count()).await?;
    let next_cursor = page.finish_page(&mut items, |payment| DateKey {
        date: payment.paid_at,
        created_at: payment.created_at,
        id: payment.id,
    });
    Ok(Json(PaymentPage { items, next_cursor }))
}

/// Repeating a request returns the stored payment with 200.
#[utoipa::path(
    post, path = "/payments", request_body = PaymentInput,
    responses((status = CREATED, body = Payment), (status = OK, body = Payment))
)]
async fn create_payment(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    ValidJson(input): ValidJson<PaymentInput>,
) -> ApiResult<Creation<Payment>> {
    let creation = ledger::record_payment(&state.pool, company_id, &input).await?;
    if let Creation::Created(payment) = &creation {
        publish_payment(&state, company_id, payment);
    }
    Ok(creation)
}

#[utoipa::path(get, path = "/payments/{id}", responses((status = OK, body = Payment)))]
async fn get_payment(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Payment>> {
    load_payment(&state.pool, company_id, id).await.map(Json)
}

#[utoipa::path(put, path = "/payments/{id}", request_body = PaymentUpdate, responses((status = OK, body = Payment)))]
async fn update_payment(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    Path(id): Path<Uuid>,
    ValidJson(update): ValidJson<PaymentUpdate>,
) -> ApiResult<Json<Payment>> {
    let payment = ledger::edit_payment(&state.pool, company_id, id, &update).await?;
    publish_payment(&state, company_id, &payment);
    Ok(Json(payment))
}

/// The payment stays on its booking and counts in no total.
#[utoipa::path(delete, path = "/payments/{id}", responses((status = OK, body = Payment)))]
async fn void_payment(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Payment>> {
    let payment = ledger::mark_payment_voided(&state.pool, company_id, id).await?;
    publish_payment(&state, company_id, &payment);
    Ok(Json(payment))
}

/// Records one payment per allocation, all or none. Repeating a request returns the batch with 200.
#[utoipa::path(
    post, path = "/payments/batch", request_body = PaymentBatchInput,
    responses((status = CREATED, body = PaymentBatch), (status = OK, body = PaymentBatch))
)]
async fn create_payment_batch(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    ValidJson(input): ValidJson<PaymentBatchInput>,
) -> ApiResult<Creation<PaymentBatch>> {
    let creation = ledger::record_batch(&state.pool, company_id, &input).await?;
    if let Creation::Created(batch) = &creation {
        for payment in &batch.payments {
            publish_payment(&state, company_id, payment);
        }
    }
    Ok(creation)
}

#[utoipa::path(get, path = "/payments/batch/{id}", responses((status = OK, body = PaymentBatch)))]
async fn get_payment_batch(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<PaymentBatch>> {
    load_batch(&state.pool, company_id, id).await.map(Json)
}

fn publish_payment(state: &AppState, company_id: Uuid, payment: &Payment) {
    let events = &state.events;
    events.publish_change(company_id, RecordType::Payment, payment.id, Audience::Operator);
    events.publish_change(company_id, RecordType::Booking, payment.booking_id, Audience::Operator);
}
