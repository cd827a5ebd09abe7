use std::{
    collections::{BTreeMap, BTreeSet},
    process::Command,
    sync::LazyLock,
};

use crate::support::*;

const COMMITTED_SOURCE: &str = include_str!("../../../openapi.json");
static DOCUMENT: LazyLock<Value> =
    LazyLock::new(|| serde_json::from_str(COMMITTED_SOURCE).unwrap());

/// The documented operations, by names such as `GET /clients/{id}`.
pub fn list_operations() -> BTreeMap<String, &'static Value> {
    let mut operations = BTreeMap::new();
    for (path, item) in DOCUMENT["paths"].as_object().unwrap() {
        for (method, operation) in item.as_object().unwrap() {
            operations.insert(format!("{} {path}", method.to_uppercase()), operation);
        }
    }
    operations
}

/// The fields of a route's JSON body, each with whether it is required.
pub fn list_body_fields(route_name: &str) -> Vec<(String, bool)> {
    let reference = &list_operations()[route_name]["requestBody"]["content"]["application/json"]["schema"]
        ["$ref"];
    let schema = DOCUMENT.pointer(reference.as_str().unwrap().trim_start_matches('#')).unwrap();
    let required = schema["required"].as_array().cloned().unwrap_or_default();
    let fields = schema["properties"].as_object().unwrap().keys();
    fields.map(|field| (field.clone(), required.contains(&json!(field)))).collect()
}

pub fn list_query_parameters(route_name: &str) -> Vec<String> {
    let parameters = list_operations()[route_name]["parameters"].as_array().into_iter().flatten();
    parameters
        .filter(|parameter| parameter["in"] == "query")
        .map(|parameter| parameter["name"].as_str().unwrap().into())
        .collect()
}

#[test]
fn committed_document_matches_the_router() {
    let output = Command::new(env!("CARGO_BIN_EXE_trajeto-server"))
        .arg("openapi")
        .env_clear()
        .output()
        .unwrap();

    assert!(
        output.stdout == COMMITTED_SOURCE.as_bytes(),
        "openapi.json is out of date; run `cargo run -- openapi > openapi.json` in server/"
    );
}

#[test]
fn operation_ids_are_unique() {
    let operations = list_operations();

    let ids: BTreeSet<_> =
        operations.values().map(|operation| operation["operationId"].as_str()).collect();

    assert_eq!(ids.len(), operations.len());
}

#[test]
fn every_schema_reference_resolves() {
    for reference in COMMITTED_SOURCE.split("\"$ref\": \"#").skip(1) {
        let pointer = reference.split('"').next().unwrap();
        assert!(DOCUMENT.pointer(pointer).is_some(), "{pointer}");
    }
}
