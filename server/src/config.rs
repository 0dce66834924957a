//! Environment variables, and the settings that belong to no single feature.

use std::{
    collections::HashMap, fmt::Display, net::IpAddr, num::NonZeroU32, str::FromStr, time::Duration,
};

use anyhow::{Context, anyhow, ensure};
use ipnet::IpNet;
use url::Url;

use crate::http_client::is_web_url;

const MIN_SESSION_SECRET_BYTES: usize = 32;
const DEFAULT_POOL_SIZE: u32 = 10;
const DEFAULT_PING_SECONDS: u32 = 20;

/// A snapshot of environment variables. A blank value counts as unset.
#[derive(Clone, Default)]
pub struct Environment(HashMap<String, String>);

impl Environment {
    pub fn get(&self, name: &str) -> Option<&str> {
        let value = self.0.get(name)?.trim();
        (!value.is_empty()).then_some(value)
    }

    pub fn require(&self, name: &str) -> anyhow::Result<&str> {
        self.get(name)
            .with_context(|| format!("{name} must be set"))
    }

    /// Parses an optional variable. The error omits the value, which may hold a credential.
    pub fn parse<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Option<T>> {
        let parsed = self.get(name).map(str::parse).transpose();
        parsed.map_err(|error| anyhow!("{name} is invalid: {error}"))
    }

    pub fn parse_web_url(&self, name: &str) -> anyhow::Result<Option<Url>> {
        let url: Option<Url> = self.parse(name)?;
        ensure!(
            url.as_ref().is_none_or(is_web_url),
            "{name} must start with http:// or https://"
        );
        Ok(url)
    }
}

impl<Name: Into<String>, Value: Into<String>> FromIterator<(Name, Value)> for Environment {
    fn from_iter<I: IntoIterator<Item = (Name, Value)>>(variables: I) -> Self {
        let variables = variables.into_iter();
        Self(
            variables
                .map(|(name, value)| (name.into(), value.into()))
                .collect(),
        )
    }
}

pub struct Config {
    pub database_url: String,
    pub database_pool_size: u32,
    pub session_secret: String,
    pub bind_address: String,
    pub public_url: Option<Url>,
    pub trusted_proxies: Vec<IpNet>,
    pub ping_interval: Duration,
}

impl Config {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        let session_secret = environment.require("SESSION_SECRET")?;
        ensure!(
            session_secret.len() >= MIN_SESSION_SECRET_BYTES,
            "SESSION_SECRET has {} bytes, but needs at least {MIN_SESSION_SECRET_BYTES}",
            session_secret.len()
        );
        let ping_seconds = environment
            .parse("WEBSOCKET_PING_SECONDS")?
            .map_or(DEFAULT_PING_SECONDS, NonZeroU32::get);
        Ok(Self {
            database_url: environment.require("DATABASE_URL")?.to_owned(),
            database_pool_size: environment
                .parse("DATABASE_POOL_SIZE")?
                .map_or(DEFAULT_POOL_SIZE, NonZeroU32::get),
            session_secret: session_secret.to_owned(),
            bind_address: environment
                .get("BIND_ADDRESS")
                .unwrap_or("127.0.0.1:8080")
                .to_owned(),
            public_url: environment.parse_web_url("PUBLIC_URL")?,
            trusted_proxies: match environment.get("TRUSTED_PROXIES") {
                Some(list) => list
                    .split(',')
                    .map(str::trim)
                    .map(parse_network)
                    .collect::<Result<_, _>>()?,
                None => Vec::new(),
            },
            ping_interval: Duration::from_secs(ping_seconds.into()),
        })
    }
}

fn parse_network(text: &str) -> anyhow::Result<IpNet> {
    text.parse()
        .or_else(|_| text.parse::<IpAddr>().map(IpNet::from))
        .with_context(|| {
            format!("TRUSTED_PROXIES entry {text:?} must be an IP address or a CIDR range")
        })
}
