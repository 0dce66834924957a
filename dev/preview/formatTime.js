/** Returns the `{ digits, period }` of time on the device's clock; period is '' for 24 hours. */
export function formatClockTime(time, { timezone, uses24HourClock }) {
  const [digits, period = ''] = new Date(time)
    .toLocaleTimeString('en-US', {
      timeZone: timezone,
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    })
    .split(/\s/);
  return { digits, period };
}

export function formatDateTime(time, state) {
  const { digits, period } = formatClockTime(time, state);
  const date = new Date(time).toLocaleDateString('en-US', {
    timeZone: state.timezone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  });
  return `${date}, ${digits} ${period}`.trim();
}
