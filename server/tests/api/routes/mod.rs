//! Tests that apply to every route, or to every route of a kind.

mod access;
mod fixture;
mod idempotency;
mod invalid_input;
mod openapi;
mod table;

pub use fixture::Fixture;
