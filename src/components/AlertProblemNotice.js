import { useDispatch, useSelector } from 'react-redux';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { enablePermission, selectAlertPermission } from '../store/permissions';
import { Notice } from './Notice';

const FAILURE_HINT = "Turn it on for Voice Do in your phone's settings.";

/**
 * Explains problem, and links to the permission that fixes it.
 * @param {{ problem: import('../domain/alertProblems').AlertProblem }} props
 */
export function AlertProblemNotice({ problem: { message, isSevere, permissionName }, style }) {
  const dispatch = useDispatch();
  const status = useSelector(state => selectAlertPermission(state)[permissionName]);
  const enable = useAsyncAction(() => dispatch(enablePermission(permissionName)));
  const actionLabel = status === 'undetermined' ? 'Allow' : 'Open Settings';

  return (
    <Notice
      tone={isSevere || permissionName ? 'warning' : 'info'}
      message={enable.error ? `${message} ${FAILURE_HINT}` : message}
      actionLabel={permissionName && actionLabel}
      onAction={enable.run}
      style={style}
    />
  );
}
