//! Booking search: by any part of the client's name, or by code.

use sqlx::MySqlConnection;
use uuid::Uuid;

use crate::{search::SearchQuery, validation::compact_code};

/// With more matches than this, a scan in list order soon fills a page.
const MAX_CANDIDATE_COUNT: u32 = 500;

/// `number` is a string of digits.
pub fn format_code(number: &str) -> String {
    format!("TR-{number:0>4}")
}

pub struct BookingSearch {
    pub name_pattern: String,
    /// Set if the text is a booking number, so that `42` finds `TR-0042`.
    pub code: Option<String>,
    /// Set with `code`, so that `TR-004` finds `TR-0042` while it is being typed.
    pub code_pattern: Option<String>,
}

impl BookingSearch {
    pub fn new(search: &SearchQuery) -> Option<Self> {
        let text = compact_code(search.get_text()?);
        let number = Some(text.strip_prefix("TR").unwrap_or(&text)).filter(|number| {
            !number.is_empty() && number.bytes().all(|byte| byte.is_ascii_digit())
        });
        Some(Self {
            name_pattern: search.build_text_pattern()?,
            code: number.map(format_code),
            code_pattern: number.map(|number| format!("TR-{number}%")),
        })
    }

    /// Finds the matches through the client and code indexes, so that a rare search text does not
    /// scan the company's whole history. Returns `None` if there are too many.
    pub async fn find_candidate_ids(
        &self,
        connection: &mut MySqlConnection,
        company_id: Uuid,
    ) -> sqlx::Result<Option<Vec<Uuid>>> {
        let ids = sqlx::query_scalar!(
            "(SELECT b.id AS `id!: Uuid`
              FROM clients c FORCE INDEX (clients_by_name)
              STRAIGHT_JOIN bookings b FORCE INDEX (bookings_by_client) ON b.client_id = c.id
              WHERE c.company_id = ? AND c.name LIKE ? ESCAPE '!' LIMIT ?)
             UNION ALL
             (SELECT id FROM bookings FORCE INDEX (bookings_by_code)
              WHERE ? AND company_id = ? AND (code = ? OR code LIKE ?) LIMIT ?)",
            company_id,
            self.name_pattern,
            MAX_CANDIDATE_COUNT + 1,
            self.code.is_some(),
            company_id,
            self.code,
            self.code_pattern,
            MAX_CANDIDATE_COUNT + 1,
        )
        .fetch_all(connection)
        .await?;
        Ok((ids.len() <= MAX_CANDIDATE_COUNT as usize).then_some(ids))
    }

    /// Returns the client if every match is one of their bookings. A scan in list order would
    /// reach a former client's bookings only after all of the later ones.
    pub async fn find_sole_client_id(
        &self,
        connection: &mut MySqlConnection,
        company_id: Uuid,
    ) -> sqlx::Result<Option<Uuid>> {
        if self.code.is_some() {
            return Ok(None);
        }
        let mut ids = sqlx::query_scalar!(
            "SELECT id AS `id: Uuid` FROM clients FORCE INDEX (clients_by_name)
             WHERE company_id = ? AND name LIKE ? ESCAPE '!' LIMIT 2",
            company_id,
            self.name_pattern,
        )
        .fetch_all(connection)
        .await?;
        Ok(ids.pop().filter(|_| ids.is_empty()))
    }
}
