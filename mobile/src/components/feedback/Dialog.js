import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton.js';
import { colors, radii, tones } from '../../theme/index.js';
import { Tone } from '../../theme/Tone.js';
import { Stack } from '../Stack.js';

/** A centred panel over the app. It is no native modal, since one would cover the "Are you OK?" prompt. */
export function Dialog({ label, dark, onClose, children }) {
  const panel = useRef(null);
  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    panel.current?.focus();
  }, []);

  return (
    <ScrollView
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.scrim]}
      contentContainerStyle={styles.centre}
    >
      <Tone dark={dark}>
        <Stack
          ref={panel}
          tabIndex={-1}
          role="alertdialog"
          aria-modal
          aria-label={label}
          style={[styles.panel, { backgroundColor: tones[dark ? 'dark' : 'light'].card }]}
        >
          {children}
        </Stack>
      </Tone>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  panel: {
    width: '100%',
    maxWidth: 400,
    padding: 24,
    borderRadius: radii.sheet,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
