//! Limits and custom validators that several resources share.

use validator::ValidationError;

pub const MAX_AMOUNT_CENTS: i64 = 999_999_999;
pub const MAX_ADDRESS_LENGTH: u64 = 300;
pub const MAX_EMAIL_LENGTH: u64 = 254;
pub const MAX_NAME_LENGTH: u64 = 120;
pub const MAX_NOTES_LENGTH: u64 = 2000;
pub const MAX_PHONE_LENGTH: u64 = 30;
pub const MAX_VEHICLE_LENGTH: u64 = 80;

/// Beside the usual punctuation: the non-breaking space, Unicode hyphens and text direction marks
/// that a number pasted from a contact or a chat carries.
fn is_phone_separator(character: char) -> bool {
    matches!(character, '+' | '(' | ')' | '-' | '.' | ' ' | '\u{a0}' | '\u{200e}'..='\u{2013}' | '\u{202a}'..='\u{202f}')
}

/// Returns `None` if `text` has a character that no phone number has.
pub fn extract_phone_digits(text: &str) -> Option<String> {
    text.chars()
        .filter(|character| !is_phone_separator(*character))
        .map(|character| character.is_ascii_digit().then_some(character))
        .collect()
}

pub fn validate_phone(phone: &str) -> Result<(), ValidationError> {
    match extract_phone_digits(phone) {
        Some(digits) if (8..=15).contains(&digits.len()) => Ok(()),
        _ => Err(ValidationError::new("invalid_phone")
            .with_message("must have 8 to 15 digits and no letters".into())),
    }
}

/// Drops the spaces and punctuation with which people group a code, and converts it to upper case.
pub fn compact_code(text: &str) -> String {
    text.chars()
        .filter(|character| !character.is_whitespace() && !matches!(character, '.' | '-' | '/'))
        .map(|character| character.to_ascii_uppercase())
        .collect()
}
