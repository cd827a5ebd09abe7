use std::sync::Arc;

use sqlx::MySqlPool;

use crate::{
    auth::{PasswordHasher, Throttle, TokenKeys},
    config::Config,
    events::EventHub,
    storage::Storage,
};

pub type AppState = Arc<Services>;

/// What the request handlers share.
pub struct Services {
    pub pool: MySqlPool,
    pub events: EventHub,
    pub(crate) password_hasher: PasswordHasher,
    pub(crate) storage: Storage,
    pub(crate) throttle: Throttle,
    pub(crate) token_keys: TokenKeys,
    pub(crate) trusted_proxy_count: usize,
}

pub async fn create_state(config: &Config, pool: MySqlPool) -> anyhow::Result<AppState> {
    Ok(Arc::new(Services {
        pool,
        events: EventHub::default(),
        token_keys: TokenKeys::new(&config.jwt_secret)?,
        password_hasher: PasswordHasher::default(),
        storage: Storage::open(&config.storage_directory).await?,
        throttle: Throttle::new(),
        trusted_proxy_count: config.trusted_proxy_count,
    }))
}
