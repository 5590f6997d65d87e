import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Text } from '../../components/index.js';
import { useUser } from '../../data/hooks/useUser.js';
import { colors } from '../../theme/index.js';
import { wordScript } from './wordScript.js';

const useScript = (event, place, language) =>
  wordScript(event, { place, language, name: useUser().displayName });

/** What to say to the operator, in black on white and large enough for sunlight. */
export function Script({ event, place }) {
  const { t, i18n } = useTranslation();
  return (
    <Card title={t('sos.script.title')} style={styles.card}>
      <Text variant="figure" color={colors.black} style={styles.script}>
        {useScript(event, place, i18n.language)}
      </Text>
      <Text variant="small">{t('sos.script.landmark')}</Text>
    </Card>
  );
}

/** The same in Indonesian, for a visitor to show to whoever stops. */
export function LocalScript({ event, place }) {
  const { t, i18n } = useTranslation();
  const script = useScript(event, place, 'id');
  if (i18n.language === 'id') return null;
  return (
    <Card title={t('sos.script.local')}>
      <Text variant="strong" lang="id" accessibilityLanguage="id">
        {script}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 3, borderColor: colors.sos },
  script: { lineHeight: 32, fontWeight: '700', letterSpacing: 0 },
});
