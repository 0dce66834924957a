//! The body of `POST /plans` and its validation.

use actix_web::http::StatusCode;
use jiff::Timestamp;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::{
    error::{ApiError, ApiResult},
    scheduling::{Interval, resolve_local_time},
    types::{LocalDate, LocalTime, RecordId, Timezone, UtcTimestamp},
};

const MAX_BUSY_INTERVAL_COUNT: usize = 500;

/// The times of a calendar event. Its title never leaves the device.
#[derive(Deserialize, ToSchema)]
pub struct BusyInterval {
    pub start: UtcTimestamp,
    pub end: UtcTimestamp,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlanRequest {
    pub id: RecordId,
    pub date: LocalDate,
    pub window_start: LocalTime,
    pub window_end: LocalTime,
    pub timezone: Timezone,
    /// The device's clock.
    pub requested_at: UtcTimestamp,
    #[schema(max_items = 500)]
    pub busy_intervals: Vec<BusyInterval>,
    /// The draft to regenerate, or the accepted plan to replan.
    pub replaces_plan_id: Option<RecordId>,
}

impl PlanRequest {
    pub fn validate(&self) -> ApiResult<()> {
        let (start, end) = (self.window_start, self.window_end);
        if end <= start {
            let message = format!("windowEnd ({end}) must be later than windowStart ({start})");
            return Err(ApiError::new(
                StatusCode::BAD_REQUEST,
                "invalid_window",
                message,
            ));
        }
        let (date, today) = (self.date, self.get_today());
        if date < today {
            let message =
                format!("date ({date}) must not precede the date of requestedAt ({today})");
            return Err(ApiError::new(
                StatusCode::BAD_REQUEST,
                "date_in_past",
                message,
            ));
        }
        let window = self.resolve_window()?;
        if !UtcTimestamp::is_supported(window.start) || !UtcTimestamp::is_supported(window.end) {
            return Err(ApiError::invalid_request(format!(
                "date ({date}) has a window outside the supported years in UTC"
            )));
        }
        self.validate_busy_intervals()
            .map_err(ApiError::invalid_request)
    }

    pub fn get_today(&self) -> LocalDate {
        self.timezone
            .to_jiff()
            .to_datetime(self.requested_at.to_jiff())
            .date()
            .into()
    }

    /// Returns the instant of `time` on the planned date.
    pub fn resolve_time(&self, time: LocalTime) -> anyhow::Result<Timestamp> {
        let local_time = self.date.to_jiff().to_datetime(time.to_jiff());
        Ok(resolve_local_time(local_time, &self.timezone.to_jiff())?)
    }

    pub fn resolve_window(&self) -> anyhow::Result<Interval> {
        Ok(Interval {
            start: self.resolve_time(self.window_start)?,
            end: self.resolve_time(self.window_end)?,
        })
    }

    fn validate_busy_intervals(&self) -> Result<(), String> {
        let count = self.busy_intervals.len();
        if count > MAX_BUSY_INTERVAL_COUNT {
            return Err(format!(
                "busyIntervals: length ({count}) must be at most {MAX_BUSY_INTERVAL_COUNT}"
            ));
        }
        for (index, BusyInterval { start, end }) in self.busy_intervals.iter().enumerate() {
            if end < start {
                return Err(format!(
                    "busyIntervals[{index}]: end ({end}) must not precede start ({start})"
                ));
            }
        }
        Ok(())
    }
}
