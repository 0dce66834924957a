import fc from 'fast-check';
import { listDayEvents } from '../../src/domain/calendarEvents';
import { HOUR_MS, fromMinuteOfDay } from '../../src/domain/dates';
import { getDayInterval } from '../../src/domain/intervals';
import { getInstantAt, getOffsetAt } from '../../src/domain/timeScale';
import { findScrollAnchor, layOutTimeline, listHourMarks } from '../../src/domain/timelineLayout';
import {
  DAY,
  TIMEZONE,
  buildEvent,
  buildInterval,
  buildTaskBlock,
  getInstant,
  getTimestamp,
} from './builders';

const METRICS = { hourHeight: 60, minHeight: 30 };
const TOLERANCE = 1e-6;

function layOutDay(blocks, events = [], excludedKeys = []) {
  const dayEvents = listDayEvents(events, [], excludedKeys);
  return layOutTimeline({ day: DAY, blocks, events: dayEvents }, METRICS);
}

const listHourTimes = date =>
  listHourMarks(getDayInterval(date, TIMEZONE), TIMEZONE).map(({ time }) => time);

test('a block is positioned by its times', () => {
  const { items } = layOutDay([buildTaskBlock('Write', '09:00', '10:30')]);

  expect(items).toMatchObject([{ top: 540, height: 90, columnCount: 1, hasOverlap: false }]);
});

test('consecutive short blocks get the minimum height and the full width', () => {
  const blocks = [buildTaskBlock('A', '09:00', '09:05'), buildTaskBlock('B', '09:05', '09:10')];

  expect(layOutDay(blocks).items).toMatchObject([
    { top: 540, height: 30, columnCount: 1 },
    { top: 570, height: 30, columnCount: 1 },
  ]);
});

test('overlapping blocks are side by side and marked', () => {
  const blocks = [buildTaskBlock('A', '09:00', '10:00'), buildTaskBlock('B', '09:30', '10:30')];

  expect(layOutDay(blocks).items).toMatchObject([
    { columnIndex: 0, columnCount: 2, hasOverlap: true },
    { columnIndex: 1, columnCount: 2, hasOverlap: true },
  ]);
});

test('a block over an excluded event is not marked', () => {
  const events = [buildEvent('Talk', '09:00', '10:00')];
  const [{ key }] = listDayEvents(events, [], []);

  const { items } = layOutDay([buildTaskBlock('A', '09:00', '10:00')], events, [key]);

  expect(items.find(item => item.block).hasOverlap).toBe(false);
});

test('an event without a duration has the minimum height', () => {
  const { items } = layOutDay([], [buildEvent('Deadline', '12:00', '12:00')]);

  expect(items[0].height).toBe(METRICS.minHeight);
});

test('a block that a time zone change puts before midnight stays on the timeline', () => {
  const block = {
    ...buildTaskBlock('A', '00:00', '01:00'),
    start: getTimestamp('23:00', '2027-01-09'),
  };

  expect(layOutDay([block]).items).toMatchObject([{ top: 0, height: 120 }]);
});

describe('for any blocks', () => {
  const blockArbitrary = fc
    .tuple(fc.integer({ min: 540, max: 720 }), fc.integer({ min: 1, max: 90 }))
    .map(([minute, duration]) =>
      buildTaskBlock('A', fromMinuteOfDay(minute), fromMinuteOfDay(minute + duration)),
    );
  const assertForLayouts = check =>
    fc.assert(
      fc.property(fc.array(blockArbitrary, { maxLength: 12 }), blocks => check(layOutDay(blocks))),
      { seed: 1 },
    );

  test('no block is shorter than the minimum height', () => {
    assertForLayouts(({ items }) => {
      expect(items.filter(item => item.height < METRICS.minHeight - TOLERANCE)).toEqual([]);
    });
  });

  test('no block covers another', () => {
    const isCovering = (upper, lower) =>
      upper.columnIndex === lower.columnIndex && upper.top + upper.height > lower.top + TOLERANCE;

    assertForLayouts(({ items }) => {
      const coveringItems = items.filter((item, index) =>
        items.slice(index + 1).some(other => isCovering(item, other)),
      );
      expect(coveringItems).toEqual([]);
    });
  });

  test('an offset maps back to its instant', () => {
    const instant = getInstant('10:35');

    assertForLayouts(({ scale }) => {
      expect(getInstantAt(scale, getOffsetAt(scale, instant))).toBeCloseTo(instant, 0);
    });
  });
});

test('the day on which DST starts skips 02:00', () => {
  expect(listHourTimes('2027-03-14').slice(0, 3)).toEqual(['00:00', '01:00', '03:00']);
});

test('the day on which DST ends repeats 01:00', () => {
  expect(listHourTimes('2027-11-07').slice(0, 4)).toEqual(['00:00', '01:00', '01:00', '02:00']);
});

describe('the scroll anchor', () => {
  const dayPlan = {
    day: DAY,
    window: buildInterval('09:00', '17:00'),
    blocks: [buildTaskBlock('A', '11:00', '12:00')],
  };

  test('is the first block on another day', () => {
    expect(findScrollAnchor(dayPlan, DAY.end + HOUR_MS)).toBe(getInstant('11:00'));
  });

  test('is the start of the window without blocks', () => {
    expect(findScrollAnchor({ ...dayPlan, blocks: [] }, DAY.start)).toBe(getInstant('09:00'));
  });

  test('is an hour mark shortly before now later in the day', () => {
    expect(findScrollAnchor(dayPlan, getInstant('15:10'))).toBe(getInstant('14:00'));
  });
});
