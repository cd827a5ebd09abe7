use crate::support::*;

#[sqlx::test]
async fn pages_mix_payments_and_expenses_newest_first_under_each_filter(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({})).await;
    operator.create_dated_payment(id, 1, "cash", "2027-01-01").await;
    operator.create_dated_payment(id, 2, "pix", "2027-01-15").await;
    operator.create_expense(json!({ "amount_cents": 3, "spent_at": "2027-01-15" })).await;
    operator.create_dated_payment(id, 4, "cash", "2027-01-15").await;
    operator.create_expense(json!({ "amount_cents": 5, "spent_at": "2027-01-31" })).await;
    operator.create_dated_payment(id, 6, "cash", "2027-02-01").await;
    operator.create_expense(json!({ "amount_cents": 7, "spent_at": "2026-12-31" })).await;

    for (query, expected) in [
        ("", json!([5, 4, 3, 2, 1])),
        ("transaction_type=payment", json!([4, 2, 1])),
        ("transaction_type=expense", json!([5, 3])),
        ("method=cash", json!([4, 1])),
    ] {
        let path = format!("/finance/transactions?month=2027-01&limit=2&{query}");
        assert_eq!(
            operator.list_field_of_all_pages(&path, "amount_cents").await,
            expected,
            "{query}"
        );
    }
}

#[sqlx::test]
async fn transactions_describe_their_source(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let booking_id = operator.create_booking(json!({})).await;
    let payment = merge_fields(build_payment(booking_id, 100), json!({ "note": "Sinal" }));
    let payment_id = operator.create_record("/payments", payment).await;
    let expense_id =
        operator.create_expense(json!({ "category": "toll", "description": "Pedágio" })).await;

    let page = operator.get_json("/finance/transactions?month=2027-01").await;

    let expense = json!({
        "id": expense_id, "transaction_type": "expense", "transaction_date": "2027-01-15",
        "amount_cents": 5_000, "method": null, "category": "toll", "description": "Pedágio",
        "booking_id": null, "booking_code": null, "client_name": null, "batch_id": null,
    });
    let payment = json!({
        "id": payment_id, "transaction_type": "payment", "transaction_date": "2027-01-15",
        "amount_cents": 100, "method": "pix", "category": null, "description": "Sinal",
        "booking_id": booking_id, "booking_code": "TR-0001", "client_name": "Ana Souza", "batch_id": null,
    });
    assert_eq!(page["items"], json!([expense, payment]));
}
