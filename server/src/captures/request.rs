//! The two body formats of `POST /captures`.

use actix_multipart::{
    MultipartError,
    form::{MultipartForm, MultipartFormConfig, tempfile::TempFile, text::Text},
};
use actix_web::{FromRequest, HttpMessage, HttpRequest, dev::Payload, error::PayloadError};
use futures_util::future::LocalBoxFuture;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::{
    error::{ApiError, ApiResult},
    request::Json,
    types::{RecordId, Timezone, UtcTimestamp, define_text},
};

const MAX_AUDIO_BYTES: usize = 10 * 1024 * 1024;
const MAX_DURATION_SEC: f64 = 120.0;
const MAX_TEXT_FIELDS_BYTES: usize = 4 * 1024;

define_text!(CaptureText, 1..=10_000);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TextCaptureRequest {
    id: RecordId,
    text: CaptureText,
    /// The device's clock, against which relative dates resolve.
    captured_at: UtcTimestamp,
    timezone: Timezone,
}

#[derive(MultipartForm, ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct VoiceCaptureRequest {
    #[schema(value_type = RecordId)]
    id: Text<RecordId>,
    /// An M4A or WAV file of at most 10 MB.
    #[schema(value_type = String, format = Binary)]
    audio: TempFile,
    #[multipart(rename = "durationSec")]
    #[schema(value_type = f64, minimum = 0, maximum = 120)]
    duration_sec: Text<f64>,
    #[multipart(rename = "capturedAt")]
    #[schema(value_type = UtcTimestamp)]
    captured_at: Text<UtcTimestamp>,
    #[schema(value_type = Timezone)]
    timezone: Text<Timezone>,
}

pub struct NewCapture {
    pub id: RecordId,
    pub captured_at: UtcTimestamp,
    pub timezone: Timezone,
    pub text: Option<CaptureText>,
    /// Spooled to a temporary file, which is deleted on drop, so a slow upload holds no memory.
    pub audio: Option<TempFile>,
    pub duration_sec: Option<i32>,
}

impl From<TextCaptureRequest> for NewCapture {
    fn from(request: TextCaptureRequest) -> Self {
        Self {
            id: request.id,
            captured_at: request.captured_at,
            timezone: request.timezone,
            text: Some(request.text),
            audio: None,
            duration_sec: None,
        }
    }
}

impl TryFrom<VoiceCaptureRequest> for NewCapture {
    type Error = ApiError;

    fn try_from(request: VoiceCaptureRequest) -> ApiResult<Self> {
        let duration_sec = request.duration_sec.0;
        if !(0.0..=MAX_DURATION_SEC).contains(&duration_sec) {
            return Err(ApiError::invalid_request(format!(
                "durationSec ({duration_sec}) must be 0 to {MAX_DURATION_SEC}"
            )));
        }
        match request.audio.size {
            0 => return Err(ApiError::invalid_request("audio must not be empty")),
            1..=MAX_AUDIO_BYTES => {}
            _ => return Err(describe_oversized_upload()),
        }
        Ok(Self {
            id: request.id.0,
            captured_at: request.captured_at.0,
            timezone: request.timezone.0,
            text: None,
            audio: Some(request.audio),
            duration_sec: Some(duration_sec.round() as i32),
        })
    }
}

impl FromRequest for NewCapture {
    type Error = actix_web::Error;
    type Future = LocalBoxFuture<'static, actix_web::Result<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        if request
            .content_type()
            .eq_ignore_ascii_case("multipart/form-data")
        {
            let form = MultipartForm::<VoiceCaptureRequest>::from_request(request, payload);
            Box::pin(async move { Ok(form.await?.0.try_into()?) })
        } else {
            let json = Json::<TextCaptureRequest>::from_request(request, payload);
            Box::pin(async move { Ok(json.await?.0.into()) })
        }
    }
}

pub fn create_multipart_config() -> MultipartFormConfig {
    MultipartFormConfig::default()
        .total_limit(MAX_AUDIO_BYTES + MAX_TEXT_FIELDS_BYTES)
        .memory_limit(MAX_TEXT_FIELDS_BYTES)
        .error_handler(|error, _request| describe_multipart_error(error).into())
}

fn describe_multipart_error(error: MultipartError) -> ApiError {
    match error {
        MultipartError::Payload(PayloadError::Overflow) => describe_oversized_upload(),
        MultipartError::Field { name, source }
            if source.as_response_error().status_code().is_client_error() =>
        {
            ApiError::invalid_request(format!("{name}: {source}"))
        }
        MultipartError::Field { source, .. } => {
            anyhow::anyhow!("cannot spool audio: {source}").into()
        }
        _ => ApiError::invalid_request(error.to_string()),
    }
}

fn describe_oversized_upload() -> ApiError {
    ApiError::payload_too_large(format!(
        "audio is limited to {MAX_AUDIO_BYTES} bytes, and the other fields to {MAX_TEXT_FIELDS_BYTES}"
    ))
}
