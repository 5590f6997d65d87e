import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/**
 * For a list that a follow or unfollow takes its rider out of. After `hold(changedPerson)` the `rows` keep their
 * places until the screen is left, so that none slides under the thumb and a slip can be undone.
 */
export function useSteadyRows(people) {
  const [held, setHeld] = useState([]);
  useFocusEffect(useCallback(() => () => setHeld([]), []));
  const rows = [...new Map([...held, ...people].map((person) => [person.id, person])).values()];
  return { rows, hold: (changed) => setHeld([...rows, changed]) };
}
