mod app;
mod booking_lock;
mod builders;
mod client;
mod proxy;
mod response;
mod roles;
mod server_process;
mod smtp;
mod socket;

use std::time::Duration;

pub use serde_json::{Value, json};
pub use sqlx::MySqlPool;
pub use uuid::Uuid;

pub use self::{
    app::{TestApp, start_operator},
    booking_lock::BookingLock,
    builders::*,
    client::{ApiClient, build_file_form},
    proxy::DatabaseProxy,
    response::{ApiResponse, count_status, get_id, pluck_field},
    roles::{DriverClient, OperatorClient, PASSWORD},
    server_process::ServerProcess,
    smtp::SmtpServer,
    socket::EventSocket,
};

/// Only bounds a failing test; no passing test waits this long.
pub const WAIT_TIMEOUT: Duration = Duration::from_secs(60);

pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let polling = async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(10)).await;
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, polling)
        .await
        .unwrap_or_else(|_| panic!("timed out waiting until {description}"));
}
