/**
 * Runs `read()`, and rejects with `refusal()` as soon as the request is known to exceed `limitBytes`.
 * Express and multer would each receive all of an oversized body before refusing it.
 */
export const readWithin = (req, limitBytes, refusal, read) =>
  new Promise((resolve, reject) => {
    if (req.headers['content-length'] > limitBytes) throw refusal();
    read().then(resolve, reject);
    let size = 0;
    req.on('data', (chunk) => (size += chunk.length) > limitBytes && reject(refusal()));
  });
