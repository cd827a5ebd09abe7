//! Brazilian tax IDs: the CPF, and the CNPJ in its numeric and alphanumeric forms.

use validator::ValidationError;

use crate::validation::compact_code;

const CPF_LENGTH: usize = 11;
const CNPJ_LENGTH: usize = 14;
const CPF_MAX_WEIGHT: u32 = 11;
const CNPJ_MAX_WEIGHT: u32 = 9;

/// An empty value is valid, and clears the tax ID.
pub fn validate_tax_id(text: &str) -> Result<(), ValidationError> {
    let tax_id = compact_code(text).into_bytes();
    let is_valid = match tax_id.len() {
        0 => true,
        CPF_LENGTH => {
            tax_id.iter().all(u8::is_ascii_digit) && has_valid_check_digits(&tax_id, CPF_MAX_WEIGHT)
        }
        CNPJ_LENGTH => {
            tax_id.iter().all(u8::is_ascii_alphanumeric)
                && has_valid_check_digits(&tax_id, CNPJ_MAX_WEIGHT)
        }
        _ => false,
    };
    if is_valid {
        Ok(())
    } else {
        Err(ValidationError::new("invalid_tax_id")
            .with_message("is not a valid CPF or CNPJ".into()))
    }
}

fn has_valid_check_digits(tax_id: &[u8], max_weight: u32) -> bool {
    // A character's value is its ASCII code minus 48, so `A` is 17.
    let values: Vec<u32> = tax_id.iter().map(|byte| u32::from(byte - b'0')).collect();
    // One repeated digit passes the check but is never issued.
    let is_repeated_digit = values.iter().all(|value| *value == values[0]);
    !is_repeated_digit
        && (values.len() - 2..values.len())
            .all(|index| values[index] == compute_check_digit(&values[..index], max_weight))
}

/// Modulo 11, with weights that run from 2 to `max_weight`, right to left, and then repeat.
fn compute_check_digit(values: &[u32], max_weight: u32) -> u32 {
    let weights = (2..=max_weight).cycle();
    let sum: u32 = values.iter().rev().zip(weights).map(|(value, weight)| value * weight).sum();
    match sum % 11 {
        0 | 1 => 0,
        remainder => 11 - remainder,
    }
}
