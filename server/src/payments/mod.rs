mod handlers;
mod ledger;
mod model;
mod queries;

pub use self::{
    handlers::build_routes,
    model::{Payment, PaymentMethod},
    queries::list_booking_payments,
};
