import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton.js';
import { gutter, layout, radii, tones } from '../theme/index.js';
import { IconButton } from './Button.js';
import { InputContext } from './Field.js';
import { Row, Stack } from './Stack.js';
import { Text } from './Text.js';

// The library's own parts announce themselves in English, and as sliders.
const Backdrop = (props) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
  />
);
const HoldingBackdrop = (props) => <Backdrop {...props} pressBehavior="none" />;
const Background = ({ style }) => <View style={[style, styles.background]} />;
const Handle = () => <View style={styles.handle} />;

/**
 * A light sheet that is open while it is mounted. With `holdsInput` a stray swipe cannot close it, and
 * `onClose` may ask before it unmounts the sheet.
 */
export function Sheet({ title, holdsInput, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modal = useRef(null);
  const close = holdsInput ? onClose : () => modal.current.dismiss();
  useBackButton(close);
  useEffect(() => modal.current.present(), []);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + 24}
      enablePanDownToClose={!holdsInput}
      keyboardBlurBehavior="restore"
      backdropComponent={holdsInput ? HoldingBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // The library also reports the dismissal that follows unmounting.
      onDismiss={() => modal.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Stack
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + gutter }]}
        >
          <Row>
            <Text variant="figure" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={close} />
          </Row>
          <InputContext value={BottomSheetTextInput}>{children}</InputContext>
        </Stack>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: tones.light.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: 10,
    borderRadius: 2,
    backgroundColor: tones.light.border,
  },
  content: { alignSelf: 'center', width: '100%', maxWidth: layout.readableWidth, paddingHorizontal: gutter },
  title: { flex: 1 },
});
