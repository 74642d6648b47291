import type { Request, Response } from 'express';

/** Sends the part of `file` that the Range header of `request` selects. */
export function sendByteRange(request: Request, response: Response, file: Buffer): Response {
  const ranges = request.range(file.length);
  const range = Array.isArray(ranges) ? ranges[0] : undefined;
  if (!range) return response.sendStatus(416);
  return response
    .status(206)
    .set('Content-Range', `bytes ${range.start}-${range.end}/${file.length}`)
    .send(file.subarray(range.start, range.end + 1));
}
