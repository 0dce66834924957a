import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useShowToast } from '../../context/ToastContext';
import { clipInterval } from '../../domain/intervals';
import { eventExclusionToggled } from '../../store/planning';
import { ItemCard } from './ItemCard';
import { memoizeItemView } from './memoizeItemView';
import { getItemFrame } from './timelineMetrics';

/** A calendar event. A press leaves it out of planning, or includes it again. */
export const EventBlock = memoizeItemView(function EventBlock({ item, scrollOffset }) {
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const { event } = item;

  function toggleExclusion() {
    dispatch(eventExclusionToggled(event.key));
    showToast({
      message: event.isExcluded
        ? 'The next plan will work around this event'
        : 'The next plan can use this time',
      onUndo: () => dispatch(eventExclusionToggled(event.key)),
    });
  }

  return (
    <View style={getItemFrame(item)}>
      <ItemCard
        item={item}
        scrollOffset={scrollOffset}
        variant={event.isExcluded ? 'excluded' : 'event'}
        title={event.title}
        interval={clipInterval(event, item)}
        icon={event.isExcluded ? LockOpen : Lock}
        status={event.isExcluded ? 'calendar event, left out of planning' : 'calendar event'}
        accessibilityHint="Switches whether plans work around this event"
        onPress={toggleExclusion}
      />
    </View>
  );
});
