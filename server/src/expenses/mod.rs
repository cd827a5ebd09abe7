mod handlers;
mod model;
mod queries;

pub use self::{handlers::build_routes, model::ExpenseCategory};
