//! One January of a small company. It is set in 2127, so that only its completed trips are past
//! whenever the test runs.

use crate::support::*;

async fn create_trip(
    operator: &OperatorClient,
    client_id: Uuid,
    pickup: &str,
    price_reais: i64,
    status: &str,
) -> Uuid {
    let fields = json!({ "client_id": client_id, "pickup_at": format!("{pickup}:00-03:00"), "price_cents": price_reais * 100 });
    let id = operator.create_booking(fields).await;
    operator.set_status(id, status).await;
    id
}

async fn create_worked_month(pool: MySqlPool) -> OperatorClient {
    let (_app, operator) = start_operator(pool).await;
    let create_client = |name: &str| operator.create_client(json!({ "name": name }));

    create_trip(&operator, create_client("A").await, "2126-11-28T10:00", 350, "completed").await;

    let client_b = create_client("B").await;
    let mut allocations = Vec::new();
    for pickup in ["2126-12-20T10:00", "2126-12-22T10:00"] {
        allocations
            .push((create_trip(&operator, client_b, pickup, 400, "completed").await, 40_000));
    }
    let transfer = merge_fields(build_batch(&allocations), json!({ "paid_at": "2127-01-15" }));
    operator.create_record("/payments/batch", transfer).await;
    for pickup in ["2127-01-13T10:00", "2127-01-19T10:00", "2127-01-26T10:00"] {
        create_trip(&operator, client_b, pickup, 400, "completed").await;
    }

    let trip_c =
        create_trip(&operator, create_client("C").await, "2127-01-05T10:00", 300, "completed")
            .await;
    operator.create_dated_payment(trip_c, 10_000, "pix", "2126-12-28").await;
    operator.create_dated_payment(trip_c, 20_000, "cash", "2127-01-05").await;

    let trip_d =
        create_trip(&operator, create_client("D").await, "2127-01-12T10:00", 500, "confirmed")
            .await;
    operator.create_dated_payment(trip_d, 15_000, "pix", "2127-01-04").await;
    operator.set_status(trip_d, "cancelled").await;

    let trip_e =
        create_trip(&operator, create_client("E").await, "2127-01-31T23:30", 250, "confirmed")
            .await;
    operator.create_dated_payment(trip_e, 25_000, "cash", "2127-01-31").await;

    let trip_f =
        create_trip(&operator, create_client("F").await, "2127-02-06T10:00", 1_200, "confirmed")
            .await;
    operator.create_dated_payment(trip_f, 60_000, "pix", "2127-01-20").await;

    operator.create_expense(json!({ "amount_cents": 70_000, "spent_at": "2127-01-10" })).await;
    operator
}

#[sqlx::test]
async fn january_summary_has_the_expected_figures(pool: MySqlPool) {
    let summary = create_worked_month(pool).await.get_summary("2127-01").await;

    let expected = json!({
        "received_cents": 200_000, "receivable_cents": 120_000, "expenses_cents": 70_000,
        "net_cents": 130_000, "completed_booking_count": 4, "average_ticket_cents": 37_500,
        "received_cents_by_method": { "cash": 45_000, "pix": 75_000, "card": 0, "transfer": 80_000, "other": 0 },
    });
    assert_eq!(summary, merge_fields(summary.clone(), expected));
}

#[sqlx::test]
async fn february_receivable_is_the_unpaid_half(pool: MySqlPool) {
    let summary = create_worked_month(pool).await.get_summary("2127-02").await;

    assert_eq!(summary["receivable_cents"], 60_000);
}

#[sqlx::test]
async fn open_balances_span_all_months(pool: MySqlPool) {
    let page = create_worked_month(pool).await.get_json("/finance/open-balances").await;

    assert_eq!(
        [&page["total_open_balance_cents"], &page["past_open_balance_cents"]],
        [215_000, 155_000]
    );
    assert_eq!(pluck_field(&page["items"], "client_name"), json!(["A", "B", "F"]));
}
