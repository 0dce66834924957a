//! Valid and extreme values for the schemas in the OpenAPI document.

use std::sync::LazyLock;

use serde_json::{Value, json};
use voice_do_server::openapi::generate_openapi;

use super::STORED_ID;
use crate::support::{PASSWORD, TIMEZONE};

pub static DOCUMENT: LazyLock<Value> = LazyLock::new(|| json!(generate_openapi()));

/// A value inside a request: its JSON pointer and its schema.
pub struct Field {
    pub pointer: String,
    pub schema: &'static Value,
}

/// Follows references, and picks the non-null variant of an optional value.
fn resolve_schema(schema: &'static Value) -> &'static Value {
    match (schema["$ref"].as_str(), schema["oneOf"].as_array()) {
        (Some(reference), _) => resolve_schema(DOCUMENT.pointer(&reference[1..]).unwrap()),
        (_, Some(variants)) => resolve_schema(
            variants
                .iter()
                .find(|variant| variant["type"] != "null")
                .unwrap(),
        ),
        _ => schema,
    }
}

fn get_type(schema: &Value) -> &str {
    schema["type"]
        .get(0)
        .unwrap_or(&schema["type"])
        .as_str()
        .unwrap()
}

/// Returns a valid value in which every id names a stored record.
pub fn build_example(name: &str, schema: &'static Value) -> Value {
    let schema = resolve_schema(schema);
    match (get_type(schema), schema["format"].as_str(), name) {
        _ if schema["enum"].is_array() => schema["enum"][0].clone(),
        ("object", ..) => {
            let properties = schema["properties"].as_object().into_iter().flatten();
            properties
                .map(|(name, schema)| (name, build_example(name, schema)))
                .collect()
        }
        ("array", ..) => json!([build_example(name, &schema["items"])]),
        ("boolean", ..) => json!(name != "deleted"),
        ("integer" | "number", ..) => json!(1),
        (_, Some("date"), _) => json!("2027-01-11"),
        // The server clamps this stamp, so the write wins against any stored record.
        (.., "updatedAt") => json!("2999-01-01T00:00:00Z"),
        (.., "end") => json!("2027-01-11T15:00:00Z"),
        (_, Some("date-time"), _) => json!("2027-01-11T14:00:00Z"),
        (.., "time" | "dueTime" | "windowStart" | "workStart") => json!("09:00"),
        (.., "windowEnd" | "workEnd") => json!("17:00"),
        (.., "timezone") => json!(TIMEZONE),
        (.., "email") => json!("generated@example.com"),
        (.., "password") => json!(PASSWORD),
        _ => json!(STORED_ID),
    }
}

/// Lists the value at `pointer` and all that its example contains.
pub fn list_fields(pointer: String, schema: &'static Value) -> Vec<Field> {
    let schema = resolve_schema(schema);
    let properties = schema["properties"].as_object().into_iter().flatten();
    let children = properties
        .map(|(name, schema)| (name.as_str(), schema))
        .chain(schema.get("items").map(|schema| ("0", schema)));
    let mut fields: Vec<_> = children
        .flat_map(|(name, schema)| list_fields(format!("{pointer}/{name}"), schema))
        .collect();
    fields.push(Field { pointer, schema });
    fields
}

/// Returns values that the server may accept or refuse, but must not fail on.
pub fn list_extreme_values(schema: &Value) -> Vec<Value> {
    let values = match (get_type(schema), schema["format"].as_str()) {
        ("integer" | "number", _) => json!([-1, i32::MAX, i64::MIN, u64::MAX, 1e308]),
        (_, Some("date")) => json!(["0000-01-01", "1900-01-01", "2999-12-31", "9999-12-31"]),
        (_, Some("date-time")) => json!([
            "-009999-01-02T01:59:59Z",
            "1900-01-01T00:00:00Z",
            "2999-12-31T23:59:60.999999999Z",
            "9999-12-30T22:00:00Z",
        ]),
        ("string", _) => json!(["", "a\0b", "' OR ''='\r\n\u{202e}%s", "😀".repeat(200)]),
        _ => json!([[], {}]),
    };
    [values.as_array().unwrap().as_slice(), &[Value::Null]].concat()
}

/// Returns a value just past each limit that `schema` declares.
pub fn list_values_past_limits(schema: &Value, example: &Value) -> Vec<Value> {
    let get_length = |keyword: &str| schema[keyword].as_u64().map(|length| length as usize);
    let values = [
        get_length("maxLength").map(|length| json!("a".repeat(length + 1))),
        get_length("minLength").and_then(|length| Some(json!("a".repeat(length.checked_sub(1)?)))),
        get_length("maxItems").map(|length| json!(vec![&example[0]; length + 1])),
        schema["maximum"].as_i64().map(|maximum| json!(maximum + 1)),
        schema["minimum"].as_i64().map(|minimum| json!(minimum - 1)),
        // Longer than an id, and than anything else that has a pattern.
        schema.get("pattern").map(|_| json!("a".repeat(81))),
    ];
    values.into_iter().flatten().collect()
}
