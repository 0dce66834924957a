import { memo } from 'react';
import { shallowEqual } from 'react-redux';

/** Every layout builds new TimelineItems, so the `item` prop of Component is compared by value. */
export function memoizeItemView(Component) {
  return memo(
    Component,
    ({ item: previousItem, ...previousProps }, { item, ...props }) =>
      shallowEqual(previousProps, props) && JSON.stringify(previousItem) === JSON.stringify(item),
  );
}
