//! The server while its process, its database connections or an outside service fail.

mod captures;
mod log;
mod mail;
mod service_calls;
mod services;
