use crate::support::*;

async fn sign_up_company(client: &ApiClient, fields: Value) -> ApiResponse {
    let body = merge_fields(build_signup(json!({ "company_name": "Aurora" })), fields);
    client.post("/auth/signup", body).await
}

#[sqlx::test]
async fn signup_creates_an_operator_account(pool: MySqlPool) {
    let client = TestApp::start(pool).await.create_signed_out_client();

    let session = sign_up_company(&client, json!({})).await.expect_status(201);

    let account = client.with_session(&session).get_json("/me").await;
    assert_eq!(account, session["account"]);
    assert_eq!(account["role"], "operator");
    assert_eq!(account["company_name"], "Aurora");
}

#[sqlx::test]
async fn signup_rejects_a_taken_email_in_any_case_and_creates_no_company(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;

    let email = format!(" {} ", operator.email.to_uppercase());
    let response = sign_up_company(&operator, json!({ "email": email })).await;

    response.expect_field_error("email", "email_taken");
    assert_eq!(app.count_rows("companies").await, 1);
}

#[sqlx::test]
async fn signup_names_the_invalid_field(pool: MySqlPool) {
    let client = TestApp::start(pool).await.create_signed_out_client();

    for (field, value, code) in [
        ("email", "ana", "invalid_email"),
        ("email", " ", "required"),
        ("password", "1234567", "too_short"),
        ("password", &"x".repeat(129), "too_long"),
        ("company_name", " ", "required"),
        ("invite_code", "ABCDEF", "invalid_value"),
    ] {
        sign_up_company(&client, json!({ field: value })).await.expect_field_error(field, code);
    }
}

#[sqlx::test]
async fn signup_counts_password_length_in_characters(pool: MySqlPool) {
    let client = TestApp::start(pool).await.create_signed_out_client();

    sign_up_company(&client, json!({ "password": "ç".repeat(128) })).await.expect_status(201);
}

#[sqlx::test]
async fn signup_error_omits_the_rejected_password(pool: MySqlPool) {
    let client = TestApp::start(pool).await.create_signed_out_client();

    for password in [json!("9182736"), json!(918_273_645)] {
        let body =
            sign_up_company(&client, json!({ "password": password })).await.expect_status(422);
        assert!(!body.to_string().contains("9182736"), "{body}");
    }
}
