//! The fields and parameters come from the OpenAPI document, so a new one is covered at once.

use reqwest::Method;

use super::{
    Fixture,
    openapi::{list_body_fields, list_query_parameters},
    table::{Access, Content, Route, list_routes},
};
use crate::support::*;

/// Each route with a caller who may use it.
async fn start_with_callers(pool: MySqlPool) -> (TestApp, Vec<(Route, ApiClient)>) {
    let app = TestApp::start(pool).await;
    let fixture = Fixture::create(&app).await;
    let add_caller = |route: Route| {
        let caller: &ApiClient =
            if route.access == Access::Driver { &fixture.driver } else { &fixture.operator };
        (route, caller.clone())
    };
    let routes = list_routes(&fixture).into_iter().map(add_caller).collect();
    (app, routes)
}

async fn send_content(
    route: &Route,
    caller: &ApiClient,
    content_type: &str,
    content: impl Into<reqwest::Body>,
) -> ApiResponse {
    let request = caller.build_request(route.method.clone(), &route.path);
    ApiResponse::receive(request.header("content-type", content_type).body(content)).await
}

#[track_caller]
fn assert_handled(response: &ApiResponse, description: &str) {
    let is_client_error = (400..500).contains(&response.status) && response.has_error_body();
    assert!(
        response.status < 300 || is_client_error,
        "{description}: {} {}",
        response.status,
        response.body
    );
}

#[sqlx::test]
async fn malformed_content_is_a_bad_request(pool: MySqlPool) {
    let (_app, routes) = start_with_callers(pool).await;

    for (route, caller) in routes {
        let content_type = match route.content {
            Content::None => continue,
            Content::Json(_) => "application/json",
            Content::File(_) => "multipart/form-data; boundary=x",
        };
        for content in [&b""[..], b"{", b"[]", b"null", b"{\"a\":\"\xff\"}", &[b'['; 10_000]] {
            let response = send_content(&route, &caller, content_type, content.to_vec()).await;
            assert_eq!(response.body["code"], "malformed_request", "{}", route.name);
        }
    }
}

#[sqlx::test]
async fn wrong_content_type_is_unsupported(pool: MySqlPool) {
    let (_app, routes) = start_with_callers(pool).await;

    for (route, caller) in
        routes.iter().filter(|(route, _)| !matches!(route.content, Content::None))
    {
        send_content(route, caller, "text/plain", "{}")
            .await
            .expect_error(415, "unsupported_media_type");
    }
}

#[sqlx::test]
async fn oversized_json_is_too_large(pool: MySqlPool) {
    let (_app, routes) = start_with_callers(pool).await;

    for (route, caller) in
        routes.iter().filter(|(route, _)| matches!(route.content, Content::Json(_)))
    {
        let response =
            send_content(route, caller, "application/json", " ".repeat(256 * 1024 + 1)).await;
        assert_eq!(
            response.expect_error(413, "payload_too_large")["params"]["max_bytes"],
            256 * 1024
        );
    }
}

#[sqlx::test]
async fn wrongly_typed_field_is_named(pool: MySqlPool) {
    let (_app, routes) = start_with_callers(pool).await;

    for (route, caller) in routes {
        let Content::Json(body) = &route.content else { continue };
        for (field, _) in list_body_fields(route.name) {
            let body = merge_fields(body.clone(), json!({ &field: {} }));
            caller
                .send_json(route.method.clone(), &route.path, body)
                .await
                .expect_field_error(&field, "invalid_value");
        }
    }
}

#[sqlx::test]
async fn missing_required_field_is_named(pool: MySqlPool) {
    let (_app, routes) = start_with_callers(pool).await;

    for (route, caller) in routes {
        let Content::Json(body) = &route.content else { continue };
        for (field, _) in
            list_body_fields(route.name).into_iter().filter(|(_, is_required)| *is_required)
        {
            let mut body = body.clone();
            body.as_object_mut().unwrap().remove(&field);
            caller
                .send_json(route.method.clone(), &route.path, body)
                .await
                .expect_field_error(&field, "required");
        }
    }
}

fn list_extreme_values() -> Vec<Value> {
    let mut values = vec![json!(null), json!(-1), json!(i32::MAX), json!(i64::MAX), json!(1e308)];
    let texts = [
        "",
        "\0",
        "'; -- \\",
        "0000-01-01",
        "+262142-12-31",
        "2199-12-31",
        "1900-01",
        "+262142-12",
        "9999-12-31T23:59:59-23:59",
        "2027-01-01T23:59:60Z",
        "2199-12-31T23:59:59Z",
        "1900-01-01T00:00:00Z",
    ];
    values.extend(texts.map(Value::from));
    // One past each text limit, in four-byte characters.
    values.extend(
        [16, 21, 31, 41, 81, 121, 141, 201, 301, 2001].map(|length| "🚗".repeat(length).into()),
    );
    values
}

#[sqlx::test]
async fn extreme_field_values_never_cause_a_server_error(pool: MySqlPool) {
    let (_app, routes) = start_with_callers(pool).await;

    for (route, caller) in routes {
        let Content::Json(body) = &route.content else { continue };
        for (field, _) in list_body_fields(route.name) {
            for value in list_extreme_values() {
                let mut body = merge_fields(body.clone(), json!({ &field: value }));
                if field != "id" && body["id"].is_string() {
                    body["id"] = json!(Uuid::now_v7());
                }
                let response = caller.send_json(route.method.clone(), &route.path, body).await;
                assert_ne!(response.body["code"], "unauthorized", "{}", route.name);
                assert_handled(&response, &format!("{} with {field} = {value}", route.name));
            }
        }
    }
}

#[sqlx::test]
async fn extreme_query_values_never_cause_a_server_error(pool: MySqlPool) {
    let (_app, routes) = start_with_callers(pool).await;

    for (route, caller) in routes {
        for parameter in list_query_parameters(route.name) {
            for value in list_extreme_values() {
                let request = if parameter == "month" {
                    caller.build_request(Method::GET, &route.path)
                } else {
                    route.build_request(&caller)
                };
                let text = value.as_str().map_or(value.to_string(), String::from);
                let response = ApiResponse::receive(request.query(&[(&parameter, &text)])).await;
                assert_handled(&response, &format!("{} with {parameter} = {text}", route.name));
            }
        }
    }
}

#[sqlx::test]
async fn malformed_path_parameter_is_not_found(pool: MySqlPool) {
    let (_app, routes) = start_with_callers(pool).await;

    for (mut route, caller) in routes.into_iter().filter(|(route, _)| route.template.contains('{'))
    {
        route.path = route.template.replace("{id}", "not-a-uuid%FF").replace("{kind}", "..%2Flogo");
        route.send_request(&caller).await.expect_error(404, "not_found");
    }
}

#[sqlx::test]
async fn routing_failures_have_the_standard_body(pool: MySqlPool) {
    let client = TestApp::start(pool).await.create_signed_out_client();

    client.get("/unknown").await.expect_error(404, "not_found");
    client.delete("/health").await.expect_error(405, "method_not_allowed");
    client.get("/events").await.expect_error(400, "malformed_request");
}
