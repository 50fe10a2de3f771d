import {Component, type PropsWithChildren} from 'react';
import {FailureScreen} from './FailureScreen';

interface ErrorBoundaryState {
  failure: {error: unknown} | null;
}

/** Catches an exception from the rendering of `children`. A retry mounts them again. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = {failure: null};

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return {failure: {error}};
  }

  override render() {
    const {failure} = this.state;
    if (!failure) return this.props.children;
    return <FailureScreen error={failure.error} onRetry={() => this.setState({failure: null})} />;
  }
}
