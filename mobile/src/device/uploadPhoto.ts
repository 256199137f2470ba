import { MINUTE } from '@askyonder/core';
import type { Network, PhotoUpload } from './types';

const TIMEOUT_MS = 2 * MINUTE;

/** React Native's FormData takes a description of a file where a browser's takes a Blob. */
type FilePart = Blob | { uri: string; name: string; type: string };

/** Uses XHR because it reports progress, and Expo's fetch refuses a part given by its address. */
export function uploadPhoto(upload: PhotoUpload, file: FilePart): ReturnType<Network['upload']> {
  const form = new FormData();
  for (const [name, value] of Object.entries(upload.fields)) form.append(name, value);
  form.append('photo', file as Blob);

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', upload.url);
    request.timeout = TIMEOUT_MS;
    for (const [name, value] of Object.entries(upload.headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = ({ loaded, total }) => {
      if (total > 0) upload.onProgress(loaded / total);
    };
    request.onload = () =>
      resolve({
        status: request.status,
        body: request.responseText,
        retryAfter: request.getResponseHeader('Retry-After'),
      });
    const fail = () => reject(new Error('The photo upload got no reply'));
    request.onerror = fail;
    request.ontimeout = fail;
    request.onabort = fail;
    request.send(form);
  });
}
