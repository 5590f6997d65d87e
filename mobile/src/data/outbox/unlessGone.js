/** For `catch`, in a write that has nothing left to do once its record is gone. */
export function unlessGone(error) {
  if (error.status === 404 || error.status === 410) return null;
  throw error;
}
