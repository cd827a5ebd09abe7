use axum::{
    Json,
    extract::{Multipart, State, multipart::MultipartRejection},
    response::Response,
};
use tempfile::TempPath;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{Company, load_company};
use crate::{
    auth::Operator,
    error::ApiResult,
    events::{Audience, RecordType},
    state::AppState,
    storage::{FileContent, FileUpload, PNG, get_company_directory},
};

pub fn build_logo_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_logo, upload_logo, delete_logo))
        .layer(PNG.get_body_limit())
}

fn get_logo_path(company_id: Uuid) -> String {
    format!("{}/logo.png", get_company_directory(company_id))
}

#[utoipa::path(get, path = "/company/logo", responses((status = OK, content_type = "image/png", body = FileContent)))]
async fn get_logo(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
) -> ApiResult<Response> {
    state.storage.send_file(&get_logo_path(company_id), &PNG).await
}

#[utoipa::path(
    put, path = "/company/logo",
    request_body(content = FileUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = Company))
)]
async fn upload_logo(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<Json<Company>> {
    let upload = state.storage.receive_file(multipart, &PNG).await?;
    replace_logo(&state, company_id, Some(upload)).await.map(Json)
}

#[utoipa::path(delete, path = "/company/logo", responses((status = OK, body = Company)))]
async fn delete_logo(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
) -> ApiResult<Json<Company>> {
    replace_logo(&state, company_id, None).await.map(Json)
}

/// Changes the file while holding the company's row lock, so that the file and the row agree.
async fn replace_logo(
    state: &AppState,
    company_id: Uuid,
    upload: Option<TempPath>,
) -> ApiResult<Company> {
    let mut transaction = state.pool.begin().await?;
    let logo_version = upload.is_some().then(Uuid::now_v7);
    sqlx::query!("UPDATE companies SET logo_version = ? WHERE id = ?", logo_version, company_id)
        .execute(&mut *transaction)
        .await?;
    let company = load_company(&mut *transaction, company_id).await?;
    let path = get_logo_path(company_id);
    match upload {
        Some(upload) => state.storage.store_file(upload, &path).await?,
        None => state.storage.remove_file(&path).await,
    }
    transaction.commit().await?;
    state.events.publish_change(company_id, RecordType::Company, company_id, Audience::Operator);
    Ok(company)
}
