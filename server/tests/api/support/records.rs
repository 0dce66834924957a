//! Valid synced records. Each builder applies the fields of `overrides`.

use serde_json::{Value, json};

pub fn build_task(overrides: Value) -> Value {
    let defaults =
        json!({ "title": "Buy milk", "priority": "none", "reminder": "none", "status": "open" });
    build_record(defaults, overrides)
}

pub fn build_habit(overrides: Value) -> Value {
    let defaults = json!({ "title": "Stretch", "frequency": "daily", "reminder": "none", "startDate": "2025-01-01" });
    build_record(defaults, overrides)
}

pub fn build_habit_check(overrides: Value) -> Value {
    let defaults = json!({ "id": "habit_2025-01-01", "habitId": "habit", "date": "2025-01-01" });
    build_record(defaults, overrides)
}

pub fn build_focus_session(overrides: Value) -> Value {
    let defaults =
        json!({ "taskId": "task", "startedAt": "2025-01-01T00:00:00.000Z", "pausedSec": 0 });
    build_record(defaults, overrides)
}

/// Returns a synced record with a new id and the fields of `defaults`, then of `overrides`.
fn build_record(defaults: Value, overrides: Value) -> Value {
    let mut record = json!({
        "id": nanoid::nanoid!(),
        "createdAt": "2025-01-01T00:00:00.000Z",
        "updatedAt": "2025-01-01T00:00:00.000Z",
        "deleted": false,
    });
    for fields in [defaults, overrides] {
        for (name, value) in fields.as_object().unwrap() {
            record[name] = value.clone();
        }
    }
    record
}
