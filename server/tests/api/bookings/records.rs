use futures_util::future::join_all;

use crate::{routes::Fixture, support::*};

#[sqlx::test]
async fn create_booking_returns_the_stored_fields(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let driver_id = operator.create_driver(json!({})).await;

    let id = operator.create_booking(json!({ "driver_id": driver_id, "flight_no": " LA3100 ", "notes": "Placa ✈️🧳", "vehicle": " " })).await;

    let booking = operator.get_booking(id).await;
    let expected = json!({
        "code": "TR-0001", "status": "scheduled", "client_name": "Ana Souza", "driver_plate": "ABC1D23",
        "pickup_at": "2027-01-15T13:00:00Z", "flight_no": "LA3100", "notes": "Placa ✈️🧳", "vehicle": null,
    });
    assert_eq!(merge_fields(booking.clone(), expected), booking);
}

#[sqlx::test]
async fn create_booking_names_the_invalid_field(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let client_id = operator.create_client(json!({})).await;

    for (field, value, code) in [
        ("price_cents", json!(-1), "out_of_range"),
        ("price_cents", json!(1_000_000_000), "out_of_range"),
        ("passengers", json!(0), "out_of_range"),
        ("passengers", json!(51), "out_of_range"),
        ("pickup_address", json!(" "), "required"),
        ("pickup_address", json!("x".repeat(301)), "too_long"),
        ("pickup_at", json!("2027-01-15T10:00:00"), "invalid_value"),
        ("distance_km", json!(1.25), "invalid_value"),
    ] {
        let response =
            operator.post("/bookings", build_booking(client_id, json!({ field: value })));
        response.await.expect_field_error(field, code);
    }
}

#[sqlx::test]
async fn concurrent_creation_gives_distinct_codes(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let body = build_booking(operator.create_client(json!({})).await, json!({}));

    let responses = join_all((0..20).map(|_| operator.post("/bookings", body.clone()))).await;

    let mut codes: Vec<String> = responses
        .into_iter()
        .map(|response| response.expect_status(201)["code"].as_str().unwrap().into())
        .collect();
    codes.sort();
    assert_eq!(codes, (1..=20).map(|number| format!("TR-{number:04}")).collect::<Vec<_>>());
}

#[sqlx::test]
async fn code_of_a_deleted_booking_is_not_reused(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let deleted_id = operator.create_booking(json!({})).await;
    operator.delete(&format!("/bookings/{deleted_id}")).await.expect_status(204);

    let id = operator.create_booking(json!({})).await;

    assert_eq!(operator.get_booking(id).await["code"], "TR-0002");
}

#[sqlx::test]
async fn codes_are_per_company(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    app.sign_up_operator().await.create_booking(json!({})).await;

    let id = operator.create_booking(json!({})).await;

    assert_eq!(operator.get_booking(id).await["code"], "TR-0001");
}

#[sqlx::test]
async fn patch_keeps_absent_fields_and_clears_null_ones(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator
        .create_booking(json!({ "flight_no": "LA3100", "notes": "VIP", "odometer_start": 100 }))
        .await;
    let before = operator.get_booking(id).await;

    let after = operator
        .patch_booking(id, json!({ "passengers": 4, "notes": null }))
        .await
        .expect_status(200);

    let changes = json!({ "passengers": 4, "notes": null, "updated_at": after["updated_at"] });
    assert_eq!(after, merge_fields(before, changes));
}

#[sqlx::test]
async fn patch_rejects_null_for_a_required_field(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({})).await;

    operator
        .patch_booking(id, json!({ "price_cents": null }))
        .await
        .expect_field_error("price_cents", "invalid_value");
}

#[sqlx::test]
async fn booking_cannot_refer_to_another_companys_records(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    let other = app.sign_up_operator().await;
    let client_id = operator.create_client(json!({})).await;
    let id = operator.create_booking(json!({})).await;

    for reference in [
        json!({ "client_id": other.create_client(json!({})).await }),
        json!({ "driver_id": other.create_driver(json!({})).await }),
    ] {
        operator
            .post("/bookings", build_booking(client_id, reference.clone()))
            .await
            .expect_error(404, "not_found");
        operator.patch_booking(id, reference).await.expect_error(404, "not_found");
    }
}

#[sqlx::test]
async fn deactivated_driver_cannot_be_assigned(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let driver_id = operator.create_driver(json!({ "active": false })).await;
    let id = operator.create_booking(json!({})).await;

    operator
        .patch_booking(id, json!({ "driver_id": driver_id }))
        .await
        .expect_field_error("driver_id", "driver_inactive");
}

#[sqlx::test]
async fn booking_of_a_deactivated_driver_stays_editable(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let driver_id = operator.create_driver(json!({})).await;
    let id = operator.create_booking(json!({ "driver_id": driver_id })).await;
    operator.set_driver_active(driver_id, false).await;

    operator
        .patch_booking(id, json!({ "driver_id": driver_id, "passengers": 3 }))
        .await
        .expect_status(200);
}

#[sqlx::test]
async fn delete_booking_removes_its_payments_documents_and_pings(pool: MySqlPool) {
    let app = TestApp::start(pool).await;
    let fixture = Fixture::create(&app).await;

    fixture.operator.delete(&format!("/bookings/{}", fixture.booking_id)).await.expect_status(204);

    for table in ["payments", "documents", "location_pings", "status_events"] {
        assert_eq!(app.count_rows(table).await, 0, "{table}");
    }
}
