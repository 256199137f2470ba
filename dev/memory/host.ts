// What the app's tests need from plain Node, outside Jest's imitation of a phone.
import sharp from 'sharp';
import type { Exchange } from './phoneNetwork';

export { startMemoryServer } from './memoryServer';
export { startPostgresServer } from './postgresServer';

const jpegs = new Map<string, Promise<Buffer>>();

export function plainJpeg(width: number, height: number) {
  const size = `${width}x${height}`;
  const jpeg =
    jpegs.get(size) ??
    sharp({ create: { width, height, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer();
  jpegs.set(size, jpeg);
  return jpeg;
}

export const exchange: Exchange = async ({ url, method, headers, body, upload }) => {
  const form = new FormData();
  if (upload) {
    const jpeg = await plainJpeg(upload.image.width, upload.image.height);
    for (const [name, value] of Object.entries(upload.fields)) form.set(name, value);
    form.set('photo', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'photo.jpg');
  }
  const reply = await fetch(url, { method, headers, body: upload ? form : body });
  const retryAfter = reply.headers.get('Retry-After');
  return { status: reply.status, body: await reply.text(), retryAfter };
};
