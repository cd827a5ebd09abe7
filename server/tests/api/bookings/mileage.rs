use crate::support::*;

#[sqlx::test]
async fn distance_follows_the_readings(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    for (fields, expected) in [
        (json!({ "odometer_start": 12_000, "odometer_end": 12_085 }), json!(85.0)),
        (json!({ "odometer_start": 12_000 }), json!(null)),
        (json!({ "distance_km": 42.3 }), json!(42.3)),
    ] {
        let id = operator.create_booking(fields).await;
        assert_eq!(operator.get_booking(id).await["distance_km"], expected);
    }
}

#[sqlx::test]
async fn end_reading_below_the_start_is_rejected(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({ "odometer_start": 12_000 })).await;

    let patch = operator.patch_booking(id, json!({ "odometer_end": 11_990 })).await;
    let finish =
        operator.change_status(id, json!({ "status": "completed", "odometer_end": 11_990 })).await;

    for response in [patch, finish] {
        let error = response.expect_field_error("odometer_end", "odometer_order");
        assert_eq!(error["params"]["odometer_start"], 12_000);
    }
}

#[sqlx::test]
async fn entered_distance_beside_a_reading_is_rejected(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({ "odometer_start": 12_000 })).await;

    operator
        .patch_booking(id, json!({ "distance_km": 40 }))
        .await
        .expect_field_error("distance_km", "distance_conflict");
}

#[sqlx::test]
async fn first_reading_clears_an_entered_distance(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({ "distance_km": 40 })).await;

    let response =
        operator.change_status(id, json!({ "status": "in_progress", "odometer_start": 100 })).await;

    assert_eq!(response.expect_status(200)["distance_km"], json!(null));
}

#[sqlx::test]
async fn repeated_status_stores_only_a_missing_reading(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({ "odometer_start": 100 })).await;
    operator.set_status(id, "completed").await;

    let change = json!({ "status": "completed", "odometer_start": 150, "odometer_end": 180 });
    let booking = operator.change_status(id, change).await.expect_status(200);

    assert_eq!([&booking["odometer_start"], &booking["odometer_end"]], [100, 180]);
}

#[sqlx::test]
async fn starting_a_reopened_booking_clears_its_end_reading(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({ "odometer_start": 100, "odometer_end": 180 })).await;
    operator.set_status(id, "completed").await;
    operator.set_status(id, "confirmed").await;

    let response =
        operator.change_status(id, json!({ "status": "in_progress", "odometer_start": 200 })).await;

    assert_eq!(response.expect_status(200)["odometer_end"], json!(null));
}
