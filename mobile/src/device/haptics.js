import { Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

const ALARM_PULSE_MS = 600;

const feel = (kind) => () => trigger(kind, { enableVibrateFallback: true });

export const haptics = {
  tap: feel('impactMedium'),
  success: feel('notificationSuccess'),
  warning: feel('notificationWarning'),
  /** One pulse of the motor, strong enough for a pocket. It also works with touch feedback switched off. */
  alarm: () => Vibration.vibrate(ALARM_PULSE_MS),
};
