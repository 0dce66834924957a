//! The extractors and middleware that all routes share.

mod client_ip;
mod detach;
mod json;
mod log;
mod parameters;

pub use client_ip::ClientIp;
pub use detach::detach_handler;
pub use json::{Json, parse_json, read_json};
pub use log::log_request;
pub use parameters::{Query, create_path_config};
