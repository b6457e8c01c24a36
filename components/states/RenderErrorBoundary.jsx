import { Component } from 'react';

/**
 * Replaces its children when one of them throws while rendering.
 * @param {function} renderFallback - Receives a function that renders the children again.
 */
class RenderErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return this.props.renderFallback(() => this.setState({ hasError: false }));
  }
}

export default RenderErrorBoundary;
