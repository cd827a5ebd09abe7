//! Request and response handling that every resource shares.

mod client_address;
mod completion;
mod creation;
mod extract;
mod normalize;
mod pagination;

pub use client_address::ClientAddress;
pub use completion::run_to_completion;
pub use creation::Creation;
pub use extract::{MAX_JSON_BYTES, Path, ValidJson, ValidQuery};
pub use normalize::{deserialize_present, normalize, normalize_present};
pub(crate) use pagination::define_page;
pub use pagination::{DateKey, NameKey, PageQuery};
