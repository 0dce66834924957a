import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getElapsedMs } from '../../domain/focusSession';
import { formatTimer } from '../../domain/formatters';
import { createStyleHook } from '../../hooks/createStyleHook';
import { pauseFocus, resumeFocus, selectActiveSession, selectActiveTask } from '../../store/focus';
import { GUTTER } from '../../theme/metrics';
import { useFocusNow } from './useFocusNow';

/** The active session above the tabs. */
export function FocusBar() {
  const session = useSelector(selectActiveSession);
  return session && <SessionBar session={session} />;
}

function SessionBar({ session }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const now = useFocusNow();
  const title = useSelector(selectActiveTask)?.title ?? 'Focus';
  const isPaused = session.pausedAt !== null;
  const color = isPaused ? 'textMuted' : 'accent';

  return (
    <View style={[styles.bar, isPaused && styles.pausedBar]}>
      <Touchable
        aria-label={`${isPaused ? 'Focus paused' : 'Focusing'} on ${title}`}
        onPress={() => navigation.navigate('Focus')}
        style={styles.summary}
      >
        <Icon icon={Timer} color={color} />
        <Text
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <Text variant="button" color={color} maxFontSizeMultiplier={1.4} style={styles.timer}>
          {formatTimer(getElapsedMs(session, now) / 1000)}
        </Text>
      </Touchable>
      <IconButton
        icon={isPaused ? Play : Pause}
        label={isPaused ? 'Resume focus' : 'Pause focus'}
        color="accent"
        hasBackground={false}
        onPress={() => dispatch(isPaused ? resumeFocus() : pauseFocus())}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 8,
    backgroundColor: colors.accentTint,
  },
  pausedBar: { backgroundColor: colors.inset },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  title: { flex: 1 },
  timer: { fontVariant: ['tabular-nums'] },
}));
