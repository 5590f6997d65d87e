import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { copyText } from '../device/clipboard.js';
import { shareText } from '../device/share.js';
import { Button, Card, Row, Text, toast } from './index.js';

/** A link with the ways to pass it on. `message` is sent before it. */
export function LinkCard({ url, message }) {
  const { t } = useTranslation();

  async function copy() {
    await copyText(url);
    toast(t('link.copied'));
  }

  async function send() {
    if ((await shareText(`${message}\n${url}`)) === 'copied') toast(t('link.copied'));
  }

  return (
    <Card title={t('link.title')}>
      <Text variant="small" selectable numberOfLines={1} ellipsizeMode="middle">
        {url}
      </Text>
      <Row gap={8} wrap>
        <Button small grow icon={Share2} label={t('link.send')} onPress={send} />
        <Button small grow variant="secondary" icon={Copy} label={t('link.copy')} onPress={copy} />
      </Row>
    </Card>
  );
}
