import { MINUTE_MS } from '../../src/domain/dates';
import { computeFocusProgress } from '../../src/domain/focusProgress';

test.each([
  [15, 0, 60, 0.25, 'of about 1 h'],
  [15, 30, 60, 0.75, '45 min of about 1 h'],
  [72, 0, 60, 1, '12 min over the estimate'],
  [90, 0, null, 0.5, 'of focus'],
  [15, 30, null, 0.25, '45 min in total'],
])(
  '%i min after %i earlier min with estimate %p fills %p of the ring',
  (elapsedMin, earlierMin, estimateMin, progress, caption) => {
    expect(
      computeFocusProgress({ elapsedMs: elapsedMin * MINUTE_MS, earlierMin, estimateMin }),
    ).toEqual({ progress, caption });
  },
);
