import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Globe from 'lucide-react-native/icons/globe';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconDisc, ListRow, Notice, Row, Screen, Stack, Text } from '../components/index.js';
import { LinkCard } from '../components/LinkCard.js';
import { useLiveStatus } from '../components/live/useLiveStatus.js';
import { useRider } from '../data/hooks/useRider.js';
import { useFormat } from '../hooks/useFormat.js';

export function LiveShareScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { live, device } = useRider();
  const { share, isClosing, lacksPermission, kind, summary } = useLiveStatus();

  return (
    <Screen
      sos
      title={t('live.title')}
      footer={
        share ? (
          <Button key="stop" variant="solid" label={t('live.stop')} onPress={live.stop} />
        ) : (
          <Button label={t('live.start')} onPress={live.begin} />
        )
      }
    >
      <Row>
        <IconDisc icon={Radio} kind={kind} size={64} />
        <Stack grow>
          <Text variant="heading">{summary}</Text>
        </Stack>
      </Row>
      {isClosing && !share && <Notice kind="warning" message={t('live.closing')} />}
      {lacksPermission && (
        <Notice kind="danger" message={t('live.needsLocation')}>
          <Button
            small
            variant="secondary"
            label={t('live.openSettings')}
            onPress={device.location.openSettings}
          />
        </Notice>
      )}
      {share && <LinkCard url={share.url} message={t('live.invitation')} />}
      <Card>
        <ListRow
          icon={Clock}
          title={share ? t('live.endsAt', { time: format.time(share.endsAt) }) : t('live.limit')}
          hint={t('live.limitHint')}
        />
        <ListRow icon={Globe} title={t('live.noApp')} hint={t('live.noAppHint')} />
        <ListRow icon={Eye} title={t('live.audience')} hint={t('live.audienceHint')} />
      </Card>
    </Screen>
  );
}
