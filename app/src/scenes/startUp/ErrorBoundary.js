import { Component } from "react";

import { FailureScreen } from "./FailureScreen";

/** Replaces `children` with the helplines when they throw, and calls `onError(error, componentStack)`. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error, { componentStack }) {
    this.props.onError(error, componentStack);
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="It’s nothing you did. What you’ve saved is safe."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
