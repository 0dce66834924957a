import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** Returns the ItemCard variant, icon and spoken status of a block's TimelineItem. */
export function getBlockStatus({ block: { task }, hasOverlap }) {
  if (task.status === 'done') {
    return { variant: 'done', icon: CircleCheck, status: 'done' };
  }
  if (hasOverlap) {
    return { variant: 'overlapping', icon: TriangleAlert, status: 'overlaps' };
  }
  if (task.reminder === 'alarm') {
    return { variant: 'accepted', icon: AlarmClock, status: 'has an alarm' };
  }
  return { variant: 'accepted' };
}
