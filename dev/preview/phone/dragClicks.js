const TAP_SLOP = 10;

/** A phone cancels a press when the finger drags; a browser still clicks at the end of a mouse drag. */
export function suppressClicksAfterDrags() {
  let pressPoint = null;
  addEventListener('pointerdown', ({ x, y }) => (pressPoint = { x, y }), { capture: true });
  addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.hypot(event.x - pressPoint.x, event.y - pressPoint.y) > TAP_SLOP) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
