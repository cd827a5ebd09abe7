//! Events arrive in order, so a test shows that one was withheld by receiving a later one.

use trajeto_server::events::{Audience, RecordType};

use crate::support::*;

#[sqlx::test]
async fn operator_receives_each_record_type(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let (driver, id) = operator.create_assigned_driver().await;
    let mut socket = EventSocket::authenticate(&operator.open_second_session().await).await;

    socket.expect_change("client", operator.create_client(json!({})).await).await;
    socket.expect_change("driver", operator.create_driver(json!({})).await).await;
    socket.expect_change("expense", operator.create_expense(json!({})).await).await;
    socket.expect_change("payment", operator.create_payment(id, 100).await).await;
    socket.expect_change("booking", id).await;
    operator.set_tracking(true).await;
    socket.expect_change("company", operator.company_id).await;
    driver.set_status(id, "in_progress").await;
    socket.expect_change("booking", id).await;
    driver.post(&format!("/bookings/{id}/pings"), build_ping(json!({}))).await.expect_status(201);
    socket.expect_change("ping", id).await;
    operator
        .upload_file(&format!("/bookings/{id}/documents/voucher"), PDF_CONTENT)
        .await
        .expect_status(200);
    socket.expect_change("document", id).await;
}

#[sqlx::test]
async fn events_stay_within_the_company(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    let mut socket = EventSocket::authenticate(&operator).await;

    app.sign_up_operator().await.set_tracking(true).await;

    socket.expect_change("client", operator.create_client(json!({})).await).await;
}

#[sqlx::test]
async fn driver_receives_nothing_about_money_or_other_drivers(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let (driver, id) = operator.create_assigned_driver().await;
    let mut socket = EventSocket::authenticate(&driver).await;

    operator.create_payment(id, 100).await;
    operator.create_expense(json!({ "booking_id": id })).await;
    operator.create_assigned_driver().await;
    operator.create_booking(json!({})).await;

    operator.set_tracking(true).await;
    socket.expect_change("company", operator.company_id).await;
}

#[sqlx::test]
async fn reassignment_is_the_previous_drivers_last_event_of_a_booking(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let (driver, id) = operator.create_assigned_driver().await;
    let mut socket = EventSocket::authenticate(&driver).await;

    operator.patch_booking(id, json!({ "driver_id": null })).await.expect_status(200);
    operator.set_status(id, "confirmed").await;
    operator.set_tracking(true).await;

    socket.expect_change("booking", id).await;
    socket.expect_change("company", operator.company_id).await;
}

#[sqlx::test]
async fn newly_assigned_driver_is_notified(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let driver = operator.create_signed_in_driver().await;
    let id = operator.create_booking(json!({})).await;
    let mut socket = EventSocket::authenticate(&driver).await;

    operator.patch_booking(id, json!({ "driver_id": driver.driver_id })).await.expect_status(200);

    socket.expect_change("booking", id).await;
}

#[sqlx::test]
async fn driver_is_notified_of_an_edit_to_their_trips_client(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let driver = operator.create_signed_in_driver().await;
    let client_id = operator.create_client(json!({})).await;
    operator.create_booking(json!({ "client_id": client_id, "driver_id": driver.driver_id })).await;
    let mut socket = EventSocket::authenticate(&driver).await;

    let client = json!({ "name": "Mariana Lima", "phone": "11987654321" });
    operator.put(&format!("/clients/{client_id}"), client).await.expect_status(200);

    socket.expect_change("client", client_id).await;
}

#[sqlx::test]
async fn invalid_token_closes_with_4401(pool: MySqlPool) {
    let app = TestApp::start(pool).await;

    let mut socket =
        EventSocket::connect(app.address, json!({ "token": "invalid" }).to_string()).await;

    assert_eq!(socket.receive_event().await, Err(4401));
}

#[sqlx::test]
async fn malformed_first_message_closes_without_signing_out(pool: MySqlPool) {
    let app = TestApp::start(pool).await;

    let mut socket = EventSocket::connect(app.address, "hello".into()).await;

    assert_eq!(socket.receive_event().await, Err(1008));
}

#[sqlx::test]
async fn oversized_message_closes_the_connection(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    let message = json!({ "token": operator.token, "padding": "x".repeat(5000) });

    let mut socket = EventSocket::connect(app.address, message.to_string()).await;

    assert!(socket.receive_event().await.is_err());
}

#[sqlx::test]
async fn logout_closes_only_that_sessions_socket(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let second_phone = operator.open_second_session().await;
    let mut kept_socket = EventSocket::authenticate(&operator).await;
    let mut revoked_socket = EventSocket::authenticate(&second_phone).await;

    second_phone.post("/auth/logout", json!({})).await.expect_status(204);

    assert_eq!(revoked_socket.receive_event().await, Err(4401));
    kept_socket.expect_change("client", operator.create_client(json!({})).await).await;
}

#[sqlx::test]
async fn stalled_consumer_is_closed_without_delaying_another(pool: MySqlPool) {
    // Together about 13 MB, which is more than the stalled socket's TCP buffers hold.
    const BURST_COUNT: usize = 600;
    const BURST_SIZE: usize = 250;
    let (app, operator) = start_operator(pool).await;
    let mut stalled_socket = EventSocket::authenticate(&operator).await;
    let mut active_socket = EventSocket::authenticate(&operator).await;

    for _ in 0..BURST_COUNT {
        for _ in 0..BURST_SIZE {
            app.state.events.publish_change(
                operator.company_id,
                RecordType::Client,
                Uuid::nil(),
                Audience::Operator,
            );
        }
        for _ in 0..BURST_SIZE {
            active_socket.receive_event().await.unwrap();
        }
    }

    let mut received_count = 0;
    while stalled_socket.receive_event().await.is_ok() {
        received_count += 1;
    }
    assert!(received_count < BURST_COUNT * BURST_SIZE);
}
