//! Range checks for integer fields.

use std::ops::RangeInclusive;

/// Checks each of a field's values: none or one for an optional field, several for a list.
pub fn validate_range(
    field_name: &str,
    values: impl IntoIterator<Item = i32>,
    allowed_range: RangeInclusive<i32>,
) -> Result<(), String> {
    let (min, max) = (allowed_range.start(), allowed_range.end());
    match values
        .into_iter()
        .find(|value| !allowed_range.contains(value))
    {
        Some(value) => Err(format!("{field_name} ({value}) must be {min} to {max}")),
        None => Ok(()),
    }
}
