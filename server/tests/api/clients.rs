use crate::support::*;

#[sqlx::test]
async fn search_ignores_case_accents_and_outer_spaces(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_client(json!({ "name": "João Conceição" })).await;
    operator.create_client(json!({ "name": "Maria" })).await;

    for search in ["joao", "JOÃO", "conceicao%20", "joa\u{303}o"] {
        assert_eq!(
            operator.list_field(&format!("/clients?search={search}"), "id").await,
            json!([id]),
            "{search}"
        );
    }
}

#[sqlx::test]
async fn search_treats_wildcards_as_text(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    for name in ["João", "100% Tur", "a_b", "Oi!", "c\\d"] {
        operator.create_client(json!({ "name": name })).await;
    }

    for (search, name) in [("%25", "100% Tur"), ("_", "a_b"), ("!", "Oi!"), ("%5C", "c\\d")] {
        assert_eq!(
            operator.list_field(&format!("/clients?search={search}"), "name").await,
            json!([name])
        );
    }
}

#[sqlx::test]
async fn search_matches_phone_digits_in_any_format(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_client(json!({ "phone": "(21) 95555-1234" })).await;
    operator.create_client(json!({})).await;

    for search in ["955551234", "21 9.5555"] {
        assert_eq!(
            operator.list_field(&format!("/clients?search={search}"), "id").await,
            json!([id]),
            "{search}"
        );
    }
}

#[sqlx::test]
async fn pages_are_alphabetical_and_list_equal_names_once(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    for name in ["Zeca", "ana", "Ângela", "Ana", "Bia", "ANA"] {
        operator.create_client(json!({ "name": name })).await;
    }

    let names = operator.list_field_of_all_pages("/clients?limit=2", "name").await;

    assert_eq!(names, json!(["ana", "Ana", "ANA", "Ângela", "Bia", "Zeca"]));
}

#[sqlx::test]
async fn client_text_is_stored_verbatim(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    for (field, value) in [
        ("name", "João D'Ávila & Conceição <Ltda>"),
        ("phone", "+44 20 7946 0958"),
        ("phone", "\u{202a}+55 11 98765\u{2011}4321\u{202c}"),
        ("document_id", "X1234567-GBR"),
    ] {
        let response = operator.post("/clients", build_client(json!({ field: value }))).await;
        assert_eq!(response.expect_status(201)[field], value);
    }
}

#[sqlx::test]
async fn create_client_names_the_invalid_field(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    for (field, value, code) in [
        ("name", " ", "required"),
        ("name", &"x".repeat(121), "too_long"),
        ("phone", "", "required"),
        ("phone", "1234567", "invalid_phone"),
        ("phone", "11 98765-432l", "invalid_phone"),
        ("email", "ana@", "invalid_email"),
    ] {
        operator
            .post("/clients", build_client(json!({ field: value })))
            .await
            .expect_field_error(field, code);
    }
}

#[sqlx::test]
async fn update_client_replaces_every_field(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let path = format!(
        "/clients/{}",
        operator.create_client(json!({ "email": "ana@example.test" })).await
    );

    operator
        .put(&path, build_client(json!({ "name": "Bia", "email": "" })))
        .await
        .expect_status(200);

    let client = operator.get_json(&path).await;
    assert_eq!(client["name"], "Bia");
    assert_eq!(client["email"], json!(null));
}

#[sqlx::test]
async fn delete_client_removes_a_client_without_bookings(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let path = format!("/clients/{}", operator.create_client(json!({})).await);

    operator.delete(&path).await.expect_status(204);

    operator.get(&path).await.expect_error(404, "not_found");
}

#[sqlx::test]
async fn delete_client_is_refused_while_bookings_exist(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let client_id = operator.create_client(json!({})).await;
    operator.create_booking(json!({ "client_id": client_id })).await;

    let error = operator
        .delete(&format!("/clients/{client_id}"))
        .await
        .expect_error(422, "client_has_bookings");

    assert_eq!(error["params"]["booking_count"], 1);
}

#[sqlx::test]
async fn concurrent_deletion_and_booking_have_one_winner(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    for _ in 0..20 {
        let client_id = operator.create_client(json!({})).await;
        let path = format!("/clients/{client_id}");
        let (booking, deletion) = tokio::join!(
            operator.post("/bookings", build_booking(client_id, json!({}))),
            operator.delete(&path)
        );
        let statuses = (booking.status, deletion.status);
        assert!(matches!(statuses, (201, 422) | (404, 204)), "{statuses:?}");
    }
}
