//! The HTTP client and request signing for Apple and Google APIs.
