//! Parses requests that are built on a noun: "set an alarm", "with a reminder".

use crate::extraction::schedule::{Context, parse_mention};
use crate::extraction::text::numbers::parse_cardinal;
use crate::extraction::text::{Cursor, phrase_set};
use crate::extraction::vocabulary::{ACTION_VERBS, DETERMINERS, PREPOSITIONS, is_at_phrase_end};
use crate::tasks::Reminder;

/// The most words between "set" and "alarm", as in "set a 6 am daily gym alarm".
const MAX_MODIFIER_COUNT: usize = 5;

phrase_set!(
    SET_VERBS = "set|setup|create|make|add|schedule|put|program|generate|start|give|send|arrange,
    place|get|have|need|want|like|do|enable|activate|establish|leave|keep|write|save|record|ring,
    sound|sent|sets|setting|book, turn|switch|change|reset on?, make sure that?, fix an,
    do|get|like|need|want set|create|make, configure|initiate|prepare|register|insert|include,
    input|enter|provide|issue|plan|trigger|note|open|engage|select, text|email|message me,
    by setting|creating|adding|making"
);
phrase_set!(SET_PARTICLES = "me|us|myself? up|in|on? me|us|myself?");
phrase_set!(
    NOUN_OPENERS = "a|an|the|my|another|some|this|that|new|quick|more,
    additional|second|calendar, wake up, wakeup, list of"
);
phrase_set!(
    pub REMINDER_LISTS = "to|on|in my|the reminders|reminder, to|on|in my|the list of reminders"
);
phrase_set!(COUNTS = "one|two|three|four|2|3|4");
phrase_set!(
    /// Words that make the number before them a time, as in "a 4 pm alarm".
    TIME_UNITS = "am|pm|a|p|o'clock|o|oh|:|minute|minutes|min|mins|hour|hours|hr|day|week, and a"
);
phrase_set!(ALARM_NOUNS = "alarm|alarms");
phrase_set!(NOTIFICATION_NOUNS = "reminder|reminders|notification");
phrase_set!(CREATE_VERBS = "set|setup|create|add|make");
phrase_set!(REQUEST_OPENERS = "with|as|and|me|please");
phrase_set!(
    /// Words that make any alarm or reminder after them the object of a task.
    OBJECT_MARKERS = "buy|cancel|delete|remove|fix|off|no|without"
);
phrase_set!(
    /// Words that do so before a determiner, as action verbs do.
    DEFINITE_OBJECT_MARKERS = "about|to|from|test|snooze|disable|silence"
);
phrase_set!(
    DEVICE_MODIFIERS = "smoke|fire|car|burglar|house|security|door|monoxide|co|false|intruder,
    shop|office|panic|home"
);
phrase_set!(
    DEVICE_NOUNS = "clock|clocks|company|system|code|battery|batteries|panel|engineer|sensor|guy,
    man|people|installer|bell|fob|letter|letters|email|emails|cards|settings|off|serviced|fixed,
    repaired|installed|fitted|checked|tested|replaced"
);
phrase_set!(
    NOUN_CLOSERS = "clock|notification|alert|reminder|list, for me|us|myself, to be? set up?,
    be|is? set up?, to? be? made|created|added|scheduled, going|ready, on|in my phone,
    to|that|which? will|should|must? go|goes off,
    to|that|which? will|should|must? ring|rings|sound|sounds"
);

/// Parses "add a new alarm". Of "set a gym alarm" it parses "set a", leaving "gym" for the title.
pub fn parse_set_command(cursor: &mut Cursor) -> Option<Reminder> {
    let start = *cursor;
    cursor.expect_phrase(&SET_VERBS)?;
    cursor.skip_phrase(&SET_PARTICLES);
    skip_noun_openers(cursor);
    if let Some(reminder) = cursor.try_parse(|cursor| parse_weak_noun(cursor, start.word())) {
        return Some(reminder);
    }
    if let Some(reminder) = get_noun_reminder(cursor.word()) {
        let is_clock_setting = start.word() == "set" && cursor.step_forward().word() == "clock";
        (is_clock_setting || is_request_noun(*cursor)).then_some(())?;
        skip_noun(cursor);
        return Some(reminder);
    }
    // The preposition of "set a 6 in the morning alarm" does not end the noun phrase.
    let mut after_time = *cursor;
    if DETERMINERS.contains(cursor.previous_word()) {
        after_time.try_parse(|cursor| parse_mention(cursor, Context::default()));
    }
    let mut modifiers = after_time
        .iter_sentence(MAX_MODIFIER_COUNT + 1)
        .take_while(|word| can_modify_noun(*word));
    modifiers.find_map(|word| get_noun_reminder(word.word()).filter(|_| is_request_noun(word)))
}

