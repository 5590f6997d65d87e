import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, Screen, Tag } from '../components/index.js';
import { LiveShareRow } from '../components/live/LiveShareRow.js';
import { selectRideStatus } from '../store/recording.js';
import { gutter, layout } from '../theme/index.js';
import { BeforeStart } from './Record/BeforeStart.js';
import { GuidedRide } from './Record/GuidedRide.js';
import { LiveFigures } from './Record/LiveFigures.js';
import { RideControls } from './Record/RideControls.js';
import { RideMap } from './Record/RideMap.js';
import { RideNotices } from './Record/RideNotices.js';
import { Simulation } from './Record/Simulation.js';

function Signal() {
  const { t } = useTranslation();
  const signal = useSelector(({ recording }) => (recording.isSimulated ? 'simulated' : recording.signal));
  const look = signal === 'good' ? { kind: 'success', icon: LocateFixed } : { kind: 'warning', icon: Locate };
  return <Tag label={t(`record.signal.${signal}`)} style={{ alignSelf: 'center' }} {...look} />;
}

export function RecordScreen() {
  const { t } = useTranslation();
  const status = useSelector(selectRideStatus);
  const isSpent = useSelector((state) => state.stillness.isSpent);
  const isGuided = useSelector((state) => state.guidance !== null);
  const isRecording = status === 'recording';
  return (
    <Screen
      dark
      sos
      title={t(`record.title.${status}`)}
      subtitle={isRecording && !isSpent && t('record.checkOn')}
      actions={isRecording && <Signal />}
      footer={<RideControls status={status} />}
    >
      <RideNotices />
      {isGuided && <GuidedRide isRecording={isRecording} />}
      {status !== 'idle' && !isGuided && (
        <>
          <LiveFigures />
          <RideMap />
        </>
      )}
      <Simulation status={status} />
      {status === 'idle' && <BeforeStart />}
      <Card style={styles.besideSos}>
        <LiveShareRow />
      </Card>
    </Screen>
  );
}

const SOS_ROOM = layout.sosSize + gutter;

const styles = StyleSheet.create({
  besideSos: { paddingVertical: 6, marginRight: SOS_ROOM, marginBottom: -SOS_ROOM },
});
