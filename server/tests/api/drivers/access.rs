use crate::support::*;

#[sqlx::test]
async fn driver_lists_only_assigned_bookings(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let (driver, booking_id) = operator.create_assigned_driver().await;
    operator.create_assigned_driver().await;
    operator.create_booking(json!({})).await;

    for path in ["/bookings", "/bookings?status=scheduled", "/bookings?search=ana"] {
        assert_eq!(driver.list_field(path, "id").await, json!([booking_id]), "{path}");
    }
}

#[sqlx::test]
async fn driver_responses_have_only_trip_fields(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let (driver, id) = operator.create_assigned_driver().await;

    for booking in [
        driver.get_booking(id).await,
        driver.get_json("/bookings").await["items"][0].clone(),
        driver.change_status(id, json!({ "status": "in_progress" })).await.expect_status(200),
    ] {
        let mut fields: Vec<&str> =
            booking.as_object().unwrap().keys().map(String::as_str).collect();
        fields.sort();
        assert_eq!(
            fields.join(" "),
            "allowed_statuses client_name client_phone code distance_km dropoff_address flight_no \
             id notes odometer_end odometer_start passengers pickup_address pickup_at status vehicle"
        );
    }
}

#[sqlx::test]
async fn driver_cannot_filter_by_balance(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let driver = operator.create_signed_in_driver().await;

    driver.get("/bookings?has_balance_due=false").await.expect_error(403, "forbidden");
}

#[sqlx::test]
async fn reassigned_driver_loses_the_booking(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let (driver, id) = operator.create_assigned_driver().await;
    let other_driver_id = operator.create_driver(json!({})).await;

    operator.patch_booking(id, json!({ "driver_id": other_driver_id })).await.expect_status(200);

    driver.get(&format!("/bookings/{id}")).await.expect_status(404);
    driver.change_status(id, json!({ "status": "in_progress" })).await.expect_status(404);
    driver.post(&format!("/bookings/{id}/pings"), build_ping(json!({}))).await.expect_status(404);
}

async fn assert_access_lost(driver: &DriverClient, mut socket: EventSocket) {
    driver.get("/bookings").await.expect_error(401, "unauthorized");
    assert_eq!(socket.receive_event().await, Err(4401));
}

#[sqlx::test]
async fn deactivated_driver_loses_access_at_once(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let driver = operator.create_signed_in_driver().await;
    let socket = EventSocket::authenticate(&driver).await;

    operator.set_driver_active(driver.driver_id, false).await;

    assert_access_lost(&driver, socket).await;
}

#[sqlx::test]
async fn deleted_driver_loses_access_at_once(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let driver = operator.create_signed_in_driver().await;
    let socket = EventSocket::authenticate(&driver).await;

    operator.delete(&format!("/drivers/{}", driver.driver_id)).await.expect_status(200);

    assert_access_lost(&driver, socket).await;
}

#[sqlx::test]
async fn replaced_login_loses_access_at_once(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let driver = operator.create_signed_in_driver().await;
    let socket = EventSocket::authenticate(&driver).await;

    operator.create_driver_login(driver.driver_id).await;

    assert_access_lost(&driver, socket).await;
}

#[sqlx::test]
async fn deactivated_driver_cannot_log_in(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let driver = operator.create_signed_in_driver().await;

    operator.set_driver_active(driver.driver_id, false).await;

    driver.log_in(&driver.email, PASSWORD).await.expect_error(403, "account_deactivated");
}

#[sqlx::test]
async fn reactivated_driver_must_log_in_again(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let driver = operator.create_signed_in_driver().await;
    operator.set_driver_active(driver.driver_id, false).await;

    operator.set_driver_active(driver.driver_id, true).await;

    driver.get("/me").await.expect_status(401);
    driver.log_in(&driver.email, PASSWORD).await.expect_status(200);
}
