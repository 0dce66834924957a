//! Parses the words that frame a task without being part of it.

use super::requests::parse_request;
use super::schedule::corrections::skip_correction_markers;
use super::schedule::{Context, parse_mention};
use super::text::{Cursor, Token, phrase_set};
use super::vocabulary::{
    ACTION_VERBS, AUXILIARIES, DETERMINERS, PREPOSITIONS, SUBJECT_PRONOUNS, is_at_name,
    is_at_phrase_end,
};

const MAX_PREAMBLE_LENGTH: usize = 12;

phrase_set!(
    POLITE_WORDS = "i|i'm|i'd|i'll|you|me|it|would|could|can|will|do|was|am|be|is|there|a|any|if,
    for|to|that|really|just|hoping|wondering|think|appreciate|like|love|need|want|wish|mind|going,
    gonna|able|possible|way|chance|great|nice|helpful|good|kind|enough|excuse|buddy|friend|dear,
    computer|assistant|jarvis|google"
);
phrase_set!(
    HESITATIONS =
        "um|umm|ummm|uh|uhh|uhm|er|erm|hmm|hm|mm|mmm|mhm|ah|ahh|eh|please|kindly|basically"
);
phrase_set!(
    /// Fillers before the first word of a title.
    OPENING_FILLERS = "ok|okay|alright|right|well|yeah|yes|yep|hey|hi|hello|oh|ooh|now|just,
    really|probably|maybe|like|actually|definitely|honestly|literally|quickly|still|perhaps|sorry,
    wait|anyway|anyways|finally|lastly|firstly|secondly|thirdly|ugh|god|gosh|oops|yo|alexa|siri,
    olly|cortana|pda|bixby, hey|ok|okay google|computer|assistant, all right,
    good morning|afternoon|evening, you know, i mean|said|think|guess|suppose|reckon,
    let me see|think, let's see, what else, i was just? thinking that?,
    i just? remembered|realised|realized that?, by the way, btw, first of all, first off,
    at some point, before i forget, i almost|nearly forgot, while i remember, while i'm at it,
    after that, if possible, hang|hold on,
    one|a|the? more|last|other|first|second|third|next thing is?, another thing,
    my|the? jobs|tasks|plan|plans|priorities are|is to?, the thing is, a? couple|few of? things,
    two|three|four things, last but not least, can|could|would|will you|u, can|could|may i|we,
    would you mind, is it possible to, are you able to, go ahead and,
    i|i'd would? need|want|like|love you to, i was wondering if you could, if you could|can|would,
    do me a favor|favour and?, be sure to, help me to?, note to self, arrange to, how about,
    you need|have to, you should|must, sometime, it's me, a? quick note|memo,
    just a quick? note to?, i was going to say, i|i've have? got? two|three|four things,
    when|whenever|if i get|have a|the chance|minute|moment,
   
    is|it's? going to be a? really? busy|hectic day|one?, is|it's? a? really? busy|hectic day"
);
phrase_set!(
    /// Fillers that are a clause of their own or end one.
    CLOSING_FILLERS = "thanks|thx|cheers|bye|goodbye|ok|okay|yeah|too|though,
    thank you very|so? much?, thanks a lot, as well, for me, thanks for watching|listening,
    thank you for watching|listening, see you next? time|later|soon?, like and subscribe,
    subscribe, i think|guess|suppose, you know, or something|whatever, and stuff,
    if you can|could|would, will|would|can|could you,
    that's about? it|all|everything for? now|today?, that is it|all|everything, that'll be all,
    never mind, nevermind, at some point, sometime, so that? i don't|won't forget,
    so that? i do|will not forget, before i forget, i keep forgetting, so i remember,
    set|add|save|note|mark|schedule it|that|this up|down?,
    make sure of it|that, write|put|jot it|that|this down,
    make a note of it|that|this"
);
phrase_set!(
    /// What speech recognizers write for silence, and what people say when they have no task.
    NON_TASK_WORDS = "you|no|nothing|the|it|blank_audio|silence|applause|inaudible|laughter"
);
phrase_set!(
    SOUNDS = "music|noise|noises|static|wind|breathing|coughs|coughing|sighs|laughs|laughing|beep,
    beeping|chatter|rustling|footsteps|closes|pause|audio|sound|sounds"
);
phrase_set!(
    /// Fillers only before punctuation, since "I forgot my keys" is part of a task.
    OPENING_REMARKS = "i forgot, i forgot to say|mention"
);
phrase_set!(PLACEHOLDER_ACTIONS = "do|set|make|schedule it|that, get it|that done, it is, it's");

