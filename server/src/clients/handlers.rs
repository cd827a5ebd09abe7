use axum::{Json, extract::State, http::StatusCode};
use chrono::Utc;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    model::{Client, ClientInput, ClientPage},
    queries::{find_client, list_assigned_driver_ids, load_client, search_clients},
};
use crate::{
    auth::Operator,
    database::is_duplicate,
    error::{ApiError, ApiResult},
    events::{Audience, RecordType},
    http::{Creation, NameKey, PageQuery, Path, ValidJson, ValidQuery},
    search::SearchQuery,
    state::AppState,
    validation::extract_phone_digits,
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_clients, create_client)).routes(routes!(
        get_client,
        update_client,
        delete_client
    ))
}

/// Alphabetical. `search` matches the name or the phone number's digits.
#[utoipa::path(get, path = "/clients", params(SearchQuery, PageQuery), responses((status = OK, body = ClientPage)))]
async fn list_clients(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    ValidQuery(search): ValidQuery<SearchQuery>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<ClientPage>> {
    let after = page.decode_cursor()?.unwrap_or_default();
    let mut items =
        search_clients(&state.pool, company_id, &search, after, page.get_fetch_count()).await?;
    let next_cursor =
        page.finish_page(&mut items, |client| NameKey { name: client.name.clone(), id: client.id });
    Ok(Json(ClientPage { items, next_cursor }))
}

#[utoipa::path(
    post, path = "/clients", request_body = ClientInput,
    responses((status = CREATED, body = Client), (status = OK, body = Client))
)]
async fn create_client(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    ValidJson(input): ValidJson<ClientInput>,
) -> ApiResult<Creation<Client>> {
    let id = input.id.unwrap_or_else(Uuid::now_v7);
    let insertion = sqlx::query!(
        "INSERT INTO clients (id, company_id, name, phone, phone_digits, email, document_id, notes, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)",
        id, company_id, input.name, input.phone, extract_phone_digits(&input.phone), input.email,
        input.document_id, input.notes, Utc::now(),
    )
    .execute(&state.pool)
    .await;
    if is_duplicate(insertion)? {
        let stored = find_client(&state.pool, company_id, id).await?;
        return Creation::from_taken_id(id, stored, |client| input.has_same_fields(client));
    }
    state.events.publish_change(company_id, RecordType::Client, id, Audience::Operator);
    load_client(&state.pool, company_id, id).await.map(Creation::Created)
}

#[utoipa::path(get, path = "/clients/{id}", responses((status = OK, body = Client)))]
async fn get_client(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Client>> {
    load_client(&state.pool, company_id, id).await.map(Json)
}

#[utoipa::path(put, path = "/clients/{id}", request_body = ClientInput, responses((status = OK, body = Client)))]
async fn update_client(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    Path(id): Path<Uuid>,
    ValidJson(input): ValidJson<ClientInput>,
) -> ApiResult<Json<Client>> {
    sqlx::query!(
        "UPDATE clients SET name = ?, phone = ?, phone_digits = ?, email = ?, document_id = ?, notes = ?
         WHERE company_id = ? AND id = ?",
        input.name, input.phone, extract_phone_digits(&input.phone), input.email, input.document_id,
        input.notes, company_id, id,
    )
    .execute(&state.pool)
    .await?;
    let client = load_client(&state.pool, company_id, id).await?;
    state.events.publish_change(company_id, RecordType::Client, id, Audience::Operator);
    for driver_id in list_assigned_driver_ids(&state.pool, company_id, id).await? {
        let audience = Audience::with_driver(Some(driver_id));
        state.events.publish_change(company_id, RecordType::Client, id, audience);
    }
    Ok(Json(client))
}

/// Refused while the client has bookings.
#[utoipa::path(delete, path = "/clients/{id}", responses((status = NO_CONTENT)))]
async fn delete_client(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "SELECT id FROM clients WHERE company_id = ? AND id = ? FOR UPDATE",
        company_id,
        id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound("client", id))?;
    let booking_count =
        sqlx::query_scalar!("SELECT COUNT(*) FROM bookings WHERE client_id = ?", id)
            .fetch_one(&mut *transaction)
            .await?;
    if booking_count > 0 {
        return Err(ApiError::ClientHasBookings { booking_count });
    }
    sqlx::query!("DELETE FROM clients WHERE id = ?", id).execute(&mut *transaction).await?;
    transaction.commit().await?;
    state.events.publish_change(company_id, RecordType::Client, id, Audience::Operator);
    Ok(StatusCode::NO_CONTENT)
}
