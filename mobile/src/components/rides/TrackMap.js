import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../theme/index.js';
import { MapView } from '../map/MapView.js';
import { Text } from '../Text.js';

const NONE = [];

/** A white track on the dark map, from its `solid` and `dashed` pieces. */
export function TrackMap({ solid, dashed = NONE, style, ...props }) {
  const { t } = useTranslation();
  const drawing = useMemo(() => {
    const lines = [...solid, ...dashed].map((points, index) => ({
      id: `piece-${index}`,
      points,
      color: colors.white,
      width: 3.5,
      dashed: index >= solid.length,
    }));
    return { lines, fit: lines.flatMap(({ points }) => points) };
  }, [solid, dashed]);

  if (drawing.lines.length > 0)
    return <MapView dark label={t('rides.map')} style={style} {...drawing} {...props} />;
  return (
    <View style={[style, styles.blank]}>
      <Text color="muted" center>
        {t('rides.noTrack')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { height: 140, justifyContent: 'center', padding: 24, backgroundColor: tones.dark.tile },
});
