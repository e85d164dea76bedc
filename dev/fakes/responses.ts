export function createJsonResponse(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

export function createErrorResponse(status: number, message: string): Response {
  return createJsonResponse({ error: { code: `fake_${status}`, message } }, status);
}

/** Answers with all of `bytes`, or with the part that a `bytes=start-end` header names. */
export function createRangeResponse(bytes: Uint8Array, rangeHeader: string | null): Response {
  const [, startText, endText] = /^bytes=(\d+)-(\d*)$/.exec(rangeHeader ?? '') ?? [];
  if (startText === undefined) return new Response(bytes.slice());
  const start = Number(startText);
  if (start >= bytes.length)
    return createErrorResponse(416, `Range starts at ${start}, past the end`);
  const end = Math.min(endText ? Number(endText) : Infinity, bytes.length - 1);
  return new Response(bytes.slice(start, end + 1), {
    status: 206,
    headers: { 'Content-Range': `bytes ${start}-${end}/${bytes.length}` },
  });
}
