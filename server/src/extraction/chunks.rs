//! A chunk is a run of tokens with one role: a title word, a date, a request, a filler.

use super::lead_ins::LeadIn;
use super::requests::Request;
use super::schedule::{Duration, Mention, Schedule};
use super::text::{Cursor, Token};
use super::vocabulary::RETRACTIONS;
use crate::tasks::Priority;

pub struct Chunk<'a> {
    pub kind: ChunkKind,
    pub start: Cursor<'a>,
    pub end: Cursor<'a>,
}

#[derive(Debug)]
pub enum ChunkKind {
    /// Part of a title.
    Word,
    Symbol,
    Filler,
    /// The "to" of "remind me to".
    Connective,
    Separator(Separator),
    LeadIn(LeadIn),
    Request(Request),
    Priority(Priority),
    Schedule(Mention),
    Correction(Schedule),
    /// "15 minutes before"
    LeadTime(Duration),
}

/// In ascending order of strength.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Separator {
    Pause,
    Conjunction,
    Sentence,
    Line,
}

impl<'a> Chunk<'a> {
    pub fn get_tokens(&self) -> &'a [Token<'a>] {
        self.start.slice_to(self.end)
    }

    pub fn get_mention(&self) -> Option<&Mention> {
        match &self.kind {
            ChunkKind::Schedule(mention) => Some(mention),
            _ => None,
        }
    }

    pub fn get_separator(&self) -> Option<Separator> {
        match self.kind {
            ChunkKind::Separator(separator) => Some(separator),
            _ => None,
        }
    }

    /// Musical notes, which speech recognizers write for music, do not count.
    pub fn is_emoji(&self) -> bool {
        let is_pictograph = |character| matches!(character, '☀'..='♨' | '♰'..='➿' | '🀀'..);
        matches!(self.kind, ChunkKind::Symbol) && self.start.word().starts_with(is_pictograph)
    }

    /// True for "no," and "scratch that", after which the speaker restates the task.
    pub fn is_retraction(&self) -> bool {
        let is_bare_no = self.start.word() == "no" && self.end.is_at_break();
        self.is_word() && (is_bare_no || self.start.is_at(&RETRACTIONS))
    }

    pub fn is_word(&self) -> bool {
        matches!(self.kind, ChunkKind::Word)
    }
}
