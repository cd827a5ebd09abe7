use crate::support::*;

/// Repeats a request until it is throttled, and returns that response.
async fn repeat_until_throttled(
    mut send_request: impl AsyncFnMut(usize) -> ApiResponse,
) -> ApiResponse {
    for attempt in 0..200 {
        let response = send_request(attempt).await;
        if response.status == 429 {
            return response;
        }
    }
    panic!("200 attempts were not throttled");
}

#[sqlx::test]
async fn throttled_login_says_when_to_retry(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    let response =
        repeat_until_throttled(async |_| operator.log_in(&operator.email, "incorrect").await).await;

    let retry_after: u64 = response.headers["retry-after"].to_str().unwrap().parse().unwrap();
    assert_eq!(
        response.expect_error(429, "too_many_requests")["params"]["retry_after_seconds"],
        retry_after
    );
}

#[sqlx::test]
async fn failed_logins_from_another_address_do_not_lock_the_owner_out(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    let other_caller = app.create_signed_out_client();

    repeat_until_throttled(async |_| other_caller.log_in(&operator.email, "incorrect").await).await;

    operator.log_in(&operator.email, PASSWORD).await.expect_status(200);
}

#[sqlx::test]
async fn failed_logins_do_not_lock_out_a_colleague_at_the_same_address(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    repeat_until_throttled(async |_| operator.log_in("colleague@example.test", "incorrect").await)
        .await;

    operator.log_in(&operator.email, PASSWORD).await.expect_status(200);
}

#[sqlx::test]
async fn one_address_is_throttled_across_emails(pool: MySqlPool) {
    let client = TestApp::start(pool).await.create_signed_out_client();

    let response = repeat_until_throttled(async |attempt| {
        client
            .post("/auth/password-reset", json!({ "email": format!("{attempt}@example.test") }))
            .await
    });

    response.await.expect_error(429, "too_many_requests");
}

#[sqlx::test]
async fn invite_and_reset_attempts_are_throttled(pool: MySqlPool) {
    let client = TestApp::start(pool).await.create_signed_out_client();
    let email = "ana@example.test";

    for (path, body) in [
        ("/auth/signup", build_signup(json!({ "invite_code": "ABCDEF" }))),
        ("/auth/password-reset", json!({ "email": email })),
        (
            "/auth/password-reset/confirm",
            json!({ "email": email, "code": "0", "new_password": PASSWORD }),
        ),
    ] {
        let response = repeat_until_throttled(async |_| client.post(path, body.clone()).await);
        response.await.expect_error(429, "too_many_requests");
    }
}

#[sqlx::test]
async fn password_confirmations_are_throttled(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    let response = repeat_until_throttled(async |_| operator.delete_account("incorrect").await);

    response.await.expect_error(429, "too_many_requests");
}

/// Asserts that varying `X-Forwarded-For` in this way does not yield a fresh limit.
async fn assert_one_limit(app: &TestApp, build_header: impl Fn(usize) -> String) {
    let mut client = app.create_signed_out_client();
    let response = repeat_until_throttled(async |attempt| {
        client.forwarded_for = build_header(attempt);
        client.log_in("ana@example.test", "incorrect").await
    });
    response.await.expect_error(429, "too_many_requests");
}

#[sqlx::test]
async fn forwarded_address_is_ignored_without_a_trusted_proxy(pool: MySqlPool) {
    let app = TestApp::start_with(pool, |config| config.trusted_proxy_count = 0).await;

    assert_one_limit(&app, |attempt| format!("192.0.2.{attempt}")).await;
}

#[sqlx::test]
async fn forwarded_entries_before_the_trusted_proxy_are_ignored(pool: MySqlPool) {
    assert_one_limit(&TestApp::start(pool).await, |attempt| {
        format!("192.0.2.{attempt}, 198.51.100.7")
    })
    .await;
}

#[sqlx::test]
async fn addresses_of_one_ipv6_network_share_a_limit(pool: MySqlPool) {
    assert_one_limit(&TestApp::start(pool).await, |attempt| format!("2001:db8::{attempt}")).await;
}
