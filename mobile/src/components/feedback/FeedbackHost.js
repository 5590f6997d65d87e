import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedback } from '../../lib/feedback.js';
import { colors, gutter, radii, shadows, tones } from '../../theme/index.js';
import { Button } from '../Button.js';
import { Text } from '../Text.js';
import { Dialog } from './Dialog.js';

function Question({ title, message, yes, no, danger, answer }) {
  const { t } = useTranslation();
  return (
    <Dialog label={title} onClose={() => answer(false)}>
      <Text variant="heading">{title}</Text>
      {message ? <Text color="muted">{message}</Text> : null}
      <Button
        variant={danger ? 'danger' : 'primary'}
        label={yes}
        onPress={() => answer(true)}
        style={styles.firstAnswer}
      />
      <Button variant="secondary" label={no ?? t('common.cancel')} onPress={() => answer(false)} />
    </Dialog>
  );
}

function Toast({ message }) {
  const insets = useSafeAreaInsets();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View style={[styles.toastArea, { top: insets.top + 10 }]}>
      <View role="status" style={styles.toast}>
        <Text variant="smallStrong" color={colors.white}>
          {message}
        </Text>
      </View>
    </View>
  );
}

/** Draws what `ask` and `toast` show. */
export function FeedbackHost() {
  const { question, toast } = useFeedback();
  return (
    <>
      {question && <Question {...question} />}
      {toast && <Toast message={toast} />}
    </>
  );
}

const styles = StyleSheet.create({
  firstAnswer: { marginTop: 8 },
  toastArea: {
    position: 'absolute',
    left: gutter,
    right: gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: 18,
    paddingVertical: 15,
    borderRadius: radii.card,
    backgroundColor: tones.dark.border,
    boxShadow: shadows.raised,
  },
});
