use crate::support::*;

#[sqlx::test]
async fn expense_lowers_the_net_result(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    operator.create_expense(json!({ "amount_cents": 7_000 })).await;

    assert_eq!(operator.get_summary("2027-01").await["net_cents"], -7_000);
}

#[sqlx::test]
async fn edit_moves_an_expense_to_another_month(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_expense(json!({})).await;

    let update = build_expense(json!({ "spent_at": "2027-02-01", "amount_cents": 900 }));
    operator.put(&format!("/expenses/{id}"), update).await.expect_status(200);

    let totals = &operator.get_summary("2027-02").await["monthly_totals"];
    assert_eq!(pluck_field(totals, "expenses_cents"), json!([0, 0, 0, 0, 0, 900]));
}

#[sqlx::test]
async fn deleted_expense_leaves_the_totals(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_expense(json!({})).await;

    operator.delete(&format!("/expenses/{id}")).await.expect_status(204);

    assert_eq!(operator.get_summary("2027-01").await["expenses_cents"], 0);
}

#[sqlx::test]
async fn deleting_a_booking_unlinks_its_expenses(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let booking_id = operator.create_booking(json!({})).await;
    operator.create_expense(json!({ "booking_id": booking_id })).await;

    operator.delete(&format!("/bookings/{booking_id}")).await.expect_status(204);

    assert_eq!(operator.list_field("/expenses", "booking_id").await, json!([null]));
}

#[sqlx::test]
async fn edit_cannot_link_another_companys_booking(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    let id = operator.create_expense(json!({})).await;
    let booking_id = app.sign_up_operator().await.create_booking(json!({})).await;

    let response = operator
        .put(&format!("/expenses/{id}"), build_expense(json!({ "booking_id": booking_id })))
        .await;

    response.expect_error(404, "not_found");
}

#[sqlx::test]
async fn pages_are_newest_first(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    for (amount_cents, spent_at) in [(1, "2027-01-20"), (2, "2027-01-10"), (3, "2027-01-20")] {
        operator
            .create_expense(json!({ "amount_cents": amount_cents, "spent_at": spent_at }))
            .await;
    }

    assert_eq!(
        operator.list_field_of_all_pages("/expenses?limit=1", "amount_cents").await,
        json!([3, 1, 2])
    );
}
