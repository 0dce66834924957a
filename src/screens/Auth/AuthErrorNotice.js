import { isUnreachableError } from '../../api/ApiError';
import { Notice } from '../../components/Notice';
import { describeEmailError } from './authMessages';

/** The error of action, a result of useAsyncAction, with Retry when the server was unreachable. */
export function AuthErrorNotice({ action, ...noticeProps }) {
  if (!action.error) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={describeEmailError(action.error)}
      actionLabel={isUnreachableError(action.error) ? 'Retry' : undefined}
      onAction={() => action.run()}
      {...noticeProps}
    />
  );
}
