import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectHasAiConsent, updateAccount } from '../../store/session';
import { describeError } from '../../utils/describeError';
import { ConsentTerms } from '../Access/ConsentTerms';
import { FeatureIntro } from './FeatureIntro';

const GRANTED_CONTENT = {
  title: 'AI features are on',
  message:
    'They turn your notes into tasks, plan your day and research a task. If you turn them off, notes that are still in progress stop and stay on this phone.',
  buttonLabel: 'Turn off AI features',
  buttonVariant: 'tinted',
};

const REVOKED_CONTENT = {
  title: 'AI features are off',
  message:
    'Nothing goes to the AI service. You can still add tasks and habits by hand. Notes, day plans and research need your permission.',
  buttonLabel: 'Accept and turn on',
  buttonVariant: 'filled',
};

export function AiFeaturesScreen() {
  const dispatch = useDispatch();
  const hasConsent = useSelector(selectHasAiConsent);
  const toggle = useAsyncAction(() => dispatch(updateAccount({ aiConsent: !hasConsent })));
  const content = hasConsent ? GRANTED_CONTENT : REVOKED_CONTENT;

  return (
    <Screen
      header={<StackHeader title="AI features" />}
      footer={
        <>
          {toggle.error && (
            <Notice tone="danger" message={describeError(toggle.error)} style={styles.notice} />
          )}
          <Button
            label={content.buttonLabel}
            variant={content.buttonVariant}
            isLoading={toggle.isRunning}
            onPress={toggle.run}
          />
        </>
      }
    >
      <FeatureIntro icon={Sparkles} title={content.title} message={content.message} />
      <Card>
        <ConsentTerms />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 6 },
});
