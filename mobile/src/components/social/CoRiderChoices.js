import { MAX_COLLABORATORS } from '@cyclist-safety/shared/schemas/ride';
import { nameMatches } from '@cyclist-safety/shared/text/nameSearch';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tones } from '../../theme/index.js';
import { Avatar } from '../Avatar.js';
import { Button, EmptyState, Field, ListRow, Notice, Stack, Text } from '../index.js';
import { nameOf } from './RiderRow.js';

const SHOWN_COUNT = 30;
const SEARCH_FROM_COUNT = 7;

export function CoRiderChoices({ followed, value, onChange, onDone }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const isFull = value.length >= MAX_COLLABORATORS;
  const matches = followed.filter((person) => nameMatches(nameOf(person), typed));
  const shown = matches.filter(({ id }, index) => index < SHOWN_COUNT || value.includes(id));

  if (followed.length === 0)
    return <EmptyState icon={Users} title={t('coRiders.nobody')} hint={t('coRiders.nobodyHint')} />;
  return (
    <>
      <Text variant="small" color="muted">
        {t('coRiders.explanation')}
      </Text>
      {followed.length >= SEARCH_FROM_COUNT && (
        <Field
          icon={Search}
          label={t('social.searchField')}
          value={typed}
          onChangeText={setTyped}
          autoCorrect={false}
        />
      )}
      <Notice kind="warning" message={isFull && t('coRiders.full', { limit: MAX_COLLABORATORS })} />
      <Stack gap={0}>
        {shown.map((person) => {
          const isTagged = value.includes(person.id);
          const Mark = isTagged ? CircleCheck : Circle;
          return (
            <ListRow
              key={person.id}
              role="checkbox"
              aria-checked={isTagged}
              disabled={isFull && !isTagged}
              leading={<Avatar id={person.id} name={person.displayName} />}
              title={nameOf(person)}
              trailing={<Mark color={isTagged ? tones.light.accent : tones.light.muted} size={26} />}
              onPress={() =>
                onChange(isTagged ? value.filter((id) => id !== person.id) : [...value, person.id])
              }
            />
          );
        })}
      </Stack>
      {matches.length === 0 && <Text color="muted">{t('social.noMatch')}</Text>}
      {shown.length < matches.length && <Text color="muted">{t('coRiders.searchForMore')}</Text>}
      <Button variant="solid" label={t('common.done')} onPress={onDone} />
    </>
  );
}
