use chrono::{TimeDelta, Utc};

use crate::support::*;

struct Trip {
    app: TestApp,
    operator: OperatorClient,
    driver: DriverClient,
    booking_id: Uuid,
}

impl Trip {
    /// A tracked trip that started an hour ago.
    async fn start(pool: MySqlPool) -> Self {
        let (app, operator) = start_operator(pool).await;
        let (driver, booking_id) = operator.create_assigned_driver().await;
        operator.set_tracking(true).await;
        driver.set_status(booking_id, "in_progress").await;
        let trip = Self { app, operator, driver, booking_id };
        trip.advance_one_hour().await;
        trip
    }

    async fn advance_one_hour(&self) {
        self.app
            .execute_sql("UPDATE status_events SET created_at = created_at - INTERVAL 1 HOUR")
            .await;
    }

    async fn post_ping(&self, ping: Value) -> ApiResponse {
        self.driver.post(&format!("/bookings/{}/pings", self.booking_id), ping).await
    }

    async fn post_ping_at(&self, offset_minutes: i64) -> ApiResponse {
        let recorded_at = Utc::now() + TimeDelta::minutes(offset_minutes);
        self.post_ping(build_ping(json!({ "recorded_at": recorded_at }))).await
    }

    async fn get_latest_ping(&self) -> ApiResponse {
        self.operator.get(&format!("/bookings/{}/pings/latest", self.booking_id)).await
    }
}

#[sqlx::test]
async fn latest_ping_is_by_recorded_time_not_arrival(pool: MySqlPool) {
    let trip = Trip::start(pool).await;

    let newer = trip.post_ping_at(-1).await.expect_status(201);
    trip.post_ping_at(-5).await.expect_status(201);

    assert_eq!(trip.get_latest_ping().await.expect_status(200), newer);
}

#[sqlx::test]
async fn latest_ping_is_not_found_before_the_first(pool: MySqlPool) {
    Trip::start(pool).await.get_latest_ping().await.expect_error(404, "not_found");
}

#[sqlx::test]
async fn duplicate_ping_is_ignored(pool: MySqlPool) {
    let trip = Trip::start(pool).await;
    let ping = build_ping(json!({}));
    trip.post_ping(ping.clone()).await.expect_status(201);

    trip.post_ping(ping).await.expect_status(200);

    assert_eq!(trip.app.count_rows("location_pings").await, 1);
}

#[sqlx::test]
async fn ping_is_rejected_while_tracking_is_off(pool: MySqlPool) {
    let trip = Trip::start(pool).await;

    trip.operator.set_tracking(false).await;

    trip.post_ping_at(0).await.expect_error(422, "ping_rejected");
}

#[sqlx::test]
async fn ping_must_fall_within_the_trip_allowing_for_clock_skew(pool: MySqlPool) {
    let trip = Trip::start(pool).await;

    for (offset_minutes, status) in [(-70, 422), (-62, 201), (2, 201), (10, 422)] {
        assert_eq!(
            trip.post_ping_at(offset_minutes).await.status,
            status,
            "{offset_minutes} minutes"
        );
    }
}

#[sqlx::test]
async fn completed_trip_accepts_only_pings_recorded_during_it(pool: MySqlPool) {
    let trip = Trip::start(pool).await;

    trip.driver.set_status(trip.booking_id, "completed").await;
    trip.advance_one_hour().await;

    trip.post_ping_at(-90).await.expect_status(201);
    trip.post_ping_at(-30).await.expect_error(422, "ping_rejected");
}

#[sqlx::test]
async fn coordinate_out_of_range_is_rejected(pool: MySqlPool) {
    let trip = Trip::start(pool).await;

    trip.post_ping(build_ping(json!({ "lat": 90.1 })))
        .await
        .expect_field_error("lat", "out_of_range");
}
