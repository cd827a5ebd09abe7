//! Integration tests against the real router and a real database. `DATABASE_URL` names an
//! existing database; each test creates and drops one of its own on that server.

mod accounts;
mod bookings;
mod clients;
mod company;
mod drivers;
mod events;
mod files;
mod money;
mod operations;
mod pings;
mod routes;
mod support;
