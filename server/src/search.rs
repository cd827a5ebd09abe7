use serde::Deserialize;
use utoipa::IntoParams;
use validator::Validate;

use crate::{http::normalize, validation::extract_phone_digits};

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct SearchQuery {
    /// Ignores case, accents and outer spaces.
    #[serde(default, deserialize_with = "normalize")]
    #[validate(length(max = 100))]
    search: Option<String>,
}

impl SearchQuery {
    pub fn get_text(&self) -> Option<&str> {
        self.search.as_deref()
    }

    /// A pattern for `LIKE ? ESCAPE '!'`. The column's collation ignores case and accents.
    pub fn build_text_pattern(&self) -> Option<String> {
        let text = self.search.as_ref()?;
        let escaped = text.replace('!', "!!").replace('%', "!%").replace('_', "!_");
        Some(format!("%{escaped}%"))
    }

    /// A `LIKE` pattern of digits, if the search text looks like part of a phone number.
    pub fn build_phone_pattern(&self) -> Option<String> {
        let digits = extract_phone_digits(self.search.as_ref()?)?;
        (!digits.is_empty()).then(|| format!("%{digits}%"))
    }
}
