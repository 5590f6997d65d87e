import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../components/index.js';
import { useRider } from '../../data/hooks/useRider.js';
import { haptics } from '../../device/haptics.js';
import { useJustChanged } from '../../hooks/useJustChanged.js';

function Control({ onPress, ...props }) {
  function press() {
    haptics.tap();
    return onPress();
  }
  return <Button grow busy={false} style={styles.control} onPress={press} {...props} />;
}

export function RideControls({ status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recorder } = useRider();
  const hasJustChanged = useJustChanged(status);

  function stop() {
    const stored = recorder.finish();
    navigation.navigate('RideSummary');
    return stored;
  }

  if (status === 'idle') return <Control icon={Play} label={t('record.start')} onPress={recorder.begin} />;
  return (
    <Row style={[styles.row, hasJustChanged && styles.deaf]}>
      <Control variant="secondary" icon={Square} label={t('record.stop')} onPress={stop} />
      {status === 'recording' ? (
        <Control variant="solid" icon={Pause} label={t('record.pause')} onPress={recorder.pause} />
      ) : (
        <Control icon={Play} label={t('record.resume')} onPress={recorder.resume} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A browser would select a label at the second tap of a double tap.
  row: { userSelect: 'none' },
  control: { minHeight: 68 },
  deaf: { pointerEvents: 'none' },
});
