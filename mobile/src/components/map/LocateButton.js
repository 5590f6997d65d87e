import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocate } from '../../hooks/useLocate.js';
import { IconButton, toast } from '../index.js';

/** A child of an interactive `MapView`, under its zoom buttons. It takes one fix, or says why it cannot. */
export function LocateButton({ label, onLocated }) {
  const { t } = useTranslation();
  const locate = useLocate();
  const [isLocating, setIsLocating] = useState(false);

  async function press() {
    setIsLocating(true);
    const { fix, failure } = await locate().finally(() => setIsLocating(false));
    if (fix) onLocated({ lat: fix.lat, lng: fix.lng });
    else toast(t(`locate.${failure}`));
  }

  return (
    <IconButton
      icon={LocateFixed}
      label={label}
      disabled={isLocating}
      onPress={press}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { position: 'absolute', top: 126, right: 12 } });
