import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ItemCard } from './ItemCard';
import { getBlockStatus } from './blockStatus';
import { memoizeItemView } from './memoizeItemView';
import { getItemFrame } from './timelineMetrics';

/** A dashed block. A press opens its task. */
export const DraftBlock = memoizeItemView(function DraftBlock({ item, scrollOffset }) {
  const navigation = useNavigation();
  const { task } = item.block;
  const { icon, status } = getBlockStatus(item);

  return (
    <View style={getItemFrame(item)}>
      <ItemCard
        item={item}
        scrollOffset={scrollOffset}
        variant="draft"
        title={task.title}
        interval={item}
        icon={icon}
        status={status ? `draft, ${status}` : 'draft'}
        onPress={() => navigation.navigate('Task', { taskId: task.id })}
      />
    </View>
  );
});
