//! Parses cardinal and ordinal numbers, in digits or in words.

use super::Cursor;

const CARDINALS: [&str; 20] = [
    "zero",
    "one",
    "two",
    "three",
    "four",
    "five",
    "six",
    "seven",
    "eight",
    "nine",
    "ten",
    "eleven",
    "twelve",
    "thirteen",
    "fourteen",
    "fifteen",
    "sixteen",
    "seventeen",
    "eighteen",
    "nineteen",
];
const TENS: [&str; 8] = [
    "twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety",
];
const ORDINALS: [&str; 20] = [
    "first",
    "second",
    "third",
    "fourth",
    "fifth",
    "sixth",
    "seventh",
    "eighth",
    "ninth",
    "tenth",
    "eleventh",
    "twelfth",
    "thirteenth",
    "fourteenth",
    "fifteenth",
    "sixteenth",
    "seventeenth",
    "eighteenth",
    "nineteenth",
    "twentieth",
];

fn find_index(words: &[&str], word: &str) -> Option<i32> {
    words
        .iter()
        .zip(0..)
        .find_map(|(candidate, index)| (*candidate == word).then_some(index))
}

fn get_tens_value(word: &str) -> Option<i32> {
    find_index(&TENS, word).map(|index| (index + 2) * 10)
}

fn get_ordinal_value(word: &str) -> Option<i32> {
    match word {
        "thirtieth" => Some(30),
        _ => find_index(&ORDINALS, word).map(|index| index + 1),
    }
}

pub fn is_number_word(word: &str) -> bool {
    CARDINALS.contains(&word) || TENS.contains(&word) || ORDINALS.contains(&word)
}

pub fn starts_with_digit(word: &str) -> bool {
    word.starts_with(|character: char| character.is_ascii_digit())
}

/// Parses one to four digits.
pub fn parse_digits(word: &str) -> Option<i32> {
    if !starts_with_digit(word) || word.len() > 4 {
        return None;
    }
    word.parse().ok()
}

/// Parses "25" or "twenty five".
pub fn parse_cardinal(cursor: &mut Cursor) -> Option<i32> {
    cursor.try_parse(|cursor| {
        let word = cursor.take_word();
        let Some(tens) = get_tens_value(word) else {
            return parse_digits(word).or_else(|| find_index(&CARDINALS, word));
        };
        let units = cursor.try_parse(|cursor| find_index(&CARDINALS[1..10], cursor.take_word()));
        Some(tens + units.map_or(0, |index| index + 1))
    })
}

/// Parses "21st" or "twenty first".
pub fn parse_ordinal(cursor: &mut Cursor) -> Option<i32> {
    const SUFFIXES: [&str; 4] = ["st", "nd", "rd", "th"];
    cursor.try_parse(|cursor| {
        let word = cursor.take_word();
        if starts_with_digit(word) {
            return match SUFFIXES.iter().find_map(|suffix| word.strip_suffix(suffix)) {
                Some(digits) => parse_digits(digits),
                None => cursor
                    .expect_word(&SUFFIXES)
                    .and_then(|()| parse_digits(word)),
            };
        }
        match get_tens_value(word) {
            Some(tens) => {
                Some(tens + get_ordinal_value(cursor.take_word()).filter(|units| *units < 10)?)
            }
            None => get_ordinal_value(word),
        }
    })
}
