import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, Text } from 'react-native';

// The value is a wall-clock reading in the event's zone, so the picker works in UTC and never converts it.
const toDate = (mode, value) => new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
const fromDate = (mode, date) =>
  mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);

/** The system's picker for a `date` as `YYYY-MM-DD` or a `time` as `HH:MM`. `text` is the value in words. */
export function DateTimeInput({ mode, label, value, text, language, onChange, style }) {
  const picker = {
    mode,
    value: toDate(mode, value),
    timeZoneName: 'UTC',
    onValueChange: (_, date) => onChange(fromDate(mode, date)),
  };
  if (Platform.OS === 'ios')
    return <DateTimePicker {...picker} display="compact" locale={language} accessibilityLabel={label} />;

  const { color, fontSize, ...box } = style;
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
      style={box}
    >
      <Text style={{ color, fontSize }}>{text}</Text>
    </Pressable>
  );
}
