import { once } from 'node:events';
import { request } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { allEndpoints } from '@cyclist-safety/shared/contract';

/** A value that goes into a URL or a JSON body exactly as it is written. */
export class Verbatim {
  constructor(text) {
    this.text = text;
  }
}

export function toJson(value) {
  if (value instanceof Verbatim) return value.text;
  if (Array.isArray(value)) return `[${value.map((item) => toJson(item ?? null))}]`;
  if (!value || typeof value !== 'object') return JSON.stringify(value);
  const fields = Object.entries(value).filter(([, item]) => item !== undefined);
  return `{${fields.map(([name, item]) => `${JSON.stringify(name)}:${toJson(item)}`)}}`;
}

function toUrlPart(value) {
  if (value instanceof Verbatim) return value.text.slice(0, 4000);
  return encodeURIComponent(
    (typeof value === 'string' ? value.toWellFormed() : String(toJson(value))).slice(0, 1500),
  );
}

/** A list in a query repeats its key. */
function pathOf(endpoint, { params, query = {} }) {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map((each) => `${name}=${toUrlPart(each)}`),
  );
  return `${endpoint.path.replace(/:(\w+)/g, (_, name) => toUrlPart(params[name]))}?${pairs.join('&')}`;
}

/** A request that is not yet written. Unlike `fetch`, it leaves the path as it is. */
export function begin(server, endpoint, call, headers) {
  const token = call.as?.accessToken;
  const outgoing = request(server.url, {
    method: endpoint.method,
    path: pathOf(endpoint, call),
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
  });
  const reply = once(outgoing, 'response').then(async ([response]) => ({
    status: response.statusCode,
    text: await readText(response),
  }));
  return { outgoing, reply };
}

async function encodeBody({ body, form }) {
  if (!form) return [Buffer.from(toJson(body) ?? ''), 'application/json'];
  const data = new FormData();
  for (const [name, value] of Object.entries(form)) {
    for (const each of [value ?? []].flat()) data.append(name, each instanceof Verbatim ? each.text : each);
  }
  const encoded = new Response(data);
  return [Buffer.from(await encoded.arrayBuffer()), encoded.headers.get('content-type')];
}

/** Makes the call `{as, params, query, body, form}`, and resolves to `{status, text}`. */
export async function send(server, endpoint, call) {
  const [bytes, type] = await encodeBody(call);
  const { outgoing, reply } = begin(server, endpoint, call, {
    'content-type': type,
    'content-length': bytes.length,
  });
  outgoing.end(bytes);
  return reply;
}

/** The reply to every read of the contract or of one `domain`, made `as` one reader or else by its own caller. */
export const readEverything = (server, calls, { as, domain }) =>
  Promise.all(
    allEndpoints
      .filter((endpoint) => endpoint.method === 'GET' && (!domain || endpoint.domain === domain))
      .map(async (endpoint) => {
        const call = calls[endpoint.id];
        return { endpoint, ...(await send(server, endpoint, { ...call, as: as ?? call.as })) };
      }),
  );
