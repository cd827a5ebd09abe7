//! Accounts, sessions and passwords.

mod account;
mod account_deletion;
mod credentials;
mod login;
mod member;
mod password_change;
mod password_hasher;
mod password_reset;
mod session;
mod signup;
mod throttle;
mod token;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::{
    member::{Member, Operator, Role},
    password_hasher::PasswordHasher,
    session::check_session,
    throttle::Throttle,
    token::{Claims, TokenKeys},
};
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(signup::sign_up))
        .routes(routes!(login::log_in))
        .routes(routes!(login::log_out))
        .routes(routes!(password_reset::request_password_reset))
        .routes(routes!(password_reset::confirm_password_reset))
        .routes(routes!(password_change::change_password))
        .routes(routes!(account::get_account, account_deletion::delete_account))
}
