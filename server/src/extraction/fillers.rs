//! Parses the words that frame a task without being part of it.

use super::text::{Cursor, phrase_set};
use super::vocabulary::{DETERMINERS, SUBJECT_PRONOUNS, TIME_WORDS, is_at_phrase_end, is_verb};

/// The most tokens between "add" and "to my list".
const MAX_LIST_ITEM_LENGTH: usize = 20;

phrase_set!(
    HESITATIONS =
        "um|umm|ummm|uh|uhh|uhm|er|erm|hmm|hm|mm|mmm|mhm|ah|ahh|eh|please|kindly|basically"
);
phrase_set!(
    /// Fillers before the first word of a title.
    OPENING_FILLERS = "ok|okay|alright|right|well|yeah|yes|yep|hey|hi|hello|oh|ooh|now|just|really|probably|maybe,
    like|actually|definitely|honestly|literally|quickly|still|perhaps|sorry|wait|anyway|anyways|finally|lastly,
    firstly|secondly|thirdly|ugh|god|gosh|oops|yo, alexa|siri|olly|cortana|pda|bixby, hey|ok|okay google|computer|assistant,
    all right, good morning|afternoon|evening, you know, i mean|said|think|guess|suppose|reckon, let me see|think, let's see, what else,
    i was just? thinking that?, i just? remembered|realised|realized that?, by the way, btw, first of all, first off, at some point,
    before i forget, i almost|nearly forgot, while i remember, while i'm at it, after that, if possible, hang|hold on,
    one|a|the? more|last|other thing is?, another thing, a? couple|few of? things, two|three|four things, last but not least,
    can|could|would|will you|u, can|could|may i|we, would you mind, is it possible to, are you able to, go ahead and,
    i|i'd would? need|want|like|love you to, i was wondering if you could, if you could|can|would, do me a favor|favour and?,
    be sure to, help me to?, note to self, arrange to, how about, you need|have to, you should|must"
);
phrase_set!(
    /// Fillers that are a clause of their own or end one.
    CLOSING_FILLERS = "thanks|thx|cheers|bye|goodbye|ok|okay|yeah|too|though, thank you very|so? much?, thanks a lot, as well, for me,
    thanks for watching|listening, thank you for watching|listening, see you next? time|later|soon?, like and subscribe, subscribe,
    i think|guess|suppose, you know, or something|whatever, and stuff, if you can|could|would, will|would|can|could you,
    that's about? it|all|everything for? now|today?, that is it|all|everything, that'll be all, never mind, nevermind, at some point,
    so that? i don't|won't forget, so that? i do|will not forget, before i forget, i keep forgetting, so i remember,
    set|add|save|note|mark|schedule it|that|this up|down?, write|put|jot it|that|this down, make a note of it|that|this"
);
phrase_set!(
    /// What speech recognizers write for silence, and what people say when they have no task.
    NON_TASK_WORDS = "you|no|nothing|the|it|blank_audio|music|silence|applause|inaudible|noise|laughter"
);
phrase_set!(
    OBLIGATIONS = "i|we|i'll|we'll|i've|we've|i'd|i'm|we're will|do|am|are|have|would? also|really|still|just|probably|definitely|actually? also|really|still|just|probably|definitely? need|needs|have|got|want|ought|like|going|supposed|meant|plan|planning|intend to,
    i|we|i've|we've|i'd|i'm also|really|still|just|probably|definitely? should|must|gotta|better|wanna|gonna|shall,
    i|we had better, i've been meaning to, i keep meaning|forgetting to, i|we mustn't|can't forget to|about?, i|we must not forget to|about?,
    don't let me? forget to|about|that?, don't forget to|about|that?, do not let? me? forget to|about|that?, remember to|that, make sure to|i|we|that,
    need|needs|ought to, gotta, let's, tell me to"
);
phrase_set!(
    /// Obligations that need the start of a clause, since they also occur inside one.
    OPENING_OBLIGATIONS = "have|got|want to, must|should, i|we will, i'll|we'll, try to|and, time to, remember, make sure"
);
phrase_set!(
    STATEMENTS = "i|we also? have got? a|an?, i've|we've also? got a|an?, i|we got a|an, there's a|an, there is a|an, there will be a|an"
);
phrase_set!(NEEDS = "i|we also|really|still|just? need|want, i'd like, i would like");
phrase_set!(
    ADD_VERBS = "add|put|insert|include|place|enter|stick|pop|schedule|save|mark|list|throw|write|note|jot|pencil|log|record|set|create|make down|in? it|that|this?"
);
phrase_set!(
    DESTINATIONS = "to|on|in|onto|into|under my|the|our|a? current|daily|work|personal|google|spring|house|household? cleaning? calendar|agenda|diary|planner|todo|todos|todolist|checklist|tasks|chores list?,
    to|on|in|onto|into my|the|our|a? current|daily|work|personal|spring|house|household? cleaning? task|chore|errand|errands|housework list,
    to|on|in|onto|into my|the|our|a current|daily|work|personal|spring|house|household? cleaning? to do|dos|do's list?, on|onto to do list, to to do list,
    to|on|in|onto|into my|the|our current? list|schedule, to|on|in|onto|into my|the|our list of things|stuff|tasks|chores|items|errands|todos i? need|have? to? do|complete|accomplish|dos?,
    to|on|in|onto|into my|the list of to dos|do's"
);
phrase_set!(
    NEW_ITEMS = "add|create|make|set|schedule|put|new up|in? a|an|the? new? calendar? event|task|item|entry|todo, add|create|make a? new? to do item?,
    make|take|add a note, note that, jot|write|note down, mark my calendar"
);
phrase_set!(
    HEADINGS = "my? to do|dos list?, my? todo|todos list?, tasks|task|note|notes|errands|chores, things|stuff to do, things i need to do"
);
phrase_set!(pub LABEL_PHRASES = "and? label|name|title|call it|this as?, and? input|with the? name|label|title as|of?, labeled|labelled|titled|named|called|entitled|saying, that says");

