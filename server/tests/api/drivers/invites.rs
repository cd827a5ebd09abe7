use futures_util::future::join_all;

use crate::support::*;

async fn start_with_invite(pool: MySqlPool) -> (TestApp, OperatorClient, Uuid, String) {
    let (app, operator) = start_operator(pool).await;
    let driver_id = operator.create_driver(json!({})).await;
    let invite_code = operator.create_invite(driver_id).await;
    (app, operator, driver_id, invite_code)
}

async fn redeem_invite(app: &TestApp, invite_code: &str) -> ApiResponse {
    app.create_signed_out_client()
        .post("/auth/signup", build_signup(json!({ "invite_code": invite_code })))
        .await
}

#[sqlx::test]
async fn invite_codes_have_six_unambiguous_characters(pool: MySqlPool) {
    let (_app, operator, driver_id, _) = start_with_invite(pool).await;

    for _ in 0..30 {
        let code = operator.create_invite(driver_id).await;
        assert!(code.len() == 6 && !code.contains(['0', 'O', '1', 'I', 'L']), "{code}");
    }
}

#[sqlx::test]
async fn invite_code_links_a_login_whatever_its_case_and_spacing(pool: MySqlPool) {
    let (app, _, driver_id, code) = start_with_invite(pool).await;

    let typed_code = format!(" {} {} ", &code[..3], &code[3..]).to_lowercase();
    let session = redeem_invite(&app, &typed_code).await.expect_status(201);

    assert_eq!(session["account"]["role"], "driver");
    assert_eq!(session["account"]["driver_id"], json!(driver_id));
}

#[sqlx::test]
async fn invite_code_works_once_under_concurrency(pool: MySqlPool) {
    let (app, _, _, code) = start_with_invite(pool).await;

    let responses = join_all((0..5).map(|_| redeem_invite(&app, &code))).await;

    assert_eq!([count_status(&responses, 201), count_status(&responses, 422)], [1, 4]);
}

#[sqlx::test]
async fn invite_expires_after_seven_days(pool: MySqlPool) {
    let (app, operator, driver_id, code) = start_with_invite(pool).await;

    app.execute_sql("UPDATE drivers SET invite_expires_at = invite_expires_at - INTERVAL 7 DAY")
        .await;

    redeem_invite(&app, &code).await.expect_field_error("invite_code", "invalid_invite_code");
    assert_eq!(
        operator.get_json(&format!("/drivers/{driver_id}")).await["invite_code"],
        json!(null)
    );
}

#[sqlx::test]
async fn new_invite_replaces_the_previous_one(pool: MySqlPool) {
    let (app, operator, driver_id, code) = start_with_invite(pool).await;

    operator.create_invite(driver_id).await;

    redeem_invite(&app, &code).await.expect_error(422, "invalid_invite_code");
}

#[sqlx::test]
async fn deactivation_withdraws_the_invite(pool: MySqlPool) {
    let (app, operator, driver_id, code) = start_with_invite(pool).await;

    operator.set_driver_active(driver_id, false).await;

    redeem_invite(&app, &code).await.expect_error(422, "invalid_invite_code");
}

#[sqlx::test]
async fn failed_signup_does_not_use_the_invite(pool: MySqlPool) {
    let (app, operator, _, code) = start_with_invite(pool).await;
    let signup = build_signup(json!({ "email": operator.email, "invite_code": code }));

    operator.post("/auth/signup", signup).await.expect_error(422, "email_taken");

    redeem_invite(&app, &code).await.expect_status(201);
}
