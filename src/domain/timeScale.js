/**
 * A piecewise linear map between instants and vertical offsets in points.
 * @typedef {{ instants: number[], offsets: number[] }} TimeScale
 */
import { HOUR_MS } from './dates';

/**
 * Returns a scale of hourHeight per hour over day and intervals, stretched wherever an interval
 * would be shorter than minHeight. Short neighbors thus stay readable and never cover each other.
 */
export function createTimeScale(day, intervals, { hourHeight, minHeight }) {
  const bounds = [day, ...intervals].flatMap(({ start, end }) => [start, end]);
  const instants = [...new Set(bounds)].sort((first, second) => first - second);
  const offsets = [0];
  for (let index = 1; index < instants.length; index++) {
    const elapsedHours = (instants[index] - instants[index - 1]) / HOUR_MS;
    const minOffsets = intervals
      .filter(({ end }) => end === instants[index])
      .map(({ start }) => offsets[instants.indexOf(start)] + minHeight);
    offsets.push(Math.max(offsets[index - 1] + elapsedHours * hourHeight, ...minOffsets));
  }
  return { instants, offsets };
}

/** Maps value from ascending inputs to outputs, clamped to their range. */
function interpolateValue(value, inputs, outputs) {
  'worklet';
  const index = inputs.findIndex(input => input >= value);
  if (index <= 0) {
    return outputs[index === 0 ? 0 : outputs.length - 1];
  }
  const fraction = (value - inputs[index - 1]) / (inputs[index] - inputs[index - 1]);
  return outputs[index - 1] + fraction * (outputs[index] - outputs[index - 1]);
}

export function getOffsetAt(scale, instant) {
  'worklet';
  return interpolateValue(instant, scale.instants, scale.offsets);
}

export function getInstantAt(scale, offset) {
  'worklet';
  return interpolateValue(offset, scale.offsets, scale.instants);
}
