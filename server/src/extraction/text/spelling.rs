//! Maps case, curly quotes, shorthand and misspellings to the word that the rules look for.

use std::borrow::Cow;

/// The typographic apostrophes, and the accent keys that people type in their place.
pub const APOSTROPHES: [char; 6] = ['\'', '’', '‘', 'ʼ', '´', '`'];
/// The hyphen-minus, and the hyphens that word processors replace it with.
pub const HYPHENS: [char; 3] = ['-', '\u{2010}', '\u{2011}'];

/// Words long enough that anything one edit away is a misspelling of them.
const FUZZY_WORDS: [&str; 16] = [
    "tomorrow",
    "tonight",
    "tuesday",
    "wednesday",
    "thursday",
    "saturday",
    "january",
    "february",
    "september",
    "october",
    "november",
    "december",
    "afternoon",
    "midnight",
    "reminder",
    "calendar",
];

pub fn normalize_word(text: &str) -> Cow<'_, str> {
    let is_plain = text.is_ascii() && !text.contains('`');
    let word: Cow<str> = if is_plain && !text.bytes().any(|byte| byte.is_ascii_uppercase()) {
        text.into()
    } else if is_plain {
        text.to_ascii_lowercase().into()
    } else {
        text.to_lowercase()
            .replace(APOSTROPHES, "'")
            .replace(HYPHENS, "-")
            .replace(['“', '”'], "\"")
            .replace('–', "-")
            .into()
    };
    find_listed_spelling(&word)
        .or_else(|| find_similar_word(&word))
        .map_or(word, Cow::Borrowed)
}

fn find_listed_spelling(word: &str) -> Option<&'static str> {
    Some(match word {
        "tommorow" | "tommorrow" | "tomorow" | "tomoro" | "tomorro" | "tommoro" | "tomarow"
        | "tommarow" | "tomm" | "tomo" | "tomoz" | "tmrw" | "tmr" | "tmw" | "tmrow" | "2moro"
        | "2morrow" | "2mrw" | "to-morrow" => "tomorrow",
        "tomorrows" | "tommorow's" | "tommorrow's" | "tomorow's" => "tomorrow's",
        "todays" => "today's",
        "tonights" => "tonight's",
        "2day" | "tday" | "todya" | "todday" => "today",
        "tonite" | "2nite" | "2night" | "tonigt" => "tonight",
        "nite" | "nigth" => "night",
        "moring" | "mornin" | "morining" | "mornig" | "morninig" | "morn" | "mroning" => "morning",
        "evning" | "evenin" | "eveing" | "evenning" => "evening",
        "arvo" => "afternoon",
        "midday" | "mid-day" | "noontime" => "noon",
        "munday" | "mondy" | "monady" | "mondya" | "moday" | "mnday" => "monday",
        "tusday" | "teusday" => "tuesday",
        "wensday" | "wendsday" | "wednsday" | "wedensday" | "wendesday" | "weds" => "wednesday",
        "thrusday" | "thirsday" | "thurday" => "thursday",
        "firday" | "fridy" | "fridya" | "frday" | "fryday" | "friady" => "friday",
        "saterday" | "satuday" | "sat'day" => "saturday",
        "sundy" | "sudnay" | "sundya" | "suday" | "sonday" => "sunday",
        "febuary" | "feburary" => "february",
        "apirl" | "aprill" => "april",
        "agust" | "augest" => "august",
        "nxt" => "next",
        "wk" => "week",
        "wks" => "weeks",
        "wknd" | "week-end" => "weekend",
        "minuts" | "mintues" | "minuets" | "minites" | "mintes" | "miniutes" | "mnts" => "minutes",
        "a.m" | "a:m" => "am",
        "p.m" | "p:m" => "pm",
        "oclock" | "o-clock" | "0'clock" | "o'clk" => "o'clock",
        "fourty" => "forty",
        "ninty" => "ninety",
        "twelth" => "twelfth",
        "nineth" => "ninth",
        "til" | "till" | "untill" => "until",
        "thru" => "through",
        "remid" | "remnd" | "remaind" | "remined" | "reming" | "remin" | "rmind" | "remond"
        | "remimd" | "reimnd" | "remmind" | "remindme" => "remind",
        "alram" | "alaram" | "alarme" | "alrm" | "allarm" | "alam" | "alarum" => "alarm",
        "calender" => "calendar",
        "urgant" | "urgnet" => "urgent",
        "importnat" | "importent" | "imporant" => "important",
        "a.s.a.p" => "asap",
        "prio" | "priorty" => "priority",
        "plz" | "pls" | "pleas" | "plese" | "pleae" | "plase" => "please",
        "dont" => "don't",
        "ive" => "i've",
        "im" => "i'm",
        "thats" => "that's",
        "theres" => "there's",
        "e-mail" => "email",
        "&" => "and",
        "@" => "at",
        _ => return None,
    })
}

fn find_similar_word(word: &str) -> Option<&'static str> {
    if word.len() < 6 || word.ends_with('s') || matches!(word, "reminded" | "remainder") {
        return None;
    }
    FUZZY_WORDS.into_iter().find(|candidate| {
        candidate.as_bytes()[0] == word.as_bytes()[0]
            && candidate.len().abs_diff(word.len()) <= 1
            && (*candidate == word || strsim::osa_distance(candidate, word) == 1)
    })
}
