import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useCaptureInput } from './CaptureContext';

/** Acts once on the route parameters of voicedo://record and voicedo://note?text=. */
export function CaptureLinkHandler() {
  const navigation = useNavigation();
  const { captureMode, text } = useRoute().params ?? {};
  const { openNote, startRecording } = useCaptureInput();

  const openCaptureInput = useEffectEvent(() => {
    navigation.setParams({ captureMode: undefined, text: undefined });
    // A parameter that the URL repeats arrives as an array.
    return captureMode === 'record' ? startRecording() : openNote([text].flat().join('\n'));
  });

  useEffect(() => {
    if (captureMode) {
      openCaptureInput();
    }
  }, [captureMode]);

  return null;
}
