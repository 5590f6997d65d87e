import { View } from 'react-native';

/** A column with even gaps. With `grow` it takes the room that its parent has left. */
export const Stack = ({ gap = 12, grow, style, ...props }) => (
  <View style={[{ gap }, grow && { flex: 1 }, style]} {...props} />
);

/** A row with even gaps. With `wrap` it breaks when large text leaves no room. */
export const Row = ({ gap = 12, wrap, style, ...props }) => (
  <Stack
    gap={gap}
    style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
    {...props}
  />
);
