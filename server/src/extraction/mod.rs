//! The built-in English extractor.
