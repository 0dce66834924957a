//! Scans tokens into chunks, trying each parser in order of precedence.

use super::chunks::{Chunk, ChunkKind, Separator};
use super::conjunctions::skip_conjunction;
use super::fillers::skip_filler;
use super::lead_ins::parse_lead_in;
use super::lists::{
    Destination, LABEL_PHRASES, parse_destination, skip_destination_pronoun, skip_list_command,
    skip_opening_list,
};
use super::priority::{parse_priority, parse_priority_correction};
use super::requests::{Request, RequestForm, parse_request};
use super::schedule::corrections::parse_correction;
use super::schedule::lead_times::parse_lead_time;
use super::schedule::{Context, Mention, Schedule, parse_mention};
use super::text::{Cursor, Token, TokenKind, phrase_set};
use super::vocabulary::{RETRACTIONS, skip_compound};
use crate::tasks::Reminder;

/// The most tokens in a quoted name.
const MAX_QUOTATION_LENGTH: usize = 12;

phrase_set!(
    /// Words that link a request to its subject.
    CONNECTIVES = "to|that|about|of|for|regarding|re, for me|us to, so that? i can?,
    that? it's time to|for, when it's time to, that|which repeats|recurs"
);
phrase_set!(ANOTHER_REQUEST = "set|add|make? one|another one|more?");

/// What the chunks so far mean for the next one.
#[derive(Default)]
struct Scanner {
    /// A title word has occurred since the last separator, request or lead-in.
    is_in_title: bool,
    follows_request: bool,
    follows_schedule: bool,
    follows_connective: bool,
    /// The last request or list command has no subject yet.
    awaits_subject: bool,
    /// The title so far is the object of "remind me to", so "set the alarm" belongs to it.
    follows_infinitive: bool,
    has_destination: bool,
    sentence_reminder: Option<Reminder>,
    last_schedule: Option<Schedule>,
}

