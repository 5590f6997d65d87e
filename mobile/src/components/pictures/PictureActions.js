import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { saveToGallery } from '../../device/gallery.js';
import { shareFile } from '../../device/share.js';
import { toast } from '../../lib/feedback.js';
import { Button, IconButton } from '../Button.js';
import { Row } from '../Stack.js';

const nextFrame = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

const Spinner = ({ color }) => <ActivityIndicator color={color} aria-hidden />;

/** While it works on a picture it takes no second press for that picture, which would make a second copy. */
function RoundAction({ icon, label, picture, onPress }) {
  const [inHand, setInHand] = useState([]);

  async function press() {
    if (inHand.includes(picture)) return;
    setInHand((pictures) => [...pictures, picture]);
    try {
      await onPress();
    } finally {
      // Presses made while encoding held the thread arrive only now.
      await nextFrame();
      setInHand((pictures) => pictures.filter((other) => other !== picture));
    }
  }

  return <IconButton size={56} icon={inHand.length ? Spinner : icon} label={label} onPress={press} />;
}

/**
 * Save and Share for a picture. `extra` is one more button, `{icon, label, onPress(encode)}`, and `onExport`
 * gets the PNG in base64 once it has left the app.
 */
export function PictureActions({ kit, picture, name, extra, onExport }) {
  const { t } = useTranslation();
  const queue = useRef(Promise.resolve());

  // In turn, so that a quick press of another button is neither lost nor run on top of the first.
  function run(work) {
    const done = queue.current.then(async () => {
      // Encoding holds the thread, so the spinner has to be on screen first.
      await nextFrame();
      await work(() => kit.encode(picture));
    });
    queue.current = done.catch(() => {});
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
      <RoundAction
        picture={picture}
        icon={Download}
        label={t('cards.save')}
        onPress={exportWith(saveToGallery)}
      />
      <RoundAction
        picture={picture}
        icon={extra.icon}
        label={extra.label}
        onPress={() => run(extra.onPress)}
      />
      <Button grow icon={Share2} label={t('common.share')} onPress={exportWith(shareFile)} />
    </Row>
  );
}
