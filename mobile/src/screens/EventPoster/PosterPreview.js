import { decodePolyline } from '@cyclist-safety/shared/calc/polyline';
import Link from 'lucide-react-native/icons/link';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import qrModules from 'react-native-qrcode-svg/src/genMatrix';
import { prepareRoute } from '../../components/drawing/route.js';
import { Screen, Stack, Text, toast } from '../../components/index.js';
import { PictureActions } from '../../components/pictures/PictureActions.js';
import { PictureView, Stage } from '../../components/pictures/PictureView.js';
import { Swatches } from '../../components/pictures/Swatches.js';
import { useStreets } from '../../components/pictures/useStreets.js';
import { describeEvent } from '../../components/poster/describeEvent.js';
import { poster } from '../../components/poster/poster.js';
import { useRider } from '../../data/hooks/useRider.js';
import { posterUpload } from '../../data/writes/events.js';
import { copyText } from '../../device/clipboard.js';
import { CARD_PALETTES } from '../../theme/cardPalettes.js';

export function PosterPreview({ kit, event }) {
  const { t, i18n } = useTranslation();
  const { userId, uploads, outbox } = useRider();
  const [palette, setPalette] = useState('cobalt');
  const route = useMemo(() => prepareRoute([decodePolyline(event.routePolyline)]), [event.routePolyline]);
  const streets = useStreets(route);
  const picture = useMemo(() => {
    const content = describeEvent(
      kit,
      { event, route, streets, code: qrModules(event.url, 'M') },
      i18n.language,
    );
    return kit.compose(poster, content, { size: 'story', palette: CARD_PALETTES[palette] });
  }, [kit, event, route, streets, i18n.language, palette]);
  const isOrganiser = event.requesterId === userId;
  const published = useRef(null);

  async function publish(base64) {
    if (published.current === base64) return;
    await outbox.add(posterUpload, { params: { id: event.id }, photoId: await uploads.keepDrawing(base64) });
    published.current = base64;
  }

  const copyLink = {
    icon: Link,
    label: t('poster.copyLink'),
    onPress: () => copyText(event.url).then(() => toast(t('poster.linkCopied'))),
  };

  return (
    <Screen
      dark
      scroll={false}
      title={t('poster.title')}
      footer={
        <PictureActions
          {...{ kit, picture }}
          name="poster"
          extra={copyLink}
          onExport={isOrganiser ? publish : null}
        />
      }
    >
      <Stage picture={picture}>
        {(width) => (
          <PictureView {...{ kit, picture, width }} label={t('poster.preview', { title: event.title })} />
        )}
      </Stage>
      <Stack gap={4} style={styles.choices}>
        <Swatches value={palette} onChange={setPalette} />
        {isOrganiser && (
          <Text variant="caption" color="muted" center>
            {t('poster.published')}
          </Text>
        )}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ choices: { alignItems: 'center', paddingHorizontal: 16 } });
