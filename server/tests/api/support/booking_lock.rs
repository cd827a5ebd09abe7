use sqlx::{MySqlPool, MySqlTransaction};

use super::wait_until;

/// Holds every booking's row lock, which pauses a payment request inside its transaction.
pub struct BookingLock {
    pool: MySqlPool,
    transaction: MySqlTransaction<'static>,
}

impl BookingLock {
    pub async fn acquire(pool: &MySqlPool) -> Self {
        let mut transaction = pool.begin().await.unwrap();
        sqlx::query("SELECT * FROM bookings FOR UPDATE").execute(&mut *transaction).await.unwrap();
        Self { pool: pool.clone(), transaction }
    }

    pub async fn wait_for_blocked_request(&self) {
        const STATEMENT: &str = "SELECT COUNT(*) FROM information_schema.processlist
                                 WHERE db = DATABASE() AND info LIKE '%FOR UPDATE'";
        wait_until("a request waits for the booking lock", async || {
            sqlx::query_scalar::<_, i64>(STATEMENT).fetch_one(&self.pool).await.unwrap() > 0
        })
        .await;
    }

    pub async fn release(self) {
        self.transaction.rollback().await.unwrap();
    }
}
