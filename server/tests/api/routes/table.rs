//! A valid request for every route, with who may make it.

use reqwest::{Method, RequestBuilder};

use super::Fixture;
use crate::support::*;

#[derive(Clone, Copy, PartialEq)]
pub enum Access {
    Public,
    Member,
    Operator,
    Driver,
}

pub enum Content {
    None,
    Json(Value),
    File(&'static [u8]),
}

pub struct Route {
    /// The method and the path template, such as `GET /clients/{id}`.
    pub name: &'static str,
    pub access: Access,
    pub content: Content,
    pub method: Method,
    pub template: &'static str,
    pub path: String,
}

impl Route {
    pub fn build_request(&self, client: &ApiClient) -> RequestBuilder {
        let request = client.build_request(self.method.clone(), &self.path);
        let request =
            if self.takes_month() { request.query(&[("month", "2027-01")]) } else { request };
        match &self.content {
            Content::None => request,
            Content::Json(body) => request.json(body),
            Content::File(content) => request.multipart(build_file_form(content)),
        }
    }

    pub async fn send_request(&self, client: &ApiClient) -> ApiResponse {
        ApiResponse::receive(self.build_request(client)).await
    }

    fn takes_month(&self) -> bool {
        matches!(self.template, "/finance/summary" | "/finance/transactions")
    }

    /// Whether the path or the body names one of the fixture's records.
    pub fn refers_to_record(&self) -> bool {
        self.template.contains("{id}")
            || matches!(&self.content, Content::Json(body) if body.to_string().contains("_id\""))
    }

    /// Whether success ends the caller's session.
    pub fn ends_session(&self) -> bool {
        matches!(self.name, "POST /auth/logout" | "DELETE /me")
    }
}

pub fn list_routes(fixture: &Fixture) -> Vec<Route> {
    let build_route = |(name, access, content): (&'static str, Access, Content)| {
        let (method, template) = name.split_once(' ').unwrap();
        Route {
            name,
            access,
            content,
            method: method.parse().unwrap(),
            template,
            path: fixture.resolve_path(template),
        }
    };
    list_rows(fixture).into_iter().map(build_route).collect()
}

#[rustfmt::skip] // One row per line.
fn list_rows(fixture: &Fixture) -> Vec<(&'static str, Access, Content)> {
    use Access::{Driver, Member, Operator, Public};
    use Content::{File, Json, None};
    let (email, booking_id) = (&fixture.operator.email, fixture.booking_id);
    let reset = json!({ "email": email, "code": "0", "new_password": PASSWORD });
    let password_change = json!({ "current_password": PASSWORD, "new_password": PASSWORD });
    let expense = build_expense(json!({ "booking_id": booking_id }));
    vec![
        ("GET /health", Public, None),
        ("GET /events", Public, None),
        ("POST /auth/signup", Public, Json(build_signup(json!({ "company_name": "New" })))),
        ("POST /auth/login", Public, Json(json!({ "email": email, "password": PASSWORD }))),
        ("POST /auth/password-reset", Public, Json(json!({ "email": email }))),
        ("POST /auth/password-reset/confirm", Public, Json(reset)),
        ("POST /auth/logout", Member, None),
        ("GET /me", Member, None),
        ("DELETE /me", Member, Json(json!({ "password": PASSWORD }))),
        ("PUT /me/password", Member, Json(password_change)),
        ("GET /company", Operator, None),
        ("PATCH /company", Operator, Json(json!({ "name": "Renamed" }))),
        ("GET /company/logo", Operator, None),
        ("PUT /company/logo", Operator, File(PNG_CONTENT)),
        ("DELETE /company/logo", Operator, None),
        ("GET /clients", Operator, None),
        ("POST /clients", Operator, Json(build_client(json!({})))),
        ("GET /clients/{id}", Operator, None),
        ("PUT /clients/{id}", Operator, Json(build_client(json!({ "name": "Renamed" })))),
        ("DELETE /clients/{id}", Operator, None),
        ("GET /drivers", Operator, None),
        ("POST /drivers", Operator, Json(build_driver(json!({})))),
        ("GET /drivers/{id}", Operator, None),
        ("PUT /drivers/{id}", Operator, Json(build_driver(json!({ "name": "Renamed" })))),
        ("DELETE /drivers/{id}", Operator, None),
        ("POST /drivers/{id}/invite", Operator, None),
        ("GET /bookings", Member, None),
        ("POST /bookings", Operator, Json(build_booking(fixture.client_id, json!({})))),
        ("GET /bookings/{id}", Member, None),
        ("PATCH /bookings/{id}", Operator, Json(json!({ "passengers": 3 }))),
        ("DELETE /bookings/{id}", Operator, None),
        ("POST /bookings/{id}/status", Member, Json(json!({ "status": "completed" }))),
        ("GET /bookings/{id}/documents/{kind}", Operator, None),
        ("PUT /bookings/{id}/documents/{kind}", Operator, File(PDF_CONTENT)),
        ("POST /bookings/{id}/pings", Driver, Json(build_ping(json!({})))),
        ("GET /bookings/{id}/pings/latest", Operator, None),
        ("GET /payments", Operator, None),
        ("POST /payments", Operator, Json(build_payment(booking_id, 100))),
        ("GET /payments/{id}", Operator, None),
        ("PUT /payments/{id}", Operator, Json(build_payment_update(200))),
        ("DELETE /payments/{id}", Operator, None),
        ("POST /payments/batch", Operator, Json(build_batch(&[(booking_id, 100)]))),
        ("GET /payments/batch/{id}", Operator, None),
        ("GET /expenses", Operator, None),
        ("POST /expenses", Operator, Json(expense)),
        ("GET /expenses/{id}", Operator, None),
        ("PUT /expenses/{id}", Operator, Json(build_expense(json!({ "amount_cents": 1 })))),
        ("DELETE /expenses/{id}", Operator, None),
        ("GET /dashboard", Operator, None),
        ("GET /finance/summary", Operator, None),
        ("GET /finance/transactions", Operator, None),
        ("GET /finance/open-balances", Operator, None),
    ]
}
