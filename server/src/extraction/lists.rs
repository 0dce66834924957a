//! Parses commands to add something to a list or a calendar: "put ... on my to-do list".

use super::requests::REMINDER_LISTS;
use super::schedule::{Certainty, Context, Mention, parse_mention};
use super::text::{Cursor, phrase_set};
use super::vocabulary::{
    EVENT_NOUNS, PREPOSITIONS, SUBJECT_PRONOUNS, TIME_WORDS, is_at_phrase_end,
};

/// The most tokens between "add" and "to my list".
const MAX_ITEM_LENGTH: usize = 20;
/// The most tokens between "add" and "appointment".
const MAX_EVENT_NAME_LENGTH: usize = 4;

phrase_set!(
    ADD_VERBS = "add|put|insert|include|place|enter|stick|pop|schedule|save|list|throw|set,
    create|make, write|note|jot|pencil|log|record|put|mark down|in?, make sure that?, i need|want,
    i'd like, adding|putting, block out|off?, reserve, tack on,
    add|put the item|chore of?"
);
phrase_set!(INSERT_VERBS = "add|put|include|insert");
phrase_set!(
    /// Verbs that add an event without naming the calendar.
    EVENT_VERBS = "add|enter, put|pencil in|down"
);
phrase_set!(OPEN_VERBS = "open|update|edit|amend up?, go to|into, make sure that?");
phrase_set!(
    LIST_PREDICATES =
        "needs|should|must to? have|include|contain, needs|includes|contains, with, to include"
);
phrase_set!(DESTINATION_PRONOUNS = "added|put? to|on it, added");
phrase_set!(
    DESTINATION_OPENERS = "to|on|in|onto|into|under,
    add|put|include|place|insert|save|mark|write|note|enter|set it|that|this|them down?
        to|on|in|onto|into, to? be? added|put|placed|included|listed to|on|in|onto,
    needs|has to be|go added|put? to|on|onto, is|are on, to|should|must be on|in, among, part of,
    by adding|putting it|that|this to|on"
);
phrase_set!(
    LIST_MODIFIERS = "current|daily|work|personal|google|house|household|spring|cleaning|weekly,
    general|main"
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

/// The list or calendar that a command names.
#[derive(Default)]
pub struct Destination {
    /// The "tomorrow's" of "tomorrow's to-do list".
    pub date: Option<Mention>,
}

/// Parses "to my to-do list" or "add it to the calendar".
pub fn parse_destination(cursor: &mut Cursor) -> Option<Destination> {
    cursor.expect_phrase(&DESTINATION_OPENERS)?;
    let has_determiner = cursor.skip_word(&["my", "the", "our", "a"]);
    let date = cursor.try_parse(parse_list_date);
    let modifier_count = (0..2)
        .take_while(|_| cursor.skip_phrase(&LIST_MODIFIERS))
        .count();
    let is_named = cursor.skip_phrase(&LIST_NAMES);
    let is_definite = has_determiner || date.is_some() || modifier_count > 0;
    let is_list = is_named || is_definite && cursor.skip_word(&["list", "schedule"]);
    if !is_list {
        return None;
    }
    // "to do the dishes" and "on the list price" go on.
    (is_named && cursor.previous_word() != "do" || is_at_phrase_end(*cursor))
        .then_some(Destination { date })
}

/// Parses the day of "Friday's list" or "my Friday list". "Friday's agenda" belongs to a meeting.
fn parse_list_date(cursor: &mut Cursor) -> Option<Mention> {
    let follows_my = cursor.previous_word() == "my";
    let context = Context {
        follows_request: true,
        ..Context::default()
    };
    let mention = parse_mention(cursor, context)?;
    let is_modifier = follows_my || cursor.previous_word().ends_with("'s");
    (is_modifier && cursor.word() != "agenda").then_some(Mention {
        certainty: Certainty::Stated,
        ..mention
    })
}

/// Skips a list that opens its clause: "Calendar, add ..." or "my to-do list needs ...".
pub fn skip_opening_list(cursor: &mut Cursor) -> Option<()> {
    cursor.skip_phrase(&OPEN_VERBS);
    cursor.skip_word(&["my", "the"]);
    cursor.expect_phrase(&LIST_NAMES)?;
    if cursor.skip_phrase(&LIST_PREDICATES) {
        return Some(());
    }
    cursor.skip_word(&[",", "and"]);
    cursor.is_at(&INSERT_VERBS).then_some(())
}

/// Skips the "added to it" that ends "my to-do list needs ironing added to it".
pub fn skip_destination_pronoun(cursor: &mut Cursor) -> Option<()> {
    cursor.expect_phrase(&DESTINATION_PRONOUNS)?;
    cursor.is_at_break().then_some(())
}

/// Skips "create a task", the "To do" of a heading, and the "put" of "put ... on my list".
///
/// `has_destination` says that the sentence has already named the list.
pub fn skip_list_command(cursor: &mut Cursor, has_destination: bool) -> bool {
    cursor
        .try_parse(skip_new_item)
        .or_else(|| cursor.try_parse(skip_heading))
        .or_else(|| cursor.try_parse(|cursor| skip_add_verb(cursor, has_destination)))
        .is_some()
}

/// Skips "create an event", but not the start of "create an event poster".
fn skip_new_item(cursor: &mut Cursor) -> Option<()> {
    cursor.expect_phrase(&NEW_ITEMS)?;
    match cursor.word() {
        // The title of "add an event with Lucy" needs its noun.
        "with" => None,
        "of" => Some(()),
        _ => (is_at_phrase_end(*cursor) || is_at_event(*cursor)).then_some(()),
    }
}

fn skip_heading(cursor: &mut Cursor) -> Option<()> {
    cursor.expect_phrase(&HEADINGS)?;
    let is_dated = cursor.word() == "for" && TIME_WORDS.contains(cursor.step_forward().word());
    (cursor.is_at_break() || is_dated).then_some(())
}

/// Skips a verb that adds the task, but not the task's own verb, as in "add salt".
fn skip_add_verb(cursor: &mut Cursor, has_destination: bool) -> Option<()> {
    let verb = *cursor;
    if verb
        .step_back()
        .is_some_and(|previous| previous.is_at(&ADD_VERBS))
    {
        return None;
    }
    cursor.expect_phrase(&ADD_VERBS)?;
    let is_wish = SUBJECT_PRONOUNS.contains(verb.word());
    if is_wish && cursor.word() == "to" {
        return None;
    }
    // After "and", the verb is what shows that a new task starts.
    let can_add_event = verb.is_at(&EVENT_VERBS) && verb.previous_word() != "and";
    let is_command = has_destination
        && (verb.is_at(&INSERT_VERBS) || is_wish && is_before_added(*cursor))
        || can_add_event && (is_at_event(*cursor) || is_added_to_date(*cursor))
        || is_at_date_label(*cursor)
        || find_destination(*cursor).is_some_and(|destination| !has_own_object(destination));
    is_command.then_some(())
}

/// True at the item of "on my list, I need ironing added".
fn is_before_added(cursor: Cursor) -> bool {
    cursor
        .iter_sentence(MAX_ITEM_LENGTH)
        .any(|later| later.word() == "added")
}

/// True at "Ann's graduation on Friday".
fn is_at_event(cursor: Cursor) -> bool {
    cursor
        .iter_sentence(MAX_EVENT_NAME_LENGTH)
        .take_while(|later| !PREPOSITIONS.contains(later.word()))
        .filter(|later| EVENT_NOUNS.contains(later.word()))
        .map(Cursor::step_forward)
        .any(|end| is_at_phrase_end(end) || end.word() == "of")
}

/// True at "car service to February 10".
fn is_added_to_date(cursor: Cursor) -> bool {
    cursor
        .iter_sentence(MAX_ITEM_LENGTH)
        .find(|later| later.word() == "to")
        .and_then(|later| later.peek(|later| parse_mention(later, Context::default())))
        .is_some_and(|mention| mention.certainty > Certainty::Attributive)
}

/// True at "June 3rd as moving day" and "2 to 4pm for training".
fn is_at_date_label(mut cursor: Cursor) -> bool {
    parse_mention(&mut cursor, Context::default()).is_some()
        && matches!(cursor.word(), "as" | "for")
}

/// Returns where the clause names its list, unless another command comes first.
fn find_destination(cursor: Cursor) -> Option<Cursor> {
    let starts_command = |later: &Cursor| {
        later.is_at(&INSERT_VERBS) && matches!(later.previous_word(), "and" | "so" | ",")
    };
    cursor
        .iter_sentence(MAX_ITEM_LENGTH)
        .take_while(|later| !starts_command(later))
        .find(|later| later.is_at(&REMINDER_LISTS) || later.peek(parse_destination).is_some())
}

/// True for "add it to my list", which is a command of its own.
fn has_own_object(destination: Cursor) -> bool {
    matches!(
        destination.step_forward().word(),
        "it" | "that" | "this" | "them"
    )
}
