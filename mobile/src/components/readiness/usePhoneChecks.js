import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFocusEffect } from '@react-navigation/native';
import { useRider } from '../../data/hooks/useRider.js';
import { reportFault } from '../../lib/reportFault.js';
import { toast } from '../index.js';

const WANTED = { location: 'precise', notifications: 'granted' };

async function readChecks({ location, notifications }) {
  return {
    location: await location.permission(),
    notifications: await notifications.permission(),
    isBatteryRestricted: await notifications.isBatteryRestricted(),
  };
}

/** The phone's settings that an alert depends on, null at first, and `allow('location' | 'notifications')`. */
export function usePhoneChecks() {
  const { t } = useTranslation();
  const { device, locator } = useRider();
  const [checks, setChecks] = useState(null);
  const recheck = useCallback(() => void readChecks(device).then(setChecks, reportFault), [device]);
  useFocusEffect(recheck);
  useEffect(() => device.appState.watch(recheck), [device, recheck]);

  async function allow(feature) {
    const answer = await device[feature].requestPermission();
    recheck();
    locator.retry();
    if (answer === WANTED[feature] || answer === 'denied') return;
    // The phone shows no dialog for a permission that was refused for good, nor iOS for a more precise one.
    toast(t('readiness.inSettings'));
    await device[feature].openSettings();
  }

  return { checks, allow };
}
