import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PictureView } from '../../components/pictures/PictureView.js';
import { LAYOUTS } from '../../components/rideCard/layouts/index.js';
import { useDrawnPages } from './useDrawnPages.js';

const NAMES = Object.keys(LAYOUTS);

/** The preview, which swipes from layout to layout. */
export function LayoutPager({ kit, pictureOf, layout, onChange, label, pictureWidth, pageWidth }) {
  const index = NAMES.indexOf(layout);
  const drawn = useDrawnPages(index, NAMES.length, { pictureOf, width: pictureWidth });
  const scroller = useRef(null);
  const scrolledIndex = useRef(index);
  const showChosen = useCallback(
    () => scroller.current?.scrollTo({ x: index * pageWidth, animated: false }),
    [index, pageWidth],
  );

  useEffect(() => {
    if (scrolledIndex.current !== index) showChosen();
    scrolledIndex.current = index;
  }, [index, showChosen]);

  function followSwipe({ nativeEvent }) {
    const nearest = Math.round(nativeEvent.contentOffset.x / pageWidth);
    if (nearest === scrolledIndex.current || !NAMES[nearest] || !nativeEvent.layoutMeasurement.width) return;
    scrolledIndex.current = nearest;
    onChange(NAMES[nearest]);
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={followSwipe}
      onContentSizeChange={showChosen}
      style={{ width: pageWidth }}
    >
      {NAMES.map((name, own) => (
        <View key={name} style={[styles.page, { width: pageWidth }]}>
          {drawn.includes(own) && (
            <PictureView
              kit={kit}
              picture={pictureOf(name)}
              width={pictureWidth}
              label={own === index ? label : undefined}
            />
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' } });