pub fn split_into_chunks<'a>(tokens: &'a [Token<'a>]) -> Vec<Chunk<'a>> {
    let mut chunks = Vec::with_capacity(tokens.len());
    let mut scanner = Scanner::default();
    let mut cursor = Cursor::new(tokens);
    while let Some(token) = cursor.token() {
        let start = cursor;
        let kind = scanner.parse_chunk(&mut cursor, token.kind);
        let chunk = Chunk {
            kind,
            start,
            end: cursor,
        };
        scanner.record_chunk(&chunk);
        chunks.push(chunk);
    }
    chunks
}

impl Scanner {
    fn parse_chunk(&mut self, cursor: &mut Cursor, token_kind: TokenKind) -> ChunkKind {
        if let Some(corrected) = self.last_schedule
            && let Some(correction) = cursor
                .try_parse(|cursor| parse_correction(cursor, corrected, self.follows_schedule))
        {
            return ChunkKind::Correction(correction);
        }
        if self.is_in_title && cursor.try_parse(skip_quotation).is_some() {
            return ChunkKind::Word;
        }
        if (token_kind == TokenKind::Word || matches!(cursor.word(), "and" | "at"))
            && let Some(kind) = self.parse_phrase(cursor)
        {
            return kind;
        }
        cursor.take_word();
        match token_kind {
            TokenKind::Word => ChunkKind::Word,
            TokenKind::Symbol => ChunkKind::Symbol,
            TokenKind::Pause => ChunkKind::Separator(Separator::Pause),
            TokenKind::SentenceEnd => ChunkKind::Separator(Separator::Sentence),
            TokenKind::LineBreak => ChunkKind::Separator(Separator::Line),
        }
    }

    /// Tries the rules in order of precedence.
    fn parse_phrase(&mut self, cursor: &mut Cursor) -> Option<ChunkKind> {
        let is_clause_start = !self.is_in_title;
        if cursor.try_parse(skip_compound).is_some() || cursor.skip_phrase(&RETRACTIONS) {
            return Some(ChunkKind::Word);
        }
        if let Some(destination) = cursor.try_parse(|cursor| self.parse_list(cursor)) {
            (self.has_destination, self.awaits_subject) = (true, is_clause_start);
            return Some(
                destination
                    .date
                    .map_or(ChunkKind::Filler, ChunkKind::Schedule),
            );
        }
        if let Some(request) = cursor.try_parse(|cursor| self.parse_request(cursor)) {
            return Some(ChunkKind::Request(request));
        }
        if self.sentence_reminder.is_some()
            && let Some(duration) =
                cursor.try_parse(|cursor| parse_lead_time(cursor, self.follows_request))
        {
            return Some(ChunkKind::LeadTime(duration));
        }
        if let Some(mention) =
            cursor.try_parse(|cursor| parse_mention(cursor, self.build_context()))
        {
            return Some(ChunkKind::Schedule(mention));
        }
        if let Some(priority) = cursor.try_parse(parse_priority) {
            return Some(ChunkKind::Priority(
                cursor
                    .try_parse(parse_priority_correction)
                    .unwrap_or(priority),
            ));
        }
        if self.awaits_subject
            && (cursor.skip_phrase(&LABEL_PHRASES) || cursor.skip_phrase(&CONNECTIVES))
        {
            return Some(ChunkKind::Connective);
        }
        if skip_filler(cursor, is_clause_start)
            || is_clause_start
                && !self.follows_connective
                && skip_list_command(cursor, self.has_destination)
        {
            return Some(ChunkKind::Filler);
        }
        if let Some(lead_in) = parse_lead_in(cursor, is_clause_start) {
            return Some(ChunkKind::LeadIn(lead_in));
        }
        if skip_conjunction(cursor) {
            return Some(ChunkKind::Separator(Separator::Conjunction));
        }
        (is_clause_start && cursor.skip_word(&["to"])).then_some(ChunkKind::Connective)
    }

    /// After "remind me to", a list is part of the task.
    fn parse_list(&self, cursor: &mut Cursor) -> Option<Destination> {
        if self.follows_infinitive {
            return None;
        }
        cursor.try_parse(parse_destination).or_else(|| {
            if !self.is_in_title {
                skip_opening_list(cursor)?;
            } else if self.has_destination {
                skip_destination_pronoun(cursor)?;
            } else {
                return None;
            }
            Some(Destination::default())
        })
    }

    fn parse_request(&self, cursor: &mut Cursor) -> Option<Request> {
        if let Some(request) = cursor.try_parse(parse_request) {
            let is_subject = self.follows_infinitive
                && request.reminder == Reminder::Alarm
                && request.form != RequestForm::Wake;
            return (!is_subject || self.sentence_reminder == Some(Reminder::Alarm))
                .then_some(request);
        }
        // "and one for 9 for the dentist" repeats the sentence's request.
        let reminder = self.sentence_reminder.filter(|_| !self.is_in_title)?;
        cursor.expect_phrase(&ANOTHER_REQUEST)?;
        matches!(cursor.word(), "for" | "at" | "to").then_some(Request {
            reminder,
            form: RequestForm::Command,
            refers_back: false,
        })
    }

    fn build_context(&self) -> Context {
        Context {
            follows_request: self.follows_request,
            has_alarm_request: self.sentence_reminder == Some(Reminder::Alarm),
            is_clause_start: !self.is_in_title,
            follows_time: false,
        }
    }

    fn record_chunk(&mut self, chunk: &Chunk) {
        match &chunk.kind {
            ChunkKind::Symbol => return,
            ChunkKind::Filler => {
                self.awaits_subject |= !self.is_in_title;
                return;
            }
            ChunkKind::Word => (self.is_in_title, self.awaits_subject) = (true, false),
            ChunkKind::Connective => {
                self.follows_infinitive =
                    chunk.start.word() == "to" && self.sentence_reminder.is_some();
            }
            ChunkKind::Separator(separator) if *separator >= Separator::Sentence => {
                *self = Self {
                    last_schedule: self.last_schedule,
                    ..Self::default()
                };
            }
            ChunkKind::Separator(_) => (self.is_in_title, self.follows_infinitive) = (false, false),
            ChunkKind::LeadIn(_) => self.is_in_title = false,
            ChunkKind::Request(request) => {
                (self.is_in_title, self.awaits_subject) = (false, true);
                self.sentence_reminder = Some(request.reminder);
            }
            ChunkKind::LeadTime(_) => {}
            ChunkKind::Priority(_) => self.awaits_subject |= !self.is_in_title,
            ChunkKind::Schedule(Mention { schedule, .. }) | ChunkKind::Correction(schedule) => {
                self.last_schedule = Some(*schedule)
            }
        }
        self.follows_connective = matches!(chunk.kind, ChunkKind::Connective);
        self.follows_schedule = matches!(
            chunk.kind,
            ChunkKind::Schedule(_) | ChunkKind::Correction(_)
        );
        self.follows_request = matches!(chunk.kind, ChunkKind::Request(_))
            || self.follows_request
                && matches!(
                    chunk.kind,
                    ChunkKind::Separator(Separator::Pause) | ChunkKind::Priority(_)
                );
    }
}

/// Skips a name in double quotes, in which no word is a date or a request.
fn skip_quotation(cursor: &mut Cursor) -> Option<()> {
    cursor.token().filter(|token| token.has_space_before)?;
    cursor.expect_word(&["\""])?;
    *cursor = cursor
        .iter_sentence(MAX_QUOTATION_LENGTH)
        .find(|later| later.word() == "\"")?
        .step_forward();
    Some(())
}
