import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRider } from '../data/hooks/useRider.js';
import { colors, layout, radii, shadows } from '../theme/index.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function SosButton({ style }) {
  const { t } = useTranslation();
  const { sos } = useRider();
  return (
    <Touchable
      label={t('sos.button')}
      accessibilityHint={t('sos.buttonHint')}
      hitSlop={8}
      onPress={() => sos.raise('button')}
      style={[styles.button, style]}
    >
      <Text variant="strong" color={colors.white} maxFontSizeMultiplier={1} style={styles.label}>
        {t('sos.button')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: layout.sosSize,
    height: layout.sosSize,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.sos,
    boxShadow: shadows.raised,
  },
  label: { fontSize: 19, fontWeight: '900' },
});
