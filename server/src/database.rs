//! The connection pool, and helpers for MySQL and MariaDB alike.
//!
//! Bind an instant that comes from a request with `naive_utc()`: SQLx sends `DateTime<Utc>` as a
//! `TIMESTAMP`, which MariaDB limits to the years 1970 to 2038.

use std::time::Duration;

use sqlx::{
    Connection, Executor, MySqlPool, MySqlTransaction,
    mysql::{MySqlConnectOptions, MySqlPoolOptions, MySqlQueryResult},
};

const MAX_CONNECTIONS: u32 = 16;
const STATEMENT_CACHE_CAPACITY: usize = 200;
/// Like the lock wait timeout below, this is shorter than the app's 10 s request timeout.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
/// A connection that was used more recently than this is not pinged, which saves a round trip.
const PING_AFTER_IDLE: Duration = Duration::from_secs(1);

/// `READ COMMITTED` takes no gap locks, and shows a transaction that has waited for a row lock
/// what the previous holder wrote.
const SESSION_SETTINGS: &str = "SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED; \
                                SET SESSION innodb_lock_wait_timeout = 5";

pub async fn connect_pool(options: MySqlConnectOptions) -> sqlx::Result<MySqlPool> {
    MySqlPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .after_connect(|connection, _| {
            Box::pin(async move { connection.execute(SESSION_SETTINGS).await.map(drop) })
        })
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > PING_AFTER_IDLE {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        // A future dropped during `begin()` leaves a transaction open without SQLx knowing. Later
        // autocommit writes on that connection would be acknowledged and never committed.
        .after_release(|connection, _| {
            Box::pin(async move { connection.execute("ROLLBACK").await.map(|_| true) })
        })
        .connect_with(options.statement_cache_capacity(STATEMENT_CACHE_CAPACITY))
        .await
}

/// Begins a read-only transaction whose queries all see the same committed state.
pub(crate) async fn begin_snapshot(pool: &MySqlPool) -> sqlx::Result<MySqlTransaction<'static>> {
    pool.begin_with("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ; START TRANSACTION READ ONLY")
        .await
}

/// Returns whether a write was refused by a unique key, and passes any other error on.
pub(crate) fn is_duplicate(result: sqlx::Result<MySqlQueryResult>) -> sqlx::Result<bool> {
    match result {
        Ok(_) => Ok(false),
        Err(sqlx::Error::Database(error)) if error.is_unique_violation() => Ok(true),
        Err(error) => Err(error),
    }
}

/// Maps an enum to any text column. The derived `sqlx::Type` rejects `NOT NULL ENUM` columns and
/// the `VARCHAR` that a `UNION` makes of them.
macro_rules! impl_text_type {
    ($name:ty) => {
        impl sqlx::Type<sqlx::MySql> for $name {
            fn type_info() -> sqlx::mysql::MySqlTypeInfo {
                <str as sqlx::Type<sqlx::MySql>>::type_info()
            }

            fn compatible(type_info: &sqlx::mysql::MySqlTypeInfo) -> bool {
                <str as sqlx::Type<sqlx::MySql>>::compatible(type_info)
            }
        }
    };
}
pub(crate) use impl_text_type;
