//! Tests of `research`.
