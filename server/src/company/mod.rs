//! The company profile.

mod logo;
mod tax_id;

use axum::{Json, extract::State};
use chrono::Utc;
use serde::{Deserialize, Serialize};
use sqlx::{MySqlConnection, MySqlExecutor};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;
use validator::Validate;

pub use self::logo::build_logo_routes;
use self::tax_id::validate_tax_id;
use crate::{
    auth::Operator,
    error::{ApiError, ApiResult},
    events::{Audience, RecordType},
    http::{ValidJson, deserialize_present, normalize_present},
    state::AppState,
    validation::{MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, compact_code},
};

#[derive(Serialize, ToSchema)]
struct Company {
    id: Uuid,
    name: String,
    /// A CPF or CNPJ without punctuation, or empty.
    tax_id: String,
    address: String,
    /// Relative to the API's address. Changes with every upload.
    #[schema(required)]
    logo_url: Option<String>,
    /// Empty while the company uses the app's standard terms.
    contract_terms: String,
    tracking_enabled: bool,
    #[schema(required)]
    pix_key: Option<String>,
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema, Validate)]
struct CompanyPatch {
    #[serde(default, deserialize_with = "normalize_present")]
    #[schema(nullable = false)]
    #[validate(length(min = 1, max = MAX_NAME_LENGTH))]
    name: Option<String>,
    #[serde(default, deserialize_with = "normalize_present")]
    #[schema(nullable = false)]
    #[validate(custom(function = validate_tax_id))]
    tax_id: Option<String>,
    #[serde(default, deserialize_with = "normalize_present")]
    #[schema(nullable = false)]
    #[validate(length(max = MAX_ADDRESS_LENGTH))]
    address: Option<String>,
    #[serde(default, deserialize_with = "normalize_present")]
    #[schema(nullable = false)]
    #[validate(length(max = 50_000))]
    contract_terms: Option<String>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    tracking_enabled: Option<bool>,
    #[serde(default, deserialize_with = "normalize_present")]
    #[validate(length(max = 140))]
    pix_key: Option<Option<String>>,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_company, update_company))
}

pub async fn create_company(connection: &mut MySqlConnection, name: &str) -> sqlx::Result<Uuid> {
    let company_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO companies (id, name, tax_id, address, contract_terms, tracking_enabled, created_at)
         VALUES (?, ?, '', '', '', FALSE, ?)",
        company_id, name, Utc::now(),
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO booking_counters (company_id, last_number) VALUES (?, 0)",
        company_id
    )
    .execute(connection)
    .await?;
    Ok(company_id)
}

async fn load_company(executor: impl MySqlExecutor<'_>, company_id: Uuid) -> ApiResult<Company> {
    sqlx::query_as!(
        Company,
        "SELECT id AS `id: _`, name, tax_id, address, contract_terms, pix_key,
                tracking_enabled AS `tracking_enabled: _`,
                CONCAT('/company/logo?version=', LOWER(HEX(logo_version))) AS logo_url
         FROM companies WHERE id = ?",
        company_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::NotFound("company", company_id))
}

#[utoipa::path(get, path = "/company", responses((status = OK, body = Company)))]
async fn get_company(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
) -> ApiResult<Json<Company>> {
    load_company(&state.pool, company_id).await.map(Json)
}

#[utoipa::path(patch, path = "/company", request_body = CompanyPatch, responses((status = OK, body = Company)))]
async fn update_company(
    State(state): State<AppState>,
    Operator { company_id }: Operator,
    ValidJson(patch): ValidJson<CompanyPatch>,
) -> ApiResult<Json<Company>> {
    sqlx::query!(
        "UPDATE companies
         SET name = COALESCE(?, name), tax_id = COALESCE(?, tax_id), address = COALESCE(?, address),
             contract_terms = COALESCE(?, contract_terms),
             tracking_enabled = COALESCE(?, tracking_enabled), pix_key = IF(?, ?, pix_key)
         WHERE id = ?",
        patch.name,
        patch.tax_id.as_deref().map(compact_code),
        patch.address,
        patch.contract_terms,
        patch.tracking_enabled,
        patch.pix_key.is_some(),
        patch.pix_key.as_ref().and_then(Option::as_deref),
        company_id,
    )
    .execute(&state.pool)
    .await?;
    // Drivers refetch their account, which holds the company's name and `tracking_enabled`.
    state.events.publish_change(company_id, RecordType::Company, company_id, Audience::Everyone);
    load_company(&state.pool, company_id).await.map(Json)
}
