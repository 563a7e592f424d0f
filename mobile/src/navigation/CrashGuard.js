import { hide as hideSplash } from 'expo-splash-screen';
import { Component } from 'react';
import { EmptyState } from '../components/feedback/EmptyState';
import { t } from '../i18n';

/** Offers a fresh start in place of a blank screen when rendering throws. React itself logs the error. */
export class CrashGuard extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch() {
    hideSplash();
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon="bandage-outline"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        actionLabel={t('common.retry')}
        onAction={() => this.setState({ hasCrashed: false })}
        style={{ flex: 1, justifyContent: 'center' }}
      />
    );
  }
}
