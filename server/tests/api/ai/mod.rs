//! The model path, driven through captures, and a mock AI service that other modules share.

mod extraction;
mod failures;
mod service;

pub use service::{MockAiService, build_completion, build_extraction};
