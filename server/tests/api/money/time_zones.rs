use chrono::{DateTime, TimeDelta};

use crate::support::*;

/// Asserts that `last_day`, and with it its month, ends at `boundary`.
async fn assert_month_end(app: &TestApp, time_zone: &str, last_day: &str, boundary: &str) {
    let operator = app.sign_up_operator().await;
    let boundary = DateTime::parse_from_rfc3339(boundary).unwrap();
    let mut inside_ids = Vec::new();
    for offset in [TimeDelta::seconds(30), TimeDelta::microseconds(1)] {
        inside_ids.push(
            operator
                .create_booking(json!({ "pickup_at": boundary - offset, "price_cents": 1 }))
                .await,
        );
    }
    operator.create_booking(json!({ "pickup_at": boundary, "price_cents": 100 })).await;

    let zone = format!("time_zone={time_zone}");
    let list_path = format!("/bookings?start_date={last_day}&end_date={last_day}&{zone}");
    let summary =
        operator.get_json(&format!("/finance/summary?month={}&{zone}", &last_day[..7])).await;
    let dashboard = operator.get_json(&format!("/dashboard?date={last_day}&{zone}")).await;

    assert_eq!(operator.list_field(&list_path, "id").await, json!(inside_ids), "{time_zone}");
    assert_eq!(summary["receivable_cents"], 2, "{time_zone}");
    assert_eq!(dashboard["today_booking_count"], 2, "{time_zone}");
}

#[sqlx::test]
async fn month_ends_at_local_midnight_in_each_brazilian_offset(pool: MySqlPool) {
    let app = TestApp::start(pool).await;

    assert_month_end(&app, "America/Noronha", "2027-01-31", "2027-02-01T00:00:00-02:00").await;
    assert_month_end(&app, "America/Sao_Paulo", "2027-01-31", "2027-02-01T00:00:00-03:00").await;
    assert_month_end(&app, "America/Manaus", "2027-01-31", "2027-02-01T00:00:00-04:00").await;
    assert_month_end(&app, "America/Rio_Branco", "2027-01-31", "2027-02-01T00:00:00-05:00").await;
}

#[sqlx::test]
async fn month_ends_in_the_offset_that_daylight_saving_left(pool: MySqlPool) {
    let app = TestApp::start(pool).await;

    assert_month_end(&app, "America/New_York", "2027-03-31", "2027-04-01T00:00:00-04:00").await;
    assert_month_end(&app, "Europe/Lisbon", "2027-10-31", "2027-11-01T00:00:00+00:00").await;
}

#[sqlx::test]
async fn month_whose_midnight_is_skipped_starts_after_the_gap(pool: MySqlPool) {
    let app = TestApp::start(pool).await;

    assert_month_end(&app, "America/Asuncion", "2023-09-30", "2023-10-01T01:00:00-03:00").await;
}

#[sqlx::test]
async fn month_whose_midnight_repeats_starts_at_the_first(pool: MySqlPool) {
    let app = TestApp::start(pool).await;

    assert_month_end(&app, "America/Havana", "2020-10-31", "2020-11-01T00:00:00-04:00").await;
}

#[sqlx::test]
async fn payment_date_counts_in_its_month_in_every_time_zone(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({})).await;
    operator.create_dated_payment(id, 1, "pix", "2027-01-31").await;
    operator.create_dated_payment(id, 100, "pix", "2027-02-01").await;

    for time_zone in ["America/Sao_Paulo", "Pacific/Kiritimati", "Pacific/Pago_Pago"] {
        let summary = operator
            .get_json(&format!("/finance/summary?month=2027-01&time_zone={time_zone}"))
            .await;
        assert_eq!(summary["received_cents"], 1, "{time_zone}");
    }
}

#[sqlx::test]
async fn unknown_time_zone_is_rejected(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    operator
        .get("/dashboard?time_zone=Mars/Olympus")
        .await
        .expect_field_error("time_zone", "invalid_value");
}
