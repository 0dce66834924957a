//! Decides whether a word is the verb of a new task.

use super::chunks::Chunk;
use super::schedule::{Context, parse_mention};
use super::text::{Cursor, phrase_set};
use super::vocabulary::{
    ACTION_VERBS, DETERMINERS, INTRANSITIVE_VERBS, LINKING_VERBS, NOUN_LIKE_VERBS, PARTICLES,
    PEOPLE, is_at_object, is_at_phrase_end, is_function_word, is_verb,
};

phrase_set!(ARTICLES = "the|my|a|an|our|his|their|some");
phrase_set!(
    /// Action verbs that are also common nouns or adjectives: "a dentist visit", "the lesson plan".
    NOUN_CAPABLE_VERBS = "alert|answer|book|call|catch|change|charge|check|claim|clean|clear|close|complete|contact|cook|cut|deal,
    drive|drop|edit|email|empty|feed|fit|fix|fly|fold|forward|help|hire|hoover|leave|load|lock|look|measure|meet|move|open|order,
    pack|pay|pick|plan|prep|print|purchase|push|refill|refund|repair|reply|research|reserve|reset|return|review|run|scan|schedule,
    scrub|set|share|sign|sort|start|stop|stretch|study|swap|swim|talk|text|transfer|trim|turn|update|upgrade|upload|use|vacuum|visit,
    vote|walk|wash|watch|wear|wipe|wish|jog|chase|be|have|do|come|go|let|see|say|try|keep|thank|rsvp|download|build|delete|prune"
);

/// Whether `chunk`, the first word after a comma, "and" or a date, is a verb.
///
/// `is_in_list` says that the clause before it lists things, so "paint" is more likely one of them.
pub fn is_verb_after_separator(chunk: &Chunk, is_in_list: bool) -> bool {
    let (word, next) = (chunk.start.word(), chunk.end);
    if chunk.get_tokens().len() > 1 {
        return false;
    }
    let is_name = chunk.start.is_capitalized()
        && matches!(chunk.start.previous_word(), "and")
        && matches!(word, "mark" | "bill" | "chase" | "chuck");
    if ACTION_VERBS.contains(word) {
        let stands_alone = next.is_at_break() || matches!(next.word(), "and" | "from" | "of");
        return !is_name && !(is_in_list && stands_alone && NOUN_CAPABLE_VERBS.contains(word));
    }
    if NOUN_LIKE_VERBS.contains(word) {
        let has_bare_object = !is_at_phrase_end(next)
            || matches!(next.word(), "on" | "to" | "into" | "in" | "over")
                && matches!(
                    word,
                    "work" | "head" | "pop" | "nip" | "hand" | "log" | "plug"
                );
        return !is_name
            && (is_at_verb_object(next)
                || !is_in_list && (has_bare_object || INTRANSITIVE_VERBS.contains(word)));
    }
    !is_function_word(word)
        && !chunk.start.is_capitalized()
        && !PEOPLE.contains(word)
        && !word.ends_with("ing")
        && !word.ends_with('s')
        && word.starts_with(char::is_alphabetic)
        && ARTICLES.contains(next.word())
}

/// Whether `chunk` is a verb although it directly follows another task's last word, as in
/// "return the charger buy stamps".
pub fn is_verb_after_word(chunk: &Chunk) -> bool {
    let (word, next) = (chunk.start.word(), chunk.end);
    let previous_word = chunk.start.previous_word();
    if !is_verb(word)
        || chunk.get_tokens().len() > 1
        || next.is_at_break()
        || !can_end_task(chunk.start, previous_word)
    {
        return false;
    }
    if ACTION_VERBS.contains(word) && !NOUN_CAPABLE_VERBS.contains(word) {
        return !chunk.start.is_capitalized();
    }
    let is_phrasal_verb = PARTICLES.contains(next.word())
        && (!is_at_phrase_end(next.step_forward()) || is_at_object(next.step_forward()));
    let is_errand = word == "go" && next.word() == "to";
    is_errand
        || is_phrasal_verb && ACTION_VERBS.contains(word)
        || is_at_verb_object(next)
            && !PARTICLES.contains(next.word())
            && !matches!(word, "back" | "have" | "be")
}

fn can_end_task(cursor: Cursor, previous_word: &str) -> bool {
    let word_before = cursor.step_back().map_or("", Cursor::previous_word);
    // "help Sam move the sofa" and "have him call me" are one task.
    let is_causative = matches!(
        word_before,
        "help" | "let" | "have" | "make" | "watch" | "see"
    );
    let is_object_pronoun = matches!(previous_word, "it" | "them" | "him");
    !is_causative
        && !LINKING_VERBS.contains(previous_word)
        && (is_object_pronoun || !is_function_word(previous_word))
}

/// Like `is_at_object`, but "this Friday" and "a week" are dates.
fn is_at_verb_object(cursor: Cursor) -> bool {
    let is_date = DETERMINERS.contains(cursor.word())
        && cursor
            .peek(|cursor| parse_mention(cursor, Context::default()))
            .is_some();
    is_at_object(cursor) && cursor.word() != "that" && !is_date
}
