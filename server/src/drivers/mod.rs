mod handlers;
mod invites;
mod model;
mod queries;

pub use self::{handlers::build_routes, invites::redeem_invite, queries::lock_driver_reference};
