//! Parses the words that announce a task: "I need to", "I have a".

use super::text::{Cursor, phrase_set};

phrase_set!(
    OBLIGATIONS = "i|we|i'll|we'll|i've|we've|i'd|i'm|we're will|do|am|are|have|would?
        also|really|still|just|probably|definitely|actually?
        also|really|still|just|probably|definitely?
        need|needs|have|got|want|ought|like|going|supposed|meant|plan|planning|intend to,
    i|we|i've|we've|i'd|i'm also|really|still|just|probably|definitely?
        should|must|gotta|better|wanna|gonna|shall, i|we had better, id like to,
    i|we kind|sort of need|have|want to, i|we kinda|sorta need|have|want to, i've been meaning to,
    i keep meaning|forgetting to, i|we mustn't|can't forget to|about?,
    i|we must not forget to|about?, don't let me? forget to|about|that?,
    don't forget to|about|that?, do not let? me? forget to|about|that?, remember to|that,
    not to? forget to|about|that?, make sure to|i|we, make sure that i|we,
    i don't|can't want|wanna to? forget to|about|that?, somebody|someone has|needs to,
    it's time to, need|needs|ought to, gotta, let's, tell me to, i|we will be going to,
    i'll|we'll be going to"
);
phrase_set!(
    /// Obligations that need the start of a clause, since they also occur inside one.
    OPENING_OBLIGATIONS = "have|got|want to, must|should, i|we will, i'll|we'll, try to|and,
    time to, remember"
);
phrase_set!(
    STATEMENTS = "i|we also? have got? a|an?, i've|we've also? got a|an?, i|we got a|an, i've a|an,
   
    there's a|an, there is a|an, there will be a|an"
);
phrase_set!(NEEDS = "i|we also|really|still|just? need|want, i'd like, i would like");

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
