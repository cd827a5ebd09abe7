//! A signed-in client per role, with shortcuts for arranging records.

use std::{net::SocketAddr, ops::Deref};

use reqwest::Method;

use super::*;

pub const PASSWORD: &str = "correct horse battery";

#[derive(Clone)]
pub struct OperatorClient {
    pub api: ApiClient,
    pub email: String,
    pub company_id: Uuid,
}

pub struct DriverClient {
    api: ApiClient,
    pub email: String,
    pub driver_id: Uuid,
}

impl Deref for OperatorClient {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.api
    }
}

impl Deref for DriverClient {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.api
    }
}

async fn sign_up(server_address: SocketAddr, fields: Value) -> (ApiClient, Value) {
    let api = ApiClient::new(server_address);
    let session = api.post("/auth/signup", build_signup(fields)).await.expect_status(201);
    (api.with_session(&session), session["account"].clone())
}

impl OperatorClient {
    pub async fn sign_up(server_address: SocketAddr) -> Self {
        let (api, account) =
            sign_up(server_address, json!({ "company_name": "Aurora Transfer" })).await;
        Self {
            api,
            email: account["email"].as_str().unwrap().into(),
            company_id: account["company_id"].as_str().unwrap().parse().unwrap(),
        }
    }

    pub async fn open_second_session(&self) -> ApiClient {
        let api = ApiClient::new(self.server_address);
        let session = api.log_in(&self.email, PASSWORD).await.expect_status(200);
        api.with_session(&session)
    }

    pub async fn create_record(&self, path: &str, body: Value) -> Uuid {
        get_id(&self.post(path, body).await.expect_status(201))
    }

    pub async fn create_client(&self, fields: Value) -> Uuid {
        self.create_record("/clients", build_client(fields)).await
    }

    pub async fn create_driver(&self, fields: Value) -> Uuid {
        self.create_record("/drivers", build_driver(fields)).await
    }

    pub async fn create_expense(&self, fields: Value) -> Uuid {
        self.create_record("/expenses", build_expense(fields)).await
    }

    /// Also creates a client, unless `fields` names one.
    pub async fn create_booking(&self, fields: Value) -> Uuid {
        let client_id = match fields["client_id"].as_str() {
            Some(client_id) => client_id.parse().unwrap(),
            None => self.create_client(json!({})).await,
        };
        self.create_record("/bookings", build_booking(client_id, fields)).await
    }

    /// Bookings of one client.
    pub async fn create_bookings<const COUNT: usize>(&self) -> [Uuid; COUNT] {
        let client_id = self.create_client(json!({})).await;
        let mut ids = [Uuid::nil(); COUNT];
        for id in &mut ids {
            *id = self.create_booking(json!({ "client_id": client_id })).await;
        }
        ids
    }

    pub async fn create_payment(&self, booking_id: Uuid, amount_cents: i64) -> Uuid {
        self.create_record("/payments", build_payment(booking_id, amount_cents)).await
    }

    pub async fn create_dated_payment(
        &self,
        booking_id: Uuid,
        amount_cents: i64,
        method: &str,
        paid_at: &str,
    ) -> Uuid {
        let fields = json!({ "method": method, "paid_at": paid_at });
        self.create_record(
            "/payments",
            merge_fields(build_payment(booking_id, amount_cents), fields),
        )
        .await
    }

    pub async fn post_payment(&self, booking_id: Uuid, amount_cents: i64) -> ApiResponse {
        self.post("/payments", build_payment(booking_id, amount_cents)).await
    }

    pub async fn edit_payment(&self, id: Uuid, amount_cents: i64) -> ApiResponse {
        self.put(&format!("/payments/{id}"), build_payment_update(amount_cents)).await
    }

    pub async fn void_payment(&self, id: Uuid) -> ApiResponse {
        self.delete(&format!("/payments/{id}")).await
    }

    pub async fn patch_booking(&self, id: Uuid, patch: Value) -> ApiResponse {
        self.patch(&format!("/bookings/{id}"), patch).await
    }

    pub async fn get_summary(&self, month: &str) -> Value {
        self.get_json(&format!("/finance/summary?month={month}")).await
    }

    pub async fn set_tracking(&self, is_enabled: bool) {
        self.patch("/company", json!({ "tracking_enabled": is_enabled })).await.expect_status(200);
    }

    pub async fn delete_account(&self, password: &str) -> ApiResponse {
        self.send_json(Method::DELETE, "/me", json!({ "password": password })).await
    }

    pub async fn create_invite(&self, driver_id: Uuid) -> String {
        let invite = self.post(&format!("/drivers/{driver_id}/invite"), json!({})).await;
        invite.expect_status(200)["invite_code"].as_str().unwrap().into()
    }

    pub async fn create_driver_login(&self, driver_id: Uuid) -> DriverClient {
        let invite_code = self.create_invite(driver_id).await;
        let (api, account) =
            sign_up(self.server_address, json!({ "invite_code": invite_code })).await;
        DriverClient { api, email: account["email"].as_str().unwrap().into(), driver_id }
    }

    pub async fn create_signed_in_driver(&self) -> DriverClient {
        self.create_driver_login(self.create_driver(json!({})).await).await
    }

    /// A signed-in driver and a booking assigned to them.
    pub async fn create_assigned_driver(&self) -> (DriverClient, Uuid) {
        let driver = self.create_signed_in_driver().await;
        let booking_id = self.create_booking(json!({ "driver_id": driver.driver_id })).await;
        (driver, booking_id)
    }

    pub async fn set_driver_active(&self, driver_id: Uuid, is_active: bool) {
        self.put(&format!("/drivers/{driver_id}"), build_driver(json!({ "active": is_active })))
            .await
            .expect_status(200);
    }

    /// Asserts the money invariant on a booking, and returns its `paid_cents`.
    pub async fn get_verified_paid_cents(&self, booking_id: Uuid) -> i64 {
        let booking = self.get_booking(booking_id).await;
        let payment_sum: i64 = (booking["payments"].as_array().unwrap().iter())
            .filter(|payment| payment["voided_at"].is_null())
            .map(|payment| payment["amount_cents"].as_i64().unwrap())
            .sum();
        assert_eq!(booking["paid_cents"], payment_sum, "{booking}");
        assert!(payment_sum <= booking["price_cents"].as_i64().unwrap(), "{booking}");
        payment_sum
    }
}
