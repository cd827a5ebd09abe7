use reqwest::{RequestBuilder, header::HeaderMap};
use serde_json::{Value, json};
use uuid::Uuid;

pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub content: Vec<u8>,
    /// `Null` unless the content is JSON.
    pub body: Value,
}

impl ApiResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        let content = response.bytes().await.unwrap().to_vec();
        Self {
            status,
            headers,
            body: serde_json::from_slice(&content).unwrap_or_default(),
            content,
        }
    }

    #[track_caller]
    pub fn expect_status(self, status: u16) -> Value {
        assert_eq!(self.status, status, "{}", self.body);
        self.body
    }

    #[track_caller]
    pub fn expect_error(self, status: u16, code: &str) -> Value {
        let body = self.expect_status(status);
        assert_eq!(body["code"], code, "{body}");
        body
    }

    /// Expects a 422 with exactly one field error, and returns that error.
    #[track_caller]
    pub fn expect_field_error(self, field: &str, code: &str) -> Value {
        let body = self.expect_status(422);
        assert_eq!(pluck_field(&body["field_errors"], "field"), json!([field]), "{body}");
        assert_eq!(body["field_errors"][0]["code"], code, "{body}");
        body["field_errors"][0].clone()
    }

    pub fn has_error_body(&self) -> bool {
        self.body["code"].is_string() && self.body["message"].is_string()
    }
}

pub fn count_status(responses: &[ApiResponse], status: u16) -> usize {
    responses.iter().filter(|response| response.status == status).count()
}

#[track_caller]
pub fn get_id(record: &Value) -> Uuid {
    record["id"].as_str().unwrap().parse().unwrap()
}

#[track_caller]
pub fn pluck_field(items: &Value, field: &str) -> Value {
    items.as_array().unwrap().iter().map(|item| item[field].clone()).collect()
}
