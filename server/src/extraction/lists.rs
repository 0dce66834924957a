//! Parses commands to add something to a list or a calendar: "put ... on my to-do list".

use super::requests::REMINDER_LISTS;
use super::text::{Cursor, phrase_set};
use super::vocabulary::{EVENT_NOUNS, SUBJECT_PRONOUNS, TIME_WORDS, is_at_phrase_end};

/// The most tokens between "add" and "to my list".
const MAX_ITEM_LENGTH: usize = 20;
/// The most tokens between "add" and "appointment".
const MAX_EVENT_NAME_LENGTH: usize = 4;

phrase_set!(
    ADD_VERBS = "add|put|insert|include|place|enter|stick|pop|schedule|save|mark|list|throw|set,
    create|make, write|note|jot|pencil|log|record|put down|in?, make sure that?, i need|want,
    i'd like"
);
phrase_set!(
    DESTINATION_OPENERS = "to|on|in|onto|into|under,
    add|put|include|place|insert|save|mark|write|note|enter it|that|this|them down?
        to|on|in|onto|into, to? be? added|put|placed|included|listed to|on|in|onto,
    needs|has to be|go added|put? to|on|onto, is|are on"
);
phrase_set!(
    LIST_MODIFIERS = "current|daily|work|personal|google|house|household|spring|cleaning|weekly,
    today's|general|main"
);
phrase_set!(
    LIST_NAMES = "calendar|agenda|diary|planner|todolist|checklist, todo|todos|tasks|chores list?,
    task|chore|errand|errands|housework list, to do|dos|do's list|lists?, things to do list?,
    list of to do|dos|do's, list of things|stuff|tasks|chores|items|errands|todos|housework,
    list of things|stuff|tasks|chores|items that? i? need|have? to do|complete|accomplish|get
        done?"
);
phrase_set!(
    NEW_ITEMS = "add|create|make|set|schedule|put|new up|in? a|an|the? new? calendar?
        event|task|item|entry|todo, add|create|make a? new? to do item?,
    i need|want a|an event|entry|task, make|take|add a note, note that, jot|write|note down,
    mark my|the calendar, calendar event|entry"
);
phrase_set!(
    HEADINGS = "my? to do|dos list?, my? todo|todos list?, tasks|task|note|notes|errands|chores,
    things|stuff to do, things i need to do"
);
phrase_set!(
    /// Words that introduce the name of an alarm or an event.
    pub LABEL_PHRASES = "and? label|name|title|call it|this as?,
    and? input|with the? name|label|title as|of?, labeled|labelled|titled|named|called|entitled,
    saying|as, that says"
);

/// Skips "to my to-do list" or "add it to the calendar".
pub fn skip_destination(cursor: &mut Cursor) -> Option<()> {
    cursor.expect_phrase(&DESTINATION_OPENERS)?;
    let has_determiner = cursor.skip_word(&["my", "the", "our", "a"]);
    let modifier_count = (0..2)
        .take_while(|_| cursor.skip_phrase(&LIST_MODIFIERS))
        .count();
    let is_named = cursor.skip_phrase(&LIST_NAMES);
    if !is_named {
        (has_determiner || modifier_count > 0)
            .then(|| cursor.expect_word(&["list", "schedule"]))??;
    }
    (is_named && cursor.previous_word() != "do" || is_at_phrase_end(*cursor)).then_some(())
}

/// Skips "create a task", the "To do" of a heading, and the "put" of "put ... on my list".
///
/// `has_destination` says that the sentence has already named the list.
pub fn skip_list_command(cursor: &mut Cursor, has_destination: bool) -> bool {
    let is_heading_end = |cursor: Cursor| {
        cursor.is_at_break()
            || cursor.word() == "for" && TIME_WORDS.contains(cursor.step_forward().word())
    };
    cursor
        .try_parse(|cursor| {
            cursor
                .expect_phrase(&NEW_ITEMS)
                .filter(|()| is_at_phrase_end(*cursor))
        })
        .or_else(|| {
            cursor.try_parse(|cursor| {
                cursor
                    .expect_phrase(&HEADINGS)
                    .filter(|()| is_heading_end(*cursor))
            })
        })
        .or_else(|| cursor.try_parse(|cursor| skip_add_verb(cursor, has_destination)))
        .is_some()
}

fn skip_add_verb(cursor: &mut Cursor, has_destination: bool) -> Option<()> {
    let verb = cursor.word();
    let follows_add_verb = cursor
        .step_back()
        .is_some_and(|previous| previous.is_at(&ADD_VERBS));
    cursor.expect_phrase(&ADD_VERBS)?;
    if follows_add_verb || SUBJECT_PRONOUNS.contains(verb) && cursor.word() == "to" {
        return None;
    }
    let adds_event = || {
        verb == "add"
            && cursor.iter_sentence(MAX_EVENT_NAME_LENGTH).any(|later| {
                EVENT_NOUNS.contains(later.word()) && is_at_phrase_end(later.step_forward())
            })
    };
    let has_later_destination = || {
        cursor
            .iter_sentence(MAX_ITEM_LENGTH)
            .take_while(|later| {
                !(matches!(later.word(), "add" | "put")
                    && matches!(later.previous_word(), "and" | "so" | ","))
            })
            .find(|later| later.is_at(&REMINDER_LISTS) || later.peek(skip_destination).is_some())
            .is_some_and(|destination| !matches!(destination.word(), "add" | "put" | "save"))
    };
    (has_destination && matches!(verb, "add" | "put" | "include" | "insert")
        || adds_event()
        || has_later_destination())
    .then_some(())
}
