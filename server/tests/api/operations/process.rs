use crate::support::*;

async fn receive_reset_code(server: &ServerProcess, operator: &OperatorClient) -> String {
    operator
        .post("/auth/password-reset", json!({ "email": operator.email }))
        .await
        .expect_status(204);
    wait_until("the mail arrives", async || !server.smtp.get_mails().is_empty()).await;
    server.smtp.get_mails()[0].get_reset_code()
}

#[sqlx::test(migrations = false)]
async fn server_migrates_an_empty_database_and_sends_mail_on_schedule(pool: MySqlPool) {
    let server = ServerProcess::spawn(&pool.connect_options(), &[]).await;
    let operator = OperatorClient::sign_up(server.wait_for_address().await).await;

    assert_eq!(receive_reset_code(&server, &operator).await.len(), 8);
}

#[sqlx::test]
async fn most_verbose_log_holds_no_secret(pool: MySqlPool) {
    let jwt_secret = "the-signing-secret-of-this-test-run";
    let variables = [("RUST_LOG", "trace"), ("JWT_SECRET", jwt_secret)];
    let server = ServerProcess::spawn(&pool.connect_options(), &variables).await;
    let operator = OperatorClient::sign_up(server.wait_for_address().await).await;

    EventSocket::authenticate(&operator).await;
    operator.log_in(&operator.email, "a mistyped password").await.expect_status(401);
    let invite_code = operator.create_invite(operator.create_driver(json!({})).await).await;
    operator
        .post("/auth/signup", build_signup(json!({ "invite_code": invite_code })))
        .await
        .expect_status(201);
    let reset_code = receive_reset_code(&server, &operator).await;
    let confirmation =
        json!({ "email": operator.email, "code": reset_code, "new_password": PASSWORD });
    operator.post("/auth/password-reset/confirm", confirmation).await.expect_status(204);

    let log = server.read_log();
    assert!(log.contains("/auth/password-reset/confirm"));
    let token = operator.token.as_deref().unwrap();
    for secret in
        [jwt_secret, PASSWORD, "a mistyped password", token, &invite_code, &reset_code, "$argon2"]
    {
        assert!(!log.contains(secret), "the log contains {secret}");
    }
}

#[sqlx::test]
async fn sigterm_lets_a_running_payment_finish(pool: MySqlPool) {
    let mut server = ServerProcess::spawn(&pool.connect_options(), &[]).await;
    let operator = OperatorClient::sign_up(server.wait_for_address().await).await;
    let booking_id = operator.create_booking(json!({})).await;
    let _open_socket = EventSocket::authenticate(&operator).await;
    let lock = BookingLock::acquire(&pool).await;

    let (response, ()) = tokio::join!(operator.post_payment(booking_id, 100), async {
        lock.wait_for_blocked_request().await;
        server.send_signal("TERM").await;
        wait_until("shutdown starts", async || {
            server.read_log().contains("waiting for running requests")
        })
        .await;
        lock.release().await;
    });

    response.expect_status(201);
    assert!(server.wait_for_exit().await.success());
}
