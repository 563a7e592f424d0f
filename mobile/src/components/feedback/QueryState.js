import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { space } from '../../theme';
import { EmptyState } from './EmptyState';

export function Spinner() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={tones.accent.ink}
      style={{ padding: space.xxlarge }}
    />
  );
}

/**
 * Stands in for a react-query `query` while it loads or fails. Once there is data, even from the cache, it renders its
 * children, which may be a function of the data.
 */
export function QueryState({ query, children }) {
  const { t } = useTranslation();
  if (query.data !== undefined) return typeof children === 'function' ? children(query.data) : children;

  const failure = query.error ?? query.failureReason;
  if (!failure && !query.isPaused) return <Spinner />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="caution"
      title={t('common.loadFailed')}
      message={failure?.message ?? t('common.loadOffline')}
      actionLabel={t('common.retry')}
      onAction={() => query.refetch()}
    />
  );
}
