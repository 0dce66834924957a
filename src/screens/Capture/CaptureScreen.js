import { useDispatch, useSelector } from 'react-redux';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { dismissCapture, selectCapture } from '../../store/captures';
import { CaptureProgress } from './CaptureProgress';
import { CaptureReview } from './CaptureReview';

export function CaptureScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const capture = useSelector(state => selectCapture(state, route.params.captureId));
  if (!capture) {
    return <Screen header={<StackHeader title="This note was cleared" />} />;
  }

  function dismissAndClose() {
    navigation.goBack();
    dispatch(dismissCapture(capture.id));
  }

  const Content = capture.status === 'done' ? CaptureReview : CaptureProgress;
  return <Content capture={capture} onDismiss={dismissAndClose} />;
}
