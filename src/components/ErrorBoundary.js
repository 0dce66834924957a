import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { ScrollView } from 'react-native';
import { createStyleHook } from '../hooks/createStyleHook';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Replaces the screens after a render error. Restart mounts them again over the same store. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <CrashMessage onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

function CrashMessage({ onRestart }) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon={TriangleAlert}
        title="Voice Do hit a problem."
        message="Your saved tasks are safe. Restart to carry on."
      >
        <Button label="Restart" onPress={onRestart} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { backgroundColor: colors.canvas },
  content: { flexGrow: 1, justifyContent: 'center', padding: 24 },
}));
