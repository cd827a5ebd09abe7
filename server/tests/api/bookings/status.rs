use crate::support::*;

const STATUSES: [&str; 5] = ["scheduled", "confirmed", "in_progress", "completed", "cancelled"];

/// Tries every pair of statuses as `caller`. `allowed` lists the targets of each of `STATUSES`.
async fn assert_transitions(
    operator: &OperatorClient,
    caller: &ApiClient,
    driver_id: Uuid,
    allowed: [&[&str]; 5],
) {
    for (from, targets) in STATUSES.into_iter().zip(allowed) {
        for to in STATUSES {
            let id = operator.create_booking(json!({ "driver_id": driver_id })).await;
            operator.set_status(id, from).await;
            assert_eq!(
                caller.get_booking(id).await["allowed_statuses"],
                json!(targets),
                "from {from}"
            );

            let response = caller.change_status(id, json!({ "status": to })).await;

            if to == from || targets.contains(&to) {
                assert_eq!(response.body["status"], to, "from {from}");
            } else {
                let error = response.expect_error(422, "invalid_status_transition");
                assert_eq!(error["params"], json!({ "from": from, "to": to }));
            }
        }
    }
}

#[sqlx::test]
async fn operator_may_make_exactly_the_allowed_transitions(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let driver_id = operator.create_driver(json!({})).await;

    let allowed: [&[&str]; 5] = [
        &["confirmed", "in_progress", "completed", "cancelled"],
        &["in_progress", "completed", "cancelled"],
        &["completed", "cancelled"],
        &["confirmed"],
        &[],
    ];
    assert_transitions(&operator, &operator, driver_id, allowed).await;
}

#[sqlx::test]
async fn driver_may_only_start_and_finish(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let driver = operator.create_signed_in_driver().await;

    let allowed: [&[&str]; 5] = [&["in_progress"], &["in_progress"], &["completed"], &[], &[]];
    assert_transitions(&operator, &driver, driver.driver_id, allowed).await;
}

async fn list_timeline(operator: &OperatorClient, id: Uuid) -> Value {
    pluck_field(&operator.get_booking(id).await["status_events"], "status")
}

#[sqlx::test]
async fn skipping_confirmation_records_it_in_the_timeline(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    for status in ["in_progress", "completed"] {
        let id = operator.create_booking(json!({})).await;
        operator.set_status(id, status).await;
        assert_eq!(list_timeline(&operator, id).await, json!(["scheduled", "confirmed", status]));
    }
}

#[sqlx::test]
async fn repeated_status_adds_no_event(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let id = operator.create_booking(json!({})).await;

    tokio::join!(operator.set_status(id, "confirmed"), operator.set_status(id, "confirmed"));

    assert_eq!(list_timeline(&operator, id).await, json!(["scheduled", "confirmed"]));
}
