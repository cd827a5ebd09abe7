use axum::{Json, extract::State};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    invites,
    model::{Driver, DriverDeletion, DriverDeletionOutcome, DriverFilter, DriverInput, DriverPage},
    queries::{
        deactivate_driver, delete_driver_login, find_driver, load_driver, lock_driver,
        search_drivers,
    },
};
use crate::{
    auth::Operator,
    database::is_duplicate,
    error::ApiResult,
    events::{Audience, RecordType},
    http::{Creation, NameKey, PageQuery, Path, ValidJson, ValidQuery},
    search::SearchQuery,
    state::AppState,
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_drivers, create_driver))
        .routes(routes!(get_driver, update_driver, delete_driver))
        .routes(routes!(invites::create_invite))
}

/// Alphabetical. `search` matches the name.
#[utoipa::path(
    get, path = "/drivers", params(DriverFilter, SearchQuery, PageQuery),
    responses((status = OK, body = DriverPage))
)]
async fn list_drivers(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    ValidQuery(filter): ValidQuery<DriverFilter>,
    ValidQuery(search): ValidQuery<SearchQuery>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<DriverPage>> {
    let after = page.decode_cursor()?.unwrap_or_default();
    let mut items =
        search_drivers(&state.pool, company_id, &filter, &search, after, page.get_fetch_count())
            .await?;
    let next_cursor =
        page.finish_page(&mut items, |driver| NameKey { name: driver.name.clone(), id: driver.id });
    Ok(Json(DriverPage { items, next_cursor }))
}

#[utoipa::path(
    post, path = "/drivers", request_body = DriverInput,
    responses((status = CREATED, body = Driver), (status = OK, body = Driver))
)]
async fn create_driver(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    ValidJson(input): ValidJson<DriverInput>,
) -> ApiResult<Creation<Driver>> {
    let id = input.id.unwrap_or_else(Uuid::now_v7);
    let insertion = sqlx::query!(
        "INSERT INTO drivers (id, company_id, name, phone, licence_no, licence_expiry, vehicle, plate, active)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)",
        id, company_id, input.name, input.phone, input.licence_no, input.licence_expiry, input.vehicle,
        input.plate, input.active.unwrap_or(true),
    )
    .execute(&state.pool)
    .await;
    if is_duplicate(insertion)? {
        let stored = find_driver(&state.pool, company_id, id).await?;
        return Creation::from_taken_id(id, stored, |driver| input.has_same_fields(driver));
    }
    state.events.publish_change(company_id, RecordType::Driver, id, Audience::Operator);
    load_driver(&state.pool, company_id, id).await.map(Creation::Created)
}

#[utoipa::path(get, path = "/drivers/{id}", responses((status = OK, body = Driver)))]
async fn get_driver(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Driver>> {
    load_driver(&state.pool, company_id, id).await.map(Json)
}

#[utoipa::path(put, path = "/drivers/{id}", request_body = DriverInput, responses((status = OK, body = Driver)))]
async fn update_driver(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    Path(id): Path<Uuid>,
    ValidJson(input): ValidJson<DriverInput>,
) -> ApiResult<Json<Driver>> {
    let mut transaction = state.pool.begin().await?;
    let stored = lock_driver(&mut transaction, company_id, id).await?;
    let is_active = input.active.unwrap_or(stored.active);
    sqlx::query!(
        "UPDATE drivers
         SET name = ?, phone = ?, licence_no = ?, licence_expiry = ?, vehicle = ?, plate = ?, active = ?
         WHERE id = ?",
        input.name, input.phone, input.licence_no, input.licence_expiry, input.vehicle, input.plate, is_active, id,
    )
    .execute(&mut *transaction)
    .await?;
    if !is_active {
        deactivate_driver(&mut transaction, id).await?;
    }
    let driver = load_driver(&mut *transaction, company_id, id).await?;
    transaction.commit().await?;

    if !is_active {
        state.events.publish_revocation(company_id);
    }
    state.events.publish_change(
        company_id,
        RecordType::Driver,
        id,
        Audience::with_driver(Some(id)),
    );
    Ok(Json(driver))
}

/// A driver who has bookings is deactivated instead.
#[utoipa::path(delete, path = "/drivers/{id}", responses((status = OK, body = DriverDeletion)))]
async fn delete_driver(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<DriverDeletion>> {
    let mut transaction = state.pool.begin().await?;
    let outcome = if lock_driver(&mut transaction, company_id, id).await?.has_bookings {
        deactivate_driver(&mut transaction, id).await?;
        DriverDeletionOutcome::Deactivated
    } else {
        delete_driver_login(&mut transaction, id).await?;
        sqlx::query!("DELETE FROM drivers WHERE id = ?", id).execute(&mut *transaction).await?;
        DriverDeletionOutcome::Deleted
    };
    transaction.commit().await?;

    state.events.publish_revocation(company_id);
    state.events.publish_change(company_id, RecordType::Driver, id, Audience::Operator);
    Ok(Json(DriverDeletion { outcome }))
}