pub fn skip_filler(cursor: &mut Cursor, is_clause_start: bool) -> bool {
    cursor
        .try_parse(skip_hesitation)
        .or_else(|| cursor.try_parse(skip_stutter))
        .or_else(|| cursor.try_parse(skip_corrected_name))
        .or_else(|| cursor.try_parse(skip_closing_filler))
        .is_some()
        || is_clause_start
            && cursor
                .try_parse(skip_preamble)
                .or_else(|| cursor.try_parse(skip_opening_filler))
                .is_some()
}

fn skip_hesitation(cursor: &mut Cursor) -> Option<()> {
    let is_abbreviation = matches!(cursor.token()?.text, "ER" | "mm" | "MM");
    let is_filler_like = cursor.word() == "like"
        && matches!(cursor.previous_word(), "to" | "um" | "uh" | ",")
        && cursor.step_forward().is_at_break();
    if is_filler_like {
        return cursor.expect_word(&["like"]);
    }
    (!is_abbreviation && cursor.skip_phrase(&HESITATIONS)).then_some(())
}

/// Skips the first word of "the, the" or "I I".
fn skip_stutter(cursor: &mut Cursor) -> Option<()> {
    let word = cursor.take_word();
    cursor.skip_word(&[","]);
    let is_repeated = cursor.word() == word && !matches!(word, "her" | "that" | "it" | "on" | "in");
    (is_repeated
        && (DETERMINERS.contains(word)
            || PREPOSITIONS.contains(word)
            || SUBJECT_PRONOUNS.contains(word)))
    .then_some(())
}

/// Skips up to the "Tim" of "call Tom, I mean Tim".
fn skip_corrected_name(cursor: &mut Cursor) -> Option<()> {
    let follows_name = cursor.step_back().is_none_or(is_at_name);
    if !is_at_name(*cursor) || follows_name {
        return None;
    }
    cursor.take_word();
    skip_correction_markers(cursor, |_| None)?;
    let after_name = cursor.step_forward();
    let is_object = is_at_phrase_end(after_name) && !AUXILIARIES.contains(after_name.word());
    (is_at_name(*cursor) && is_object).then_some(())
}

/// Skips any run of polite words that leads up to a request: "I was hoping you could".
fn skip_preamble(cursor: &mut Cursor) -> Option<()> {
    let polite_words = cursor
        .iter_sentence(MAX_PREAMBLE_LENGTH)
        .take_while(|word| POLITE_WORDS.contains(word.word()));
    *cursor = polite_words
        .map(Cursor::step_forward)
        .find(|next| next.peek(parse_request).is_some())?;
    Some(())
}

fn skip_opening_filler(cursor: &mut Cursor) -> Option<()> {
    // The "do that" of "so do that tomorrow" stands for the task before it.
    if cursor.skip_phrase(&PLACEHOLDER_ACTIONS) {
        return cursor
            .peek(|cursor| parse_mention(cursor, Context::default()))
            .map(|_| ());
    }
    if cursor.skip_phrase(&OPENING_REMARKS) {
        return cursor.is_at_break().then_some(());
    }
    let is_verb = cursor.word() == "wait" && matches!(cursor.step_forward().word(), "for" | "in");
    (!is_verb && cursor.skip_phrase(&OPENING_FILLERS)).then_some(())
}

fn skip_closing_filler(cursor: &mut Cursor) -> Option<()> {
    // "check that Gran is okay" and "remember to subscribe" end in words of the task.
    let is_complement = matches!(
        cursor.previous_word(),
        "is" | "it's" | "are" | "be" | "to" | "if" | "what"
    );
    cursor.expect_phrase(&CLOSING_FILLERS)?;
    let ends_clause = cursor.is_at_break()
        || cursor.is_at(&CLOSING_FILLERS)
        || matches!(
            cursor.word(),
            "and" | "please" | "thanks" | "bye" | "um" | "uh" | "oh"
        );
    (ends_clause && !is_complement).then_some(())
}

pub fn is_non_task_word(word: &str) -> bool {
    NON_TASK_WORDS.contains(word)
}

/// True for "(upbeat music)" and "[door closes]", which speech recognizers write for noise.
pub fn is_sound_description(text: &str, tokens: &[Token]) -> bool {
    let text = text.trim().trim_end_matches('.');
    let is_enclosed = text.starts_with(['(', '[', '*']) && text.ends_with([')', ']', '*']);
    is_enclosed
        && tokens.iter().any(|token| SOUNDS.contains(&token.word))
        && !tokens
            .iter()
            .any(|token| ACTION_VERBS.contains(&token.word))
}
