//! Integration tests. Each starts the real server with its own PostgreSQL database.

mod ai;
mod billing;
mod captures;
mod feed;
mod identity;
mod key_pairs;
mod openapi;
mod password_reset;
mod plans;
mod research;
mod support;
mod sync;
mod usage;
