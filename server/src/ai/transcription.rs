//! Speech to text through `POST /audio/transcriptions`.

use actix_web::web::Bytes;
use reqwest::StatusCode;
use reqwest::multipart::{Form, Part};
use serde::Deserialize;

use super::AiError;
use super::model::Model;
use super::text::normalize_line;
use crate::http_client::{RequestError, fetch_json};

/// Whole sentences that speech models produce for silence or noise, in lowercase.
const SILENCE_SENTENCES: [&str; 12] = [
    "bye",
    "bye bye",
    "okay",
    "please subscribe",
    "see you next time",
    "thank you",
    "thank you for watching",
    "thank you so much",
    "thank you very much",
    "thanks",
    "thanks for watching",
    "you",
];

#[derive(Debug, PartialEq)]
pub enum Transcription {
    Speech(String),
    Silence,
    UnreadableAudio,
}

#[derive(Deserialize)]
struct TranscriptionResponse {
    text: String,
}

pub async fn transcribe_audio(model: &Model, audio: Bytes) -> Result<Transcription, AiError> {
    let form = Form::new()
        .text("model", model.name.clone())
        .text("response_format", "json")
        .part("file", build_audio_part(audio)?);
    let request = model.build_request("audio/transcriptions").multipart(form);
    match fetch_json::<TranscriptionResponse>(request).await {
        Ok(response) => Ok(classify_transcript(&response.text)),
        Err(error @ RequestError::Status { status, .. }) => match status {
            StatusCode::BAD_REQUEST | StatusCode::UNSUPPORTED_MEDIA_TYPE => {
                tracing::warn!(%status, "the transcription service rejected the audio");
                Ok(Transcription::UnreadableAudio)
            }
            StatusCode::NOT_FOUND => Err(AiError::NotConfigured("AI_TRANSCRIPTION_MODEL")),
            _ => Err(error.into()),
        },
        Err(error) => Err(error.into()),
    }
}

/// The service selects its decoder by file name. The API accepts WAV and M4A.
fn build_audio_part(audio: Bytes) -> Result<Part, RequestError> {
    let (file_name, content_type) = if audio.starts_with(b"RIFF") {
        ("capture.wav", "audio/wav")
    } else {
        ("capture.m4a", "audio/mp4")
    };
    let byte_count = audio.len() as u64;
    let part = Part::stream_with_length(audio, byte_count).file_name(file_name);
    Ok(part.mime_str(content_type)?)
}

fn classify_transcript(text: &str) -> Transcription {
    let transcript = normalize_line(&remove_annotations(text, '[', ']'));
    let is_silence = remove_annotations(&transcript, '(', ')')
        .split(['.', ',', '!', '?'])
        .map(|sentence| {
            normalize_line(&sentence.replace(|character: char| !character.is_alphanumeric(), " "))
        })
        .all(|words| {
            words.is_empty() || SILENCE_SENTENCES.contains(&words.to_lowercase().as_str())
        });
    if is_silence {
        Transcription::Silence
    } else {
        Transcription::Speech(transcript)
    }
}

/// Removes sound descriptions such as "[BLANK_AUDIO]" and "(wind blowing)".
fn remove_annotations(text: &str, opening: char, closing: char) -> String {
    let mut speech = String::new();
    let mut remainder = text;
    while let Some((before, annotation)) = remainder.split_once(opening)
        && let Some((_, after)) = annotation.split_once(closing)
    {
        speech.push_str(before);
        remainder = after;
    }
    speech + remainder
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn text_invented_for_silence_is_not_speech() {
        for text in [
            "",
            " Thank you.",
            "Thank you. Thank you. Bye-bye!",
            "[BLANK_AUDIO]",
            "(wind blowing) ♪ ...",
            "Thanks for watching!",
        ] {
            assert_eq!(classify_transcript(text), Transcription::Silence, "{text}");
        }
    }

    #[test]
    fn a_task_that_contains_a_silence_phrase_is_speech() {
        let text = "Thank you card for Ana (blue)";

        assert_eq!(
            classify_transcript(text),
            Transcription::Speech(text.to_owned())
        );
    }

    #[test]
    fn annotations_and_control_characters_are_removed_from_speech() {
        assert_eq!(
            classify_transcript("Buy\0milk. [BLANK_AUDIO]\n"),
            Transcription::Speech("Buy milk.".to_owned())
        );
    }
}
