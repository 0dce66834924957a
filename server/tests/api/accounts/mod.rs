//! Sign-up, sign-in, sessions and the account.

mod account;
mod deletion;
mod limits;
mod sessions;
mod sign_in;
