use std::fmt;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{auth::Role, database::impl_text_type};

#[derive(
    Clone, Copy, Debug, Deserialize, PartialEq, Serialize, ToSchema, sqlx::Decode, sqlx::Encode,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum BookingStatus {
    Scheduled,
    Confirmed,
    InProgress,
    Completed,
    Cancelled,
}

impl_text_type!(BookingStatus);

impl BookingStatus {
    /// The statuses to which `role` may move a booking from this one.
    pub fn get_allowed_statuses(self, role: Role) -> &'static [Self] {
        use BookingStatus::{Cancelled, Completed, Confirmed, InProgress, Scheduled};
        match (role, self) {
            (Role::Operator, Scheduled) => &[Confirmed, InProgress, Completed, Cancelled],
            (Role::Operator, Confirmed) => &[InProgress, Completed, Cancelled],
            (Role::Operator, InProgress) => &[Completed, Cancelled],
            (Role::Operator, Completed) => &[Confirmed],
            (Role::Driver, Scheduled | Confirmed) => &[InProgress],
            (Role::Driver, InProgress) => &[Completed],
            (Role::Driver, Completed) | (_, Cancelled) => &[],
        }
    }
}

impl fmt::Display for BookingStatus {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.serialize(formatter)
    }
}

#[derive(Serialize, ToSchema)]
pub struct StatusEvent {
    pub status: BookingStatus,
    pub created_at: DateTime<Utc>,
}

/// Oldest first.
pub async fn list_status_events(
    connection: &mut MySqlConnection,
    booking_id: Uuid,
) -> sqlx::Result<Vec<StatusEvent>> {
    sqlx::query_as!(
        StatusEvent,
        "SELECT status AS `status: _`, created_at AS `created_at: _`
         FROM status_events WHERE booking_id = ? ORDER BY id",
        booking_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_status_event(
    connection: &mut MySqlConnection,
    booking_id: Uuid,
    status: BookingStatus,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO status_events (booking_id, status, created_at) VALUES (?, ?, ?)",
        booking_id,
        status,
        Utc::now(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
