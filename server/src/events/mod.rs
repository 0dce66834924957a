//! Signals to a user's connected devices that something changed. They carry no data.

use std::{collections::HashSet, sync::Mutex};

use serde::{Deserialize, Serialize};
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub enum Topic {
    Tasks,
    Habits,
    HabitChecks,
    FocusSessions,
    Plans,
    Captures,
    Research,
    Account,
    Usage,
}

#[derive(Default)]
pub struct EventBus {
    outbox: Mutex<HashSet<(Uuid, Option<Topic>)>>,
}

impl EventBus {
    /// Tells the user's devices to fetch `topic`. Call it after the commit.
    pub fn publish(&self, user_id: Uuid, topic: Topic) {
        self.outbox
            .lock()
            .expect("outbox lock")
            .insert((user_id, Some(topic)));
    }

    /// Closes the user's sockets whose session no longer exists. Call it after the commit.
    pub fn publish_session_end(&self, user_id: Uuid) {
        self.outbox
            .lock()
            .expect("outbox lock")
            .insert((user_id, None));
    }
}
