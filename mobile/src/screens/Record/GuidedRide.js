import { ROAD_DATA_CREDIT } from '@cyclist-safety/shared/constants/planner';
import { GuidanceBanner } from '../../components/guidance/GuidanceBanner.js';
import { Stack, Text } from '../../components/index.js';
import { LiveFigures } from './LiveFigures.js';
import { RideMap } from './RideMap.js';

/** On a route, the way ahead comes before the figures. */
export const GuidedRide = ({ isRecording }) => (
  <>
    {isRecording && <GuidanceBanner />}
    <Stack gap={4} style={{ flexGrow: 1 }}>
      <RideMap />
      <Text variant="caption" color="muted">
        {ROAD_DATA_CREDIT}
      </Text>
    </Stack>
    <LiveFigures />
  </>
);
