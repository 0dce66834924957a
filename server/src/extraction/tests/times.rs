//! Time rules. The capture time is Sunday 2027-01-10 10:00 unless a test names another.

use super::{assert_due, assert_due_at, assert_dues, assert_unchanged};

#[test]
fn written_times_are_understood() {
    assert_due(&[
        ("swim at 7.30 p.m.", "2027-01-10 19:30"),
        ("swim at 18:05", "2027-01-10 18:05"),
        ("swim at 415pm", "2027-01-10 16:15"),
    ]);
}

#[test]
fn spoken_times_are_understood() {
    assert_due(&[
        ("school pickup at quarter to three", "2027-01-10 14:45"),
        ("swim at five past two", "2027-01-10 14:05"),
        ("swim at four oh five", "2027-01-10 16:05"),
    ]);
}

#[test]
fn day_parts_have_default_times() {
    assert_due(&[
        ("swim tomorrow morning", "2027-01-11 09:00"),
        ("swim tomorrow at noon", "2027-01-11 12:00"),
        ("swim this afternoon", "2027-01-10 14:00"),
        ("swim this evening", "2027-01-10 18:00"),
        ("swim tonight", "2027-01-10 20:00"),
    ]);
}

#[test]
fn a_day_part_that_has_passed_today_is_the_next_full_hour() {
    assert_due(&[("swim this morning", "2027-01-10 11:00")]);
}

#[test]
fn a_day_part_decides_between_am_and_pm() {
    assert_due(&[
        ("swim tomorrow morning at 5", "2027-01-11 05:00"),
        ("swim at 9 tomorrow night", "2027-01-11 21:00"),
        ("dinner on Friday at 8", "2027-01-15 20:00"),
    ]);
}

#[test]
fn wake_me_means_the_morning() {
    assert_due(&[("wake me at 3", "2027-01-11 03:00")]);
}

#[test]
fn with_a_date_one_to_six_is_pm_and_seven_to_eleven_is_am() {
    assert_due(&[
        ("swim tomorrow at 6", "2027-01-11 18:00"),
        ("swim tomorrow at 7", "2027-01-11 07:00"),
        ("swim tomorrow at 12", "2027-01-11 12:00"),
    ]);
}

#[test]
fn with_no_date_an_hour_is_its_next_daytime_occurrence() {
    assert_due(&[
        ("swim at 11", "2027-01-10 11:00"),
        ("swim at 9", "2027-01-10 21:00"),
    ]);
}

#[test]
fn late_at_night_an_hour_with_no_date_is_tomorrow() {
    assert_due_at(
        "2027-01-10T22:30[UTC]",
        &[
            ("swim at 11", "2027-01-11 11:00"),
            ("swim at 3", "2027-01-11 15:00"),
        ],
    );
}

#[test]
fn the_morning_of_an_alarm_with_no_subject_starts_at_four() {
    assert_due(&[
        ("alarm for 6:30 tomorrow", "2027-01-11 06:30"),
        ("alarm for 3 tomorrow", "2027-01-11 15:00"),
    ]);
}

#[test]
fn with_today_a_time_that_is_ahead_wins() {
    assert_due(&[("swim today at 8", "2027-01-10 20:00")]);
}

#[test]
fn the_small_hours_of_a_night_are_on_the_next_date() {
    assert_due(&[
        ("stargaze tonight at 1", "2027-01-11 01:00"),
        ("stargaze Friday at midnight", "2027-01-16 00:00"),
    ]);
}

#[test]
fn durations_are_added_to_the_capture_time() {
    assert_due(&[
        ("swim in half an hour", "2027-01-10 10:30"),
        ("swim in 2 hours and 15 minutes", "2027-01-10 12:15"),
        ("swim 90 mins from now", "2027-01-10 11:30"),
    ]);
}

#[test]
fn a_duration_is_elapsed_time_across_a_dst_change() {
    assert_due_at(
        "2027-03-14T01:50[America/New_York]",
        &[("swim in 20 minutes", "2027-03-14 03:10")],
    );
}

#[test]
fn a_time_range_is_due_at_its_start() {
    assert_due(&[
        ("swim 2-4pm", "2027-01-10 14:00"),
        ("swim tomorrow from 11 to 1pm", "2027-01-11 11:00"),
    ]);
}

#[test]
fn a_correction_keeps_the_last_value() {
    assert_due(&[
        ("swim at 3, no, make that 4", "2027-01-10 16:00"),
        ("swim Friday at 8pm sorry 9", "2027-01-15 21:00"),
        ("swim in 10, no, 20 minutes", "2027-01-10 10:20"),
    ]);
}

#[test]
fn a_lead_time_moves_the_reminder_ahead_of_its_subject() {
    assert_due(&[(
        "remind me 30 minutes before the match at 3pm",
        "2027-01-10 14:30",
    )]);
}

#[test]
fn a_list_of_times_gives_a_task_for_each() {
    assert_dues(
        "take the drops tomorrow at 8am and 8pm",
        &["2027-01-11 08:00", "2027-01-11 20:00"],
    );
}

#[test]
fn numbers_that_only_look_like_times_set_none() {
    assert_unchanged(&[
        "Meet at 5 Elm Street",
        "Look at 3 flats",
        "Book a table for 6",
        "Read John 3:16",
        "Run for 30 minutes",
    ]);
}

#[test]
fn a_reminder_time_takes_the_day_of_the_event_before_it() {
    assert_due(&[("recital on Friday at 3, remind me at 2", "2027-01-15 14:00")]);
}

#[test]
fn times_typed_without_spaces_are_understood() {
    assert_due(&[
        ("swim at7pm", "2027-01-10 19:00"),
        ("swim tomorrow/6a", "2027-01-11 06:00"),
    ]);
}

#[test]
fn a_number_after_for_is_an_hour_only_for_an_appointment() {
    assert_due(&[
        (
            "schedule a call with Ida for 11 tomorrow",
            "2027-01-11 11:00",
        ),
        ("book a table for 4 tomorrow", "2027-01-11"),
    ]);
}

#[test]
fn minutes_after_hours_need_no_unit() {
    assert_due(&[("alarm in an hour and twenty", "2027-01-10 11:20")]);
}

#[test]
fn a_replaced_time_is_ignored() {
    assert_due(&[("set my alarm for 6pm instead of 7", "2027-01-10 18:00")]);
}

#[test]
fn a_reminder_at_the_end_of_the_day_is_in_the_evening() {
    assert_due(&[(
        "remind me at the end of the day to lock up",
        "2027-01-10 18:00",
    )]);
}

#[test]
fn an_hour_for_going_to_bed_is_at_night() {
    assert_due(&[("go to bed at 11", "2027-01-10 23:00")]);
}

#[test]
fn a_small_number_before_an_alarm_is_its_time_and_not_a_count() {
    assert_due(&[
        ("set a 4 pm alarm", "2027-01-10 16:00"),
        ("set a two thirty alarm", "2027-01-10 14:30"),
        ("set a 2 hour alarm", "2027-01-10 12:00"),
    ]);
}

#[test]
fn a_meal_does_not_make_a_late_morning_hour_pm() {
    assert_due(&[("buy rice for dinner tomorrow at 11", "2027-01-11 11:00")]);
}

#[test]
fn a_day_part_directly_after_a_request_needs_no_preposition() {
    assert_due(&[("remind me mid afternoon tomorrow", "2027-01-11 14:00")]);
}
