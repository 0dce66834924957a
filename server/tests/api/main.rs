//! Integration tests. Each starts the real server with its own PostgreSQL database.

mod accounts;
mod ai;
mod billing;
mod captures;
mod configuration;
mod errors;
mod faults;
mod feed;
mod generated_requests;
mod identity;
mod openapi;
mod password_reset;
mod plans;
mod process;
mod query_data;
mod rate_limit;
mod research;
mod support;
mod sync;
mod usage;
mod websocket;
