use std::collections::BTreeSet;

use reqwest::Method;

use super::{
    Fixture,
    openapi::list_operations,
    table::{Access, Route, list_routes},
};
use crate::support::*;

async fn start_with_routes(pool: MySqlPool) -> (TestApp, Fixture, Vec<Route>) {
    let app = TestApp::start(pool).await;
    let fixture = Fixture::create(&app).await;
    let routes = list_routes(&fixture);
    (app, fixture, routes)
}

/// The response of every route that reads, by route name.
async fn read_everything(routes: &[Route], client: &ApiClient) -> Vec<(&'static str, u16, Value)> {
    let mut responses = Vec::new();
    for route in routes.iter().filter(|route| route.method == Method::GET) {
        let response = route.send_request(client).await;
        responses.push((route.name, response.status, response.body));
    }
    responses
}

#[sqlx::test]
async fn table_has_a_row_for_every_documented_route(pool: MySqlPool) {
    let (_app, _fixture, routes) = start_with_routes(pool).await;

    let row_names: BTreeSet<String> = routes.iter().map(|route| route.name.into()).collect();

    assert_eq!(row_names, list_operations().into_keys().collect());
}

#[sqlx::test]
async fn signed_out_caller_reaches_only_public_routes(pool: MySqlPool) {
    let (app, _fixture, routes) = start_with_routes(pool).await;

    for route in routes {
        let response = route.send_request(&app.create_signed_out_client()).await;
        assert_eq!(response.status == 401, route.access != Access::Public, "{}", route.name);
    }
}

#[sqlx::test]
async fn driver_is_forbidden_on_operator_routes(pool: MySqlPool) {
    let (_app, fixture, routes) = start_with_routes(pool).await;

    for route in routes.iter().filter(|route| route.access == Access::Operator) {
        assert_eq!(route.send_request(&fixture.driver).await.status, 403, "{}", route.name);
    }
}

#[sqlx::test]
async fn operator_is_forbidden_on_driver_routes(pool: MySqlPool) {
    let (_app, fixture, routes) = start_with_routes(pool).await;

    for route in routes.iter().filter(|route| route.access == Access::Driver) {
        assert_eq!(route.send_request(&fixture.operator).await.status, 403, "{}", route.name);
    }
}

#[sqlx::test]
async fn permitted_roles_succeed(pool: MySqlPool) {
    let (app, mut fixture, routes) = start_with_routes(pool).await;

    for (index, Route { name, access, method, .. }) in routes.into_iter().enumerate() {
        let is_driver_cases: &[bool] = match access {
            Access::Public => &[],
            Access::Member => &[true, false],
            Access::Operator => &[false],
            Access::Driver => &[true],
        };
        for &is_driver in is_driver_cases {
            let caller: &ApiClient = if is_driver { &fixture.driver } else { &fixture.operator };
            let response = list_routes(&fixture)[index].send_request(caller).await;
            assert!((200..300).contains(&response.status), "{name}: {}", response.body);
            if method != Method::GET {
                fixture = Fixture::create(&app).await;
            }
        }
    }
}

#[sqlx::test]
async fn another_company_gets_not_found_for_our_records(pool: MySqlPool) {
    let (app, _fixture, routes) = start_with_routes(pool).await;
    let other_operator = app.sign_up_operator().await;

    for route in routes.iter().filter(|route| route.refers_to_record()) {
        assert_eq!(route.send_request(&other_operator).await.status, 404, "{}", route.name);
    }
}

#[sqlx::test]
async fn another_companys_reads_do_not_reflect_our_records(pool: MySqlPool) {
    let (app, _fixture, routes) = start_with_routes(pool).await;
    let other_operator = app.sign_up_operator().await;
    let before = read_everything(&routes, &other_operator).await;

    let new_fixture = Fixture::create(&app).await;
    new_fixture.operator.set_status(new_fixture.booking_id, "completed").await;

    assert_eq!(read_everything(&routes, &other_operator).await, before);
}

#[sqlx::test]
async fn another_companys_filters_do_not_match_our_records(pool: MySqlPool) {
    let (app, fixture, _) = start_with_routes(pool).await;
    let other_operator = app.sign_up_operator().await;
    fixture.operator.create_booking(json!({ "client_id": fixture.client_id })).await;

    for path in [
        format!("/bookings?client_id={}", fixture.client_id),
        format!("/payments?booking_id={}", fixture.booking_id),
        format!("/payments?batch_id={}", fixture.batch_id),
    ] {
        assert_eq!(other_operator.list_field(&path, "id").await, json!([]), "{path}");
    }
}

#[sqlx::test]
async fn another_companys_writes_change_none_of_our_records(pool: MySqlPool) {
    let (app, fixture, routes) = start_with_routes(pool).await;
    let mut other_operator = app.sign_up_operator().await;
    let before = read_everything(&routes, &fixture.operator).await;

    for route in &routes {
        route.send_request(&other_operator).await;
        if route.ends_session() {
            other_operator = app.sign_up_operator().await;
        }
    }

    assert_eq!(read_everything(&routes, &fixture.operator).await, before);
}
