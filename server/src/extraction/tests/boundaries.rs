//! Where one task ends and the next starts, and which tasks a date covers.

use super::{assert_dues, assert_titles, assert_unchanged, extract_on_sunday};
use crate::extraction::MAX_TASK_COUNT;

#[test]
fn a_verb_after_a_conjunction_starts_a_task() {
    assert_titles(
        "buy milk and water the plants",
        &["Buy milk", "Water the plants"],
    );
}

#[test]
fn an_unlisted_verb_is_recognized_by_its_object() {
    assert_titles(
        "buy milk and creosote the shed",
        &["Buy milk", "Creosote the shed"],
    );
}

#[test]
fn unpunctuated_speech_is_split_at_verbs() {
    assert_titles(
        "walk the dog pay rent book flights",
        &["Walk the dog", "Pay rent", "Book flights"],
    );
}

#[test]
fn events_with_their_own_dates_are_separate_tasks() {
    assert_titles(
        "dentist Monday at 3 and choir Tuesday at 6",
        &["Dentist", "Choir"],
    );
}

#[test]
fn a_list_of_things_or_people_is_one_task() {
    assert_unchanged(&[
        "Buy milk, eggs and bread",
        "Get glue, paint and tape",
        "Text Sam and Mark",
    ]);
}

#[test]
fn verbs_that_share_an_object_or_a_purpose_are_one_task() {
    assert_unchanged(&[
        "Wash, dry and fold the towels",
        "Print the form and sign it",
        "Call the vet and make an appointment",
    ]);
}

#[test]
fn a_reported_obligation_starts_no_task() {
    assert_unchanged(&["Tell Jo that I need to leave early"]);
}

#[test]
fn a_remark_stays_with_the_task_that_it_explains() {
    assert_titles(
        "The tap is dripping so call the plumber",
        &["The tap is dripping so call the plumber"],
    );
}

#[test]
fn lines_bullets_and_numbers_separate_tasks() {
    assert_titles(
        "- laundry\n• taxes\n3. recycling",
        &["Laundry", "Taxes", "Recycling"],
    );
    assert_titles("1) laundry 2) taxes", &["Laundry", "Taxes"]);
}

#[test]
fn items_under_a_heading_are_one_task() {
    assert_titles("Shopping:\n- rice\n- limes", &["Shopping: rice, limes"]);
}

#[test]
fn an_abbreviation_does_not_end_a_sentence() {
    assert_titles("See Dr. Osei at 4 p.m. Tuesday", &["See Dr. Osei"]);
}

#[test]
fn a_date_that_opens_a_sentence_covers_its_tasks() {
    assert_dues(
        "On Friday wash the van and pay Ida at 4. Buy rice.",
        &["2027-01-15", "2027-01-15 16:00", ""],
    );
}

#[test]
fn a_date_after_a_task_covers_that_task_alone() {
    assert_dues(
        "buy milk tomorrow and call the plumber at 7pm",
        &["2027-01-11", "2027-01-10 19:00"],
    );
}

#[test]
fn a_date_heading_covers_the_lines_below_it() {
    assert_dues(
        "Monday:\n- laundry\n- taxes\nFriday:\n- recycling",
        &["2027-01-11", "2027-01-11", "2027-01-15"],
    );
}

#[test]
fn silence_and_fillers_give_no_task() {
    assert_titles("Thank you.", &[]);
    assert_titles("[BLANK_AUDIO]", &[]);
    assert_titles("(soft music)", &[]);
    assert_titles("um, okay, so...", &[]);
    assert_titles(" \n ", &[]);
}

#[test]
fn text_past_the_task_limit_goes_into_the_last_notes() {
    let lines: Vec<String> = (1..=102)
        .map(|number| format!("pack box {number}"))
        .collect();

    let tasks = extract_on_sunday(&lines.join("\n"));

    assert_eq!(tasks.len(), MAX_TASK_COUNT);
    assert_eq!(
        tasks[MAX_TASK_COUNT - 1].notes.as_deref(),
        Some("pack box 101\npack box 102")
    );
}

#[test]
fn a_relative_clause_or_joint_subject_starts_no_task() {
    assert_unchanged(&[
        "List the things I need to buy",
        "Al and I need to renew the lease",
    ]);
}

#[test]
fn a_dated_event_and_the_obligation_that_follows_from_it_are_two_tasks() {
    assert_dues(
        "Jo is coming on Friday so I need to buy rice",
        &["2027-01-15", ""],
    );
}

#[test]
fn a_capitalized_verb_starts_a_task_where_the_period_is_missing() {
    assert_titles(
        "Feed the cat Wash the bowls",
        &["Feed the cat", "Wash the bowls"],
    );
}

#[test]
fn a_capitalized_verb_in_a_name_starts_no_task() {
    assert_unchanged(&["Send Chase the file", "Return the cable to Best Buy"]);
}

#[test]
fn a_compound_ends_before_the_object_of_its_last_word() {
    assert_titles(
        "check the oil change the filter",
        &["Check the oil", "Change the filter"],
    );
}

#[test]
fn an_action_that_only_leads_up_to_the_next_verb_is_no_task() {
    assert_unchanged(&["Go online and pay the toll"]);
}

#[test]
fn a_command_to_add_the_event_is_no_task() {
    assert_titles("Choir on Friday. Please add this event.", &["Choir"]);
    assert_titles("Calendar, add choir on Friday", &["Choir"]);
}

#[test]
fn a_second_opening_date_in_unpunctuated_speech_covers_the_task_after_it() {
    assert_dues(
        "tomorrow I need to wax the skis and mop the floor on Friday I need to vote",
        &["2027-01-11", "2027-01-11", "2027-01-15"],
    );
}

#[test]
fn a_vague_time_before_a_task_is_no_task_of_its_own() {
    for (text, expected_title) in [
        (
            "ok so this week I've got to renew the permit",
            "Renew the permit this week",
        ),
        (
            "this summer I want to paint the fence",
            "Paint the fence this summer",
        ),
        (
            "one day I need to sort the photos",
            "Sort the photos one day",
        ),
    ] {
        assert_titles(text, &[expected_title]);
    }
}
