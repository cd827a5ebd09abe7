use std::{cell::RefCell, time::Duration};

use futures_util::{FutureExt, future::join_all};
use reqwest::Method;
use sqlx::Connection;
use trajeto_server::database::connect_pool;

use crate::support::*;

/// Concurrent payments of one cent to one booking, and what became of each.
struct PaymentStream {
    booking_id: Uuid,
    acknowledged: RefCell<Vec<Value>>,
    unconfirmed: RefCell<Vec<Value>>,
}

impl PaymentStream {
    async fn new(operator: &OperatorClient) -> Self {
        let booking_id = operator.create_booking(json!({})).await;
        Self { booking_id, acknowledged: RefCell::default(), unconfirmed: RefCell::default() }
    }

    /// Returns whether the payment was acknowledged. The client disconnects at `timeout`.
    async fn send_payment(&self, operator: &OperatorClient, timeout: Duration) -> bool {
        let body = build_payment(self.booking_id, 1);
        let response = operator
            .build_request(Method::POST, "/payments")
            .json(&body)
            .timeout(timeout)
            .send()
            .await;
        let status = response.ok().map(|response| response.status().as_u16());
        assert!(matches!(status, None | Some(201 | 503)), "{status:?}");
        let outcomes = if status == Some(201) { &self.acknowledged } else { &self.unconfirmed };
        outcomes.borrow_mut().push(body);
        status == Some(201)
    }

    /// Injects the fault while eight senders are busy. Each stops at its first failure.
    async fn run_until_fault(
        &self,
        operator: &OperatorClient,
        inject_fault: impl Future<Output = ()>,
    ) {
        let target_count = self.acknowledged.borrow().len() + 20;
        let senders =
            (0..8).map(async |_| while self.send_payment(operator, WAIT_TIMEOUT).await {});
        tokio::join!(join_all(senders), async {
            wait_until("payments flow", async || self.acknowledged.borrow().len() >= target_count)
                .await;
            inject_fault.await;
        });
    }

    /// Retries the unconfirmed payments as the app does, then expects each payment exactly once.
    async fn assert_recorded_once(self, operator: &OperatorClient) {
        let (acknowledged, unconfirmed) =
            (self.acknowledged.into_inner(), self.unconfirmed.into_inner());
        assert!(!unconfirmed.is_empty(), "the fault interrupted no payment");
        for body in &acknowledged {
            operator.get(&format!("/payments/{}", get_id(body))).await.expect_status(200);
        }
        for body in &unconfirmed {
            let response = operator.post("/payments", body.clone()).await;
            assert!(matches!(response.status, 200 | 201), "{}", response.body);
        }
        let payment_count = acknowledged.len() + unconfirmed.len();
        assert_eq!(operator.get_verified_paid_cents(self.booking_id).await, payment_count as i64);
    }
}

/// Each pooled connection fails once after an outage, so one success does not show recovery.
async fn wait_for_recovery(client: &ApiClient) {
    wait_until("the server recovers", async || {
        count_status(&join_all((0..32).map(|_| client.get("/health"))).await, 200) == 32
    })
    .await;
}

#[sqlx::test]
async fn killing_the_server_loses_and_duplicates_no_payment(pool: MySqlPool) {
    let mut server = ServerProcess::spawn(&pool.connect_options(), &[]).await;
    let mut operator = OperatorClient::sign_up(server.wait_for_address().await).await;
    let stream = PaymentStream::new(&operator).await;

    for _ in 0..3 {
        stream.run_until_fault(&operator, server.send_signal("KILL")).await;
        server = ServerProcess::spawn(&pool.connect_options(), &[]).await;
        operator.api.server_address = server.wait_for_address().await;
    }

    stream.assert_recorded_once(&operator).await;
}

