import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';
import { checkNotifications, openSettings, requestNotifications } from 'react-native-permissions';
import { i18n } from '../i18n/index.js';
import { reportFault } from '../lib/reportFault.js';

const START_UP_MS = 10_000;
const CHANNELS = {
  ongoing: { importance: AndroidImportance.DEFAULT, vibration: false },
  notice: { importance: AndroidImportance.DEFAULT, sound: 'default' },
  urgent: { importance: AndroidImportance.HIGH, sound: 'default' },
  // MainApplication.kt makes this one first, on the alarm volume. Creating it again only translates its name.
  alarm: { importance: AndroidImportance.HIGH, sound: 'alarm' },
};
const IOS_STYLES = {
  ongoing: {
    interruptionLevel: 'passive',
    foregroundPresentationOptions: { alert: false, banner: false, sound: false, list: true },
  },
  notice: { sound: 'default' },
  urgent: { sound: 'default', interruptionLevel: 'timeSensitive' },
  alarm: { sound: 'alarm.wav', interruptionLevel: 'timeSensitive' },
};

const listeners = new Set();
const earlyPresses = [];
const categories = new Map();
const serviceTasks = [];
let ongoingNotice = null;
const loadedAt = Date.now();
const isStartingUp = () => Math.abs(Date.now() - loadedAt) < START_UP_MS;

async function deliver({ type, detail }) {
  if (type !== EventType.ACTION_PRESS && type !== EventType.PRESS) return;
  const press = [detail.pressAction?.id ?? 'default', detail.notification?.id];
  const heard = Promise.allSettled([...listeners].map(async (hear) => hear(...press)));
  if (!isStartingUp()) return void (await heard);
  // The press may have started the app, and some of its managers are yet to listen.
  earlyPresses.push(press);
  await new Promise((resolve) => setTimeout(resolve, START_UP_MS));
}

async function freeButtonsFromLock({ id, title, body, actions = [] }, channelId) {
  if (Platform.OS !== 'android' || actions.every((action) => action.opensApp)) return;
  await NativeModules.LockScreen.replace(id, channelId, title, body, actions);
}

// Android runs JavaScript timers in the background only while this is pending.
async function runService() {
  if (!ongoingNotice) return;
  freeButtonsFromLock(ongoingNotice, 'ongoing').catch(reportFault);
  await new Promise((resolve) => serviceTasks.push(resolve));
}

notifee.onForegroundEvent(deliver);
notifee.onBackgroundEvent(deliver);
notifee.registerForegroundService(runService);

// Android reads a notification's text as HTML.
const asText = (text = '') =>
  Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>') : text;

async function registerCategory(id, actions) {
  categories.set(id, {
    id,
    actions: actions.map(({ opensApp = false, ...action }) => ({ ...action, foreground: opensApp })),
  });
  await notifee.setNotificationCategories([...categories.values()]);
}

async function build({ id, title, body, actions = [] }, channelId, android) {
  const visibility = AndroidVisibility.PUBLIC;
  const name = i18n.t(`notifications.${channelId}`);
  await notifee.createChannel({ id: channelId, name, visibility, ...CHANNELS[channelId] });
  await registerCategory(id, actions);
  return {
    id,
    title: asText(title),
    body: asText(body),
    ios: { ...IOS_STYLES[channelId], categoryId: id },
    android: {
      channelId,
      visibility,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: actions.map((action) => ({
        title: asText(action.title),
        pressAction: { id: action.id, ...(action.opensApp && { launchActivity: 'default' }) },
      })),
      ...android,
    },
  };
}

const buildAlert = (notice) =>
  notice.alarm
    ? build(notice, 'alarm', { category: AndroidCategory.ALARM, loopSound: true })
    : build(notice, notice.urgent ? 'urgent' : 'notice');

async function describe({ status }) {
  if (status !== 'granted') return status === 'denied' ? 'denied' : 'blocked';
  return (await notifee.isChannelBlocked('alarm')) ? 'blocked' : 'granted';
}

export const notifications = {
  /** `granted`, `denied` (it can be asked for) or `blocked`. */
  permission: async () => describe(await checkNotifications()),
  requestPermission: async () => describe(await requestNotifications(['alert', 'sound'])),
  openSettings: () => openSettings('notifications'),
  isBatteryRestricted: () => notifee.isBatteryOptimizationEnabled(),
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),

  /** Takes `{id, title, body, actions: [{id, title, opensApp}]}`. `urgent` pops up, and `alarm` adds a siren. */
  async show(notice) {
    await notifee.displayNotification(await buildAlert(notice));
    if (notice.alarm) await freeButtonsFromLock(notice, 'alarm');
  },
  /** The system shows it at `time` even if the app has died. Scheduling the same id again moves it. */
  async schedule(notice, time) {
    await notifee.createTriggerNotification(await buildAlert(notice), {
      type: TriggerType.TIMESTAMP,
      timestamp: time,
      // An exact alarm needs a permission that Android 14 withholds by default.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },
  cancel: (id) => notifee.cancelNotification(id),
  /** Calls `listener(actionId, noticeId)`. A tap on the notification itself is the action `default`. */
  onAction(listener) {
    listeners.add(listener);
    if (isStartingUp()) earlyPresses.forEach((press) => setTimeout(() => listener(...press)));
    return () => listeners.delete(listener);
  },

  /** Starts or rewords the notification that keeps location running with the screen off. */
  async showOngoing(notice) {
    ongoingNotice = notice;
    if (serviceTasks.length > 0) return freeButtonsFromLock(notice, 'ongoing');
    await notifee.displayNotification(
      await build(notice, 'ongoing', {
        asForegroundService: true,
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
      }),
    );
  },
  async endOngoing(id) {
    ongoingNotice = null;
    await notifee.stopForegroundService();
    serviceTasks.splice(0).forEach((end) => end());
    await notifee.cancelNotification(id);
  },
};
