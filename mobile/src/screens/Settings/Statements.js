import { useTranslation } from 'react-i18next';
import { Card, Stack, Text } from '../../components/index.js';

/** Every `{title, body}` under one key of the texts. */
export function Statements({ subject }) {
  const { t } = useTranslation();
  return (
    <Card style={{ gap: 16 }}>
      {Object.values(t(subject, { returnObjects: true })).map(({ title, body }) => (
        <Stack key={title} gap={2}>
          <Text variant="strong" role="heading">
            {title}
          </Text>
          <Text variant="small" color="muted">
            {body}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}
