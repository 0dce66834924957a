//! Rebuilds when a migration changes, and compiles queries against `.sqlx/` by default.

fn main() {
    println!("cargo:rerun-if-changed=migrations");
    println!("cargo:rerun-if-env-changed=SQLX_OFFLINE");
    // Otherwise the query macros would connect to any DATABASE_URL in the environment.
    if std::env::var_os("SQLX_OFFLINE").is_none() {
        println!("cargo:rustc-env=SQLX_OFFLINE=true");
    }
}
