//! The Voice Do Planner API server. `app` wires the modules together.

pub mod accounts;
pub mod ai;
pub mod app;
pub mod billing;
pub mod captures;
pub mod config;
pub mod error;
pub mod events;
pub mod extract;
pub mod extraction;
pub mod feed;
pub mod identity;
pub mod mail;
pub mod password_reset;
pub mod plans;
pub mod rate_limit;
pub mod research;
pub mod routes;
pub mod scheduling;
pub mod tasks;
pub mod types;
pub mod usage;
pub mod vendor_api;
