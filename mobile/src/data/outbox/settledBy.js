/** The same write, for which a refusal with `code` means that there is nothing left to do. */
export const settledBy = (code, write) => ({
  ...write,
  send: (rider, payload) =>
    write.send(rider, payload).catch((error) => (error.code === code ? null : Promise.reject(error))),
});
