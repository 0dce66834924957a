//! The models that the environment configures, each at an OpenAI-compatible address.

use std::{ops::RangeInclusive, time::Duration};

use anyhow::{Context, ensure};
use reqwest::{Client, RequestBuilder};
use url::Url;

use crate::{
    config::Environment,
    http_client::{build_url, create_client},
};

const DEFAULT_TIMEOUT_SECONDS: u64 = 45;
/// The maximum keeps a research run, with its retries, shorter than its usage reservation.
const ALLOWED_TIMEOUT_SECONDS: RangeInclusive<u64> = 1..=120;

#[derive(Clone)]
struct Service {
    base_url: Url,
    api_key: Option<String>,
    client: Client,
}

pub struct Model {
    pub name: String,
    service: Service,
}

impl Model {
    pub fn build_request(&self, path: &str) -> RequestBuilder {
        let Service {
            base_url,
            api_key,
            client,
        } = &self.service;
        let request = client.post(build_url(base_url, path));
        match api_key {
            Some(api_key) => request.bearer_auth(api_key),
            None => request,
        }
    }
}

pub struct Models {
    pub transcription: Option<Model>,
    pub extraction: Option<Model>,
    pub planning: Option<Model>,
    pub research: Option<Model>,
}

impl Models {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        let client = create_client(parse_timeout(environment)?)?;
        let main_service = environment
            .parse_web_url("AI_BASE_URL")?
            .map(|base_url| Service {
                base_url,
                api_key: environment.get("AI_API_KEY").map(str::to_owned),
                client: client.clone(),
            });
        let transcription_service = match environment.parse_web_url("AI_TRANSCRIPTION_BASE_URL")? {
            // AI_API_KEY is never sent to another service.
            Some(base_url) => Some(Service {
                base_url,
                api_key: environment
                    .get("AI_TRANSCRIPTION_API_KEY")
                    .map(str::to_owned),
                client,
            }),
            None => main_service.clone(),
        };
        let parse_model = |variable: &str, service: &Option<Service>| {
            let Some(name) = environment.get(variable) else {
                return anyhow::Ok(None);
            };
            let service = service
                .clone()
                .with_context(|| format!("{variable} is set, so AI_BASE_URL must be set"))?;
            Ok(Some(Model {
                name: name.to_owned(),
                service,
            }))
        };
        Ok(Self {
            transcription: parse_model("AI_TRANSCRIPTION_MODEL", &transcription_service)?,
            extraction: parse_model("AI_EXTRACTION_MODEL", &main_service)?,
            planning: parse_model("AI_PLANNING_MODEL", &main_service)?,
            research: parse_model("AI_RESEARCH_MODEL", &main_service)?,
        })
    }

    /// Joins the host names that receive user data, or returns `None` if no model is set.
    pub fn describe_hosts(&self) -> Option<String> {
        let mut hosts: Vec<_> = [
            &self.extraction,
            &self.planning,
            &self.research,
            &self.transcription,
        ]
        .into_iter()
        .flatten()
        .filter_map(|model| model.service.base_url.host_str())
        .collect();
        hosts.dedup();
        (!hosts.is_empty()).then(|| hosts.join(" and "))
    }
}

fn parse_timeout(environment: &Environment) -> anyhow::Result<Duration> {
    let seconds = environment
        .parse("AI_TIMEOUT_SECONDS")?
        .unwrap_or(DEFAULT_TIMEOUT_SECONDS);
    ensure!(
        ALLOWED_TIMEOUT_SECONDS.contains(&seconds),
        "AI_TIMEOUT_SECONDS ({seconds}) must be in {ALLOWED_TIMEOUT_SECONDS:?}"
    );
    Ok(Duration::from_secs(seconds))
}

#[cfg(test)]
mod tests {
    use super::*;

    const TWO_SERVICES: [(&str, &str); 5] = [
        ("AI_BASE_URL", "https://chat.example/v1/"),
        ("AI_API_KEY", "chat-key"),
        ("AI_EXTRACTION_MODEL", "chat"),
        ("AI_TRANSCRIPTION_BASE_URL", "https://speech.example/v1"),
        ("AI_TRANSCRIPTION_MODEL", "speech"),
    ];

    fn parse_models(variables: &[(&str, &str)]) -> anyhow::Result<Models> {
        Models::from_environment(&variables.iter().copied().collect())
    }

    #[test]
    fn a_model_without_a_base_url_is_a_configuration_error() {
        let error = parse_models(&[("AI_RESEARCH_MODEL", "chat")])
            .err()
            .unwrap();

        assert!(error.to_string().contains("AI_BASE_URL"));
    }

    #[test]
    fn a_separate_transcription_service_does_not_receive_the_main_api_key() {
        let model = parse_models(&TWO_SERVICES).unwrap().transcription.unwrap();

        let request = model.build_request("audio/transcriptions").build().unwrap();

        assert_eq!(request.headers().get("authorization"), None);
    }

    #[test]
    fn every_host_that_receives_user_data_is_described() {
        let hosts = parse_models(&TWO_SERVICES).unwrap().describe_hosts();

        assert_eq!(hosts.unwrap(), "chat.example and speech.example");
    }
}
