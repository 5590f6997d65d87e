import { useTranslation } from 'react-i18next';
import { Row, Stack, Text } from '../../components/index.js';
import { DateTimeInput } from '../../device/DateTimeInput.js';
import { useFormat } from '../../hooks/useFormat.js';
import { fonts, radii } from '../../theme/index.js';
import { useTone } from '../../theme/Tone.js';

const BOX = {
  justifyContent: 'center',
  minHeight: 53,
  paddingLeft: 14,
  paddingRight: 14,
  borderWidth: 1.5,
  borderRadius: radii.field,
  fontSize: fonts.body.fontSize,
};

export function StartFields({ form, zone }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const tone = useTone();
  const error = form.errorOf('startsAt');
  const day = Date.parse(form.values.date);
  const inputs = {
    date: { label: t('events.form.date'), text: Number.isNaN(day) ? '' : format.date(day, zone) },
    time: { label: t('events.form.time', { zone: zone.label }), text: form.values.time },
  };

  return (
    <Stack gap={6}>
      <Row wrap>
        {Object.entries(inputs).map(([mode, input]) => (
          <Stack key={mode} gap={6} style={{ flexGrow: 1 }}>
            <Text variant="smallStrong" color="muted" aria-hidden>
              {input.label}
            </Text>
            <DateTimeInput
              {...input}
              mode={mode}
              language={i18n.language}
              value={form.values[mode]}
              onChange={(value) => form.set(mode, value)}
              style={{
                ...BOX,
                color: tone.text,
                backgroundColor: tone.card,
                borderColor: error ? tone.danger : tone.border,
              }}
            />
          </Stack>
        ))}
      </Row>
      {!Number.isNaN(day) && (
        <Text variant="small" color="muted">
          {format.longDate(day, zone)}
        </Text>
      )}
      {error && (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      )}
    </Stack>
  );
}
