export const isGone = ({ status }) => status === 404 || status === 410;

/** For `catch`, in a write that has nothing left to do once its record is gone. */
export function unlessGone(error) {
  if (isGone(error)) return null;
  throw error;
}
