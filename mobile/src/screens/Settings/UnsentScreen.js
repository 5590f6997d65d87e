import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ask, Button, Card, EmptyState, ListRow, Notice, Row, Screen, Tag } from '../../components/index.js';
import { useRider } from '../../data/hooks/useRider.js';
import { useFormat } from '../../hooks/useFormat.js';
import { describeError } from '../../i18n/describeError.js';
import { selectUnsent } from '../../store/outbox.js';

function Refusal({ entry }) {
  const { t } = useTranslation();
  const { outbox } = useRider();

  async function discard() {
    const question = {
      title: t('unsent.discardTitle'),
      message: t('unsent.discardMessage'),
      yes: t('common.discard'),
      danger: true,
    };
    if (await ask(question)) await outbox.discard(entry);
  }

  return (
    <>
      <Notice kind="danger" message={describeError(entry.refusal)} />
      <Row gap={8} wrap>
        <Button
          small
          grow
          variant="secondary"
          label={t('common.retry')}
          onPress={() => outbox.sendAgain(entry)}
        />
        <Button small grow variant="danger" label={t('common.discard')} busy={false} onPress={discard} />
      </Row>
    </>
  );
}

export function UnsentScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { outbox } = useRider();
  const entries = useSelector(selectUnsent);
  const hasQueued = entries.some(({ status }) => status === 'queued');

  return (
    <Screen
      title={t('unsent.title')}
      footer={hasQueued && <Button label={t('unsent.sendNow')} onPress={outbox.retry} />}
    >
      {entries.length === 0 && (
        <EmptyState icon={CloudCheck} kind="success" title={t('unsent.none')} hint={t('unsent.noneHint')} />
      )}
      {entries.map((entry) => (
        <Card key={entry.id}>
          <ListRow
            title={t(`write.${entry.kind}`)}
            hint={`${format.date(entry.createdAt)}, ${format.time(entry.createdAt)}`}
          />
          {entry.status === 'refused' ? (
            <Refusal entry={entry} />
          ) : (
            <Tag kind="warning" label={t('unsent.waiting')} />
          )}
        </Card>
      ))}
    </Screen>
  );
}
