use crate::support::*;

#[sqlx::test]
async fn batch_records_one_payment_per_booking_in_pickup_order(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let [later, earlier] = operator.create_bookings().await;
    operator
        .patch_booking(earlier, json!({ "pickup_at": "2027-01-02T10:00:00Z" }))
        .await
        .expect_status(200);

    let body = build_batch(&[(later, 5_000), (earlier, 30_000)]);
    let batch = operator.post("/payments/batch", body).await.expect_status(201);

    assert_eq!(pluck_field(&batch["payments"], "booking_balance_due_cents"), json!([0, 25_000]));
    assert_eq!(pluck_field(&batch["payments"], "batch_id"), json!([batch["id"], batch["id"]]));
}

#[sqlx::test]
async fn batch_with_one_excessive_allocation_records_nothing(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    let [first, second] = operator.create_bookings().await;

    let response =
        operator.post("/payments/batch", build_batch(&[(first, 100), (second, 30_001)])).await;

    response.expect_field_error("allocations[1].amount_cents", "amount_exceeds_balance");
    assert_eq!(operator.get_verified_paid_cents(first).await, 0);
    assert_eq!(app.count_rows("payment_batches").await, 0);
}

#[sqlx::test]
async fn batch_rejects_unsuitable_bookings(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let [open, cancelled] = operator.create_bookings().await;
    let other_clients = operator.create_booking(json!({})).await;
    operator.set_status(cancelled, "cancelled").await;

    for (second, code) in [
        (open, "duplicate_booking"),
        (cancelled, "booking_cancelled"),
        (other_clients, "mixed_clients"),
    ] {
        operator
            .post("/payments/batch", build_batch(&[(open, 100), (second, 100)]))
            .await
            .expect_error(422, code);
    }
}

#[sqlx::test]
async fn batch_names_the_invalid_field(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = Uuid::now_v7();
    let without_amount =
        merge_fields(build_batch(&[]), json!({ "allocations": [{ "booking_id": id }] }));

    for (body, field, code) in [
        (build_batch(&[]), "allocations", "required"),
        (build_batch(&[(id, 1); 201]), "allocations", "too_long"),
        (build_batch(&[(id, 1), (id, 0)]), "allocations[1].amount_cents", "out_of_range"),
        (without_amount, "allocations[0].amount_cents", "required"),
    ] {
        operator.post("/payments/batch", body).await.expect_field_error(field, code);
    }
}

#[sqlx::test]
async fn batch_rejects_an_oversized_list_that_also_has_invalid_items(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    let response = operator.post("/payments/batch", build_batch(&[(Uuid::now_v7(), 0); 201])).await;

    response.expect_error(422, "validation_failed");
}

#[sqlx::test]
async fn retry_of_a_settling_batch_returns_the_stored_batch(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let body = build_batch(&operator.create_bookings::<2>().await.map(|id| (id, 30_000)));
    let stored = operator.post("/payments/batch", body.clone()).await.expect_status(201);

    assert_eq!(operator.post("/payments/batch", body).await.expect_status(200), stored);
}

#[sqlx::test]
async fn batch_total_excludes_voided_payments(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let [first, second] = operator.create_bookings().await;
    let batch = operator
        .post("/payments/batch", build_batch(&[(first, 100), (second, 200)]))
        .await
        .expect_status(201);

    operator.void_payment(get_id(&batch["payments"][0])).await.expect_status(200);

    assert_eq!(
        operator.get_json(&format!("/payments/batch/{}", get_id(&batch))).await["total_cents"],
        200
    );
}
