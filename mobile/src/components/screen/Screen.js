import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gutter, layout, tones } from '../../theme/index.js';
import { Tone } from '../../theme/Tone.js';
import { RideStrip } from '../recording/RideStrip.js';
import { SosButton } from '../SosButton.js';
import { Stack } from '../Stack.js';
import { ScreenHeader } from './ScreenHeader.js';
import { StatusStrip } from './StatusStrip.js';
import { CoveredHeightContext, useScrollProps } from './useScrollProps.js';

const SOS_MARGIN = 12;

const Scrolling = ({ onRefresh, children }) => (
  <ScrollView {...useScrollProps(onRefresh)}>{children}</ScrollView>
);

/**
 * The frame of every screen: header, connection status, safe areas, keyboard and a pinned `footer`.
 * Tabs carry the SOS button, and other screens do with `sos`. A list or map brings `scroll={false}`.
 */
export function Screen({
  title,
  subtitle,
  actions,
  onBack,
  dark,
  scroll = true,
  sos,
  footer,
  onRefresh,
  backdrop,
  children,
}) {
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isTab = tabBarHeight !== undefined;
  const hasSos = sos ?? isTab;
  const systemHeight = tabBarHeight ?? insets.bottom;
  const floor = footer ? 0 : systemHeight;

  useEffect(() => {
    const matchTone = () => StatusBar.setBarStyle(dark ? 'light-content' : 'dark-content');
    if (navigation?.isFocused() ?? true) matchTone();
    return navigation?.addListener('focus', matchTone);
  }, [navigation, dark]);

  return (
    <Tone dark={dark}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.fill,
          { paddingTop: insets.top, backgroundColor: tones[dark ? 'dark' : 'light'].page },
        ]}
      >
        {backdrop}
        {title ? (
          <ScreenHeader
            {...{ title, subtitle, actions }}
            onBack={isTab ? null : (onBack ?? navigation?.goBack)}
            style={styles.column}
          />
        ) : null}
        {isTab && <RideStrip style={styles.column} />}
        {navigation && <StatusStrip navigation={navigation} style={styles.column} />}
        <View style={styles.fill}>
          <CoveredHeightContext value={floor + (hasSos ? layout.sosSize + SOS_MARGIN : 0)}>
            {scroll ? <Scrolling onRefresh={onRefresh}>{children}</Scrolling> : children}
          </CoveredHeightContext>
          {hasSos && <SosButton style={[styles.sos, { bottom: floor + SOS_MARGIN }]} />}
        </View>
        {footer && (
          <Stack gap={8} style={[styles.column, { paddingTop: 12, paddingBottom: systemHeight + 12 }]}>
            {footer}
          </Stack>
        )}
      </KeyboardAvoidingView>
    </Tone>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: layout.readableWidth, paddingHorizontal: gutter },
  sos: { position: 'absolute', right: gutter },
});
