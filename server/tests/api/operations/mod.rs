//! Running the server: configuration, jobs, logs, shutdown and faults.

mod configuration;
mod faults;
mod jobs;
mod process;
