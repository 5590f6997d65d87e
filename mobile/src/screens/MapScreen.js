import { regionOf } from '@cyclist-safety/shared/constants/regions';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { Screen } from '../components/index.js';
import { PlaceSearch } from '../components/map/PlaceSearch.js';
import { useUser } from '../data/hooks/useUser.js';
import { HazardMap } from './Map/HazardMap.js';
import { TypeFilter } from './Map/TypeFilter.js';

const SPANS_M = {
  province: 25_000,
  regency: 30_000,
  city: 14_000,
  district: 6000,
  village: 2500,
  position: 1200,
};

export function MapScreen({ navigation }) {
  const { regionCode } = useUser();
  const tabBarHeight = useBottomTabBarHeight();
  const [type, setType] = useState();
  const [visit, setVisit] = useState({ regionCode, count: 0 });
  const goTo = (place) => setVisit({ regionCode, count: visit.count + 1, place });
  if (visit.regionCode !== regionCode) goTo(null);
  const { place, count } = visit;

  return (
    <Screen scroll={false}>
      <PlaceSearch onPick={goTo} onOpenReports={() => navigation.navigate('MyReports')}>
        <TypeFilter value={type} onChange={setType} />
        <HazardMap
          type={type}
          place={place}
          center={place ?? regionOf(regionCode)}
          spanM={SPANS_M[place?.kind ?? 'province']}
          viewKey={count}
          onLocated={(point) => goTo({ kind: 'position', ...point })}
          onReport={({ lat, lng }) =>
            navigation.navigate('ReportHazard', { lat: lat.toFixed(6), lng: lng.toFixed(6) })
          }
          style={{ flex: 1, marginBottom: tabBarHeight }}
        />
      </PlaceSearch>
    </Screen>
  );
}
