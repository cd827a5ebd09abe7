use std::net::SocketAddr;

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::{net::TcpStream, time::timeout};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async, tungstenite::Message};

use super::{ApiClient, WAIT_TIMEOUT};

pub struct EventSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl EventSocket {
    pub async fn connect(server_address: SocketAddr, first_message: String) -> Self {
        let (mut stream, _) = connect_async(format!("ws://{server_address}/events")).await.unwrap();
        stream.send(Message::text(first_message)).await.unwrap();
        Self(stream)
    }

    pub async fn authenticate(client: &ApiClient) -> Self {
        let mut socket =
            Self::connect(client.server_address, json!({ "token": client.token }).to_string())
                .await;
        assert_eq!(socket.receive_event().await, Ok(json!({ "type": "ready" })));
        socket
    }

    /// The next message but for heartbeats, or the close code (1006 without a close frame).
    pub async fn receive_event(&mut self) -> Result<Value, u16> {
        loop {
            match timeout(WAIT_TIMEOUT, self.0.next()).await.expect("no WebSocket message") {
                Some(Ok(Message::Text(text))) if text.contains("heartbeat") => {}
                Some(Ok(Message::Text(text))) => return Ok(serde_json::from_str(&text).unwrap()),
                Some(Ok(Message::Close(Some(frame)))) => return Err(frame.code.into()),
                _ => return Err(1006),
            }
        }
    }

    pub async fn expect_change(&mut self, record_type: &str, id: uuid::Uuid) {
        let expected = json!({ "type": "change", "record_type": record_type, "id": id });
        assert_eq!(self.receive_event().await, Ok(expected));
    }
}
