use std::{net::SocketAddr, path::PathBuf};

use clap::Parser;
use lettre::message::Mailbox;

/// Server settings. Values that hold secrets stay strings here, because clap prints a value that
/// it fails to parse; for the same reason the type has no `Debug`.
#[derive(Parser)]
pub struct Config {
    #[arg(long, env)]
    pub database_url: String,
    #[arg(long, env)]
    pub jwt_secret: String,
    #[arg(long, env)]
    pub bind_address: SocketAddr,
    #[arg(long, env)]
    pub storage_directory: PathBuf,
    #[arg(long, env)]
    pub smtp_url: String,
    #[arg(long, env)]
    pub mail_from: Mailbox,
    #[arg(long, env, value_delimiter = ',')]
    pub cors_allowed_origins: Vec<String>,
    /// How many reverse proxies in front of the server append to `X-Forwarded-For`.
    #[arg(long, env, default_value_t = 0)]
    pub trusted_proxy_count: usize,
}

impl Config {
    /// Exits with a message that names each missing or invalid variable.
    pub fn from_environment() -> Self {
        Self::parse_from([env!("CARGO_PKG_NAME")])
    }
}
