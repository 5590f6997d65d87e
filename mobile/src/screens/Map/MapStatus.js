import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../components/index.js';
import { colors, gutter, radii, shadows } from '../../theme/index.js';

function stateOf({ isError, isPending, isPlaceholderData, data }, isEmpty) {
  if (isError && !data) return 'failed';
  if (isPending || isPlaceholderData) return isEmpty ? 'loading' : null;
  if (data.nextCursor) return 'crowded';
  return isEmpty ? 'none' : null;
}

/** Says when the map is not the whole story, so that an empty one is never taken for a safe road. */
export function MapStatus({ query, isEmpty }) {
  const { t } = useTranslation();
  const state = stateOf(query, isEmpty);
  if (!state) return null;
  const words = (
    <Text variant="small" color={state === 'failed' ? 'warning' : 'text'} aria-live="polite">
      {t(`hazardMap.${state}`)}
    </Text>
  );
  return (
    <View style={styles.slot}>
      {state === 'failed' ? (
        <Touchable label={t('hazardMap.failed')} onPress={query.refetch} style={styles.note}>
          {words}
        </Touchable>
      ) : (
        <View style={styles.note}>{words}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    top: 12,
    left: gutter,
    right: 72,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  note: {
    justifyContent: 'center',
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderRadius: radii.tile,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
});
