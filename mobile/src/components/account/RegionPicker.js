import { REGIONS } from '@cyclist-safety/shared/constants/regions';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, Field, Stack, Text } from '../index.js';

const lettersOf = (text) => text.toLowerCase().replace(/[^a-z]/g, '');

export function RegionPicker({ value, onChange }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const matches = REGIONS.filter(({ name }) => lettersOf(name).includes(lettersOf(typed)));

  return (
    <Stack>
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
            <ChoiceRow key={code} title={name} selected={code === value} onPress={() => onChange(code)} />
          ))}
      </Stack>
      {matches.length === 0 && <Text color="muted">{t('region.noMatch')}</Text>}
    </Stack>
  );
}
