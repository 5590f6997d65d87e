/**
 * Describes a kind of change that works offline. Its `kind` and payloads are stored on phones, so both must
 * stay readable by later releases.
 *
 * @param endpoint the contract's endpoint; by default the payload is its `{params, body}`
 * @param {object} [options]
 * @param {string} [options.kind] needed only where two writes share an endpoint
 * @param {string|Function} [options.lane] writes in one lane arrive in order, and lanes run side by side
 * @param {string} [options.waitsFor] another lane, whose earlier writes must arrive before this one
 * @param {Function} [options.send] `(rider, payload)`; it may run again after a lost reply
 * @param {Function} [options.onSent] `(rider, payload, reply)`; it may run again after a crash
 * @param {Function} [options.onRefused] `(rider, payload, error)`
 * @param {Function} [options.onRemoved] `(rider, payload)`, once sent or discarded: the place to delete files
 * @param {string[]} [options.refreshes] the domains whose cached reads it outdates
 * @param {boolean} [options.isUrgent] send it even if the phone's storage fails or hangs
 */
export const defineWrite = (endpoint, options) => ({
  kind: endpoint.id,
  lane: 'main',
  send: (rider, payload) => rider.api(endpoint, payload),
  refreshes: [endpoint.domain],
  ...options,
});
