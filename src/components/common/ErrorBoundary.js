import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../design/Button.js';
import { EmptyState } from '../../design/EmptyState.js';
import { useTheme } from '../../design/useTheme.js';

function ErrorFallback({ onReset }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('crash.title')}
      message={t('crash.message')}
      style={{ backgroundColor: colors.background }}
    >
      <Button label={t('crash.action')} onPress={onReset} />
    </EmptyState>
  );
}

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onReset={() => this.setState({ hasError: false })} />;
  }
}
