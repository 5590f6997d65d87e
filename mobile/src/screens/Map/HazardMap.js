import { hazardOverlays } from '@cyclist-safety/shared/map/hazardOverlays';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/index.js';
import { nameHazard } from '../../components/map/HazardFacts.js';
import { LocateButton } from '../../components/map/LocateButton.js';
import { MapView } from '../../components/map/MapView.js';
import { middleOf, snapOutward } from '../../components/map/viewBox.js';
import { useHazardsIn } from '../../data/hooks/useHazards.js';
import { haptics } from '../../device/haptics.js';
import { colors, gutter, layout } from '../../theme/index.js';
import { HazardSheet } from './HazardSheet.js';
import { MapStatus } from './MapStatus.js';

function placePin(t, { kind, name, lat, lng }) {
  const look =
    kind === 'position' ? { shape: 'position', label: t('map.you') } : { shape: 'dot', label: name };
  return { id: 'place', lat, lng, color: colors.accent, ...look };
}

/** The hazards of one `type`, or of all, wherever the rider looks. `place` is their position or a search result. */
export function HazardMap({ type, place, onLocated, onReport, ...framing }) {
  const { t } = useTranslation();
  const [viewBox, setViewBox] = useState(null);
  const [selectedId, setSelectedId] = useState(null);
  const { query, items } = useHazardsIn(viewBox && snapOutward(viewBox).join(), type);
  const selected = items.find(({ id }) => id === selectedId);

  const overlays = useMemo(() => {
    const drawn = hazardOverlays(items, { selectedId, labelOf: (hazard) => nameHazard(t, hazard) });
    return place ? { ...drawn, pins: [placePin(t, place), ...drawn.pins] } : drawn;
  }, [items, selectedId, place, t]);

  function reportAt(point) {
    haptics.tap();
    onReport(point);
  }

  return (
    <MapView
      interactive
      withStreets
      label={t('hazardMap.label')}
      onViewChange={setViewBox}
      onSelect={setSelectedId}
      onLongPress={reportAt}
      {...overlays}
      {...framing}
    >
      <MapStatus query={query} isEmpty={items.length === 0} />
      <LocateButton label={t('map.locate')} onLocated={onLocated} />
      {viewBox && (
        <Button
          small
          icon={MapPinPlus}
          label={t('hazardMap.report')}
          onPress={() => reportAt(middleOf(viewBox))}
          style={styles.report}
        />
      )}
      {selected && <HazardSheet hazard={selected} onClose={() => setSelectedId(null)} />}
    </MapView>
  );
}

const styles = StyleSheet.create({
  report: {
    position: 'absolute',
    right: gutter + layout.sosSize + 12,
    bottom: 22,
    minHeight: layout.touchTarget,
  },
});
