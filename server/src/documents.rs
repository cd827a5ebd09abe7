//! A booking's voucher and contract PDFs, which the app generates and uploads.

use axum::{
    Json,
    extract::{Multipart, State, multipart::MultipartRejection},
    response::Response,
};
use chrono::{DateTime, SubsecRound, Utc};
use serde::{Deserialize, Serialize};
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::Operator,
    bookings::lock_booking,
    database::impl_text_type,
    error::{ApiError, ApiResult},
    events::{Audience, RecordType},
    http::Path,
    state::AppState,
    storage::{FileContent, FileUpload, PDF, get_booking_directory},
};

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Decode, sqlx::Encode)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
enum DocumentKind {
    Voucher,
    Contract,
}

impl_text_type!(DocumentKind);

impl DocumentKind {
    fn get_file_name(self) -> &'static str {
        match self {
            Self::Voucher => "voucher.pdf",
            Self::Contract => "contract.pdf",
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct Document {
    id: Uuid,
    kind: DocumentKind,
    created_at: DateTime<Utc>,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_document, upload_document)).layer(PDF.get_body_limit())
}

pub async fn list_documents(
    connection: &mut MySqlConnection,
    booking_id: Uuid,
) -> sqlx::Result<Vec<Document>> {
    sqlx::query_as!(
        Document,
        "SELECT id AS `id: _`, kind AS `kind: _`, created_at AS `created_at: _`
         FROM documents WHERE booking_id = ? ORDER BY kind",
        booking_id,
    )
    .fetch_all(connection)
    .await
}

#[utoipa::path(
    get, path = "/bookings/{id}/documents/{kind}",
    responses((status = OK, content_type = "application/pdf", body = FileContent))
)]
async fn get_document(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    Path((id, kind)): Path<(Uuid, DocumentKind)>,
) -> ApiResult<Response> {
    let file_path = sqlx::query_scalar!(
        "SELECT d.file_path FROM documents d JOIN bookings b ON b.id = d.booking_id
         WHERE b.company_id = ? AND b.id = ? AND d.kind = ?",
        company_id,
        id,
        kind,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound("document of booking", id))?;
    state.storage.send_file(&file_path, &PDF).await
}

/// Replaces the booking's previous document of this kind.
#[utoipa::path(
    put, path = "/bookings/{id}/documents/{kind}",
    request_body(content = FileUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = Document))
)]
async fn upload_document(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    Path((id, kind)): Path<(Uuid, DocumentKind)>,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<Json<Document>> {
    // Received first, so that a slow upload holds neither a connection nor a lock.
    let upload = state.storage.receive_file(multipart, &PDF).await?;
    let document = Document { id: Uuid::now_v7(), kind, created_at: Utc::now().trunc_subsecs(6) };
    let file_path = format!("{}/{}", get_booking_directory(company_id, id), kind.get_file_name());

    let mut transaction = state.pool.begin().await?;
    lock_booking(&mut transaction, company_id, id).await?;
    sqlx::query!(
        "REPLACE INTO documents (id, booking_id, kind, file_path, created_at) VALUES (?, ?, ?, ?, ?)",
        document.id, id, kind, file_path, document.created_at,
    )
    .execute(&mut *transaction)
    .await?;
    state.storage.store_file(upload, &file_path).await?;
    transaction.commit().await?;

    state.events.publish_change(company_id, RecordType::Document, id, Audience::Operator);
    Ok(Json(document))
}
