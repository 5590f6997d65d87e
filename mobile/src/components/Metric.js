import { Stack } from './Stack.js';
import { Text } from './Text.js';

/** A figure under a label that carries its unit. `size` is `figure`, `metric` or `hero`. */
export const Metric = ({ label, value, size = 'metric', center, color, ...props }) => (
  <Stack gap={2} accessible role="group" aria-label={`${label}: ${value}`} {...props}>
    <Text variant="caption" color="muted" center={center}>
      {label}
    </Text>
    <Text variant={size} color={color} center={center} numberOfLines={1} adjustsFontSizeToFit>
      {value}
    </Text>
  </Stack>
);
