import { contract } from '@cyclist-safety/shared/contract';
import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar.js';
import {
  ask,
  Button,
  Card,
  EmptyState,
  ListRow,
  Notice,
  PagedList,
  Row,
  Tag,
  Text,
  toast,
} from '../../components/index.js';
import { RemoteImage } from '../../components/media/RemoteImage.js';
import { nameOf } from '../../components/social/RiderRow.js';
import { useApiList, useApiMutation } from '../../data/hooks/useApi.js';
import { useRider } from '../../data/hooks/useRider.js';
import { useFormat } from '../../hooks/useFormat.js';

function ReportCard({ report }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { photoCache } = useRider();
  const review = useApiMutation(contract.reports.review, { refreshes: ['reports', 'stories'] });
  const { id, userId, storyId, mediaKey, caption, createdAt } = report;
  const name = nameOf(report);

  async function decide(status) {
    await review.mutateAsync({ params: { id }, body: { status } });
    toast(t(`reports.${status}`));
  }

  async function remove() {
    const question = {
      title: t('reports.removeTitle'),
      message: t('reports.removeMessage'),
      yes: t('reports.remove'),
      danger: true,
    };
    if (await ask(question)) await decide('removed').then(() => photoCache.forget([mediaKey]));
  }

  return (
    <Card>
      <Tag kind="danger" label={t(`reports.reason.${report.reason}`)} />
      <ListRow
        leading={<Avatar id={userId} name={report.displayName} />}
        title={storyId ? t('reports.storyBy', { name }) : t('reports.profileOf', { name })}
        hint={`${format.date(createdAt)}, ${format.time(createdAt)}`}
        onPress={() => navigation.navigate('Profile', { id: userId })}
      />
      {mediaKey && (
        <RemoteImage
          mediaKey={mediaKey}
          until={Date.parse(report.expiresAt)}
          label={t('stories.photoBy', { name })}
          contentFit="contain"
          style={styles.photo}
        />
      )}
      {caption ? <Text>{caption}</Text> : null}
      {storyId && !mediaKey && <Text color="muted">{t('stories.ended')}</Text>}
      <Notice title={t('reports.reporterNote')} message={report.note} />
      <Row gap={8} wrap>
        <Button
          small
          grow
          variant="secondary"
          label={t('reports.dismiss')}
          onPress={() => decide('dismissed')}
        />
        {mediaKey && <Button small grow variant="danger" label={t('reports.remove')} onPress={remove} />}
      </Row>
    </Card>
  );
}

export function ReportQueue() {
  const { t } = useTranslation();
  const list = useApiList(contract.reports.queue, {}, { persist: false, staleTime: 0 });
  return (
    <PagedList
      list={list}
      renderItem={(report) => <ReportCard report={report} />}
      empty={
        <EmptyState
          icon={ShieldCheck}
          kind="success"
          title={t('reports.none')}
          hint={t('reports.noneHint')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 3 / 2 } });
