use futures_util::future::join_all;

use crate::support::*;

/// Each create route, with a body that has `id`, and a change to that body.
async fn list_creations(operator: &OperatorClient, id: Uuid) -> Vec<(&'static str, Value, Value)> {
    let client_id = operator.create_client(json!({})).await;
    let booking_id = operator.create_booking(json!({})).await;
    let precise_fields =
        json!({ "pickup_at": "2027-01-15T10:00:00.123456789Z", "distance_km": 12.3 });
    let creations = [
        ("/clients", build_client(json!({})), json!({ "name": "Other" })),
        ("/drivers", build_driver(json!({})), json!({ "plate": "OTHER" })),
        ("/bookings", build_booking(client_id, precise_fields), json!({ "price_cents": 1 })),
        ("/expenses", build_expense(json!({})), json!({ "amount_cents": 1 })),
        ("/payments", build_payment(booking_id, 10_000), json!({ "amount_cents": 1 })),
        ("/payments/batch", build_batch(&[(booking_id, 10_000)]), json!({ "method": "cash" })),
    ];
    creations
        .map(|(path, body, change)| (path, merge_fields(body, json!({ "id": id })), change))
        .into()
}

#[sqlx::test]
async fn concurrent_repeats_of_a_create_make_one_record(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    for (path, body, _) in list_creations(&operator, Uuid::now_v7()).await {
        let responses = join_all((0..8).map(|_| operator.post(path, body.clone()))).await;

        assert_eq!(
            [count_status(&responses, 201), count_status(&responses, 200)],
            [1, 7],
            "{path}"
        );
        assert!(responses.iter().all(|response| response.body == responses[0].body), "{path}");
    }
}

#[sqlx::test]
async fn repeated_id_with_different_fields_conflicts(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    for (path, body, change) in list_creations(&operator, Uuid::now_v7()).await {
        operator.create_record(path, body.clone()).await;

        operator.post(path, merge_fields(body, change)).await.expect_error(409, "id_conflict");
    }
}

#[sqlx::test]
async fn id_that_another_company_holds_conflicts(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    let other_operator = app.sign_up_operator().await;
    let id = Uuid::now_v7();
    for (path, body, _) in list_creations(&other_operator, id).await {
        other_operator.create_record(path, body).await;
    }

    for (path, body, _) in list_creations(&operator, id).await {
        operator.post(path, body).await.expect_error(409, "id_conflict");
    }
}
