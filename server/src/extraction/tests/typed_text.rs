//! The same note as different keyboards, editors and clipboards write it.

use super::{assert_titles, extract_on_sunday};

const NOTE: &str = "1. I've got to vote at 5 o'clock\n2. Swim tomorrow 2-4pm, it's high-priority";

#[track_caller]
fn assert_same_tasks(variant: &str) {
    assert_eq!(
        extract_on_sunday(variant),
        extract_on_sunday(NOTE),
        "{variant:?}"
    );
}

#[test]
fn windows_line_endings_change_nothing() {
    assert_same_tasks(&NOTE.replace('\n', "\r\n"));
}

#[test]
fn a_leading_invisible_character_changes_nothing() {
    for character in ['\u{feff}', '\u{200b}', '\u{200e}'] {
        assert_same_tasks(&format!("{character}{NOTE}"));
    }
}

#[test]
fn non_breaking_spaces_change_nothing() {
    for space in ["\u{a0}", "\u{202f}"] {
        assert_same_tasks(&NOTE.replace(' ', space));
    }
}

#[test]
fn every_form_of_apostrophe_is_understood() {
    for apostrophe in ["’", "ʼ", "´", "`"] {
        assert_same_tasks(&NOTE.replace('\'', apostrophe));
    }
}

#[test]
fn a_non_breaking_hyphen_changes_nothing() {
    assert_same_tasks(&NOTE.replace('-', "\u{2011}"));
}

#[test]
fn capitals_change_only_the_titles() {
    let mut expected = extract_on_sunday(NOTE);
    for task in &mut expected {
        task.title = task.title.to_uppercase();
    }

    assert_eq!(extract_on_sunday(&NOTE.to_uppercase()), expected);
}

#[test]
fn lettered_items_lose_their_letters() {
    assert_titles("a) laundry\nb) taxes", &["Laundry", "Taxes"]);
}

#[test]
fn a_spaced_slash_separates_tasks() {
    assert_titles("call Jo / buy rice", &["Call Jo", "Buy rice"]);
}

#[test]
fn a_dotted_initialism_does_not_end_a_sentence() {
    assert_titles("call the U.S. embassy", &["Call the U.S. embassy"]);
}
