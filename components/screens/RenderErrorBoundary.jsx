import { Component } from 'react';
import FailureScreen from './FailureScreen';

/** Displays a failure screen when a descendant throws while rendering. */
class RenderErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FailureScreen
        title="Something went wrong"
        message="Your log is saved and your timers are still running."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}

export default RenderErrorBoundary;
