import { Component } from 'react';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { RecoveryScreen } from './RecoveryScreen';

class RenderErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}

/** Replaces the app with the recovery screen after a render error or any other fatal error. */
export function ErrorBoundary({ onReopen, children }) {
  const { crashReports } = useServices();
  const hasFatalError = useServiceState('crashReports', (state) => state.fatalReport !== null);

  function reopenApp() {
    onReopen?.();
    crashReports.clearFatalReport();
  }

  if (hasFatalError) return <RecoveryScreen onReopen={reopenApp} />;
  return (
    <RenderErrorBoundary
      onError={(error) => crashReports.reportError({ error, kind: 'render', isFatal: true })}
    >
      {children}
    </RenderErrorBoundary>
  );
}
