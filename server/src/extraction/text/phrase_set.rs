//! Sets of words and phrases, written in a small pattern language.
//!
//! Commas separate patterns and spaces separate a pattern's slots. A slot lists its alternatives
//! with `|` and is optional if it ends in `?`: `"wake me|us up?, get me up"`.

use rustc_hash::FxHashMap;

use super::Token;

/// Declares a static [`PhraseSet`] that is compiled on first use.
macro_rules! phrase_set {
    ($(#[$attribute:meta])* $visibility:vis $name:ident = $patterns:expr) => {
        $(#[$attribute])*
        $visibility static $name: std::sync::LazyLock<$crate::extraction::text::PhraseSet> =
            std::sync::LazyLock::new(|| $crate::extraction::text::PhraseSet::new($patterns));
    };
}
pub(crate) use phrase_set;

#[derive(Clone)]
struct Slot {
    words: Vec<&'static str>,
    is_optional: bool,
}

pub struct PhraseSet {
    /// The union of [`compute_word_bit`] over the first words. It rejects most words unhashed.
    first_word_bits: u128,
    /// For each word that can start a phrase, the slots that can follow it.
    tails_by_first_word: FxHashMap<&'static str, Vec<Vec<Slot>>>,
}

impl PhraseSet {
    pub fn new(patterns: &'static str) -> Self {
        let mut tails_by_first_word: FxHashMap<_, Vec<_>> = FxHashMap::default();
        for pattern in patterns.split(',') {
            let slots: Vec<Slot> = pattern.split_whitespace().map(parse_slot).collect();
            for (index, slot) in slots.iter().enumerate() {
                for word in &slot.words {
                    let tail = slots[index + 1..].to_vec();
                    tails_by_first_word.entry(*word).or_default().push(tail);
                }
                if !slot.is_optional {
                    break;
                }
            }
        }
        let first_word_bits = tails_by_first_word
            .keys()
            .fold(0, |bits, word| bits | compute_word_bit(word));
        Self {
            first_word_bits,
            tails_by_first_word,
        }
    }

    #[inline]
    fn find_tails(&self, word: &str) -> Option<&Vec<Vec<Slot>>> {
        (self.first_word_bits & compute_word_bit(word) != 0)
            .then(|| self.tails_by_first_word.get(word))?
    }

    /// Returns whether `word` alone is a phrase of this set.
    pub fn contains(&self, word: &str) -> bool {
        self.find_tails(word)
            .is_some_and(|tails| tails.iter().any(|tail| match_slots(tail, &[]).is_some()))
    }

    /// Returns the token count of the longest phrase at the start of `tokens`.
    #[inline]
    pub fn match_prefix(&self, tokens: &[Token]) -> Option<usize> {
        let (first, rest) = tokens.split_first()?;
        let tails = self.find_tails(&first.word)?;
        let tail_length = tails
            .iter()
            .filter_map(|tail| match_slots(tail, rest))
            .max()?;
        Some(tail_length + 1)
    }
}

/// Maps the first byte and the length of `word` to one bit.
#[inline]
fn compute_word_bit(word: &str) -> u128 {
    let first_byte = word.bytes().next().map_or(0, usize::from);
    1 << ((first_byte + 27 * word.len()) % 128)
}

fn parse_slot(source: &'static str) -> Slot {
    let words: Vec<_> = source.trim_end_matches('?').split('|').collect();
    debug_assert!(!words.contains(&""), "slot {source:?} has an empty word");
    Slot {
        words,
        is_optional: source.ends_with('?'),
    }
}

fn match_slots(slots: &[Slot], tokens: &[Token]) -> Option<usize> {
    let Some((slot, later_slots)) = slots.split_first() else {
        return Some(0);
    };
    let length_with_slot = tokens
        .split_first()
        .filter(|(token, _)| slot.words.contains(&token.word.as_ref()))
        .and_then(|(_, later_tokens)| match_slots(later_slots, later_tokens));
    match length_with_slot {
        Some(length) => Some(length + 1),
        None if slot.is_optional => match_slots(later_slots, tokens),
        None => None,
    }
}
