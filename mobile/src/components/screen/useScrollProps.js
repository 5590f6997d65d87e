import { createContext, useContext, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { gutter, layout } from '../../theme/index.js';

/** The height at a screen's foot that the tab bar, the SOS button or the home bar covers. */
export const CoveredHeightContext = createContext(0);

/** The props that make a scroll view or list the body of a screen. */
export function useScrollProps(onRefresh) {
  const coveredHeight = useContext(CoveredHeightContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setIsRefreshing(false);
  }

  return {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, { paddingBottom: coveredHeight + gutter }],
    refreshControl: onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />,
  };
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.readableWidth,
    gap: 12,
    paddingTop: 4,
    paddingHorizontal: gutter,
  },
});
