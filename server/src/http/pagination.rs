//! Keyset pagination. A cursor is the sort key of the previous page's last row.

use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use utoipa::IntoParams;
use uuid::Uuid;
use validator::Validate;

use super::normalize;
use crate::{
    calendar::LAST_DATE,
    error::{ApiError, ApiResult},
};

const DEFAULT_LIMIT: u32 = 50;

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The previous page's `next_cursor`.
    #[serde(default, deserialize_with = "normalize")]
    cursor: Option<String>,
    /// Default 50, maximum 200.
    #[validate(range(min = 1, max = 200))]
    limit: Option<u32>,
}

impl PageQuery {
    pub fn decode_cursor<K: DeserializeOwned>(&self) -> ApiResult<Option<K>> {
        let Some(cursor) = &self.cursor else {
            return Ok(None);
        };
        let bytes = BASE64_URL_SAFE_NO_PAD.decode(cursor).ok();
        let key = bytes.and_then(|bytes| serde_json::from_slice(&bytes).ok());
        key.map(Some)
            .ok_or_else(|| ApiError::invalid_value("cursor", "is not a next_cursor of this list"))
    }

    /// One more than the page size: the extra row shows whether a next page exists.
    pub fn get_fetch_count(&self) -> u32 {
        self.limit.unwrap_or(DEFAULT_LIMIT) + 1
    }

    /// Removes the extra row from `rows` and returns the next page's cursor, if there is one.
    pub fn finish_page<T, K: Serialize>(
        &self,
        rows: &mut Vec<T>,
        get_key: impl Fn(&T) -> K,
    ) -> Option<String> {
        if rows.len() < self.get_fetch_count() as usize {
            return None;
        }
        rows.pop();
        let key = serde_json::json!(get_key(rows.last()?));
        Some(BASE64_URL_SAFE_NO_PAD.encode(key.to_string()))
    }
}

/// The sort key of an alphabetical list. The default precedes every row.
#[derive(Default, Deserialize, Serialize)]
pub struct NameKey {
    pub name: String,
    pub id: Uuid,
}

/// The sort key of a newest-first list. The default precedes every row.
#[derive(Deserialize, Serialize)]
pub struct DateKey {
    #[serde(deserialize_with = "normalize")]
    pub date: NaiveDate,
    #[serde(deserialize_with = "normalize")]
    pub created_at: DateTime<Utc>,
    pub id: Uuid,
}

impl Default for DateKey {
    fn default() -> Self {
        Self {
            date: LAST_DATE,
            created_at: LAST_DATE.and_time(chrono::NaiveTime::MIN).and_utc(),
            id: Uuid::max(),
        }
    }
}

/// Defines a page type. A generic struct would get a generated name in the OpenAPI document.
macro_rules! define_page {
    ($page:ident, $item:ident) => {
        #[derive(serde::Serialize, utoipa::ToSchema)]
        pub struct $page {
            pub items: Vec<$item>,
            #[schema(required)]
            pub next_cursor: Option<String>,
        }
    };
}
pub(crate) use define_page;
