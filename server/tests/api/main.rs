//! Integration tests. Each starts the real server with its own PostgreSQL database.

mod accounts;
mod ai;
mod billing;
mod captures;
mod configuration;
mod errors;
mod feed;
mod identity;
mod key_pairs;
mod openapi;
mod password_reset;
mod plans;
mod process;
mod rate_limit;
mod research;
mod support;
mod sync;
mod usage;
mod websocket;
