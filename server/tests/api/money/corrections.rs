use crate::support::*;

async fn start_with_payment(pool: MySqlPool, amount_cents: i64) -> (OperatorClient, Uuid, Uuid) {
    let (_app, operator) = start_operator(pool).await;
    let booking_id = operator.create_booking(json!({})).await;
    let payment_id = operator.create_payment(booking_id, amount_cents).await;
    (operator, booking_id, payment_id)
}

#[sqlx::test]
async fn edit_is_limited_to_the_balance_plus_the_old_amount(pool: MySqlPool) {
    let (operator, booking_id, payment_id) = start_with_payment(pool, 21_000).await;

    let edited = operator.edit_payment(payment_id, 30_000).await.expect_status(200);
    let refused = operator.edit_payment(payment_id, 30_001).await;

    assert_eq!(edited["booking_balance_due_cents"], 0);
    refused.expect_field_error("amount_cents", "amount_exceeds_balance");
    assert_eq!(operator.get_verified_paid_cents(booking_id).await, 30_000);
}

#[sqlx::test]
async fn paid_date_survives_repeated_edits(pool: MySqlPool) {
    let (operator, booking_id, _) = start_with_payment(pool, 1).await;
    let path = format!(
        "/payments/{}",
        operator.create_dated_payment(booking_id, 500, "pix", "2027-02-01").await
    );

    for _ in 0..3 {
        operator.put(&path, operator.get_json(&path).await).await.expect_status(200);
    }

    assert_eq!(operator.get_json(&path).await["paid_at"], "2027-02-01");
    assert_eq!(operator.get_summary("2027-02").await["received_cents"], 500);
}

#[sqlx::test]
async fn voided_payment_counts_in_no_total(pool: MySqlPool) {
    let (operator, booking_id, payment_id) = start_with_payment(pool, 10_000).await;
    operator.create_payment(booking_id, 5_000).await;

    operator.void_payment(payment_id).await.expect_status(200);

    let summary = operator.get_summary("2027-01").await;
    assert_eq!(summary["monthly_totals"][5]["received_cents"], 5_000);
    assert_eq!(summary["received_cents_by_method"]["pix"], 5_000);
    assert_eq!(operator.get_json("/dashboard?date=2027-01-15").await["received_cents"], 5_000);
    assert_eq!(operator.get_booking(booking_id).await["balance_due_cents"], 25_000);
    assert_eq!(operator.list_field("/clients", "open_balance_cents").await, json!([25_000]));
    assert_eq!(
        operator.list_field("/finance/transactions?month=2027-01", "amount_cents").await,
        json!([5_000])
    );
}

#[sqlx::test]
async fn voided_payment_stays_on_its_booking(pool: MySqlPool) {
    let (operator, booking_id, payment_id) = start_with_payment(pool, 10_000).await;

    let voided = operator.void_payment(payment_id).await.expect_status(200);

    assert!(voided["voided_at"].is_string());
    assert_eq!(operator.get_booking(booking_id).await["payments"], json!([voided]));
}

#[sqlx::test]
async fn voided_payment_cannot_be_edited(pool: MySqlPool) {
    let (operator, _, payment_id) = start_with_payment(pool, 10_000).await;
    operator.void_payment(payment_id).await.expect_status(200);

    operator.edit_payment(payment_id, 100).await.expect_error(422, "payment_voided");
}

#[sqlx::test]
async fn late_retry_does_not_restore_a_voided_payment(pool: MySqlPool) {
    let (operator, booking_id, payment_id) = start_with_payment(pool, 10_000).await;
    operator.void_payment(payment_id).await.expect_status(200);

    let retry = merge_fields(build_payment(booking_id, 10_000), json!({ "id": payment_id }));
    operator.post("/payments", retry).await.expect_status(200);

    assert_eq!(operator.get_verified_paid_cents(booking_id).await, 0);
}

#[sqlx::test]
async fn price_may_fall_to_the_amount_paid_but_not_below(pool: MySqlPool) {
    let (operator, booking_id, _) = start_with_payment(pool, 10_000).await;

    let lowered = operator.patch_booking(booking_id, json!({ "price_cents": 10_000 })).await;
    let refused = operator.patch_booking(booking_id, json!({ "price_cents": 9_999 })).await;

    assert_eq!(lowered.expect_status(200)["balance_due_cents"], 0);
    assert_eq!(
        refused.expect_field_error("price_cents", "price_below_paid")["params"]["paid_cents"],
        10_000
    );
}

#[sqlx::test]
async fn cancellation_clears_the_balance_and_keeps_what_was_received(pool: MySqlPool) {
    let (operator, booking_id, _) = start_with_payment(pool, 10_000).await;

    operator.set_status(booking_id, "cancelled").await;

    let summary = operator.get_summary("2027-01").await;
    assert_eq!([&summary["receivable_cents"], &summary["received_cents"]], [0, 10_000]);
    assert_eq!(operator.list_field("/clients", "open_balance_cents").await, json!([0]));
}

#[sqlx::test]
async fn payment_of_a_cancelled_booking_can_be_corrected(pool: MySqlPool) {
    let (operator, booking_id, payment_id) = start_with_payment(pool, 10_000).await;
    operator.set_status(booking_id, "cancelled").await;

    operator.edit_payment(payment_id, 15_000).await.expect_status(200);

    assert_eq!(operator.get_verified_paid_cents(booking_id).await, 15_000);
}
