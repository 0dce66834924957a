//! Tasks.

mod record;

pub use record::{Notes, Priority, Reminder, Task, TaskStatus, Title};
