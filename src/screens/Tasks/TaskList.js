import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { LayoutAnimation, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { groupTasks } from '../../domain/taskOrder';
import { searchTasks } from '../../domain/taskSearch';
import { GUTTER, MOTION_DURATION_MS } from '../../theme/metrics';
import { CAPTURE_BUTTONS_HEIGHT } from '../Capture/CaptureButtons';
import { listTaskItems } from './listTaskItems';
import { TaskListMessage } from './TaskListMessage';
import { TaskRow } from './TaskRow';
import { useListedTasks } from './useListedTasks';

/** The list holds this many items until the user scrolls, so its cost does not grow with the account. */
const INITIAL_ITEM_LIMIT = 100;
/** Points of rows rendered beyond the viewport. A keystroke can replace every rendered row. */
const DRAW_DISTANCE = 250;
const SEARCH_DRAW_DISTANCE = 60;
const ROW_MOVE_ANIMATION = LayoutAnimation.create(MOTION_DURATION_MS, 'easeInEaseOut', 'opacity');

/**
 * Memoized, so that a keystroke renders it once, with the deferred query.
 * @param {{ today: string, query: string | null }} props query is null outside a search.
 */
export const TaskList = memo(function TaskList({ today, query }) {
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();
  const list = useRef(null);
  const [isDoneExpanded, setIsDoneExpanded] = useState(false);
  const [itemLimit, setItemLimit] = useState(INITIAL_ITEM_LIMIT);
  const isSearching = Boolean(query?.trim());

  const animateRowMove = useCallback(() => {
    if (!isMotionReduced) {
      list.current.prepareForLayoutAnimationRender();
      LayoutAnimation.configureNext(ROW_MOVE_ANIMATION);
    }
  }, [isMotionReduced]);
  const openTask = useCallback(taskId => navigation.navigate('Task', { taskId }), [navigation]);
  const { tasks, pinTask } = useListedTasks(animateRowMove);

  const groups = useMemo(
    () => groupTasks(query === null ? tasks : searchTasks(tasks, query), today),
    [tasks, query, today],
  );
  const items = useMemo(
    () => listTaskItems(groups, { isDoneExpanded: isDoneExpanded || isSearching, itemLimit }),
    [groups, isDoneExpanded, isSearching, itemLimit],
  );

  useEffect(() => {
    list.current.scrollToTop({ animated: false });
    setItemLimit(INITIAL_ITEM_LIMIT);
  }, [query]);

  function renderItem({ item }) {
    if (item.type === 'task') {
      return (
        <TaskRow
          taskId={item.key}
          today={today}
          isFirst={item.isFirst}
          isLast={item.isLast}
          onOpen={openTask}
          onToggle={pinTask}
        />
      );
    }
    return (
      <SectionHeader title={item.title} count={item.count}>
        {item.group === 'today' && !isSearching && (
          <Button
            label="Plan my day"
            variant="link"
            isCompact
            onPress={() => navigation.navigate('Plan', { date: today })}
          />
        )}
        {item.group === 'done' && !isSearching && (
          <Button
            label={isDoneExpanded ? 'Hide' : 'Show'}
            aria-label={isDoneExpanded ? 'Hide done tasks' : 'Show done tasks'}
            variant="link"
            isCompact
            onPress={() => setIsDoneExpanded(!isDoneExpanded)}
          />
        )}
      </SectionHeader>
    );
  }

  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      ListHeaderComponent={<TaskListMessage groups={groups} isSearching={isSearching} />}
      drawDistance={query === null ? DRAW_DISTANCE : SEARCH_DRAW_DISTANCE}
      onEndReached={() => setItemLimit(Math.max(itemLimit, items.length * 2))}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<SyncRefreshControl />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: CAPTURE_BUTTONS_HEIGHT + GUTTER },
});
