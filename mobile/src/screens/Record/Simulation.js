import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Notice, Row } from '../../components/index.js';
import { useRider } from '../../data/hooks/useRider.js';
import { useServerSettings } from '../../data/hooks/useServerSettings.js';

const Action = (props) => <Button small variant="secondary" {...props} />;

/** Lets someone at a desk try recording and the safety check. A production server never offers it. */
export function Simulation({ status }) {
  const { t } = useTranslation();
  const { recorder, stillness } = useRider();
  const isOffered = useServerSettings()?.production === false && status === 'idle';
  const isRunning = useSelector((state) => state.recording.isSimulated) && status === 'recording';
  const isStanding = useSelector((state) => state.recording.speedKmh === 0);
  if (!isOffered && !isRunning) return null;

  return (
    <Notice icon={FlaskConical} title={t('simulation.title')} message={t('simulation.message')}>
      {isOffered ? (
        <Action label={t('simulation.start')} onPress={() => recorder.begin({ isSimulated: true })} />
      ) : (
        <Row wrap gap={8} style={{ alignSelf: 'stretch' }}>
          <Action
            label={isStanding ? t('simulation.rideOn') : t('simulation.standStill')}
            onPress={() => recorder.setSimulatedMoving(isStanding)}
          />
          <Action label={t('simulation.promptNow')} onPress={stillness.promptNow} />
        </Row>
      )}
    </Notice>
  );
}
