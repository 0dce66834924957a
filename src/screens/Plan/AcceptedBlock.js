import CirclePlay from 'lucide-react-native/icons/circle-play';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '../../components/IconButton';
import { createStyleHook } from '../../hooks/createStyleHook';
import { TOUCH_TARGET, radii } from '../../theme/metrics';
import { useStartFocus } from '../Focus/useStartFocus';
import { ItemCard } from './ItemCard';
import { SwipeToRemove } from './SwipeToRemove';
import { getBlockStatus } from './blockStatus';
import { memoizeItemView } from './memoizeItemView';
import { getItemFrame } from './timelineMetrics';
import { useBlockActions } from './useBlockActions';
import { useBlockDrag } from './useBlockDrag';

/** A solid block: a press calls onOpen, a long press drags it, and a swipe removes it. */
export const AcceptedBlock = memoizeItemView(function AcceptedBlock({
  planId,
  item,
  sharedScale,
  day,
  scroll,
  isCurrent,
  onOpen,
}) {
  const styles = useStyles();
  const startFocus = useStartFocus();
  const { moveWithUndo, removeWithUndo } = useBlockActions(planId);
  const { block } = item;
  const { gesture, draggedStart, positionStyle } = useBlockDrag({
    item,
    sharedScale,
    day,
    scroll,
    onDrop: start => moveWithUndo(block, start),
  });

  const isDragging = draggedStart !== null;
  const start = draggedStart ?? item.start;
  const status = isDragging ? { variant: 'dragged', icon: GripVertical } : getBlockStatus(item);
  const hasFocusButton = isCurrent && status.variant === 'accepted' && item.columnCount === 1;
  // A lifted block takes the full width, which leaves room for its time.
  const shownItem = isDragging ? { ...item, columnIndex: 0, columnCount: 1 } : item;

  return (
    <Animated.View style={[getItemFrame(shownItem), isDragging && styles.front, positionStyle]}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={[styles.surface, isDragging && styles.liftedSurface]}>
          <SwipeToRemove isEnabled={!isDragging} onRemove={() => removeWithUndo(block)}>
            <ItemCard
              {...status}
              item={shownItem}
              title={block.task.title}
              interval={{ start, end: start + item.end - item.start }}
              onPress={() => onOpen(planId, block)}
              scrollOffset={scroll.offset}
              style={hasFocusButton && styles.cardWithButton}
            />
            {hasFocusButton && (
              <IconButton
                icon={CirclePlay}
                label={`Start focus on ${block.task.title}`}
                color="accent"
                hasBackground={false}
                onPress={() => startFocus(block.taskId)}
                style={styles.focusButton}
              />
            )}
          </SwipeToRemove>
        </View>
      </GestureDetector>
    </Animated.View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  front: { zIndex: 1 },
  surface: { flex: 1, borderRadius: radii.field },
  liftedSurface: { transform: [{ translateX: 6 }], boxShadow: `0 6px 18px ${colors.accentGlow}` },
  cardWithButton: { paddingRight: TOUCH_TARGET },
  focusButton: { position: 'absolute', top: -1.5, right: 0 },
}));
