use reqwest::Method;

use crate::support::*;

const NEW_PASSWORD: &str = "another strong password";

async fn request_reset(app: &TestApp, email: &str) {
    let response = app
        .create_signed_out_client()
        .post("/auth/password-reset", json!({ "email": email }))
        .await;
    response.expect_status(204);
    app.run_mail_job().await;
}

async fn request_reset_code(app: &TestApp, email: &str) -> String {
    request_reset(app, email).await;
    app.smtp.get_mails().last().unwrap().get_reset_code()
}

async fn confirm_reset(app: &TestApp, email: &str, code: &str) -> ApiResponse {
    let body = json!({ "email": email, "code": code, "new_password": NEW_PASSWORD });
    app.create_signed_out_client().post("/auth/password-reset/confirm", body).await
}

async fn change_password(client: &ApiClient, current_password: &str) -> ApiResponse {
    client
        .put(
            "/me/password",
            json!({ "current_password": current_password, "new_password": NEW_PASSWORD }),
        )
        .await
}

#[sqlx::test]
async fn reset_replaces_the_password(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    let code = request_reset_code(&app, &operator.email).await;

    confirm_reset(&app, &operator.email, &code).await.expect_status(204);

    operator.log_in(&operator.email, PASSWORD).await.expect_status(401);
    operator.log_in(&operator.email, NEW_PASSWORD).await.expect_status(200);
}

#[sqlx::test]
async fn reset_revokes_every_session(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    let mut socket = EventSocket::authenticate(&operator).await;
    let code = request_reset_code(&app, &operator.email).await;

    confirm_reset(&app, &operator.email, &code).await.expect_status(204);

    operator.get("/me").await.expect_status(401);
    assert_eq!(socket.receive_event().await, Err(4401));
}

#[sqlx::test]
async fn reset_code_works_once(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    let code = request_reset_code(&app, &operator.email).await;
    confirm_reset(&app, &operator.email, &code).await.expect_status(204);

    confirm_reset(&app, &operator.email, &code)
        .await
        .expect_field_error("code", "invalid_reset_code");
}

#[sqlx::test]
async fn reset_code_expires(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    let code = request_reset_code(&app, &operator.email).await;

    app.execute_sql("UPDATE password_resets SET expires_at = expires_at - INTERVAL 30 MINUTE")
        .await;

    confirm_reset(&app, &operator.email, &code).await.expect_error(422, "invalid_reset_code");
}

#[sqlx::test]
async fn reset_code_does_not_reset_another_account(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    let other_operator = app.sign_up_operator().await;
    let code = request_reset_code(&app, &operator.email).await;

    confirm_reset(&app, &other_operator.email, &code).await.expect_error(422, "invalid_reset_code");
}

#[sqlx::test]
async fn reset_code_survives_wrong_guesses_and_a_newer_request(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    let code = request_reset_code(&app, &operator.email).await;
    app.execute_sql("UPDATE password_resets SET expires_at = expires_at - INTERVAL 20 MINUTE")
        .await;

    request_reset(&app, &operator.email).await;
    for _ in 0..10 {
        confirm_reset(&app, &operator.email, "0").await.expect_status(422);
    }

    confirm_reset(&app, &operator.email, &code).await.expect_status(204);
}

#[sqlx::test]
async fn reset_request_for_an_unknown_email_succeeds_without_mail(pool: MySqlPool) {
    let app = TestApp::start(pool).await;

    request_reset(&app, "nobody@example.test").await;

    assert!(app.smtp.get_mails().is_empty());
}

#[sqlx::test]
async fn reset_requests_within_a_minute_send_one_mail(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;

    request_reset(&app, &operator.email).await;
    request_reset(&app, &operator.email).await;

    assert_eq!(app.smtp.get_mails().len(), 1);
}

#[sqlx::test]
async fn reset_request_after_a_minute_mails_the_same_code(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    let code = request_reset_code(&app, &operator.email).await;
    app.execute_sql("UPDATE password_resets SET mailed_at = mailed_at - INTERVAL 1 MINUTE").await;

    request_reset(&app, &operator.email).await;

    assert_eq!(app.smtp.get_mails()[1].get_reset_code(), code);
}

#[sqlx::test]
async fn reset_mail_follows_accept_language(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    let request = operator
        .build_request(Method::POST, "/auth/password-reset")
        .header("accept-language", "pt-BR")
        .json(&json!({ "email": operator.email }));

    ApiResponse::receive(request).await.expect_status(204);
    app.run_mail_job().await;

    assert_eq!(app.smtp.get_mails()[0].subject, "Seu código para redefinir a senha do Trajeto");
}

#[sqlx::test]
async fn change_password_replaces_the_password(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    change_password(&operator, PASSWORD).await.expect_status(204);

    operator.log_in(&operator.email, NEW_PASSWORD).await.expect_status(200);
}

#[sqlx::test]
async fn change_password_revokes_only_the_other_sessions(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let second_phone = operator.open_second_session().await;

    change_password(&operator, PASSWORD).await.expect_status(204);

    operator.get("/me").await.expect_status(200);
    second_phone.get("/me").await.expect_status(401);
}

#[sqlx::test]
async fn change_password_rejects_a_wrong_current_password(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    change_password(&operator, "incorrect")
        .await
        .expect_field_error("current_password", "wrong_password");
}

#[sqlx::test]
async fn change_password_mails_a_notice(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;

    change_password(&operator, PASSWORD).await.expect_status(204);
    app.run_mail_job().await;

    let mail = &app.smtp.get_mails()[0];
    assert_eq!(mail.recipient, operator.email);
    assert_eq!(mail.subject, "Your Trajeto password was changed");
}
