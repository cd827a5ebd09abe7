use reqwest::Method;

use crate::{routes::Fixture, support::*};

#[sqlx::test]
async fn operator_deletion_removes_every_record_and_file(pool: MySqlPool) {
    let app = TestApp::start(pool).await;
    let fixture = Fixture::create(&app).await;

    fixture.operator.delete_account(PASSWORD).await.expect_status(204);

    let tables: Vec<String> = sqlx::query_scalar(
        "SELECT CAST(table_name AS CHAR) FROM information_schema.tables
         WHERE table_schema = DATABASE() AND table_name <> '_sqlx_migrations'",
    )
    .fetch_all(&app.state.pool)
    .await
    .unwrap();
    assert!(!tables.is_empty());
    for table in tables {
        assert_eq!(app.count_rows(&table).await, 0, "{table}");
    }
    assert_eq!(app.count_stored_files(), 0);
}

#[sqlx::test]
async fn operator_deletion_leaves_other_companies_intact(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    let other = Fixture::create(&app).await;
    let (booking, file_count) =
        (other.operator.get_booking(other.booking_id).await, app.count_stored_files());

    operator.delete_account(PASSWORD).await.expect_status(204);

    assert_eq!(other.operator.get_booking(other.booking_id).await, booking);
    assert_eq!(app.count_stored_files(), file_count);
}

#[sqlx::test]
async fn deletion_requires_the_password(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    operator.delete_account("incorrect").await.expect_field_error("password", "wrong_password");

    operator.get("/me").await.expect_status(200);
}

#[sqlx::test]
async fn driver_deletion_removes_only_the_login(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let (driver, _) = operator.create_assigned_driver().await;

    driver
        .send_json(Method::DELETE, "/me", json!({ "password": PASSWORD }))
        .await
        .expect_status(204);

    let record = operator.get_json(&format!("/drivers/{}", driver.driver_id)).await;
    assert_eq!(record["has_login"], false);
    assert_eq!(record["has_bookings"], true);
}
