import { regionOf, REGIONS } from '@cyclist-safety/shared/constants/regions';
import { answersTo } from '@cyclist-safety/shared/places/names';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { places } from '../../device/places.js';
import { useLocate } from '../../hooks/useLocate.js';
import { Button, ChoiceRow, Field, Notice, Stack, Text } from '../index.js';

/** Finds the province from one fix, or lists them all. With `detectsAtOnce` it does not wait for a press. */
export function RegionPicker({ value, onChange, detectsAtOnce }) {
  const { t } = useTranslation();
  const locate = useLocate();
  const [typed, setTyped] = useState('');
  const [detection, setDetection] = useState({});
  const attemptCount = useRef(0);
  const matches = REGIONS.filter(({ name }) => answersTo(name, typed));

  // A fix can take many seconds, and must not overrule a choice made meanwhile.
  const abandonDetection = () => void attemptCount.current++;

  async function detect() {
    const attempt = ++attemptCount.current;
    setDetection({ isRunning: true });
    const { fix, failure } = await locate();
    const place = fix && (await places.nearest(fix).catch(() => ({ failure: 'noFix' })));
    if (attempt !== attemptCount.current) return;
    setDetection(place ?? { failure: failure ?? 'abroad' });
    if (place?.regionCode) await onChange(place.regionCode);
  }

  function choose(code) {
    abandonDetection();
    setDetection((old) => ({ ...old, isRunning: false }));
    return onChange(code);
  }

  const onOpen = useEffectEvent(() => detectsAtOnce && detect());
  useEffect(() => {
    onOpen();
    return abandonDetection;
  }, []);

  return (
    <Stack>
      <Button
        small
        variant="secondary"
        icon={LocateFixed}
        label={t('detectRegion.button')}
        busy={Boolean(detection.isRunning)}
        onPress={detect}
      />
      <Notice
        kind="warning"
        message={detection.failure && t('detectRegion.pick', { reason: t(`locate.${detection.failure}`) })}
      />
      <Notice
        kind="success"
        message={
          detection.regionCode && t('detectRegion.found', { region: regionOf(detection.regionCode).name })
        }
      />
      <Field
        icon={Search}
        label={t('region.search')}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
      />
      <Stack gap={0} role="radiogroup" aria-label={t('settings.region')}>
        {matches
          .sort((a, b) => a.name.localeCompare(b.name))
          .map(({ code, name }) => (
            <ChoiceRow key={code} title={name} selected={code === value} onPress={() => choose(code)} />
          ))}
      </Stack>
      {matches.length === 0 && <Text color="muted">{t('region.noMatch')}</Text>}
    </Stack>
  );
}
