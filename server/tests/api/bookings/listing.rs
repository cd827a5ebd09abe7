use crate::support::*;

async fn create_pickup(operator: &OperatorClient, local_time: &str) -> Uuid {
    operator.create_booking(json!({ "pickup_at": format!("{local_time}-03:00") })).await
}

#[sqlx::test]
async fn period_includes_its_first_and_last_day(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    create_pickup(&operator, "2026-12-31T23:59:59").await;
    let last = create_pickup(&operator, "2027-01-10T23:59:59.7").await;
    let first = create_pickup(&operator, "2027-01-01T00:00:00").await;
    create_pickup(&operator, "2027-01-11T00:00:00").await;

    let ids =
        operator.list_field("/bookings?start_date=2027-01-01&end_date=2027-01-10", "id").await;

    assert_eq!(ids, json!([first, last]));
}

#[sqlx::test]
async fn period_that_ends_before_it_starts_is_rejected(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    let response = operator.get("/bookings?start_date=2027-01-10&end_date=2027-01-09").await;

    response.expect_field_error("end_date", "period_order");
}

#[sqlx::test]
async fn filters_combine(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let [open, paid, cancelled] = operator.create_bookings().await;
    let other_clients = operator.create_booking(json!({})).await;
    let client_id = operator.get_booking(open).await["client_id"].as_str().unwrap().to_owned();
    operator.create_payment(paid, 30_000).await;
    operator.set_status(cancelled, "cancelled").await;

    for (query, expected) in [
        ("status=cancelled".into(), json!([cancelled])),
        ("status=scheduled".into(), json!([open, paid, other_clients])),
        ("has_balance_due=true".into(), json!([open, other_clients])),
        ("has_balance_due=false".into(), json!([paid, cancelled])),
        (format!("client_id={client_id}"), json!([open, paid, cancelled])),
        (format!("client_id={client_id}&has_balance_due=true"), json!([open])),
        (format!("client_id={client_id}&status=scheduled"), json!([open, paid])),
    ] {
        assert_eq!(
            operator.list_field(&format!("/bookings?{query}"), "id").await,
            expected,
            "{query}"
        );
    }
}

#[sqlx::test]
async fn search_matches_client_name_or_code(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let client_id = operator.create_client(json!({ "name": "João Conceição" })).await;
    let first = operator.create_booking(json!({ "client_id": client_id })).await;
    let second = operator.create_booking(json!({})).await;

    for filter in ["order=asc", "has_balance_due=true"] {
        for (search, expected) in [
            ("joao", json!([first])),
            ("tr-0002", json!([second])),
            ("2", json!([second])),
            ("TR 00", json!([first, second])),
            ("%25", json!([])),
        ] {
            let path = format!("/bookings?{filter}&search={search}");
            assert_eq!(operator.list_field(&path, "id").await, expected, "{path}");
        }
    }
}

#[sqlx::test]
async fn search_with_hundreds_of_matches_lists_them_all(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let ids = operator.create_bookings::<510>().await;

    let listed = operator.list_field_of_all_pages("/bookings?search=ana&limit=200", "id").await;

    assert_eq!(listed, json!(ids.as_slice()));
}

#[sqlx::test]
async fn search_with_hundreds_of_matches_includes_every_matching_client(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let mut ids = operator.create_bookings::<510>().await.to_vec();
    let client_id = operator.create_client(json!({ "name": "Juliana Prado" })).await;
    ids.push(operator.create_booking(json!({ "client_id": client_id })).await);

    let listed = operator.list_field_of_all_pages("/bookings?search=ana&limit=200", "id").await;

    assert_eq!(listed, json!(ids));
}

#[sqlx::test]
async fn pages_list_equal_pickups_once_in_both_orders(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let mut ids = operator.create_bookings::<4>().await.to_vec();
    ids.insert(0, create_pickup(&operator, "2027-01-01T08:00:00").await);

    assert_eq!(operator.list_field_of_all_pages("/bookings?limit=2", "id").await, json!(ids));
    ids.reverse();
    assert_eq!(
        operator.list_field_of_all_pages("/bookings?limit=2&order=desc", "id").await,
        json!(ids)
    );
}

#[sqlx::test]
async fn pickups_outside_the_timestamp_range_are_listed_and_paged(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let mut ids = Vec::new();
    for year in [1927, 1928, 2072, 2073] {
        ids.push(create_pickup(&operator, &format!("{year}-01-15T10:00:00")).await);
    }

    let path = "/bookings?limit=1&start_date=1900-01-01&end_date=2199-12-31";

    assert_eq!(operator.list_field_of_all_pages(path, "id").await, json!(ids));
}

#[sqlx::test]
async fn page_size_above_the_maximum_is_rejected(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    let error =
        operator.get("/bookings?limit=201").await.expect_field_error("limit", "out_of_range");

    assert_eq!(error["params"], json!({ "min": 1, "max": 200 }));
}
