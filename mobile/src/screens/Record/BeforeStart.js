import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Card, ListRow } from '../../components/index.js';
import { Readiness } from '../../components/readiness/Readiness.js';

const SCREEN_ADVICE = Platform.OS === 'web' ? 'keepOpen' : 'screenOff';

export function BeforeStart() {
  const { t } = useTranslation();
  return (
    <>
      <Readiness />
      <Card>
        <ListRow icon={Timer} title={t('record.check.title')} hint={t('record.check.hint')} />
        <ListRow
          icon={LockKeyhole}
          title={t(`record.${SCREEN_ADVICE}.title`)}
          hint={t(`record.${SCREEN_ADVICE}.hint`)}
        />
      </Card>
    </>
  );
}
