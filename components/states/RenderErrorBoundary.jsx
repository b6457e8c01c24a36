import { Component } from 'react';
import { ServicesContext } from '../../context/ServicesContext';
import { reportError } from '../../domain/errors';

/**
 * Replaces its children when one of them throws while rendering.
 * @param {function} renderFallback - Receives a function that renders the children again.
 */
class RenderErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    // SQLite can return a damaged row without an error, which then fails in a component.
    this.context.integrityService.verifyLog().catch(reportError);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return this.props.renderFallback(() => this.setState({ hasError: false }));
  }
}

export default RenderErrorBoundary;
