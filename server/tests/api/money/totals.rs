use crate::support::*;

#[sqlx::test]
async fn new_account_has_an_empty_dashboard(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    let expected = json!({
        "today_booking_count": 0, "today_bookings": [], "received_cents": 0, "receivable_cents": 0,
        "expenses_cents": 0, "past_open_balance_cents": 0, "past_open_client_count": 0, "has_bookings": false,
    });
    assert_eq!(operator.get_json("/dashboard").await, expected);
}

#[sqlx::test]
async fn dashboard_counts_the_days_bookings_except_cancelled_and_lists_ten(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let ids = operator.create_bookings::<12>().await;
    operator.set_status(ids[0], "cancelled").await;
    operator.create_booking(json!({ "pickup_at": "2027-01-16T00:00:00-03:00" })).await;

    let dashboard = operator.get_json("/dashboard?date=2027-01-15").await;

    assert_eq!(dashboard["today_booking_count"], 11);
    assert_eq!(pluck_field(&dashboard["today_bookings"], "id"), json!(ids[1..11]));
}

#[sqlx::test]
async fn dashboard_has_bookings_on_a_day_without_any(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    operator.create_booking(json!({})).await;

    assert_eq!(operator.get_json("/dashboard?date=2027-06-01").await["has_bookings"], true);
}

#[sqlx::test]
async fn average_ticket_is_null_without_completed_bookings(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    operator.create_booking(json!({})).await;

    assert_eq!(operator.get_summary("2027-01").await["average_ticket_cents"], json!(null));
}

#[sqlx::test]
async fn average_ticket_rounds_half_up(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    // The averages are 100, 100.5 and 100.33.
    for (price_cents, expected) in [(100, 100), (101, 101), (100, 100)] {
        operator
            .set_status(
                operator.create_booking(json!({ "price_cents": price_cents })).await,
                "completed",
            )
            .await;
        assert_eq!(operator.get_summary("2027-01").await["average_ticket_cents"], expected);
    }
}

#[sqlx::test]
async fn totals_exceed_32_bits(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    for _ in 0..5 {
        operator
            .create_payment(
                operator.create_booking(json!({ "price_cents": 999_999_999 })).await,
                999_999_999,
            )
            .await;
    }

    assert_eq!(operator.get_summary("2027-01").await["received_cents"], 4_999_999_995_i64);
}

#[sqlx::test]
async fn each_of_six_monthly_totals_equals_its_months_summary(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({})).await;
    for (amount_cents, date) in [
        (1, "2026-08-31"),
        (2, "2026-09-01"),
        (4, "2026-12-31"),
        (8, "2027-02-28"),
        (16, "2027-03-01"),
    ] {
        operator.create_dated_payment(id, amount_cents, "pix", date).await;
        operator
            .create_expense(json!({ "amount_cents": amount_cents * 100, "spent_at": date }))
            .await;
    }

    let totals = operator.get_summary("2027-02").await["monthly_totals"].clone();

    assert_eq!(pluck_field(&totals, "received_cents"), json!([2, 0, 0, 4, 0, 8]));
    for total in totals.as_array().unwrap() {
        let summary = operator.get_summary(total["month"].as_str().unwrap()).await;
        assert_eq!(merge_fields(summary.clone(), total.clone()), summary);
    }
}
