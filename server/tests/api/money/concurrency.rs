use futures_util::future::join_all;

use crate::support::*;

/// A race has several outcomes, so a test repeats it.
const ROUND_COUNT: usize = 15;

#[sqlx::test]
async fn ten_concurrent_payments_of_two_thirds_record_one(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({})).await;

    let responses = join_all((0..10).map(|_| operator.post_payment(id, 20_000))).await;

    assert_eq!([count_status(&responses, 201), count_status(&responses, 422)], [1, 9]);
}

#[sqlx::test]
async fn twenty_concurrent_payments_never_overpay(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    for id in operator.create_bookings::<5>().await {
        let responses = join_all((0..20).map(|_| operator.post_payment(id, 4_000))).await;

        assert_eq!([count_status(&responses, 201), count_status(&responses, 422)], [7, 13]);
        assert_eq!(operator.get_verified_paid_cents(id).await, 28_000);
    }
}

#[sqlx::test]
async fn concurrent_voids_subtract_once(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    for id in operator.create_bookings::<ROUND_COUNT>().await {
        let payment_id = operator.create_payment(id, 10_000).await;
        operator.create_payment(id, 15_000).await;

        let responses = join_all((0..2).map(|_| operator.void_payment(payment_id))).await;

        assert_eq!(count_status(&responses, 200), 2);
        assert_eq!(operator.get_verified_paid_cents(id).await, 15_000);
    }
}

#[sqlx::test]
async fn batches_in_opposite_orders_do_not_deadlock(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let ids = operator.create_bookings::<4>().await;
    let mut allocations = ids.map(|id| (id, 1_000));

    let responses = join_all((0..20).map(|_| {
        allocations.reverse();
        operator.post("/payments/batch", build_batch(&allocations))
    }))
    .await;

    assert_eq!(count_status(&responses, 201), 20);
    for id in ids {
        assert_eq!(operator.get_verified_paid_cents(id).await, 20_000);
    }
}

#[sqlx::test]
async fn price_cut_and_payment_have_one_winner(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    for id in operator.create_bookings::<ROUND_COUNT>().await {
        let (payment, price_cut) = tokio::join!(
            operator.post_payment(id, 20_000),
            operator.patch_booking(id, json!({ "price_cents": 10_000 })),
        );

        let statuses = (payment.status, price_cut.status);
        assert!(matches!(statuses, (201, 422) | (422, 200)), "{statuses:?}");
    }
}

#[sqlx::test]
async fn mixed_concurrent_writes_keep_the_invariant(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    for _ in 0..ROUND_COUNT {
        let [first, second] = operator.create_bookings().await;
        let payment_id = operator.create_payment(first, 10_000).await;

        let responses: [ApiResponse; 7] = tokio::join!(
            operator.post_payment(first, 15_000),
            operator.post("/payments/batch", build_batch(&[(second, 20_000), (first, 5_000)])),
            operator.edit_payment(payment_id, 20_000),
            operator.void_payment(payment_id),
            operator.patch_booking(first, json!({ "price_cents": 18_000 })),
            operator.change_status(second, json!({ "status": "cancelled" })),
            operator.post_payment(second, 20_000),
        )
        .into();

        for response in responses {
            assert!(matches!(response.status, 200 | 201 | 422), "{}", response.body);
        }
        operator.get_verified_paid_cents(first).await;
        operator.get_verified_paid_cents(second).await;
    }
}

#[sqlx::test]
async fn deletion_during_payments_leaves_no_payment(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;

    for id in operator.create_bookings::<ROUND_COUNT>().await {
        let payment_id = operator.create_payment(id, 100).await;
        let path = format!("/bookings/{id}");

        let (payment, edit, deletion) = tokio::join!(
            operator.post_payment(id, 100),
            operator.edit_payment(payment_id, 200),
            operator.delete(&path)
        );

        let statuses = (payment.status, edit.status, deletion.status);
        assert!(matches!(statuses, (201 | 404, 200 | 404, 204)), "{statuses:?}");
    }
    assert_eq!(app.count_rows("payments").await, 0);
}

#[sqlx::test]
async fn summary_is_consistent_while_payments_commit(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({})).await;

    let (_, summaries) = tokio::join!(
        join_all((0..8).map(async |_| {
            for _ in 0..10 {
                operator.create_payment(id, 100).await;
            }
        })),
        join_all((0..60).map(|_| operator.get_summary("2027-01"))),
    );

    for summary in summaries {
        let get_cents = |field: &str| summary[field].as_i64().unwrap();
        assert_eq!(get_cents("received_cents") + get_cents("receivable_cents"), 30_000);
    }
}
