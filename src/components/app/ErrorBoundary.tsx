/** Catches a screen that fails to draw, reports it, and offers a way back. */
import { Component, type ReactNode } from 'react';

import { i18n } from '../../i18n';
import { Button, EmptyState, Screen } from '../ui';

interface Props {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface State {
  failed: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  state: State = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.failed) {
      return this.props.children;
    }
    return (
      <Screen
        footer={
          <Button
            label={i18n.t('common.crash.action')}
            onPress={() => this.setState({ failed: false })}
          />
        }
      >
        <EmptyState
          icon="alert-circle-outline"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
        />
      </Screen>
    );
  }
}
