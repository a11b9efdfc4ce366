import { Component } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../constants/layout';
import { EMERGENCY_NUMBER } from '../constants/phoneNumbers';
import { callPhoneNumber } from '../services/links';
import AppButton from './AppButton';
import ErrorPanel from './ErrorPanel';
import GradientBackground from './GradientBackground';

class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.error) return this.props.children;
    return (
      <GradientBackground>
        <ScrollView contentContainerStyle={styles.content}>
          <ErrorPanel error={this.state.error} onRetry={() => this.setState({ error: null })} />
          <AppButton
            variant="dangerOutlined"
            icon="phone"
            label="In an emergency, call 911"
            onPress={() => callPhoneNumber(EMERGENCY_NUMBER)}
          />
        </ScrollView>
      </GradientBackground>
    );
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, justifyContent: 'center', padding: SPACING.lg },
});

export default ErrorBoundary;
