//! Signals to a user's connected devices that something changed. They carry no data.
//!
//! `publish` delivers to this replica's sockets at once, and adds the event to an outbox that
//! `relay` sends to the other replicas through PostgreSQL's `NOTIFY`.

mod relay;

use std::{
    collections::{HashMap, HashSet},
    sync::{Arc, Mutex, MutexGuard, PoisonError},
};

pub use relay::{connect_listener, flush_outbox, run_listener, run_notifier};
use serde::{Deserialize, Serialize};
use tokio::sync::{Notify, broadcast, watch};
use uuid::Uuid;

/// A subscriber that falls this many events behind is disconnected.
const CHANNEL_CAPACITY: usize = 64;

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

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum Event {
    Changed(Topic),
    /// At least one of the user's sessions has ended.
    SessionEnded,
}

type Channels = Arc<Mutex<HashMap<Uuid, broadcast::Sender<Event>>>>;

pub struct EventBus {
    /// Lets the relay skip the events that this replica sent.
    replica_id: Uuid,
    /// A set, so that equal events coalesce while they wait.
    outbox: Mutex<HashSet<(Uuid, Event)>>,
    outbox_signal: Notify,
    /// The events that have left the outbox, until PostgreSQL confirms them.
    unsent_batch: tokio::sync::Mutex<HashSet<(Uuid, Event)>>,
    channels: Channels,
    disconnect_sender: watch::Sender<()>,
}

impl Default for EventBus {
    fn default() -> Self {
        Self {
            replica_id: Uuid::new_v4(),
            outbox: Mutex::default(),
            outbox_signal: Notify::new(),
            unsent_batch: Default::default(),
            channels: Channels::default(),
            disconnect_sender: watch::Sender::default(),
        }
    }
}

impl EventBus {
    /// Tells the user's devices to fetch `topic`. Call it after the commit.
    pub fn publish(&self, user_id: Uuid, topic: Topic) {
        self.publish_event(user_id, Event::Changed(topic));
    }

    /// Closes the user's sockets whose session no longer exists. Call it after the commit.
    pub fn publish_session_end(&self, user_id: Uuid) {
        self.publish_event(user_id, Event::SessionEnded);
    }

    pub fn subscribe(&self, user_id: Uuid) -> Subscription {
        let receiver = lock(&self.channels)
            .entry(user_id)
            .or_insert_with(|| broadcast::Sender::new(CHANNEL_CAPACITY))
            .subscribe();
        Subscription {
            receiver,
            _cleanup: ChannelCleanup {
                user_id,
                channels: Arc::clone(&self.channels),
            },
        }
    }

    /// Makes all of this replica's sockets reconnect, after which their devices fetch everything.
    pub fn disconnect_all(&self) {
        self.disconnect_sender.send_replace(());
    }

    /// The receiver changes at the next `disconnect_all`.
    pub fn watch_disconnect(&self) -> watch::Receiver<()> {
        self.disconnect_sender.subscribe()
    }

    fn publish_event(&self, user_id: Uuid, event: Event) {
        self.deliver_event(user_id, event);
        lock(&self.outbox).insert((user_id, event));
        self.outbox_signal.notify_one();
    }

    fn deliver_event(&self, user_id: Uuid, event: Event) {
        if let Some(sender) = lock(&self.channels).get(&user_id) {
            // Sending fails only when the last subscriber has just left.
            sender.send(event).ok();
        }
    }
}

/// One socket's view of a user's events.
pub struct Subscription {
    // Fields drop in order, so the cleanup no longer counts this receiver.
    receiver: broadcast::Receiver<Event>,
    _cleanup: ChannelCleanup,
}

impl Subscription {
    /// Returns `None` if the subscriber has missed events.
    pub async fn receive_event(&mut self) -> Option<Event> {
        self.receiver.recv().await.ok()
    }
}

/// Removes a user's channel when its last subscription drops.
struct ChannelCleanup {
    user_id: Uuid,
    channels: Channels,
}

impl Drop for ChannelCleanup {
    fn drop(&mut self) {
        let mut channels = lock(&self.channels);
        if channels
            .get(&self.user_id)
            .is_some_and(|sender| sender.receiver_count() == 0)
        {
            channels.remove(&self.user_id);
        }
    }
}

/// Each critical section is a single map operation, so a poisoned lock holds consistent data.
fn lock<T>(mutex: &Mutex<T>) -> MutexGuard<'_, T> {
    mutex.lock().unwrap_or_else(PoisonError::into_inner)
}
