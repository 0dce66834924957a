//! The monthly limits, and the month that they apply to.

use jiff::{Timestamp, ToSpan, civil::Date};
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::{
    accounts::Tier,
    types::{LocalDate, Timezone},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum Action {
    Capture,
    Research,
    Plan,
}

impl Action {
    /// Returns `None` for no limit.
    pub(super) fn get_monthly_limit(self, tier: Tier) -> Option<i64> {
        match (tier, self) {
            (Tier::Pro, _) => None,
            (Tier::Free, Self::Capture) => Some(20),
            (Tier::Free, Self::Research) => Some(3),
            (Tier::Free, Self::Plan) => Some(5),
        }
    }
}

/// Returns the first day of the user's quota month. That is the local month, except that it never
/// moves back past a month with usage, so changing the time zone cannot reopen a month.
pub(super) async fn get_quota_month(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    timezone: &Timezone,
    now: Timestamp,
) -> sqlx::Result<LocalDate> {
    let local_month = LocalDate::from(timezone.to_jiff().to_datetime(now).date().first_of_month());
    sqlx::query_scalar!(
        r#"SELECT greatest($2, max(month)) AS "month!" FROM usage_runs WHERE user_id = $1"#,
        user_id,
        local_month as LocalDate,
    )
    .fetch_one(executor)
    .await
}

pub(super) fn compute_reset_time(month: Date, timezone: &Timezone) -> anyhow::Result<Timestamp> {
    let next_month = month.checked_add(1.month())?;
    Ok(next_month
        .to_zoned_datetime(timezone.to_jiff())?
        .timestamp())
}

#[cfg(test)]
mod tests {
    use jiff::civil::date;

    use super::*;

    #[test]
    fn counters_reset_at_local_midnight_after_a_dst_change() {
        let timezone = Timezone::try_from("America/New_York".to_owned()).unwrap();

        let reset_time = compute_reset_time(date(2027, 3, 1), &timezone).unwrap();

        assert_eq!(reset_time.to_string(), "2027-04-01T04:00:00Z");
    }
}
