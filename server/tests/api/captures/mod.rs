//! Tests of `captures`.
