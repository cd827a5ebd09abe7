//! Live updates: handlers publish changes to the hub, and WebSocket connections relay them.

mod connection;
mod hub;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub(crate) use self::connection::build_routes;
pub use self::hub::{Audience, EventHub};

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RecordType {
    Booking,
    Payment,
    Expense,
    Client,
    Driver,
    Company,
    Document,
    Ping,
}

/// The client's first WebSocket message.
#[derive(Deserialize, ToSchema)]
pub(crate) struct EventsAuthentication {
    token: String,
}

/// A WebSocket message from the server.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub(crate) enum EventMessage {
    Ready,
    Heartbeat,
    /// For a ping or a document, `id` is the booking's id.
    Change {
        record_type: RecordType,
        id: Uuid,
    },
}
