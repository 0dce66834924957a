//! A run of chunks, with a summary that the boundary and grouping rules read in constant time.

use std::ops::Range;

use super::chunks::{Chunk, ChunkKind, Separator};
use super::lead_ins::LeadIn;
use super::requests::RequestForm;
use super::schedule::{Certainty, Schedule};
use super::text::phrase_set;
use super::vocabulary::{AUXILIARIES, EVENT_NOUNS, PARTICLES, is_function_word, is_verb};
use crate::tasks::{Priority, Reminder};

phrase_set!(
    /// Words that make the "'s" before them an auxiliary: "the printer's broken".
    PREDICATES = "broken|leaking|dripping|making|playing|acting|running|getting|coming|gone|got,
    been|not|nearly|almost|dead|flat|empty|full|stuck|blocked"
);

#[derive(Debug, Clone, Default)]
pub struct Clause {
    /// Indices of its chunks.
    pub range: Range<usize>,
    /// The strongest separator between it and the clause before it.
    pub separator: Option<Separator>,
    /// Index of the first word of the title.
    pub first_word: Option<usize>,
    pub word_count: usize,
    /// The lead-in before the first word.
    pub lead_in: Option<LeadIn>,
    /// The first word follows the "to" of "remind me to".
    pub is_infinitive: bool,
    pub reminder: Option<Reminder>,
    pub priority: Option<Priority>,
    pub is_wake_request: bool,
    pub refers_back: bool,
    /// Everything that its mentions say, conflicts aside.
    pub schedule: Option<Schedule>,
    /// The part of `schedule` that comes before the first word.
    pub opening_schedule: Option<Schedule>,
    pub has_auxiliary: bool,
    /// It has a word that is neither a verb nor a particle.
    pub has_noun: bool,
    pub has_event_noun: bool,
}

impl Clause {
    pub fn new(start: usize, separator: Option<Separator>) -> Self {
        Self {
            range: start..start,
            separator,
            ..Self::default()
        }
    }

    pub fn from_range(chunks: &[Chunk], range: Range<usize>) -> Self {
        let mut clause = Self::new(range.start, None);
        chunks[range].iter().for_each(|chunk| clause.push(chunk));
        clause
    }

    /// Extends the clause by `chunk`, the one at `range.end`.
    pub fn push(&mut self, chunk: &Chunk) {
        match &chunk.kind {
            ChunkKind::Word => {
                let word = chunk.end.previous_word();
                self.first_word.get_or_insert(self.range.end);
                self.word_count += chunk.get_tokens().len();
                self.has_auxiliary |=
                    AUXILIARIES.contains(word) && word != "not" && self.word_count > 1;
                self.has_auxiliary |=
                    chunk.start.previous_word().ends_with("'s") && PREDICATES.contains(word);
                let is_listed_verb = is_verb(word)
                    && (self.word_count == 1 || matches!(chunk.start.previous_word(), "," | "and"));
                self.has_noun |= !is_listed_verb && !PARTICLES.contains(word);
                self.has_event_noun |= EVENT_NOUNS.contains(word);
            }
            ChunkKind::LeadIn(lead_in) if !self.has_words() => self.lead_in = Some(*lead_in),
            ChunkKind::Connective if !self.has_words() && self.reminder.is_some() => {
                self.is_infinitive =
                    chunk.end.previous_word() == "to" && !is_function_word(chunk.end.word());
            }
            ChunkKind::Request(request) => {
                // "set an alarm to remind me" is an alarm.
                if self.reminder != Some(Reminder::Alarm) {
                    self.reminder = Some(request.reminder);
                }
                self.is_wake_request |= request.form == RequestForm::Wake;
                self.refers_back |= request.refers_back;
            }
            ChunkKind::Priority(priority) => self.priority = Some(*priority),
            ChunkKind::Schedule(mention) if mention.certainty > Certainty::Attributive => {
                self.set_schedule(self.schedule.map_or(mention.schedule, |earlier| {
                    earlier.fill_from(mention.schedule)
                }));
            }
            ChunkKind::Correction(correction) => {
                self.set_schedule(correction.fill_from(self.schedule.unwrap_or_default()))
            }
            _ => {}
        }
        self.range.end += 1;
    }

    fn set_schedule(&mut self, schedule: Schedule) {
        self.schedule = Some(schedule);
        if !self.has_words() {
            self.opening_schedule = self.schedule;
        }
    }

    /// Extends the clause by the chunks up to `end`.
    pub fn extend_to(&mut self, chunks: &[Chunk], end: usize) {
        chunks[self.range.end..end]
            .iter()
            .for_each(|chunk| self.push(chunk));
    }

    pub fn has_words(&self) -> bool {
        self.first_word.is_some()
    }

    pub fn has_trailing_schedule(&self) -> bool {
        self.schedule != self.opening_schedule
    }

    /// True for "on Friday, call Jo", and not for "remind me on Friday to call Jo".
    pub fn opens_with_day(&self) -> bool {
        self.reminder.is_none()
            && self
                .opening_schedule
                .is_some_and(|schedule| schedule.has_day())
    }

    pub fn starts_sentence(&self) -> bool {
        self.separator >= Some(Separator::Sentence)
    }

    /// Whether both clauses give a day, or both a time, so that one task cannot hold them.
    pub fn competes_with(&self, other: Option<Schedule>) -> bool {
        self.schedule
            .zip(other)
            .is_some_and(|(first, second)| first.merge(second).is_none())
    }

    /// Whether it names an action, as opposed to an event or a thing.
    pub fn starts_with_verb(&self, chunks: &[Chunk]) -> bool {
        match self.lead_in {
            Some(LeadIn::Obligation) => true,
            Some(LeadIn::Statement) => false,
            _ => self
                .get_first_word(chunks)
                .is_some_and(|word| self.is_infinitive || is_verb(word.start.word())),
        }
    }

    pub fn get_first_word<'c, 'a>(&self, chunks: &'c [Chunk<'a>]) -> Option<&'c Chunk<'a>> {
        self.first_word.map(|index| &chunks[index])
    }
}
