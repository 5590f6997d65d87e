import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { isRefusal } from '../data/client.js';
import { describeError } from '../i18n/describeError.js';
import { useTone } from '../theme/Tone.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';

/** Cached data outlasts a failed call, but not the server's word that it is gone or forbidden. */
export const hasData = (query) => query.data !== undefined && !isRefusal(query.error);

export function Loading() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={useTone().accent}
      aria-label={t('common.loading')}
      style={styles.loading}
    />
  );
}

/** Shows `children(data)`, or else the query's loading, offline or error state. */
export function QueryState({ query, children }) {
  const { t } = useTranslation();
  const { error } = query;
  if (hasData(query)) return children(query.data);
  if (!error) return <Loading />;
  if (isRefusal(error))
    return <EmptyState icon={SearchX} title={t('status.goneTitle')} hint={describeError(error)} />;
  const isOffline = error.code === 'unreachable';
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      kind="warning"
      title={isOffline ? t('status.offlineTitle') : t('status.failedTitle')}
      hint={describeError(error)}
    >
      <Button small variant="secondary" label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: 32 } });
