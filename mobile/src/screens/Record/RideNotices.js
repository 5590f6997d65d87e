import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Button, Notice } from '../../components/index.js';
import { UnlessLocationOff } from '../../components/readiness/UnlessLocationOff.js';
import { location } from '../../device/location.js';

const IS_BROWSER = Platform.OS === 'web';

const selectFacts = ({ recording, stillness }) => ({
  refusedBy: recording.refusedBy,
  isStorageFailing: recording.isStorageFailing,
  wasInterrupted: recording.wasInterrupted,
  isHalted: recording.status === 'paused' || recording.status === 'finished',
  lacksSignal: recording.status === 'recording' && ['weak', 'none'].includes(recording.signal),
  isSpent: stillness.isSpent,
});

/** Whatever keeps the ride from being recorded, or the rider from being watched over. */
export function RideNotices() {
  const { t } = useTranslation();
  const facts = useSelector(selectFacts, shallowEqual);
  const refusal = facts.refusedBy === 'coarse' ? 'coarse' : 'denied';
  return (
    <>
      {facts.refusedBy && (
        <Notice
          kind="danger"
          title={t(`record.${refusal}.title`)}
          message={IS_BROWSER ? t('record.denied.browser') : t(`record.${refusal}.message`)}
        >
          {!IS_BROWSER && (
            <Button small variant="solid" label={t('record.openSettings')} onPress={location.openSettings} />
          )}
        </Notice>
      )}
      {facts.isStorageFailing && <Notice kind="danger" message={t('record.storageFailing')} />}
      {facts.isHalted && (
        <Notice
          kind="warning"
          icon={ShieldOff}
          title={t('record.checkOff')}
          message={facts.wasInterrupted ? t('record.interrupted') : t('record.pausedHint')}
        />
      )}
      {facts.lacksSignal && (
        <UnlessLocationOff>
          <Notice kind="warning" message={t('record.noSignal')} />
        </UnlessLocationOff>
      )}
      {facts.isSpent && <Notice kind="warning" icon={ShieldOff} message={t('record.checkSpent')} />}
    </>
  );
}