/// Parses a noun that is a request only as the direct object of certain verbs.
fn parse_weak_noun(cursor: &mut Cursor, verb: &str) -> Option<Reminder> {
    let is_created = CREATE_VERBS.contains(verb);
    let has_article = cursor.previous_word() == "an";
    match cursor.take_word() {
        "timer" if is_created => Some(Reminder::Alarm),
        "remainder" | "remind" if is_created => Some(Reminder::Notification),
        "alert" if is_created || has_article => Some(Reminder::Notification),
        _ => None,
    }
}

fn can_modify_noun(cursor: Cursor) -> bool {
    let word = cursor.word();
    let ends_phrase = [&PREPOSITIONS, &DETERMINERS, &SET_VERBS]
        .iter()
        .any(|words| words.contains(word));
    !cursor.is_at_break() && word != "and" && !ends_phrase
}

pub fn parse_noun_phrase(cursor: &mut Cursor) -> Option<Reminder> {
    if !cursor.is_at(&REMINDER_LISTS) || !cursor.skip_word(&["to", "on", "in"]) {
        cursor.skip_word(&["with", "as"]);
    }
    skip_noun_openers(cursor);
    let reminder = get_noun_reminder(cursor.word()).filter(|_| is_request_noun(*cursor))?;
    skip_noun(cursor);
    Some(reminder)
}

fn skip_noun_openers(cursor: &mut Cursor) {
    for _ in 0..3 {
        if !cursor.skip_phrase(&NOUN_OPENERS) && cursor.try_parse(skip_count).is_none() {
            break;
        }
    }
}

/// Skips the "two" of "two alarms".
fn skip_count(cursor: &mut Cursor) -> Option<()> {
    cursor.expect_phrase(&COUNTS)?;
    (!cursor.is_at(&TIME_UNITS) && cursor.peek(parse_cardinal).is_none()).then_some(())
}

fn skip_noun(cursor: &mut Cursor) {
    cursor.take_word();
    while cursor.try_parse(skip_noun_closer).is_some() {}
}

/// Skips the "to ring" of "an alarm to ring at 6", but not of "an alarm to ring the bank".
fn skip_noun_closer(cursor: &mut Cursor) -> Option<()> {
    cursor.expect_phrase(&NOUN_CLOSERS)?;
    let can_take_object = matches!(cursor.previous_word(), "ring" | "sound" | "set" | "up");
    let has_object = !is_at_phrase_end(*cursor) || DETERMINERS.contains(cursor.word());
    (!can_take_object || !has_object).then_some(())
}

fn get_noun_reminder(word: &str) -> Option<Reminder> {
    if ALARM_NOUNS.contains(word) {
        Some(Reminder::Alarm)
    } else {
        NOTIFICATION_NOUNS
            .contains(word)
            .then_some(Reminder::Notification)
    }
}

/// False if the noun at `cursor` is a device or the object of a task: "test the smoke alarm".
fn is_request_noun(cursor: Cursor) -> bool {
    let is_alarm = ALARM_NOUNS.contains(cursor.word());
    if is_alarm && DEVICE_MODIFIERS.contains(cursor.previous_word())
        || DEVICE_NOUNS.contains(cursor.step_forward().word())
    {
        return false;
    }

    let mut has_determiner = false;
    for earlier in cursor.iter_backward(MAX_MODIFIER_COUNT) {
        let word = earlier.word();
        if earlier.is_at_break()
            || REQUEST_OPENERS.contains(word)
            || earlier.is_at(&REMINDER_LISTS)
            || earlier.is_at(&SET_VERBS)
        {
            return true;
        }
        let takes_object = ACTION_VERBS.contains(word) || DEFINITE_OBJECT_MARKERS.contains(word);
        if OBJECT_MARKERS.contains(word) || has_determiner && takes_object {
            return false;
        }
        has_determiner |= DETERMINERS.contains(word);
    }
    true
}
