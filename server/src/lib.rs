//! The Trajeto HTTP API: a module per resource, and the infrastructure that they share.

mod auth;
mod bookings;
mod calendar;
mod clients;
mod company;
pub mod config;
pub mod database;
mod documents;
mod drivers;
mod error;
pub mod events;
mod expenses;
mod finance;
mod health;
mod http;
pub mod jobs;
pub mod mail;
pub mod openapi;
mod payments;
mod pings;
mod router;
mod search;
pub mod server;
pub mod state;
mod storage;
mod validation;
