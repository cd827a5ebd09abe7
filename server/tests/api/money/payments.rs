use crate::support::*;

#[sqlx::test]
async fn payment_lowers_the_balance_and_raises_received(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({})).await;

    let payment = operator.post_payment(id, 10_000).await.expect_status(201);

    assert_eq!(payment["booking_balance_due_cents"], 20_000);
    assert_eq!(operator.get_summary("2027-01").await["received_cents"], 10_000);
}

#[sqlx::test]
async fn create_payment_rejects_amount_above_balance(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({})).await;
    operator.create_payment(id, 10_000).await;

    let response = operator.post_payment(id, 25_000).await;

    let params = json!({ "balance_due_cents": 20_000 });
    let expected = json!({
        "code": "amount_exceeds_balance", "message": "Amount exceeds balance", "params": params,
        "field_errors": [{ "field": "amount_cents", "code": "amount_exceeds_balance", "params": params }],
    });
    assert_eq!(response.expect_status(422), expected);
    assert_eq!(operator.get_verified_paid_cents(id).await, 10_000);
}

#[sqlx::test]
async fn settled_booking_rejects_one_more_cent(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({ "price_cents": 1_999 })).await;
    operator.create_payment(id, 1_999).await;

    operator.post_payment(id, 1).await.expect_error(422, "amount_exceeds_balance");
}

#[sqlx::test]
async fn create_payment_rejects_zero_and_negative_amounts(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({})).await;

    for amount_cents in [0, -1] {
        operator
            .post_payment(id, amount_cents)
            .await
            .expect_field_error("amount_cents", "out_of_range");
    }
}

#[sqlx::test]
async fn booking_is_listed_as_open_until_it_is_settled(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({})).await;
    let list_balances =
        || operator.list_field("/bookings?has_balance_due=true", "balance_due_cents");

    operator.create_payment(id, 10_000).await;
    assert_eq!(list_balances().await, json!([20_000]));

    operator.create_payment(id, 20_000).await;
    assert_eq!(list_balances().await, json!([]));
}

#[sqlx::test]
async fn payment_status_follows_the_amount_paid(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let [_unpaid, partly_paid, paid] = operator.create_bookings().await;
    operator.create_booking(json!({ "price_cents": 0 })).await;

    operator.create_payment(partly_paid, 1).await;
    operator.create_payment(paid, 30_000).await;

    assert_eq!(
        operator.list_field("/bookings", "payment_status").await,
        json!(["unpaid", "partly_paid", "paid", "paid"])
    );
}

#[sqlx::test]
async fn retry_of_a_settling_payment_returns_the_stored_payment(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({})).await;
    let body = build_payment(id, 30_000);
    let stored = operator.post("/payments", body.clone()).await.expect_status(201);

    let retried = operator.post("/payments", body).await.expect_status(200);

    assert_eq!(retried, stored);
    assert_eq!(operator.get_verified_paid_cents(id).await, 30_000);
}

#[sqlx::test]
async fn retry_succeeds_after_the_booking_is_cancelled(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({})).await;
    let body = build_payment(id, 10_000);
    operator.create_record("/payments", body.clone()).await;
    operator.set_status(id, "cancelled").await;

    operator.post("/payments", body).await.expect_status(200);
}

#[sqlx::test]
async fn id_of_a_rejected_payment_stays_free(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let body = build_payment(operator.create_booking(json!({})).await, 30_001);
    operator.post("/payments", body.clone()).await.expect_status(422);

    operator
        .post("/payments", merge_fields(body, json!({ "amount_cents": 30_000 })))
        .await
        .expect_status(201);
}

#[sqlx::test]
async fn cancelled_booking_rejects_new_payments(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({})).await;
    operator.set_status(id, "cancelled").await;

    operator.post_payment(id, 100).await.expect_error(422, "booking_cancelled");
}

#[sqlx::test]
async fn list_is_newest_first_under_each_filter(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let [first, second] = operator.create_bookings().await;
    operator.create_dated_payment(first, 1, "cash", "2027-01-20").await;
    operator.create_dated_payment(second, 2, "cash", "2027-01-10").await;
    let batch_id =
        operator.create_record("/payments/batch", build_batch(&[(first, 3), (second, 4)])).await;

    for (query, expected) in [
        (String::new(), json!([1, 4, 3, 2])),
        (format!("booking_id={first}"), json!([1, 3])),
        (format!("batch_id={batch_id}"), json!([4, 3])),
        (format!("booking_id={first}&batch_id={batch_id}"), json!([3])),
    ] {
        let path = format!("/payments?limit=1&{query}");
        assert_eq!(
            operator.list_field_of_all_pages(&path, "amount_cents").await,
            expected,
            "{query}"
        );
    }
}
