//! The validation of environment variables.

use voice_do_server::config::Config;

const REQUIRED_VARIABLES: [(&str, &str); 2] = [
    ("DATABASE_URL", "postgres:///unused"),
    ("SESSION_SECRET", "0123456789abcdef0123456789abcdef"),
];

#[test]
fn defaults_bind_to_loopback_and_trust_no_proxy() {
    let config = Config::from_environment(&REQUIRED_VARIABLES.into_iter().collect()).unwrap();

    assert_eq!(config.bind_address, "127.0.0.1:8080");
    assert_eq!(config.trusted_proxies, []);
}

#[test]
fn missing_or_invalid_variable_is_refused_by_name() {
    let invalid_variables = [
        ("DATABASE_URL", " "),
        ("DATABASE_POOL_SIZE", "0"),
        ("SESSION_SECRET", ""),
        ("SESSION_SECRET", "0123456789abcdef0123456789abcde"),
        ("PUBLIC_URL", "example.com:8080"),
        ("TRUSTED_PROXIES", "10.0.0.1, proxy"),
    ];

    for (name, value) in invalid_variables {
        let environment = REQUIRED_VARIABLES
            .into_iter()
            .chain([(name, value)])
            .collect();

        let error = Config::from_environment(&environment).err().unwrap();

        assert!(error.to_string().starts_with(name), "{error}");
    }
}
