//! Generated signing keys.
