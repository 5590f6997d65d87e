import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Stack } from '../index.js';
import { withFewHazards } from './digest.js';

const HAZARDS_AT_FIRST = 6;

/** A route's waypoints, with its lesser hazards left out until they are asked for. */
export function ShortList({ waypoints, renderItem }) {
  const { t } = useTranslation();
  const [isWhole, setIsWhole] = useState(false);
  const shown = isWhole ? waypoints : withFewHazards(waypoints, HAZARDS_AT_FIRST);
  const count = waypoints.length - shown.length;
  return (
    <Stack gap={0}>
      {shown.map(renderItem)}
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
