import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AlertProblemNotice } from '../../components/AlertProblemNotice';
import { selectAlertProblem } from '../../store/alerts';
import { GUTTER } from '../../theme/metrics';

/** Warns for as long as an upcoming reminder cannot work as asked, wherever it was set. */
export function AlertWarning() {
  const problem = useSelector(selectAlertProblem);
  return problem && <AlertProblemNotice problem={problem} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginBottom: 6 },
});
