import { COUNTDOWN_MS } from '@cyclist-safety/shared/calc/stillness';
import { SECOND_MS } from '@cyclist-safety/shared/constants/time';
import Pause from 'lucide-react-native/icons/pause';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useRider } from '../../data/hooks/useRider.js';
import { useUser } from '../../data/hooks/useUser.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useJustChanged } from '../../hooks/useJustChanged.js';
import { selectRideStatus } from '../../store/recording.js';
import { colors, gutter, layout, radii, tones } from '../../theme/index.js';
import { Tone } from '../../theme/Tone.js';
import { Button, Row, Stack, Text, Touchable } from '../index.js';

const stayOpen = () => {};

function Ring({ secondsLeft }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <CircularProgress
      size={Math.max(190, Math.min(260, height * 0.3))}
      width={14}
      rotation={0}
      lineCap="round"
      fill={(100 * secondsLeft * SECOND_MS) / COUNTDOWN_MS}
      tintColor={colors.sos}
      backgroundColor={tones.dark.tile}
    >
      {() => (
        <Stack gap={0} accessible role="timer" aria-label={`${secondsLeft} ${t('stillness.seconds')}`}>
          <Text variant="hero" center>
            {secondsLeft}
          </Text>
          <Text variant="caption" color="muted" center>
            {t('stillness.seconds')}
          </Text>
        </Stack>
      )}
    </CircularProgress>
  );
}

function Prompt({ secondsLeft }) {
  const { t } = useTranslation();
  const { stillness, recorder } = useRider();
  const { contact } = useUser();
  const isRecording = useSelector(selectRideStatus) === 'recording';
  const { top, bottom } = useSafeAreaInsets();
  const cover = useRef(null);
  const title = t('stillness.title');
  const message = contact ? t('stillness.message', { name: contact.name }) : t('stillness.messageNoContact');
  useBackButton(stayOpen);
  useEffect(() => {
    Keyboard.dismiss();
    cover.current?.focus();
    AccessibilityInfo.announceForAccessibility(`${title} ${message}`);
  }, [title, message]);

  return (
    <Stack
      ref={cover}
      tabIndex={-1}
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.cover, { paddingTop: top, paddingBottom: bottom + gutter }]}
    >
      <ScrollView contentContainerStyle={[styles.column, styles.question]}>
        <Text variant="title" center>
          {title}
        </Text>
        <Ring secondsLeft={secondsLeft} />
        <Text center>{message}</Text>
      </ScrollView>
      <Stack style={styles.column}>
        <Touchable label={t('stillness.fine')} onPress={stillness.answerFine} style={styles.fine}>
          <Text variant="figure" color={colors.black} center>
            {t('stillness.fine')}
          </Text>
        </Touchable>
        <Row>
          {isRecording && (
            <Button
              grow
              variant="secondary"
              icon={Pause}
              label={t('stillness.pause')}
              onPress={recorder.pause}
            />
          )}
          <Button grow variant="sos" label={t('stillness.help')} onPress={stillness.askForHelp} />
        </Row>
      </Stack>
    </Stack>
  );
}

export function StillnessPrompt() {
  const secondsLeft = useSelector((state) => state.stillness.secondsLeft);
  const isClosed = secondsLeft === null;
  const hasJustChanged = useJustChanged(isClosed);
  // The SOS button lies right under "I'm fine".
  if (isClosed) return hasJustChanged && <View collapsable={false} style={StyleSheet.absoluteFill} />;
  return (
    <Tone dark>
      <Prompt secondsLeft={secondsLeft} />
    </Tone>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.black, outlineWidth: 0, outlineStyle: 'solid' },
  column: { alignSelf: 'center', width: '100%', maxWidth: layout.readableWidth, paddingHorizontal: gutter },
  question: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, paddingVertical: gutter },
  fine: {
    justifyContent: 'center',
    minHeight: 88,
    padding: gutter,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
