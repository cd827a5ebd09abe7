use axum::{Json, extract::State, http::StatusCode};
use chrono::Utc;
use sqlx::{MySqlPool, MySqlTransaction};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    model::{Expense, ExpenseInput, ExpensePage},
    queries::{find_expense, list_expenses_after, load_expense},
};
use crate::{
    auth::Operator,
    bookings::lock_booking,
    database::is_duplicate,
    error::{ApiError, ApiResult},
    events::{Audience, RecordType},
    http::{Creation, DateKey, PageQuery, Path, ValidJson, ValidQuery},
    state::AppState,
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_expenses, create_expense)).routes(routes!(
        get_expense,
        update_expense,
        delete_expense
    ))
}

/// Newest first.
#[utoipa::path(get, path = "/expenses", params(PageQuery), responses((status = OK, body = ExpensePage)))]
async fn list_expenses(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<ExpensePage>> {
    let after = page.decode_cursor()?.unwrap_or_default();
    let mut items =
        list_expenses_after(&state.pool, company_id, after, page.get_fetch_count()).await?;
    let next_cursor = page.finish_page(&mut items, |expense| DateKey {
        date: expense.spent_at,
        created_at: expense.created_at,
        id: expense.id,
    });
    Ok(Json(ExpensePage { items, next_cursor }))
}

#[utoipa::path(
    post, path = "/expenses", request_body = ExpenseInput,
    responses((status = CREATED, body = Expense), (status = OK, body = Expense))
)]
async fn create_expense(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    ValidJson(input): ValidJson<ExpenseInput>,
) -> ApiResult<Creation<Expense>> {
    let id = input.id.unwrap_or_else(Uuid::now_v7);
    let mut transaction = begin_expense_write(&state.pool, company_id, &input).await?;
    let insertion = sqlx::query!(
        "INSERT INTO expenses (id, company_id, booking_id, category, amount_cents, spent_at, description, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
        id, company_id, input.booking_id, input.category, input.amount_cents, input.spent_at, input.description, Utc::now(),
    )
    .execute(&mut *transaction)
    .await;
    if is_duplicate(insertion)? {
        let stored = find_expense(&mut transaction, company_id, id).await?;
        return Creation::from_taken_id(id, stored, |expense| input.has_same_fields(expense));
    }
    finish_expense_write(&state, transaction, company_id, id).await.map(Creation::Created)
}

#[utoipa::path(get, path = "/expenses/{id}", responses((status = OK, body = Expense)))]
async fn get_expense(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Expense>> {
    let mut connection = state.pool.acquire().await?;
    load_expense(&mut connection, company_id, id).await.map(Json)
}

#[utoipa::path(put, path = "/expenses/{id}", request_body = ExpenseInput, responses((status = OK, body = Expense)))]
async fn update_expense(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    Path(id): Path<Uuid>,
    ValidJson(input): ValidJson<ExpenseInput>,
) -> ApiResult<Json<Expense>> {
    let mut transaction = begin_expense_write(&state.pool, company_id, &input).await?;
    sqlx::query!(
        "UPDATE expenses SET booking_id = ?, category = ?, amount_cents = ?, spent_at = ?, description = ?
         WHERE company_id = ? AND id = ?",
        input.booking_id, input.category, input.amount_cents, input.spent_at, input.description, company_id, id,
    )
    .execute(&mut *transaction)
    .await?;
    finish_expense_write(&state, transaction, company_id, id).await.map(Json)
}

#[utoipa::path(delete, path = "/expenses/{id}", responses((status = NO_CONTENT)))]
async fn delete_expense(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let deletion =
        sqlx::query!("DELETE FROM expenses WHERE company_id = ? AND id = ?", company_id, id)
            .execute(&state.pool)
            .await?;
    if deletion.rows_affected() == 0 {
        return Err(ApiError::NotFound("expense", id));
    }
    state.events.publish_change(company_id, RecordType::Expense, id, Audience::Operator);
    Ok(StatusCode::NO_CONTENT)
}

/// Checks that the linked booking is the company's, and blocks its deletion.
async fn begin_expense_write(
    pool: &MySqlPool,
    company_id: Uuid,
    input: &ExpenseInput,
) -> ApiResult<MySqlTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    if let Some(booking_id) = input.booking_id {
        lock_booking(&mut transaction, company_id, booking_id).await?;
    }
    Ok(transaction)
}

async fn finish_expense_write(
    state: &AppState,
    mut transaction: MySqlTransaction<'_>,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<Expense> {
    let expense = load_expense(&mut transaction, company_id, id).await?;
    transaction.commit().await?;
    state.events.publish_change(company_id, RecordType::Expense, id, Audience::Operator);
    Ok(expense)
}
