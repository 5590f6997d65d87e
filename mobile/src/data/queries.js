import { DAY_MS, MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { reportFault } from '../lib/reportFault.js';
import { isRefusal } from './client.js';

/** Raise it when a reply changes shape, and phones discard what they have cached. */
const CACHE_VERSION = '1';
// Android cannot read back a stored value of 2 MB.
const CACHE_BUDGET_CHARS = 800_000;

const queryKeyOf = (endpoint, input) => [endpoint.domain, endpoint.name, input];

function freshestWithinBudget({ clientState, ...stamp }) {
  let room = CACHE_BUDGET_CHARS;
  const queries = clientState.queries
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, isInvalidated: true },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      const fits = size <= room;
      if (fits) room -= size;
      return fits;
    });
  return { ...stamp, clientState: { mutations: [], queries } };
}

/** A rider's cached reads. Everything under `cache/` is wiped at sign-out. */
export function createQueries(rider) {
  const { storage, api } = rider;
  const client = new QueryClient({
    defaultOptions: {
      // Calls fail at once offline instead of pausing, so that a screen can say why it is empty.
      queries: {
        staleTime: MINUTE_MS,
        gcTime: DAY_MS,
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
  const store = async (key, value) => rider.isOpen && storage.write({ [key]: value });

  let restoring;

  async function fetchAndKeep(queryKey, fetchReply, { keep, persist }) {
    const key = `cache/kept/${hashKey(queryKey)}`;
    // The expiring cache is stored after a delay, so its copy may be older than the kept one.
    if (persist) await restoring;
    if (persist || client.getQueryData(queryKey) === undefined) {
      const kept = await storage.read(key).catch(reportFault);
      if (kept) client.setQueryData(queryKey, kept, { updatedAt: 1 });
    }
    try {
      const reply = await fetchReply();
      await (keep === true || keep(reply) ? store(key, reply) : storage.remove([key])).catch(reportFault);
      return reply;
    } catch (error) {
      if (isRefusal(error)) await storage.remove([key]);
      throw error;
    }
  }

  return {
    client,
    start() {
      const [unsubscribe, restored] = persistQueryClient({
        queryClient: client,
        buster: CACHE_VERSION,
        maxAge: 7 * DAY_MS,
        dehydrateOptions: {
          shouldDehydrateQuery: ({ state, meta }) =>
            state.data !== undefined && meta?.persist && !isRefusal(state.error),
        },
        persister: createAsyncStoragePersister({
          key: 'cache/reads',
          storage: { getItem: storage.read, setItem: store, removeItem: (key) => storage.remove([key]) },
          serialize: freshestWithinBudget,
          deserialize: (stored) => stored,
        }),
      });
      restoring = restored.catch(reportFault);
      rider.onReconnect(() =>
        client.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }),
      );
      rider.onClose(() => {
        unsubscribe();
        client.clear();
      });
    },
    /** Outdates the reads of these domains. Resolves when those on screen have been tried again. */
    refresh: (domains) =>
      client.invalidateQueries({ predicate: ({ queryKey }) => domains.includes(queryKey[0]) }),
    /** Takes a write's reply as the answer to a kept read, in case the network fails before it is read again. */
    async keepReply([endpoint, input], reply) {
      const queryKey = queryKeyOf(endpoint, input);
      client.setQueryData(queryKey, await fetchAndKeep(queryKey, async () => reply, { keep: true }));
    },
    /**
     * TanStack Query's options for one read. With `keep` the reply is stored until sign-out, outside the
     * expiring cache, or for as long as `keep(reply)` holds. With `persist: false` it never reaches the disk.
     */
    optionsFor(endpoint, input = {}, { keep = false, persist = !keep, ...options } = {}) {
      const queryKey = queryKeyOf(endpoint, input);
      const fetchPage = (cursor) =>
        api(endpoint, cursor ? { ...input, query: { ...input.query, cursor } } : input);
      return {
        queryKey,
        queryFn: ({ pageParam }) =>
          keep ? fetchAndKeep(queryKey, fetchPage, { keep, persist }) : fetchPage(pageParam),
        meta: { persist },
        ...options,
      };
    },
  };
}
