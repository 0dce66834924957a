//! Key pairs generated once per test run, so that the repository holds no private key.

use std::sync::LazyLock;

use aws_lc_rs::{
    encoding::AsDer,
    rsa::{KeyPair as RsaKeyPair, KeySize},
    signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair},
};
use base64::prelude::{BASE64_STANDARD, Engine};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation, jwk::Jwk};
use serde_json::Value;

pub const KEY_ID: &str = "test-key";

pub static EC_KEY: LazyLock<KeyPair> = LazyLock::new(KeyPair::generate_ec);
pub static RSA_KEY: LazyLock<KeyPair> = LazyLock::new(KeyPair::generate_rsa);

pub struct KeyPair {
    pub private_key_pem: String,
    algorithm: Algorithm,
    encoding_key: EncodingKey,
}

impl KeyPair {
    fn generate_ec() -> Self {
        let key_pair = EcdsaKeyPair::generate(&ECDSA_P256_SHA256_FIXED_SIGNING).unwrap();
        let private_key_pem = encode_pem(key_pair.to_pkcs8v1().unwrap().as_ref());
        Self {
            algorithm: Algorithm::ES256,
            encoding_key: EncodingKey::from_ec_pem(private_key_pem.as_bytes()).unwrap(),
            private_key_pem,
        }
    }

    pub fn generate_rsa() -> Self {
        let key_pair = RsaKeyPair::generate(KeySize::Rsa2048).unwrap();
        let private_key_pem = encode_pem(key_pair.as_der().unwrap().as_ref());
        Self {
            algorithm: Algorithm::RS256,
            encoding_key: EncodingKey::from_rsa_pem(private_key_pem.as_bytes()).unwrap(),
            private_key_pem,
        }
    }

    pub fn build_jwk(&self) -> Jwk {
        let mut jwk = Jwk::from_encoding_key(&self.encoding_key, self.algorithm).unwrap();
        jwk.common.key_id = Some(KEY_ID.to_owned());
        jwk
    }

    pub fn sign_jwt(&self, claims: &Value) -> String {
        self.sign_jwt_with_header(&build_header(self.algorithm, KEY_ID), claims)
    }

    pub fn sign_jwt_with_header(&self, header: &Header, claims: &Value) -> String {
        jsonwebtoken::encode(header, claims, &self.encoding_key).unwrap()
    }

    /// Returns the claims of a current JWT that this key signed for `audience`.
    pub fn verify_jwt(&self, jwt: &str, audience: &str) -> Value {
        let mut validation = Validation::new(self.algorithm);
        validation.set_audience(&[audience]);
        validation.set_required_spec_claims(&["aud", "exp"]);
        let key = DecodingKey::from_jwk(&self.build_jwk()).unwrap();
        let token = jsonwebtoken::decode(jwt, &key, &validation).unwrap();
        assert_eq!(token.header.kid.as_deref(), Some(KEY_ID));
        token.claims
    }
}

pub fn build_header(algorithm: Algorithm, key_id: &str) -> Header {
    let mut header = Header::new(algorithm);
    header.kid = Some(key_id.to_owned());
    header
}

fn encode_pem(pkcs8_der: &[u8]) -> String {
    let label = "PRIVATE KEY";
    let body = BASE64_STANDARD.encode(pkcs8_der);
    format!("-----BEGIN {label}-----\n{body}\n-----END {label}-----\n")
}
