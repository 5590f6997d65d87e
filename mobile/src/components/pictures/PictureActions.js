import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveToGallery } from '../../device/gallery.js';
import { shareFile } from '../../device/share.js';
import { Button, IconButton } from '../Button.js';
import { toast } from '../feedback/feedback.js';
import { Row } from '../Stack.js';

const nextFrame = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/**
 * Save and Share for a picture. `extra` is one more button, `{icon, label, onPress(encode)}`, and `onExport`
 * gets the PNG in base64 once it has left the app.
 */
export function PictureActions({ kit, picture, name, extra, onExport }) {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const queue = useRef(Promise.resolve());

  // In turn, so that a quick second press is neither lost nor run on top of the first.
  function run(work) {
    const done = queue.current.then(async () => {
      setIsBusy(true);
      // Encoding holds the thread, so the spinner has to be on screen first.
      await nextFrame();
      await work(() => kit.encode(picture));
    });
    queue.current = done.catch(() => {}).then(() => setIsBusy(false));
    return done;
  }

  const exportWith = (send) => () =>
    run(async (encode) => {
      const base64 = encode();
      const outcome = await send({ name: `${name}.png`, type: 'image/png', base64 });
      if (outcome === 'cancelled') return;
      if (outcome !== 'shared') toast(t(`cards.${outcome}`));
      await onExport?.(base64);
    });

  return (
    <Row gap={8}>
      <IconButton size={56} icon={Download} label={t('cards.save')} onPress={exportWith(saveToGallery)} />
      <IconButton size={56} icon={extra.icon} label={extra.label} onPress={() => run(extra.onPress)} />
      <Button grow busy={isBusy} icon={Share2} label={t('common.share')} onPress={exportWith(shareFile)} />
    </Row>
  );
}
