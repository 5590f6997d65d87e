import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Tone } from '../../theme/Tone.js';
import { Button, Card, Text } from '../index.js';
import { useOpenRide } from './useOpenRide.js';

/** The Ride tab's main action: start a ride, or go back to the one that is not saved yet. */
export function StartRide() {
  const { t } = useTranslation();
  const { status, words, open } = useOpenRide();
  const wasInterrupted = useSelector((state) => state.recording.wasInterrupted);
  if (status === 'idle') return <Button icon={Play} label={t('record.open.idle')} onPress={open} />;
  return (
    <Tone dark>
      <Card style={{ gap: 12 }}>
        <Text variant="heading">{words}</Text>
        {wasInterrupted && status === 'paused' && <Text color="warning">{t('record.interrupted')}</Text>}
        <Button label={t(`record.open.${status}`)} onPress={open} />
      </Card>
    </Tone>
  );
}
