import { toScreen } from '@cyclist-safety/shared/map/camera';
import { PIN_BOX_PX } from '@cyclist-safety/shared/map/looks';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

const MOST_TARGETS = 40;
const ACTIONS = [{ name: 'activate' }];

// Fingers go through the map's own hit test, which finds the nearest pin. A click with no count is a key press.
const activation = (select) => ({
  role: 'button',
  accessibilityActions: ACTIONS,
  onAccessibilityAction: select,
  onClick: (event) => event.detail === 0 && select(),
});

function Targets({ pins, camera, size, onSelect, style }) {
  return pins
    .filter((pin) => pin.label)
    .map((pin) => ({ pin, ...toScreen(camera, size, pin) }))
    .filter(({ x, y }) => x >= 0 && y >= 0 && x <= size.width && y <= size.height)
    .slice(0, MOST_TARGETS)
    .map(({ pin, x, y }) => (
      <View
        key={pin.id}
        accessible
        role="img"
        aria-label={pin.label}
        style={[styles.target, { left: x, top: y }, style]}
        {...(onSelect && activation(() => onSelect(pin.id)))}
      />
    ));
}

/** Unseen twins of the pins in view, for screen readers and keyboards. They rest while the map is held. */
export const PinTargets = memo(Targets, (before, { isHeld }) => Boolean(isHeld));

const styles = StyleSheet.create({
  target: { position: 'absolute', width: PIN_BOX_PX, height: PIN_BOX_PX, margin: -PIN_BOX_PX / 2 },
});
