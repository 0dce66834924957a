//! Parses requests for a notification or an alarm.

mod nouns;

pub use nouns::REMINDER_LISTS;
use nouns::{parse_noun_phrase, parse_set_command};

use super::text::{Cursor, phrase_set};
use super::vocabulary::{ACTION_VERBS, DETERMINERS, PREPOSITIONS, TIME_WORDS};
use crate::tasks::Reminder;

phrase_set!(
    NOTIFY_PHRASES = "remind|notify|alert|ping|nudge|buzz me|us|myself again|later?,
    remember|reminder|remainder me, remind to me, remind m|met,
    be|get|am|i'm reminded|notified|alerted,
   
    need|want reminding|reminded, keep me reminded|notified|alerted, give me a heads up,
    give me a nudge"
);
phrase_set!(BARE_NOTIFY_VERBS = "remind|notify");
phrase_set!(
    WAKE_PHRASES = "wake|awaken|waken|wakeup me|us up?, get me|us up, make me wake up, wake up me,
    be woken|awakened|woke up?, give me a wakeup call, give me a wake up call, a? wake up call,
    a? wakeup call, set a|my|the? wake up time,
    set|schedule|create|add|make|book up? me? a|my? wake up call,
    set|schedule|create|add|make|book up? me? a|my? wakeup call"
);
phrase_set!(
    BACK_REFERENCES =
        "about|of|for|on? it|that|this|them|then later?, to do it|that|this|so later?,
    about|of|for something later?, to do something later?, for|about|of that|this one|event,
    on? that|the day, on the same day, beforehand, for later"
);

phrase_set!(BACK_REFERENCE_ENDS = "at|on|in|for|and|please|too|later|today|tomorrow|tonight");

/// The most tokens up to the "me" of "remind my sister and me".
const MAX_RECIPIENTS_LENGTH: usize = 4;

#[derive(Debug, Clone, Copy)]
pub struct Request {
    pub reminder: Reminder,
    pub form: RequestForm,
    /// It ends in "about it" or the like, so its subject is the task before it.
    pub refers_back: bool,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum RequestForm {
    /// "remind me", "set an alarm"
    Command,
    /// "wake me"
    Wake,
    /// "alarm" with no verb directly before it
    Noun,
}

pub fn parse_request(cursor: &mut Cursor) -> Option<Request> {
    let start = *cursor;
    let (reminder, mut form) = parse_request_phrase(cursor)?;
    if start
        .slice_to(*cursor)
        .iter()
        .any(|token| token.word.starts_with("wake"))
    {
        form = RequestForm::Wake;
    }
    if matches!(cursor.previous_word(), "me" | "myself") {
        cursor.try_parse(skip_other_recipients);
    }
    let refers_back = cursor.try_parse(skip_back_reference).is_some();
    Some(Request {
        reminder,
        form,
        refers_back,
    })
}

fn parse_request_phrase(cursor: &mut Cursor) -> Option<(Reminder, RequestForm)> {
    if cursor.skip_phrase(&WAKE_PHRASES) {
        return Some((Reminder::Alarm, RequestForm::Wake));
    }
    if cursor.skip_phrase(&NOTIFY_PHRASES) || cursor.try_parse(skip_bare_notify_verb).is_some() {
        return Some((Reminder::Notification, RequestForm::Command));
    }
    match cursor.try_parse(parse_set_command) {
        Some(reminder) => Some((reminder, RequestForm::Command)),
        None => Some((parse_noun_phrase(cursor)?, RequestForm::Noun)),
    }
}

/// "remind about the rent" is a request, and "remind Tom about the rent" is a task.
fn skip_bare_notify_verb(cursor: &mut Cursor) -> Option<()> {
    cursor.expect_phrase(&BARE_NOTIFY_VERBS)?;
    // "remind Al and me"
    let speaker = cursor.iter_sentence(MAX_RECIPIENTS_LENGTH).find(|later| {
        later.previous_word() == "and" && matches!(later.word(), "me" | "i" | "myself")
    });
    if let Some(speaker) = speaker {
        *cursor = speaker.step_forward();
        return Some(());
    }
    let word = cursor.word();
    (cursor.is_at_break()
        || PREPOSITIONS.contains(word)
        || TIME_WORDS.contains(word)
        || matches!(word, "that" | "i" | "this"))
    .then_some(())
}

/// Skips the end of "remind me and my friends".
fn skip_other_recipients(cursor: &mut Cursor) -> Option<()> {
    cursor.expect_word(&["and"])?;
    cursor.skip_phrase(&DETERMINERS);
    (!ACTION_VERBS.contains(cursor.take_word())
        && matches!(cursor.word(), "to" | "that" | "about" | "of"))
    .then_some(())
}

fn skip_back_reference(cursor: &mut Cursor) -> Option<()> {
    cursor.expect_phrase(&BACK_REFERENCES)?;
    // The "this" of "remind me this Friday" belongs to the date.
    let is_before_date =
        TIME_WORDS.contains(cursor.word()) && !matches!(cursor.previous_word(), "this" | "that");
    (cursor.is_at_break() || cursor.is_at(&BACK_REFERENCE_ENDS) || is_before_date).then_some(())
}
