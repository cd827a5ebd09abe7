use std::{convert::Infallible, time::Duration};

use axum::{
    extract::{
        State,
        ws::{
            CloseCode, CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code,
            rejection::WebSocketUpgradeRejection,
        },
    },
    response::Response,
};
use tokio::time::{Instant, interval_at, timeout};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{EventMessage, EventsAuthentication, hub::Event};
use crate::{
    auth::{Claims, Member, check_session},
    error::{ApiError, ApiResult},
    state::AppState,
};

const MAX_MESSAGE_BYTES: usize = 4096;
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const SOCKET_TIMEOUT: Duration = Duration::from_secs(10);
/// The app signs out on this code, and reconnects on any other.
const SESSION_INVALID: CloseCode = 4401;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_events))
}

/// WebSocket. The client sends one `EventsAuthentication`; the server sends `EventMessage`s.
#[utoipa::path(get, path = "/events", security(()), responses((status = SWITCHING_PROTOCOLS)))]
async fn open_events(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade =
        upgrade.map_err(|_| ApiError::MalformedRequest("expected a WebSocket upgrade request"))?;
    Ok(upgrade
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(|socket| serve_connection(socket, state)))
}

async fn serve_connection(mut socket: WebSocket, state: AppState) {
    let Err(code) = relay_events(&mut socket, &state).await;
    let frame = CloseFrame { code, reason: "".into() };
    // The peer may be gone already, and the socket is dropped either way.
    timeout(SOCKET_TIMEOUT, socket.send(Message::Close(Some(frame)))).await.ok();
}

/// Runs until the connection must close, and returns the close code as its error.
async fn relay_events(socket: &mut WebSocket, state: &AppState) -> Result<Infallible, CloseCode> {
    let claims = receive_claims(socket, state).await?;
    // Subscribing before the session check leaves no gap in which to miss a revocation.
    let mut events = state.events.subscribe(claims.company_id);
    let member = require_session(state, &claims).await?;
    send_message(socket, EventMessage::Ready).await?;

    let mut heartbeats = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    loop {
        tokio::select! {
            event = events.recv() => match event.map_err(|_lagged| close_code::AGAIN)? {
                Event::Change { record_type, id, audience } => {
                    if audience.includes_member(member.driver_id) {
                        send_message(socket, EventMessage::Change { record_type, id }).await?;
                    }
                }
                Event::SessionsRevoked => {
                    require_session(state, &claims).await?;
                }
            },
            _ = heartbeats.tick() => send_message(socket, EventMessage::Heartbeat).await?,
            message = socket.recv() => {
                if !matches!(message, Some(Ok(_))) {
                    return Err(close_code::NORMAL);
                }
            }
        }
    }
}

async fn receive_claims(socket: &mut WebSocket, state: &AppState) -> Result<Claims, CloseCode> {
    let Ok(Some(Ok(Message::Text(text)))) = timeout(SOCKET_TIMEOUT, socket.recv()).await else {
        return Err(close_code::POLICY);
    };
    let authentication: EventsAuthentication =
        serde_json::from_str(&text).map_err(|_| close_code::POLICY)?;
    state.token_keys.decode_token(&authentication.token).map_err(|_| SESSION_INVALID)
}

async fn require_session(state: &AppState, claims: &Claims) -> Result<Member, CloseCode> {
    check_session(&state.pool, claims).await.map_err(|error| match error {
        ApiError::Unauthorized => SESSION_INVALID,
        _ => close_code::AGAIN,
    })
}

async fn send_message(socket: &mut WebSocket, message: EventMessage) -> Result<(), CloseCode> {
    let text = serde_json::json!(message).to_string();
    match timeout(SOCKET_TIMEOUT, socket.send(Message::text(text))).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(close_code::AGAIN),
    }
}
