import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Stack, Tag } from '../index.js';
import { PinIcon } from '../map/PinMarks.js';
import { withFewHazards } from './digest.js';
import { describeWaypoint, pinOf } from './waypointLooks.js';

const HAZARDS_AT_FIRST = 6;

export function WaypointRow({ waypoint, regionCode, onPress }) {
  const { t } = useTranslation();
  const { title, hint } = describeWaypoint(waypoint, regionCode);
  const pin = pinOf(waypoint);
  const news = waypoint.isNew ? t('briefing.new') : null;
  return (
    <ListRow
      {...{ title, hint, onPress }}
      label={[pin.text, title, hint, news].filter(Boolean).join(', ')}
      leading={<PinIcon pin={pin} size={34} />}
      trailing={news && <Tag kind="warning" label={news} style={{ alignSelf: 'center' }} />}
    />
  );
}

export function WaypointList({ waypoints, regionCode, onSelect }) {
  const { t } = useTranslation();
  const [isWhole, setIsWhole] = useState(false);
  const shown = isWhole ? waypoints : withFewHazards(waypoints, HAZARDS_AT_FIRST);
  const count = waypoints.length - shown.length;
  return (
    <Stack gap={0}>
      {shown.map((waypoint) => (
        <WaypointRow key={waypoint.id} {...{ waypoint, regionCode }} onPress={() => onSelect(waypoint.id)} />
      ))}
      {count > 0 && (
        <Button
          small
          variant="plain"
          label={t('briefing.showAll', { count })}
          onPress={() => setIsWhole(true)}
        />
      )}
    </Stack>
  );
}
