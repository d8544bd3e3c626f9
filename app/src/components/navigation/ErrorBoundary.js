import { Component } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { reportError } from '../../services/crashReports';
import Button from '../../ui/Button.js';
import EmptyState from '../../ui/feedback/EmptyState.js';
import { TriangleAlertIcon } from '../../ui/icons.js';
import Screen from '../../ui/layout/Screen.js';

/** `onReset` runs before the children mount again, to steer them away from what failed. */
export default class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error) {
    reportError(error);
  }

  handleReset = () => {
    this.props.onReset?.();
    this.setState({ failed: false });
  };

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <SafeAreaProvider>
        <Screen edges={['top', 'bottom']} contentStyle={styles.content}>
          <EmptyState
            icon={TriangleAlertIcon}
            title="Something went wrong"
            text="The changes that you saved are safe."
          >
            <Button title="Back to the app" onPress={this.handleReset} />
          </EmptyState>
        </Screen>
      </SafeAreaProvider>
    );
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
