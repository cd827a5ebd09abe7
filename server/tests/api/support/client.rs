use std::{
    net::{Ipv4Addr, SocketAddr},
    sync::atomic::{AtomicU32, Ordering},
};

use reqwest::{
    Method, RequestBuilder,
    multipart::{Form, Part},
};
use serde_json::{Value, json};

use super::ApiResponse;

static NEXT_CLIENT_ADDRESS: AtomicU32 = AtomicU32::new(0x0a00_0001);

/// One phone. Each new client reports a different address, and so has its own rate limits.
#[derive(Clone)]
pub struct ApiClient {
    pub server_address: SocketAddr,
    pub token: Option<String>,
    pub forwarded_for: String,
    http: reqwest::Client,
}

pub fn build_file_form(content: &[u8]) -> Form {
    Form::new().part("file", Part::bytes(content.to_vec()).file_name("../../upload"))
}

impl ApiClient {
    pub fn new(server_address: SocketAddr) -> Self {
        Self {
            server_address,
            token: None,
            forwarded_for: Ipv4Addr::from_bits(NEXT_CLIENT_ADDRESS.fetch_add(1, Ordering::Relaxed))
                .to_string(),
            http: reqwest::Client::builder().no_proxy().build().unwrap(),
        }
    }

    pub fn with_session(mut self, session: &Value) -> Self {
        self.token = Some(session["token"].as_str().unwrap().into());
        self
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http
            .request(method, format!("http://{}{path}", self.server_address))
            .header("x-forwarded-for", &self.forwarded_for);
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn send_json(&self, method: Method, path: &str, body: Value) -> ApiResponse {
        ApiResponse::receive(self.build_request(method, path).json(&body)).await
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        self.send_json(Method::POST, path, body).await
    }

    pub async fn put(&self, path: &str, body: Value) -> ApiResponse {
        self.send_json(Method::PUT, path, body).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> ApiResponse {
        self.send_json(Method::PATCH, path, body).await
    }

    pub async fn upload_file(&self, path: &str, content: &[u8]) -> ApiResponse {
        ApiResponse::receive(
            self.build_request(Method::PUT, path).multipart(build_file_form(content)),
        )
        .await
    }

    pub async fn get_json(&self, path: &str) -> Value {
        self.get(path).await.expect_status(200)
    }

    /// One field of each item of a list's first page, as a JSON array.
    pub async fn list_field(&self, path: &str, field: &str) -> Value {
        super::pluck_field(&self.get_json(path).await["items"], field)
    }

    /// Like `list_field`, following `next_cursor` to the end. `path` must have a query string.
    pub async fn list_field_of_all_pages(&self, path: &str, field: &str) -> Value {
        let mut values = Vec::new();
        let mut page = self.get_json(path).await;
        loop {
            values.extend(page["items"].as_array().unwrap().iter().map(|item| item[field].clone()));
            match page["next_cursor"].as_str() {
                Some(cursor) => page = self.get_json(&format!("{path}&cursor={cursor}")).await,
                None => return values.into(),
            }
        }
    }

    pub async fn log_in(&self, email: &str, password: &str) -> ApiResponse {
        self.post("/auth/login", json!({ "email": email, "password": password })).await
    }

    pub async fn get_booking(&self, id: uuid::Uuid) -> Value {
        self.get_json(&format!("/bookings/{id}")).await
    }

    pub async fn change_status(&self, id: uuid::Uuid, change: Value) -> ApiResponse {
        self.post(&format!("/bookings/{id}/status"), change).await
    }

    pub async fn set_status(&self, id: uuid::Uuid, status: &str) {
        self.change_status(id, json!({ "status": status })).await.expect_status(200);
    }
}
