use axum::{Json, extract::State, http::StatusCode};
use chrono::Utc;
use serde::Deserialize;
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{
    Role,
    credentials::{MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, normalize_email},
    session::{Session, create_session},
};
use crate::{
    company::create_company,
    database::is_duplicate,
    drivers::redeem_invite,
    error::{ApiError, ApiResult},
    events::{Audience, RecordType},
    http::{ClientAddress, ValidJson, normalize},
    state::AppState,
    validation::{MAX_EMAIL_LENGTH, MAX_NAME_LENGTH},
};

/// An operator sends `company_name`; a driver sends `invite_code`.
#[derive(Deserialize, ToSchema, Validate)]
pub struct SignupRequest {
    #[serde(deserialize_with = "normalize_email")]
    #[validate(length(min = 1, max = MAX_EMAIL_LENGTH), email)]
    email: String,
    #[validate(length(min = MIN_PASSWORD_LENGTH, max = MAX_PASSWORD_LENGTH))]
    password: String,
    #[serde(default, deserialize_with = "normalize")]
    #[validate(length(max = MAX_NAME_LENGTH))]
    company_name: Option<String>,
    #[serde(default, deserialize_with = "normalize")]
    #[validate(length(max = 20))]
    invite_code: Option<String>,
}

enum Enrollment {
    Operator { company_name: String },
    Driver { invite_code: String },
}

#[utoipa::path(
    post, path = "/auth/signup", security(()), request_body = SignupRequest,
    responses((status = CREATED, body = Session))
)]
pub async fn sign_up(
    State(state): State<AppState>,
    address: ClientAddress,
    ValidJson(request): ValidJson<SignupRequest>,
) -> ApiResult<(StatusCode, Json<Session>)> {
    let enrollment = match (request.company_name, request.invite_code) {
        (Some(company_name), None) => Enrollment::Operator { company_name },
        (None, Some(invite_code)) => Enrollment::Driver { invite_code },
        (None, None) => return Err(ApiError::new_required("company_name")),
        (Some(_), Some(_)) => {
            return Err(ApiError::invalid_value("invite_code", "cannot be sent with company_name"));
        }
    };
    state.throttle.check_signup(address)?;
    let password_hash = state.password_hasher.hash_password(request.password).await?;

    let mut transaction = state.pool.begin().await?;
    let (role, company_id, driver_id) = match enrollment {
        Enrollment::Operator { company_name } => {
            (Role::Operator, create_company(&mut transaction, &company_name).await?, None)
        }
        Enrollment::Driver { invite_code } => {
            let driver = redeem_invite(&mut transaction, &invite_code).await?;
            (Role::Driver, driver.company_id, Some(driver.id))
        }
    };
    let user_id = insert_user(&mut transaction, &request.email, &password_hash).await?;
    sqlx::query!(
        "INSERT INTO members (user_id, company_id, role, driver_id) VALUES (?, ?, ?, ?)",
        user_id,
        company_id,
        role,
        driver_id,
    )
    .execute(&mut *transaction)
    .await?;
    let session = create_session(&mut transaction, &state.token_keys, user_id).await?;
    transaction.commit().await?;

    if let Some(driver_id) = driver_id {
        state.events.publish_revocation(company_id);
        state.events.publish_change(company_id, RecordType::Driver, driver_id, Audience::Operator);
    }
    Ok((StatusCode::CREATED, Json(session)))
}

async fn insert_user(
    connection: &mut MySqlConnection,
    email: &str,
    password_hash: &str,
) -> ApiResult<Uuid> {
    let user_id = Uuid::now_v7();
    let insertion = sqlx::query!(
        "INSERT INTO users (id, email, password_hash, created_at) VALUES (?, ?, ?, ?)",
        user_id,
        email,
        password_hash,
        Utc::now(),
    )
    .execute(connection)
    .await;
    if is_duplicate(insertion)? {
        return Err(ApiError::EmailTaken);
    }
    Ok(user_id)
}
