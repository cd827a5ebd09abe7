//! Rate limits on credential checks. No unauthenticated limit is keyed by email alone, so a
//! third party's attempts never lock an account's owner out.

use std::{hash::Hash, num::NonZeroU32};

use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter, clock::Clock};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    http::ClientAddress,
};

const fn build_quota(burst_count: u32, hourly_count: u32) -> Quota {
    Quota::per_hour(NonZeroU32::new(hourly_count).unwrap())
        .allow_burst(NonZeroU32::new(burst_count).unwrap())
}

/// Sized for an office behind one address.
const ADDRESS_QUOTA: Quota = build_quota(120, 1800);
/// Also bounds guesses at invite codes.
const SIGNUP_QUOTA: Quota = build_quota(30, 60);
const PASSWORD_QUOTA: Quota = build_quota(10, 120);
const RESET_QUOTA: Quota = build_quota(5, 12);

type EmailLimiter = DefaultKeyedRateLimiter<(ClientAddress, String)>;

pub struct Throttle {
    addresses: DefaultKeyedRateLimiter<ClientAddress>,
    signups: DefaultKeyedRateLimiter<ClientAddress>,
    logins: EmailLimiter,
    reset_requests: EmailLimiter,
    reset_confirmations: EmailLimiter,
    password_confirmations: DefaultKeyedRateLimiter<Uuid>,
}

impl Throttle {
    pub fn new() -> Self {
        Self {
            addresses: RateLimiter::keyed(ADDRESS_QUOTA),
            signups: RateLimiter::keyed(SIGNUP_QUOTA),
            logins: RateLimiter::keyed(PASSWORD_QUOTA),
            reset_requests: RateLimiter::keyed(RESET_QUOTA),
            reset_confirmations: RateLimiter::keyed(RESET_QUOTA),
            password_confirmations: RateLimiter::keyed(PASSWORD_QUOTA),
        }
    }

    pub fn check_signup(&self, address: ClientAddress) -> ApiResult<()> {
        check_key(&self.signups, &address)
    }

    pub fn check_login(&self, address: ClientAddress, email: &str) -> ApiResult<()> {
        self.check_email_attempt(&self.logins, address, email)
    }

    pub fn check_reset_request(&self, address: ClientAddress, email: &str) -> ApiResult<()> {
        self.check_email_attempt(&self.reset_requests, address, email)
    }

    pub fn check_reset_confirmation(&self, address: ClientAddress, email: &str) -> ApiResult<()> {
        self.check_email_attempt(&self.reset_confirmations, address, email)
    }

    pub fn check_password_confirmation(&self, user_id: Uuid) -> ApiResult<()> {
        check_key(&self.password_confirmations, &user_id)
    }

    pub fn remove_idle_keys(&self) {
        self.addresses.retain_recent();
        self.signups.retain_recent();
        self.logins.retain_recent();
        self.reset_requests.retain_recent();
        self.reset_confirmations.retain_recent();
        self.password_confirmations.retain_recent();
    }

    /// The address is checked first, which bounds how many keys one caller can add to `limiter`.
    fn check_email_attempt(
        &self,
        limiter: &EmailLimiter,
        address: ClientAddress,
        email: &str,
    ) -> ApiResult<()> {
        check_key(&self.addresses, &address)?;
        check_key(limiter, &(address, email.to_owned()))
    }
}

fn check_key<K: Clone + Eq + Hash>(limiter: &DefaultKeyedRateLimiter<K>, key: &K) -> ApiResult<()> {
    limiter.check_key(key).map_err(|denial| ApiError::TooManyRequests {
        retry_after_seconds: denial.wait_time_from(limiter.clock().now()).as_secs() + 1,
    })
}
