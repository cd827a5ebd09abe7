use chrono::{TimeDelta, Utc};

use crate::support::*;

/// A client with an unpaid booking at each offset from now.
async fn create_debtor(
    operator: &OperatorClient,
    name: &str,
    offsets_in_days: &[i64],
) -> Vec<Uuid> {
    let client_id = operator.create_client(json!({ "name": name })).await;
    let mut booking_ids = Vec::new();
    for offset in offsets_in_days {
        let pickup_at = Utc::now() + TimeDelta::days(*offset);
        booking_ids.push(
            operator
                .create_booking(json!({ "client_id": client_id, "pickup_at": pickup_at }))
                .await,
        );
    }
    booking_ids
}

#[sqlx::test]
async fn trip_is_past_once_completed_or_after_its_pickup(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let booking_ids = create_debtor(&operator, "Ana", &[-400, 1, 2]).await;
    operator.set_status(booking_ids[1], "completed").await;

    let page = operator.get_json("/finance/open-balances").await;

    assert_eq!(
        [&page["past_open_balance_cents"], &page["upcoming_open_balance_cents"]],
        [60_000, 30_000]
    );
    assert_eq!(page["items"][0]["past_open_balance_cents"], 60_000);
    assert_eq!(page["items"][0]["open_booking_count"], 3);
}

#[sqlx::test]
async fn pages_list_clients_with_past_trips_first_then_oldest(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    create_debtor(&operator, "Next week", &[7]).await;
    create_debtor(&operator, "Yesterday", &[-1, 30]).await;
    create_debtor(&operator, "Tomorrow", &[1]).await;
    create_debtor(&operator, "Last year", &[-365]).await;
    operator
        .set_status(create_debtor(&operator, "Completed early", &[3]).await[0], "completed")
        .await;
    operator.create_payment(create_debtor(&operator, "Settled", &[-2]).await[0], 30_000).await;

    let names =
        operator.list_field_of_all_pages("/finance/open-balances?limit=1", "client_name").await;

    assert_eq!(
        names,
        json!(["Last year", "Yesterday", "Completed early", "Tomorrow", "Next week"])
    );
}

#[sqlx::test]
async fn search_filters_the_clients_but_not_the_totals(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    create_debtor(&operator, "João", &[-1]).await;
    create_debtor(&operator, "Maria", &[-1]).await;

    let page = operator.get_json("/finance/open-balances?search=joao").await;

    assert_eq!(pluck_field(&page["items"], "client_name"), json!(["João"]));
    assert_eq!(page["total_open_balance_cents"], 60_000);
}

#[sqlx::test]
async fn dashboard_counts_each_client_with_past_trips_once(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    create_debtor(&operator, "Ana", &[-90, -1]).await;
    create_debtor(&operator, "Bia", &[1]).await;

    let dashboard = operator.get_json("/dashboard").await;

    assert_eq!(
        [&dashboard["past_open_balance_cents"], &dashboard["past_open_client_count"]],
        [60_000, 1]
    );
}
