//! Block placement.
