use crate::support::*;

#[sqlx::test]
async fn list_is_alphabetical_and_filtered(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    for (name, is_active) in [("Zé", true), ("Bruno", false), ("Álvaro", true)] {
        operator.create_driver(json!({ "name": name, "active": is_active })).await;
    }

    for (query, expected) in [
        ("", json!(["Álvaro", "Bruno", "Zé"])),
        ("active=true", json!(["Álvaro", "Zé"])),
        ("active=false", json!(["Bruno"])),
        ("search=alva", json!(["Álvaro"])),
    ] {
        assert_eq!(
            operator.list_field_of_all_pages(&format!("/drivers?limit=1&{query}"), "name").await,
            expected
        );
    }
}

#[sqlx::test]
async fn expired_licence_is_stored(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    let response =
        operator.post("/drivers", build_driver(json!({ "licence_expiry": "2001-01-01" }))).await;

    assert_eq!(response.expect_status(201)["licence_expiry"], "2001-01-01");
}

#[sqlx::test]
async fn update_without_active_keeps_a_driver_deactivated(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_driver(json!({ "active": false })).await;

    let driver = operator
        .put(&format!("/drivers/{id}"), build_driver(json!({ "plate": "XYZ9A87" })))
        .await
        .expect_status(200);

    assert_eq!(driver["plate"], "XYZ9A87");
    assert_eq!(driver["active"], false);
}

#[sqlx::test]
async fn delete_deactivates_a_driver_with_bookings(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let (driver, _) = operator.create_assigned_driver().await;
    let path = format!("/drivers/{}", driver.driver_id);

    assert_eq!(operator.delete(&path).await.expect_status(200)["outcome"], "deactivated");

    assert_eq!(operator.get_json(&path).await["active"], false);
}

#[sqlx::test]
async fn delete_removes_a_driver_without_bookings_and_frees_the_email(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let driver = operator.create_signed_in_driver().await;

    let response = operator.delete(&format!("/drivers/{}", driver.driver_id)).await;

    assert_eq!(response.expect_status(200)["outcome"], "deleted");
    let signup = build_signup(json!({ "email": driver.email, "company_name": "Own company" }));
    driver.post("/auth/signup", signup).await.expect_status(201);
}
