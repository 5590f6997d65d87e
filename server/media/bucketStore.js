import { buffer } from 'node:stream/consumers';
import { Client } from 'minio';

/** Objects in the operator's S3-compatible store, at `https://ACCESS_KEY:SECRET_KEY@host:port/bucket`. */
export function createBucketStore(storeUrl) {
  const url = new URL(storeUrl);
  const [, bucket] = url.pathname.split('/');
  const client = new Client({
    endPoint: url.hostname,
    port: Number(url.port) || undefined,
    useSSL: url.protocol === 'https:',
    accessKey: decodeURIComponent(url.username),
    secretKey: decodeURIComponent(url.password),
    region: url.searchParams.get('region') ?? 'us-east-1',
  });
  return {
    write: (name, bytes) =>
      client.putObject(bucket, name, bytes, bytes.length, { 'Content-Type': 'image/jpeg' }),
    read: (name) =>
      client
        .getObject(bucket, name)
        .then(buffer, (error) => (error.code === 'NoSuchKey' ? null : Promise.reject(error))),
    remove: (name) => client.removeObject(bucket, name),
  };
}
