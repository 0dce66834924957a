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

const FILTER_BIT_COUNT: usize = 512;

#[derive(Clone)]
struct Slot {
    words: Vec<&'static str>,
    is_optional: bool,
}

pub struct PhraseSet {
    /// One bit at [`compute_bit_index`] for each first word. It rejects most words unhashed.
    first_word_bits: [u64; FILTER_BIT_COUNT / 64],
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
        let mut first_word_bits = [0; FILTER_BIT_COUNT / 64];
        for bit_index in tails_by_first_word
            .keys()
            .map(|word| compute_bit_index(word))
        {
            first_word_bits[bit_index / 64] |= 1 << (bit_index % 64);
        }
        Self {
            first_word_bits,
            tails_by_first_word,
        }
    }

    /// Returns whether `word` alone is a phrase of this set.
    #[inline]
    pub fn contains(&self, word: &str) -> bool {
        self.may_start_with(word) && self.match_phrase(word, &[]).is_some()
    }

    /// Returns the token count of the longest phrase at the start of `tokens`.
    #[inline]
    pub fn match_prefix(&self, tokens: &[Token]) -> Option<usize> {
        let (first, rest) = tokens.split_first()?;
        if !self.may_start_with(&first.word) {
            return None;
        }
        self.match_phrase(&first.word, rest)
    }

    #[inline]
    fn may_start_with(&self, word: &str) -> bool {
        let bit_index = compute_bit_index(word);
        self.first_word_bits[bit_index / 64] & (1 << (bit_index % 64)) != 0
    }

    /// Not inlined, so that the check in its callers is small enough to be.
    #[inline(never)]
    fn match_phrase(&self, first_word: &str, rest: &[Token]) -> Option<usize> {
        let tails = self.tails_by_first_word.get(first_word)?;
        let tail_length = tails
            .iter()
            .filter_map(|tail| match_slots(tail, rest))
            .max()?;
        Some(tail_length + 1)
    }
}

/// Maps the first byte and the length of `word` to an index below [`FILTER_BIT_COUNT`].
#[inline]
fn compute_bit_index(word: &str) -> usize {
    let first_byte = word.bytes().next().map_or(0, usize::from);
    (first_byte + 32 * word.len()) % FILTER_BIT_COUNT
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
