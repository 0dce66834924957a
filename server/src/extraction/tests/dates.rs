//! Date rules. The capture time is Sunday 2027-01-10 10:00 unless a test names another.

use super::{assert_due, assert_due_at, assert_titles, assert_unchanged};

const WEDNESDAY_MORNING: &str = "2027-01-13T10:00[America/New_York]";

#[test]
fn a_bare_weekday_is_its_next_occurrence() {
    assert_due(&[
        ("return the drill Friday", "2027-01-15"),
        ("rake leaves this Tuesday", "2027-01-12"),
        ("rake leaves Sunday", "2027-01-17"),
    ]);
}

#[test]
fn a_weekday_is_today_only_with_a_time_that_is_ahead() {
    assert_due(&[
        ("rake leaves Sunday at 3pm", "2027-01-10 15:00"),
        ("rake leaves Sunday at 8am", "2027-01-17 08:00"),
    ]);
}

#[test]
fn next_weekday_is_in_the_week_that_starts_next_monday() {
    assert_due_at(
        WEDNESDAY_MORNING,
        &[
            ("rake leaves next Friday", "2027-01-22"),
            ("rake leaves Monday next week", "2027-01-18"),
        ],
    );
}

#[test]
fn named_periods_are_due_on_a_fixed_day() {
    assert_due_at(
        WEDNESDAY_MORNING,
        &[
            ("rake leaves next week", "2027-01-18"),
            ("rake leaves this weekend", "2027-01-16"),
            ("rake leaves by the end of the month", "2027-01-31"),
            ("rake leaves next month", "2027-02-01"),
        ],
    );
}

#[test]
fn tomorrow_follows_the_capture_time_zone() {
    assert_due_at(
        "2027-01-10T22:30[America/Los_Angeles]",
        &[("post the form tomorrow", "2027-01-11")],
    );
}

#[test]
fn a_day_of_month_is_its_next_occurrence() {
    assert_due(&[
        ("rake leaves on the 15th", "2027-01-15"),
        ("rake leaves on the third", "2027-02-03"),
    ]);
}

#[test]
fn a_day_of_month_skips_months_that_lack_it() {
    assert_due_at(
        "2027-01-31T10:00[UTC]",
        &[("rake leaves on the 30th", "2027-03-30")],
    );
}

#[test]
fn a_date_with_no_year_is_its_next_occurrence() {
    assert_due(&[
        ("rake leaves March 3rd", "2027-03-03"),
        ("rake leaves at 7 March 5th", "2027-03-05 07:00"),
        ("rake leaves on 2 January", "2028-01-02"),
        ("rake leaves on Feb 29", "2028-02-29"),
    ]);
}

#[test]
fn unambiguous_numeric_dates_are_read_in_either_order() {
    assert_due(&[
        ("rake leaves on 3/15", "2027-03-15"),
        ("rake leaves on 15/3", "2027-03-15"),
        ("rake leaves 2027-04-05", "2027-04-05"),
    ]);
}

#[test]
fn an_ambiguous_or_impossible_date_stays_in_the_title_with_its_time() {
    assert_unchanged(&[
        "Rake leaves on 3/4 at 5pm",
        "Rake leaves on February 30 at 5pm",
        "Rake leaves in 5000 years",
    ]);
}

#[test]
fn days_and_weeks_are_counted_from_today_or_a_named_day() {
    assert_due(&[
        ("rake leaves in 3 days", "2027-01-13"),
        ("rake leaves a week from Friday", "2027-01-22"),
        ("rake leaves the day after tomorrow", "2027-01-12"),
    ]);
}

#[test]
fn a_date_range_is_due_at_its_start() {
    assert_due(&[
        ("ski trip from the 3rd to the 9th of March", "2027-03-03"),
        ("ski trip Tuesday to Thursday", "2027-01-12"),
    ]);
}

#[test]
fn misspelled_date_words_are_understood() {
    assert_due(&[
        ("rake leaves tommorrow", "2027-01-11"),
        ("rake leaves on Wendsday", "2027-01-13"),
        ("rake leaves TMRW", "2027-01-11"),
    ]);
}

#[test]
fn words_that_only_look_like_dates_set_none() {
    assert_unchanged(&[
        "Buy marmalade and decaf for the monitor stand guy",
        "Ask April about the Good Friday service",
        "Buy 1/2 kg of rice",
        "Paint the 2nd floor",
        "File the notes from Monday",
    ]);
}

#[test]
fn a_stated_date_wins_over_one_that_the_task_is_about() {
    let text = "book a table for Friday tomorrow";
    assert_due(&[(text, "2027-01-11")]);
    assert_titles(text, &["Book a table for Friday"]);
}

#[test]
fn a_recurring_task_is_due_at_its_next_occurrence() {
    assert_due(&[
        ("swim every Tuesday and Thursday at 7am", "2027-01-12 07:00"),
        ("stretch every evening", "2027-01-10 18:00"),
    ]);
}

#[test]
fn a_corrected_date_keeps_its_month() {
    assert_due(&[("rake leaves on March 5th, sorry, the 6th", "2027-03-06")]);
}

#[test]
fn a_weekday_that_restates_a_date_does_not_move_it() {
    assert_due(&[("rake leaves Feb 1, Monday at 6pm", "2027-02-01 18:00")]);
}

#[test]
fn a_month_or_year_after_or_before_the_day_applies_to_it() {
    assert_due(&[
        ("rake leaves in March on the 5th", "2027-03-05"),
        ("rake leaves on March 5th next year", "2028-03-05"),
    ]);
}

#[test]
fn a_part_of_a_named_day_is_on_that_day() {
    assert_due(&[
        ("rake leaves on the morning of the 14th", "2027-01-14 09:00"),
        ("rake leaves by end of day Friday", "2027-01-15"),
    ]);
}

#[test]
fn a_restated_task_keeps_the_last_date() {
    assert_due(&[("call Jo tomorrow, no, call her today", "2027-01-10")]);
}

#[test]
fn a_date_that_is_the_subject_of_a_question_sets_no_field() {
    assert_unchanged(&["Ask Ben if Friday works"]);
}

#[test]
fn a_time_can_directly_follow_a_day_of_the_month() {
    assert_due(&[
        ("swim on the 20th 5pm", "2027-01-20 17:00"),
        ("swim on 3/15 eight in the morning", "2027-03-15 08:00"),
    ]);
}

#[test]
fn a_period_of_days_starts_at_its_next_occurrence() {
    assert_due(&[
        ("alarm at 7am for 5 days", "2027-01-11 07:00"),
        ("alarm at 7am for the next 3 days", "2027-01-11 07:00"),
        (
            "set an alarm for the next 2 weeks at 7am",
            "2027-01-11 07:00",
        ),
    ]);
}

#[test]
fn a_morning_time_with_tonight_is_on_the_next_day() {
    assert_due(&[("set an alarm tonight for 7am", "2027-01-11 07:00")]);
}

#[test]
fn a_possessive_day_dates_only_a_task_that_happens_at_its_event() {
    assert_due(&[
        ("bring snacks to Friday's game", "2027-01-15"),
        ("plan Friday's game", ""),
        ("bring Friday's notes to the meeting", ""),
        ("put the budget on Friday's agenda", ""),
    ]);
}
