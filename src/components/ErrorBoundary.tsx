import {Component, type PropsWithChildren} from 'react';
import type {CrashSink} from '@nativeModules/CrashSink';
import {ErrorFallback} from './ErrorFallback';

interface ErrorBoundaryProps extends PropsWithChildren {
  crashSink: CrashSink;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports a render error, and mounts its children again when the user continues. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  componentDidCatch(error: unknown) {
    this.props.crashSink.report(error);
  }

  render() {
    if (this.state.hasError) {
      return (
        <ErrorFallback onContinue={() => this.setState({hasError: false})} />
      );
    }
    return this.props.children;
  }
}
