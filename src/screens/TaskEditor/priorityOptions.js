export const PRIORITY_LABELS = { none: 'None', low: 'Low', medium: 'Medium', high: 'High' };

export const PRIORITY_COLORS = {
  low: 'priorityLow',
  medium: 'priorityMedium',
  high: 'priorityHigh',
};