/// Words that announce a task.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum LeadIn {
    /// "I need to"
    Obligation,
    /// "I have a"
    Statement,
    /// "I need", which stays in the title
    Need,
}

pub fn parse_lead_in(cursor: &mut Cursor, is_clause_start: bool) -> Option<LeadIn> {
    if cursor.skip_phrase(&OBLIGATIONS)
        || is_clause_start && cursor.skip_phrase(&OPENING_OBLIGATIONS)
    {
        Some(LeadIn::Obligation)
    } else if cursor.skip_phrase(&STATEMENTS) {
        Some(LeadIn::Statement)
    } else {
        cursor.skip_phrase(&NEEDS).then_some(LeadIn::Need)
    }
}

/// `has_destination` says that the sentence has already named the list to add to.
pub fn skip_filler(
    cursor: &mut Cursor,
    is_clause_start: bool,
    has_destination: bool,
) -> Option<()> {
    let is_noun = DETERMINERS.contains(cursor.previous_word()) && !is_clause_start;
    if cursor
        .try_parse(|cursor| cursor.expect_phrase(&HESITATIONS).filter(|()| !is_noun))
        .is_some()
    {
        return Some(());
    }
    cursor.try_parse(skip_closing_filler).or_else(|| {
        is_clause_start.then_some(())?;
        cursor
            .try_parse(skip_opening_filler)
            .or_else(|| cursor.try_parse(|cursor| skip_list_command(cursor, has_destination)))
    })
}

fn skip_opening_filler(cursor: &mut Cursor) -> Option<()> {
    if cursor.skip_word(&["first", "next"]) {
        return (cursor.is_at_break()
            || cursor.word() == "i"
            || is_verb(cursor.word()) && DETERMINERS.contains(cursor.step_forward().word()))
        .then_some(());
    }
    let is_content = cursor.word() == "wait" && cursor.step_forward().word() == "for";
    (!is_content).then(|| cursor.expect_phrase(&OPENING_FILLERS))?
}

fn skip_closing_filler(cursor: &mut Cursor) -> Option<()> {
    let is_complement = matches!(
        cursor.previous_word(),
        "is" | "it's" | "are" | "to" | "if" | "what" | "and"
    ) && !matches!(
        cursor.word(),
        "that's" | "set" | "add" | "thanks" | "thank" | "yeah"
    );
    cursor.expect_phrase(&CLOSING_FILLERS)?;
    (!is_complement
        && (cursor.is_at_break()
            || matches!(
                cursor.word(),
                "and" | "please" | "thanks" | "bye" | "um" | "uh" | "oh"
            )))
    .then_some(())
}

/// Skips "create a task", the "To do" of a heading, and the "put" of "put ... on my list".
fn skip_list_command(cursor: &mut Cursor, has_destination: bool) -> Option<()> {
    let is_heading_end = |cursor: Cursor| {
        cursor.is_at_break() || cursor.word() == "for" || TIME_WORDS.contains(cursor.word())
    };
    let command = cursor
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
        });
    if command.is_some() {
        return command;
    }
    let start = *cursor;
    cursor.expect_phrase(&ADD_VERBS)?;
    if matches!(cursor.previous_word(), "this" | "that")
        && !cursor.is_at(&DESTINATIONS)
        && !SUBJECT_PRONOUNS.contains(cursor.word())
    {
        *cursor = start.step_forward();
    }
    let has_later_destination = || {
        cursor
            .iter_sentence(MAX_LIST_ITEM_LENGTH)
            .any(|later| later.is_at(&DESTINATIONS))
    };
    (has_destination || has_later_destination()).then_some(())
}

/// Skips "to my to-do list" or "on my calendar".
pub fn skip_destination(cursor: &mut Cursor) -> Option<()> {
    cursor.expect_phrase(&DESTINATIONS)?;
    is_at_phrase_end(*cursor).then_some(())
}

pub fn is_non_task_word(word: &str) -> bool {
    NON_TASK_WORDS.contains(word)
}
