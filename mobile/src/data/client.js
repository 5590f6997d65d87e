import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { errorBody } from '@cyclist-safety/shared/schemas/common';
import { i18n } from '../i18n/index.js';

const TIMEOUT_MS = 15_000;
const RETRYABLE_STATUSES = [401, 408, 429];

const unreachable = () => new ApiError(0, 'unreachable', 'The server could not be reached');

/** Whether our server has turned a request down for good, so that sending it again cannot help. */
export const isRefusal = (error) =>
  error instanceof ApiError &&
  error.status >= 400 &&
  error.status < 500 &&
  !RETRYABLE_STATUSES.includes(error.status);

const pathOf = (endpoint, params) =>
  endpoint.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));

// A call that asked for bytes gets its refusal as bytes too.
const asJson = (data) => (data?.byteLength ? JSON.parse(new TextDecoder().decode(data)) : data);

// A reply counts only in our own shape: a carrier's portal answers anything, with any status.
function readReply(endpoint, { status, data, headers }) {
  if (status >= 400) {
    const { data: refusal } = errorBody.safeParse(asJson(data));
    throw refusal ? new ApiError(status, refusal.code, refusal.message, refusal.details) : unreachable();
  }
  if (endpoint.response) {
    const parsed = endpoint.response.safeParse(data);
    if (parsed.success) return parsed.data;
  } else if (endpoint.produces ? headers['content-type']?.startsWith(endpoint.produces) : status === 204) {
    return data || null;
  }
  throw unreachable();
}

/**
 * Gives `call(endpoint, {params, query, body, accessToken, ...axiosOptions})`, which resolves to the checked
 * reply or throws an `ApiError`.
 */
export function createClient(http, onReachability) {
  return async (endpoint, { params, query, body, accessToken, headers, ...options } = {}) => {
    try {
      const response = await http({
        method: endpoint.method,
        url: pathOf(endpoint, params),
        params: query,
        data: body,
        headers: {
          'Accept-Language': i18n.language,
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
          ...headers,
        },
        timeout: TIMEOUT_MS,
        validateStatus: null,
        ...options,
      });
      const reply = readReply(endpoint, response);
      onReachability(true);
      return reply;
    } catch (cause) {
      const error = cause instanceof ApiError ? cause : unreachable();
      if (!options.signal?.aborted) onReachability(error.status >= 400 && error.status < 500);
      throw error;
    }
  };
}
