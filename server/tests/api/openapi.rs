//! The committed OpenAPI file.

use voice_do_server::openapi::generate_openapi;

const OPENAPI_PATH: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");

#[test]
fn openapi_file_is_current() {
    let expected_json = generate_openapi().to_pretty_json().unwrap() + "\n";
    if std::env::var_os("UPDATE_OPENAPI").is_some() {
        std::fs::write(OPENAPI_PATH, &expected_json).unwrap();
    }

    let committed_json = std::fs::read_to_string(OPENAPI_PATH).unwrap();

    assert!(
        committed_json == expected_json,
        "openapi.json is stale; run server/scripts/regenerate.sh"
    );
}
