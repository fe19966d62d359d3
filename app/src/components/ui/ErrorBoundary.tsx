import { Component, type ReactNode } from 'react';
import { i18n } from '../../locales';
import { reportError } from '../../services/crashReports';
import { EmptyState } from './States';

interface ErrorBoundaryProps {
  /** Shown instead of the usual message and its button. */
  fallback?: ReactNode;
  /** Called instead of sending a crash report. */
  onError?: (error: Error) => void;
  children: ReactNode;
}

/** Keeps a part that fails to draw from blanking the whole app. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override componentDidCatch(error: Error) {
    (this.props.onError ?? reportError)(error);
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      this.props.fallback ?? (
        <EmptyState
          icon="warning"
          title={i18n.t('common.problem.crashTitle')}
          message={i18n.t('common.problem.crashMessage')}
          action={{
            label: i18n.t('common.retry'),
            onPress: () => this.setState({ failed: false }),
          }}
        />
      )
    );
  }
}
