import { Image } from 'expo-image';

/** Draws a local `uri`, and leaves no copy on disk. Without a `label` it is decoration. */
export const Picture = ({ uri, label = '', ...props }) => (
  <Image
    source={uri}
    cachePolicy="memory"
    accessible={Boolean(label)}
    accessibilityLabel={label}
    draggable={false}
    {...props}
  />
);
