import { HIDDEN_RADIUS_M } from '@cyclist-safety/shared/calc/hideEnds';
import { splitSegments } from '@cyclist-safety/shared/calc/segments';
import { contract } from '@cyclist-safety/shared/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ask, Button, Card, Notice, QueryState, Screen, SwitchRow, Text } from '../components/index.js';
import { LinkCard } from '../components/LinkCard.js';
import { MapView } from '../components/map/MapView.js';
import { hasData } from '../components/QueryState.js';
import { useHiddenEnds } from '../data/hooks/useHiddenEnds.js';
import { useRider } from '../data/hooks/useRider.js';
import { useSavedRoute } from '../data/hooks/useRoutes.js';
import { colors, radii } from '../theme/index.js';

const FRAME = { height: 220, borderRadius: radii.tile };

function Preview({ points, isHiding }) {
  const { t } = useTranslation();
  const shown = useHiddenEnds(points, isHiding);
  const lines = useMemo(
    () =>
      splitSegments(shown).map((piece, index) => ({
        id: `piece-${index}`,
        points: piece,
        color: colors.accent,
      })),
    [shown],
  );
  if (shown.length === 0) return <Notice kind="warning" message={t('routes.allHidden')} />;
  return (
    <MapView withStreets showsRoute label={t('routes.preview')} fit={shown} lines={lines} style={FRAME} />
  );
}

export function RouteLinkScreen({
  route: {
    params: { id },
  },
}) {
  const { t } = useTranslation();
  const { api, queries } = useRider();
  const query = useSavedRoute(id);
  const [wantsEndsShown, setWantsEndsShown] = useState(false);
  const { name, points, shareUrl, isUnsent } = hasData(query) ? query.data : {};
  const showsEnds = shareUrl ? query.data.showsEnds : wantsEndsShown;

  // Never queued: the screen may only say that a link is made, trimmed or ended once the server has done it.
  async function change(endpoint, body) {
    const changes = (await api(endpoint, { params: { id }, body })) ?? { shareUrl: null };
    const { queryKey } = queries.optionsFor(contract.routes.get, { params: { id } });
    queries.client.setQueryData(queryKey, (route) => ({ ...route, ...changes }));
    queries.refresh(['routes']);
  }

  async function setHiding(isHiding) {
    if (!shareUrl) return setWantsEndsShown(!isHiding);
    const question = {
      title: t('routes.showAllTitle'),
      message: t('routes.showAllMessage'),
      yes: t('routes.showAll'),
      danger: true,
    };
    if (isHiding || (await ask(question))) await change(contract.routes.share, { showsEnds: !isHiding });
  }

  const action = shareUrl
    ? {
        variant: 'danger',
        label: t('routes.revoke'),
        onPress: () => change(contract.routes.revoke).then(() => setWantsEndsShown(false)),
      }
    : {
        label: t('routes.makeLink'),
        disabled: isUnsent,
        onPress: () => change(contract.routes.share, { showsEnds }),
      };

  return (
    <Screen title={t('routes.share')} subtitle={name} footer={points && <Button {...action} />}>
      <QueryState query={query}>
        {() => (
          <>
            {isUnsent && !query.isFetching && <Notice kind="warning" message={t('routes.linkNeedsSignal')} />}
            {shareUrl && <LinkCard url={shareUrl} message={name} />}
            <Card title={t('routes.preview')}>
              <Preview points={points} isHiding={!showsEnds} />
              <SwitchRow
                icon={EyeOff}
                title={t('routes.hideEnds')}
                hint={t('routes.hideEndsHint', { radius: HIDDEN_RADIUS_M })}
                value={!showsEnds}
                onChange={setHiding}
              />
            </Card>
            <Text variant="small" color="muted">
              {t('routes.linkAudience')}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
