//! Transactional mail. A message is queued in the transaction that causes it, and sent by a job.

mod outbox;
mod templates;

pub use self::outbox::{Mailer, send_queued_mail};
pub(crate) use self::{
    outbox::queue_mail,
    templates::{Language, build_password_changed_mail, build_reset_code_mail},
};
