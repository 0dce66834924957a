import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { useAdapters } from '../context/RuntimeContext';
import { useNow } from '../hooks/useClock';
import { selectReminderProblems } from '../store/alerts';
import { AlertProblemNotice } from './AlertProblemNotice';

/** Says why a reminder will not work as asked. A habit has a time but no date. */
export function ReminderNotice({ reminder, date, time, style }) {
  const { clock } = useAdapters();
  // Renders every minute, since the time can pass while the control is on screen.
  useNow();
  const problems = useSelector(
    state => selectReminderProblems(state, { reminder, date, time }, clock),
    shallowEqual,
  );
  if (problems.length === 0) {
    return null;
  }

  return (
    <View style={[styles.notices, style]}>
      {problems.map(problem => (
        <AlertProblemNotice key={problem.message} problem={problem} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: 8 },
});
