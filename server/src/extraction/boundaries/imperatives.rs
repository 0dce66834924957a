//! Decides whether a word is the verb of a new task.

use crate::extraction::chunks::Chunk;
use crate::extraction::schedule::{Context, parse_mention};
use crate::extraction::text::{Cursor, phrase_set};
use crate::extraction::vocabulary::{
    ACTION_VERBS, DETERMINERS, INTRANSITIVE_VERBS, LINKING_VERBS, NOUN_LIKE_VERBS, PARTICLES,
    PEOPLE, TIME_WORDS, is_at_object, is_at_phrase_end, is_function_word, is_verb,
};

phrase_set!(OBJECT_OPENERS = "the|my|a|an|our|his|their|some|it|them");
phrase_set!(
    /// Action verbs that are also common nouns or adjectives: "a dentist visit", "the lesson plan".
    NOUN_CAPABLE_VERBS = "alert|answer|book|call|catch|change|charge|check|claim|clean|clear,
    close|complete|contact|cook|cut|deal|drive|drop|edit|email|empty|feed|fit|fix|fly|fold,
    forward|help|hire|hoover|leave|load|lock|look|measure|meet|move|open|order|pack|pay|pick|plan,
    prep|print|purchase|push|refill|refund|repair|reply|research|reserve|reset|return|review|run,
    scan|schedule|scrub|set|share|sign|sort|start|stop|stretch|study|swap|swim|talk|text|transfer,
    trim|turn|update|upgrade|upload|use|vacuum|visit|vote|walk|wash|watch|wear|wipe|wish|jog,
    chase|be|have|do|come|go|let|see|say|try|keep|thank|rsvp|download|build|delete|prune,
    stand|delay"
);

phrase_set!(
    /// Noun-capable verbs that are far more often verbs when a bare noun follows: "book flights".
    COMMON_VERBS = "call|email|book|pay|clean|fix|check|order|text|wash|return|print|update,
    review|schedule|feed|empty|charge|pack"
);
phrase_set!(
    PREPOSITIONAL_VERBS = "work on, head|pop|nip|swing|cycle to|into|in|over|by|round,
    hand|log|plug|type|loop in|into, hand over, circle back, search|shop for, touch base"
);
phrase_set!(VERB_LIKE_NAMES = "mark|bill|chase|chuck");
phrase_set!(
    ADJECTIVES = "new|old|big|small|little|good|nice|last|next|first|second|other|quick|full|free,
    extra|spare|monthly|annual|weekly|final"
);

/// Whether `chunk`, the first word after a comma, "and" or a date, is a verb.
///
/// `is_in_list` says that the clause before it lists things, so "paint" is more likely one of them.
pub fn is_verb_after_separator(chunk: &Chunk, is_in_list: bool) -> bool {
    let (word, next) = (chunk.start.word(), chunk.end);
    let is_name = chunk.start.is_capitalized()
        && chunk.start.previous_word() == "and"
        && VERB_LIKE_NAMES.contains(word);
    if is_name || chunk.get_tokens().len() > 1 {
        return false;
    }
    if ACTION_VERBS.contains(word) {
        let stands_alone = next.is_at_break() || matches!(next.word(), "and" | "from" | "of");
        return !(is_in_list && stands_alone && NOUN_CAPABLE_VERBS.contains(word));
    }
    if NOUN_LIKE_VERBS.contains(word) {
        let has_object = is_at_verb_object(next) || chunk.start.is_at(&PREPOSITIONAL_VERBS);
        let may_be_verb = !is_at_phrase_end(next) || INTRANSITIVE_VERBS.contains(word);
        return has_object || may_be_verb && !is_in_list;
    }
    is_unlisted_verb(chunk.start)
}

/// True for "creosote the shed" and "gas up the car".
fn is_unlisted_verb(cursor: Cursor) -> bool {
    let word = cursor.word();
    let mut object = cursor.step_forward();
    let has_particle = object.skip_phrase(&PARTICLES);
    let is_plural = word.ends_with('s') && !word.ends_with("ss") && !has_particle;
    let is_inflected = is_plural || word.ends_with("ing");
    let is_other_class = is_function_word(word) || PEOPLE.contains(word) || cursor.is_capitalized();
    object.is_at(&OBJECT_OPENERS)
        && word.starts_with(char::is_alphabetic)
        && !is_inflected
        && !is_other_class
}

/// Whether `chunk` is a verb although it directly follows another task's last word, as in
/// "return the charger buy stamps".
pub fn is_verb_after_word(chunk: &Chunk) -> bool {
    let (word, next) = (chunk.start.word(), chunk.end);
    let is_candidate =
        is_verb(word) && chunk.get_tokens().len() == 1 && !matches!(word, "back" | "have" | "be");
    if !is_candidate || next.is_at_break() || !can_end_task(chunk.start) {
        return false;
    }
    if PARTICLES.contains(next.word()) {
        let after_particle = next.step_forward();
        return ACTION_VERBS.contains(word)
            && (!is_at_phrase_end(after_particle) || is_at_verb_object(after_particle));
    }
    let is_always_verb = ACTION_VERBS.contains(word) && !NOUN_CAPABLE_VERBS.contains(word);
    let has_bare_object = (is_always_verb || COMMON_VERBS.contains(word))
        && !is_function_word(next.word())
        && !TIME_WORDS.contains(next.word());
    let has_prepositional_object =
        matches!(next.word(), "to" | "for" | "with") && (word == "go" || is_always_verb);
    (!chunk.start.is_capitalized() || opens_sentence(chunk.start))
        && (is_at_verb_object(next) || has_bare_object || has_prepositional_object)
}

/// Tells the capital of "feed the cat Buy some foil" from that of "Best Buy".
fn opens_sentence(verb: Cursor) -> bool {
    let next = verb.step_forward();
    let follows_name = verb.step_back().is_some_and(Cursor::is_capitalized);
    ACTION_VERBS.contains(verb.word())
        && !VERB_LIKE_NAMES.contains(verb.word())
        && !next.is_capitalized()
        && (!follows_name || OBJECT_OPENERS.contains(next.word()))
}

/// Whether the word before `cursor` can be the last one of a task.
fn can_end_task(cursor: Cursor) -> bool {
    let previous_word = cursor.previous_word();
    let word_before = cursor.step_back().map_or("", Cursor::previous_word);
    // "help Sam move the sofa" and "have him call me" are one task.
    let is_causative = matches!(
        word_before,
        "help" | "let" | "have" | "make" | "watch" | "see"
    );
    let is_object_pronoun = matches!(previous_word, "it" | "them" | "him");
    !is_causative
        && !ADJECTIVES.contains(previous_word)
        && !previous_word.ends_with("'s")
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
