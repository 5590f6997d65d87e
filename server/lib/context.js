/**
 * Runs `work` with a context whose `db` is one transaction. Shadow the outer name, as in
 * `inTransaction(ctx, (ctx) => …)`: on the embedded database a query through the outer one would hang.
 */
export const inTransaction = (ctx, work) => ctx.db.tx((db) => work({ ...ctx, db }));

/** The context with the database connections that are kept for SOS and live positions. */
export const urgently = (ctx) => ({ ...ctx, db: ctx.root.db.urgent });

/**
 * Declares something that each running server holds once, such as an index or a worker pool.
 * `create(ctx)` runs at first use, outside any transaction, and may register clean-up with `ctx.onClose`.
 */
export function perServer(create) {
  const instances = new WeakMap();
  return ({ root }) => {
    if (!instances.has(root)) instances.set(root, create(root));
    return instances.get(root);
  };
}
