// Browsers refuse to vibrate before the first touch, and Safari never does.
const feel = (patternMs) => () =>
  void (navigator.userActivation?.hasBeenActive && navigator.vibrate?.(patternMs));

export const haptics = {
  tap: feel(20),
  success: feel([20, 60, 20]),
  warning: feel([80, 60, 80]),
  alarm: feel(600),
};
