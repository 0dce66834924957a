//! Requests to outside services, bounded in time and in response size. No error holds a URL or a
//! body, which can contain tokens and user text, so every error is safe to log.

use std::time::{Duration, SystemTime};

use reqwest::header::RETRY_AFTER;
use reqwest::{Client, RequestBuilder, Response, StatusCode, redirect::Policy};
use serde::de::DeserializeOwned;
use url::Url;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);
const MAX_RESPONSE_BYTES: usize = 1024 * 1024;

#[derive(Debug, thiserror::Error)]
pub enum RequestError {
    #[error("the request timed out")]
    Timeout,
    #[error("the connection failed")]
    Connection(#[source] reqwest::Error),
    #[error("the response status is {status}")]
    Status {
        status: StatusCode,
        retry_after: Option<Duration>,
    },
    #[error("the response body exceeds {MAX_RESPONSE_BYTES} bytes")]
    ResponseTooLarge,
    #[error("the response body does not follow the protocol")]
    MalformedResponse,
}

impl From<reqwest::Error> for RequestError {
    fn from(error: reqwest::Error) -> Self {
        if error.is_timeout() && !error.is_connect() {
            return Self::Timeout;
        }
        Self::Connection(error.without_url())
    }
}

/// `timeout` covers one whole request, including its response body.
pub fn create_client(timeout: Duration) -> reqwest::Result<Client> {
    Client::builder()
        .connect_timeout(CONNECT_TIMEOUT)
        .timeout(timeout)
        .redirect(Policy::none())
        .build()
}

/// Appends `path` to the path of `base_url`.
pub fn build_url(base_url: &Url, path: &str) -> String {
    format!("{}/{path}", base_url.as_str().trim_end_matches('/'))
}

pub fn is_web_url(url: &Url) -> bool {
    matches!(url.scheme(), "http" | "https")
}

/// Returns the response, whatever its status.
pub async fn send_request(request: RequestBuilder) -> Result<Response, RequestError> {
    Ok(request.send().await?)
}

/// Sends `request` and parses the JSON body of a successful response.
pub async fn fetch_json<T: DeserializeOwned>(request: RequestBuilder) -> Result<T, RequestError> {
    parse_success_body(send_request(request).await?).await
}

/// Parses the JSON body of a 2xx response, and fails on any other status.
pub async fn parse_success_body<T: DeserializeOwned>(
    response: Response,
) -> Result<T, RequestError> {
    if !response.status().is_success() {
        return Err(RequestError::Status {
            status: response.status(),
            retry_after: read_retry_after(&response),
        });
    }
    parse_body(response).await
}

/// Parses the JSON body of a response of any status.
pub async fn parse_body<T: DeserializeOwned>(mut response: Response) -> Result<T, RequestError> {
    let mut body = Vec::new();
    while let Some(chunk) = response.chunk().await? {
        if body.len() + chunk.len() > MAX_RESPONSE_BYTES {
            return Err(RequestError::ResponseTooLarge);
        }
        body.extend_from_slice(&chunk);
    }
    serde_json::from_slice(&body).map_err(|_| RequestError::MalformedResponse)
}

fn read_retry_after(response: &Response) -> Option<Duration> {
    let value = response.headers().get(RETRY_AFTER)?.to_str().ok()?;
    parse_retry_after(value, SystemTime::now())
}

/// Parses either form of `Retry-After`: a number of seconds or an HTTP date.
fn parse_retry_after(value: &str, now: SystemTime) -> Option<Duration> {
    if let Ok(seconds) = value.parse() {
        return Some(Duration::from_secs(seconds));
    }
    let retry_at = httpdate::parse_http_date(value).ok()?;
    Some(retry_at.duration_since(now).unwrap_or(Duration::ZERO))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_at_noon(value: &str) -> Option<Duration> {
        let now = httpdate::parse_http_date("Sun, 10 Jan 2027 12:00:00 GMT").unwrap();
        parse_retry_after(value, now)
    }

    #[test]
    fn retry_after_accepts_seconds() {
        assert_eq!(parse_at_noon("7"), Some(Duration::from_secs(7)));
    }

    #[test]
    fn retry_after_accepts_an_http_date() {
        let delay = parse_at_noon("Sun, 10 Jan 2027 12:00:09 GMT");

        assert_eq!(delay, Some(Duration::from_secs(9)));
    }
}
