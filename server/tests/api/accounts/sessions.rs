use crate::support::*;

#[sqlx::test]
async fn login_ignores_email_case_and_outer_spaces(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    let response = operator.log_in(&format!(" {} ", operator.email.to_uppercase()), PASSWORD).await;

    assert_eq!(response.expect_status(200)["account"]["email"], operator.email);
}

#[sqlx::test]
async fn login_answers_a_wrong_password_and_an_unknown_email_alike(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    let wrong_password = operator.log_in(&operator.email, "incorrect").await;
    let unknown_email = operator.log_in("nobody@example.test", PASSWORD).await;

    assert_eq!(
        wrong_password.expect_error(401, "invalid_credentials"),
        unknown_email.expect_status(401)
    );
}

#[sqlx::test]
async fn logout_revokes_only_its_own_session(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let second_phone = operator.open_second_session().await;

    operator.post("/auth/logout", json!({})).await.expect_status(204);

    operator.get("/me").await.expect_error(401, "unauthorized");
    second_phone.get("/me").await.expect_status(200);
}

#[sqlx::test]
async fn expired_session_is_rejected(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;

    app.execute_sql("UPDATE sessions SET expires_at = UTC_TIMESTAMP() - INTERVAL 1 MINUTE").await;

    operator.get("/me").await.expect_error(401, "unauthorized");
}

#[sqlx::test]
async fn request_extends_a_session_that_is_about_to_expire(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    app.execute_sql("UPDATE sessions SET expires_at = UTC_TIMESTAMP() + INTERVAL 1 HOUR").await;

    operator.get("/me").await.expect_status(200);

    app.execute_sql("UPDATE sessions SET expires_at = expires_at - INTERVAL 80 DAY").await;
    operator.get("/me").await.expect_status(200);
}

#[sqlx::test]
async fn token_signed_with_another_secret_is_rejected(pool: MySqlPool) {
    let (_app, mut operator) = start_operator(pool.clone()).await;
    let other_app = TestApp::start_with(pool, |config| config.jwt_secret = "x".repeat(32)).await;

    operator.api.server_address = other_app.address;

    operator.get("/me").await.expect_error(401, "unauthorized");
}

#[sqlx::test]
async fn responses_forbid_http_caching(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    let response = operator.get("/clients").await;

    assert_eq!(response.headers["cache-control"], "no-store");
}
