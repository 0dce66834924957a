//! Text with length limits that are declared once, for both validation and OpenAPI.

use std::ops::RangeInclusive;

/// Checks the length in characters, and refuses NUL, which PostgreSQL cannot store.
/// Text with a minimum length must also have a character other than whitespace.
pub fn validate_text(text: &str, allowed_length: RangeInclusive<usize>) -> Result<(), String> {
    let length = text.chars().count();
    let (min_length, max_length) = (allowed_length.start(), allowed_length.end());
    if !allowed_length.contains(&length) {
        return Err(format!(
            "length ({length}) must be {min_length} to {max_length} characters"
        ));
    }
    if *min_length > 0 && text.trim().is_empty() {
        return Err("must not be blank".to_owned());
    }
    if text.contains('\0') {
        return Err("must not contain NUL (U+0000)".to_owned());
    }
    Ok(())
}

/// Defines a validated string type: `define_text!(Title, 1..=200)`.
macro_rules! define_text {
    ($(#[$attribute:meta])* $name:ident, $min_length:tt..=$max_length:tt) => {
        $(#[$attribute])*
        #[derive(
            Clone, Debug, PartialEq, Eq,
            serde::Serialize, serde::Deserialize, utoipa::ToSchema, sqlx::Type,
        )]
        #[serde(try_from = "String")]
        #[sqlx(transparent)]
        #[schema(min_length = $min_length, max_length = $max_length)]
        pub struct $name(String);

        impl TryFrom<String> for $name {
            type Error = String;

            fn try_from(text: String) -> Result<Self, String> {
                $crate::types::validate_text(&text, $min_length..=$max_length)?;
                Ok(Self(text))
            }
        }

        impl std::ops::Deref for $name {
            type Target = str;

            fn deref(&self) -> &str {
                &self.0
            }
        }
    };
}

pub(crate) use define_text;
