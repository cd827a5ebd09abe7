use std::{
    collections::HashMap,
    sync::{Mutex, MutexGuard, PoisonError},
};

use tokio::sync::broadcast::{self, Receiver, Sender};
use uuid::Uuid;

use super::RecordType;

/// A connection that falls this many events behind is closed, so publishing never waits and
/// memory use does not depend on the slowest consumer.
const CHANNEL_CAPACITY: usize = 512;

/// Who receives a change. The company's operator always does.
#[derive(Clone, Copy)]
pub enum Audience {
    Operator,
    /// A change to a booking concerns its previous and its current driver.
    WithDrivers([Option<Uuid>; 2]),
    Everyone,
}

impl Audience {
    pub fn with_driver(driver_id: Option<Uuid>) -> Self {
        Self::WithDrivers([driver_id, None])
    }

    /// `driver_id` is `None` for the operator.
    pub(super) fn includes_member(self, driver_id: Option<Uuid>) -> bool {
        match self {
            Self::Operator => driver_id.is_none(),
            Self::WithDrivers(driver_ids) => driver_id.is_none() || driver_ids.contains(&driver_id),
            Self::Everyone => true,
        }
    }
}

#[derive(Clone)]
pub(super) enum Event {
    Change {
        record_type: RecordType,
        id: Uuid,
        audience: Audience,
    },
    /// Each connection of the company must check its session again.
    SessionsRevoked,
}

/// One broadcast channel per company that has an open connection.
#[derive(Default)]
pub struct EventHub {
    channels: Mutex<HashMap<Uuid, Sender<Event>>>,
}

impl EventHub {
    /// Call after the commit, because receivers refetch at once.
    pub fn publish_change(
        &self,
        company_id: Uuid,
        record_type: RecordType,
        id: Uuid,
        audience: Audience,
    ) {
        self.publish_event(company_id, Event::Change { record_type, id, audience });
    }

    /// Call after committing the deletion of any of the company's sessions.
    pub(crate) fn publish_revocation(&self, company_id: Uuid) {
        self.publish_event(company_id, Event::SessionsRevoked);
    }

    pub(crate) fn remove_idle_channels(&self) {
        self.lock_channels().retain(|_, sender| sender.receiver_count() > 0);
    }

    pub(super) fn subscribe(&self, company_id: Uuid) -> Receiver<Event> {
        self.lock_channels()
            .entry(company_id)
            .or_insert_with(|| broadcast::Sender::new(CHANNEL_CAPACITY))
            .subscribe()
    }

    fn publish_event(&self, company_id: Uuid, event: Event) {
        if let Some(sender) = self.lock_channels().get(&company_id) {
            // Sending fails only if the last connection has closed.
            sender.send(event).ok();
        }
    }

    fn lock_channels(&self) -> MutexGuard<'_, HashMap<Uuid, Sender<Event>>> {
        self.channels.lock().unwrap_or_else(PoisonError::into_inner)
    }
}