#[sqlx::test]
async fn dropping_database_connections_loses_and_duplicates_no_payment(pool: MySqlPool) {
    let proxy = DatabaseProxy::start(&pool).await;
    let server = ServerProcess::spawn(&proxy.connect_options, &[]).await;
    let operator = OperatorClient::sign_up(server.wait_for_address().await).await;
    let stream = PaymentStream::new(&operator).await;

    for _ in 0..3 {
        stream.run_until_fault(&operator, async { proxy.set_available(false) }).await;
        proxy.set_available(true);
        wait_for_recovery(&operator).await;
    }

    stream.assert_recorded_once(&operator).await;
}

#[sqlx::test]
async fn client_disconnects_lose_and_duplicate_no_payment(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let stream = PaymentStream::new(&operator).await;

    for step in 0..60 {
        let early_timeout = Duration::from_micros(step * 250);
        tokio::join!(
            stream.send_payment(&operator, early_timeout),
            stream.send_payment(&operator, WAIT_TIMEOUT)
        );
    }

    stream.assert_recorded_once(&operator).await;
}

#[sqlx::test]
async fn payment_whose_client_disconnected_is_still_announced(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool.clone()).await;
    let body = build_payment(operator.create_booking(json!({})).await, 100);
    let mut socket = EventSocket::authenticate(&operator).await;
    let lock = BookingLock::acquire(&pool).await;

    tokio::select! {
        _ = operator.post("/payments", body.clone()) => panic!("the request was not blocked"),
        () = lock.wait_for_blocked_request() => {}
    }
    lock.release().await;

    socket.expect_change("payment", get_id(&body)).await;
}

#[sqlx::test]
async fn database_outage_answers_503_and_ends_by_itself(pool: MySqlPool) {
    let proxy = DatabaseProxy::start(&pool).await;
    let server = ServerProcess::spawn(&proxy.connect_options, &[]).await;
    let operator = OperatorClient::sign_up(server.wait_for_address().await).await;

    proxy.set_available(false);
    operator.get("/health").await.expect_error(503, "service_unavailable");
    operator.get("/dashboard").await.expect_error(503, "service_unavailable");

    proxy.set_available(true);
    wait_for_recovery(&operator).await;
    operator.get("/dashboard").await.expect_status(200);
}

#[sqlx::test]
async fn database_outage_closes_a_new_socket_without_signing_out(pool: MySqlPool) {
    let proxy = DatabaseProxy::start(&pool).await;
    let server = ServerProcess::spawn(&proxy.connect_options, &[]).await;
    let operator = OperatorClient::sign_up(server.wait_for_address().await).await;
    proxy.set_available(false);

    let message = json!({ "token": operator.token }).to_string();
    let mut socket = EventSocket::connect(operator.server_address, message).await;

    assert_eq!(socket.receive_event().await, Err(1013));
}

#[sqlx::test]
async fn lock_wait_timeout_answers_503(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool.clone()).await;
    let booking_id = operator.create_booking(json!({})).await;
    let lock = BookingLock::acquire(&pool).await;

    let response = operator.post_payment(booking_id, 100).await;

    lock.release().await;
    response.expect_error(503, "service_unavailable");
}

#[sqlx::test]
async fn cancelled_begin_loses_no_later_write(pool: MySqlPool) {
    let server_pool = connect_pool((*pool.connect_options()).clone()).await.unwrap();
    let wait_for_release = || {
        wait_until("the connection is idle", async || {
            server_pool.num_idle() == server_pool.size() as usize
        })
    };

    for expected_count in 1..=30 {
        let mut connection = server_pool.acquire().await.unwrap();
        // One poll sends BEGIN; the future is then dropped before the reply is read.
        drop(connection.begin().now_or_never());
        drop(connection);
        wait_for_release().await;

        sqlx::query("INSERT INTO users VALUES (?, UUID(), '', NOW())")
            .bind(Uuid::now_v7())
            .execute(&server_pool)
            .await
            .unwrap();
        wait_for_release().await;

        let committed_count: i64 =
            sqlx::query_scalar("SELECT COUNT(*) FROM users").fetch_one(&pool).await.unwrap();
        assert_eq!(committed_count, expected_count);
    }
}
