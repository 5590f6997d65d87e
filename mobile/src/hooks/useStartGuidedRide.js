import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useRider } from '../data/hooks/useRider.js';
import { ask, toast } from '../lib/feedback.js';

/** Gives `start({polyline, turns, warnings, checkpoints, eventId, routeId})`, which opens the Record screen. */
export function useStartGuidedRide() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device, guidance, store } = useRider();

  async function explainLocation(permission) {
    if (Platform.OS === 'web') return toast(t('record.denied.browser'));
    const refusal = permission === 'coarse' ? 'coarse' : 'denied';
    const question = {
      title: t(`record.${refusal}.title`),
      message: t(`record.${refusal}.message`),
      yes: t('record.openSettings'),
    };
    if (await ask(question)) await device.location.openSettings();
  }

  return async (plan) => {
    const { recording } = store.getState();
    if (recording.status === 'finished') {
      toast(t('guidance.saveFirst'));
      return navigation.navigate('RideSummary');
    }
    if (!guidance.follows(plan.polyline)) {
      const question = {
        title: t('guidance.join.title'),
        message: t('guidance.join.message'),
        yes: t('guidance.join.yes'),
      };
      if (recording.status !== 'idle' && !(await ask(question))) return;
      if (!(await guidance.begin(plan))) return explainLocation(store.getState().recording.refusedBy);
    }
    navigation.navigate('Record');
  };
}
