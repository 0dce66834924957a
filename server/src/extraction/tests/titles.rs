//! What a title loses and what it keeps.

use super::{assert_titles, assert_unchanged, extract_on_sunday};

#[test]
fn a_title_loses_fillers_the_request_and_its_fields() {
    assert_titles(
        "um so can you remind me to, uh, wax the skis tomorrow at 5, it's urgent, thanks",
        &["Wax the skis"],
    );
}

#[test]
fn a_title_loses_the_list_command() {
    assert_titles("please put descaling on my to-do list", &["Descaling"]);
    assert_titles("add “wax the skis” to my calendar", &["Wax the skis"]);
}

#[test]
fn a_title_loses_a_stuttered_word() {
    assert_titles("wax the, the skis", &["Wax the skis"]);
}

#[test]
fn a_title_keeps_recurrence() {
    assert_titles(
        "remind me every Tuesday at 7pm to wax the skis",
        &["Wax the skis every Tuesday"],
    );
    assert_titles("set an alarm for 7am every day", &["Alarm every day"]);
}

#[test]
fn a_title_keeps_words_that_are_not_understood() {
    assert_titles(
        "remind me to wax the skis after lunch",
        &["Wax the skis after lunch"],
    );
}

#[test]
fn a_request_with_no_subject_is_named_after_its_kind() {
    assert_titles("wake me at 6", &["Alarm"]);
    assert_titles("notify me at 6", &["Reminder"]);
}

#[test]
fn emoji_addresses_and_accents_are_kept() {
    assert_unchanged(&[
        "Buy a 🎂 for Zoë",
        "Check https://example.com/a?b=1,2",
        "Email jo@example.com",
        "iPhone repair",
    ]);
}

#[test]
fn control_characters_become_spaces() {
    assert_titles("wax\0the\tskis", &["Wax the skis"]);
}

#[test]
fn a_quoted_name_sets_no_field() {
    assert_unchanged(&["Rent \"The Day After Tomorrow\""]);
}

#[test]
fn a_note_in_another_language_is_kept_whole() {
    assert_unchanged(&[
        "Comprar pan y llamar a Ana mañana a las 5",
        "Zahnarzt am Montag um 15:30",
        "明天下午三点开会",
    ]);
}

#[test]
fn a_title_loses_a_polite_preamble() {
    assert_titles("I was hoping you could remind me to vote", &["Vote"]);
}

#[test]
fn a_word_that_describes_an_alarm_is_not_its_subject() {
    assert_titles("set a backup alarm for 6", &["Backup alarm"]);
}

#[test]
fn a_long_list_overflows_into_notes_that_are_no_longer_than_the_note() {
    let text = format!("Shopping:\n{}", "figs\n".repeat(1998));

    let notes = extract_on_sunday(&text).remove(0).notes.unwrap();

    assert!(notes.ends_with("figs\nfigs"));
    assert!(notes.len() <= text.len());
}

#[test]
fn a_title_keeps_a_date_that_completes_its_verb() {
    assert_titles("move the call to Friday", &["Move the call to Friday"]);
    assert_titles(
        "tell Ida the vote is on Friday",
        &["Tell Ida the vote is on Friday"],
    );
}

#[test]
fn a_title_keeps_a_time_that_names_a_zone() {
    assert_titles("remind me at 5pm EST to dial in", &["Dial in at 5pm EST"]);
}

#[test]
fn a_title_keeps_a_priority_word_that_describes_its_object() {
    assert_titles("make an urgent call", &["Make an urgent call"]);
}

#[test]
fn a_title_keeps_the_verb_of_a_journey() {
    assert_titles("I am going to Oslo on Friday", &["Going to Oslo"]);
}

#[test]
fn a_corrected_name_keeps_the_last_value() {
    assert_titles("call Tom, I mean Tim, tomorrow", &["Call Tim"]);
}

#[test]
fn a_title_keeps_the_preposition_before_a_possessive_date() {
    assert_titles("snacks for Friday's picnic", &["Snacks for picnic"]);
}

#[test]
fn a_task_with_no_verb_takes_the_verb_of_a_parallel_task() {
    assert_titles(
        "call Jo at 3, Tom at 4 and the vet at 5",
        &["Call Jo", "Call Tom", "Call the vet"],
    );
    assert_titles(
        "lunch with Jo on Monday and Tom on Tuesday",
        &["Lunch with Jo", "Lunch with Tom"],
    );
}

#[test]
fn an_event_does_not_take_the_verb_of_the_task_before_it() {
    assert_titles("call Jo at 3 and the party at 8", &["Call Jo", "The party"]);
    assert_titles("call Jo at 3 and Pilates at 6", &["Call Jo", "Pilates"]);
}

#[test]
fn a_title_loses_the_whole_request() {
    assert_titles("set a wake up call for 6", &["Alarm"]);
    assert_titles("set a 6 in the morning alarm", &["Alarm"]);
    assert_titles("get an alarm ready for 4pm", &["Alarm"]);
    assert_titles("on my list, I need ironing added", &["Ironing"]);
}
