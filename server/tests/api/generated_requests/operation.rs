//! The operations in the OpenAPI document, and how to send one.

use std::fmt;

use reqwest::{
    Method,
    multipart::{Form, Part},
};
use serde_json::{Value, json};
use url::form_urlencoded::byte_serialize;

use super::schema::{DOCUMENT, Field, build_example, list_fields};
use crate::support::{TestClient, TestResponse};

/// An operation with one of its body formats. Its input is an object that holds each parameter by
/// name, and the request body as `body`.
pub struct Operation {
    pub method: Method,
    pub path: &'static str,
    definition: &'static Value,
    content_type: Option<&'static str>,
}

pub fn list_operations() -> Vec<Operation> {
    let mut operations = Vec::new();
    for (path, definitions) in DOCUMENT["paths"].as_object().unwrap() {
        for (method, definition) in definitions.as_object().unwrap() {
            let content_types = match definition["requestBody"]["content"].as_object() {
                Some(content) => content.keys().map(|name| Some(name.as_str())).collect(),
                None => vec![None],
            };
            operations.extend(content_types.into_iter().map(|content_type| Operation {
                method: method.to_uppercase().parse().unwrap(),
                path,
                definition,
                content_type,
            }));
        }
    }
    operations
}

impl Operation {
    pub fn is_authenticated(&self) -> bool {
        self.definition["security"] != json!([{}])
    }

    pub fn build_input(&self) -> Value {
        self.list_schemas()
            .map(|(name, schema)| (name, build_example(name, schema)))
            .collect()
    }

    pub fn list_fields(&self) -> Vec<Field> {
        self.list_schemas()
            .flat_map(|(name, schema)| list_fields(format!("/{name}"), schema))
            .collect()
    }

    pub async fn send_request(&self, client: &TestClient, input: &Value) -> TestResponse {
        let mut path = self.path.to_owned();
        let mut query = Vec::new();
        for (name, parameter) in self.list_parameters() {
            let text = format_value(&input[name]);
            if parameter["in"] == "path" {
                let segment: String = byte_serialize(text.as_bytes()).collect();
                path = path.replace(&format!("{{{name}}}"), &segment);
            } else {
                query.push((name, text));
            }
        }
        let request = client
            .build_request(self.method.clone(), &path)
            .query(&query);
        TestResponse::receive(match self.content_type {
            Some("multipart/form-data") => request.multipart(build_form(&input["body"])),
            Some(_) => request.json(&input["body"]),
            None => request,
        })
        .await
    }

    fn list_parameters(&self) -> impl Iterator<Item = (&'static str, &'static Value)> {
        let parameters = self.definition["parameters"]
            .as_array()
            .into_iter()
            .flatten();
        parameters.map(|parameter| (parameter["name"].as_str().unwrap(), parameter))
    }

    fn list_schemas(&self) -> impl Iterator<Item = (&'static str, &'static Value)> {
        let content = &self.definition["requestBody"]["content"];
        self.list_parameters()
            .chain(self.content_type.map(|name| ("body", &content[name])))
            .map(|(name, holder)| (name, &holder["schema"]))
    }
}

impl fmt::Display for Operation {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{} {}", self.method, self.path)
    }
}

fn format_value(value: &Value) -> String {
    value
        .as_str()
        .map_or_else(|| value.to_string(), str::to_owned)
}

fn build_form(body: &Value) -> Form {
    let fields = body.as_object().into_iter().flatten();
    fields.fold(Form::new(), |form, (name, value)| {
        form.part(name.clone(), Part::text(format_value(value)))
    })
}
