//! The AI service.

use std::sync::Arc;

pub trait AiBackend: Send + Sync {
    fn provider_name(&self) -> Option<&str>;
}

struct BuiltInBackend;

impl AiBackend for BuiltInBackend {
    fn provider_name(&self) -> Option<&str> {
        None
    }
}

pub fn create_backend(
    _environment: &crate::config::Environment,
) -> anyhow::Result<Arc<dyn AiBackend>> {
    Ok(Arc::new(BuiltInBackend))
}
