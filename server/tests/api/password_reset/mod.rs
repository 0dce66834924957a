//! Tests of `password_reset`.
