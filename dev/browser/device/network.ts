import type { Network } from '@askyonder/mobile/src/device/types';
import { uploadPhoto } from '@askyonder/mobile/src/device/uploadPhoto';
import { radioSignal } from '../simulator/radio';
import { conditions } from '../simulator/thisPhone';
import { readBlob } from './stores';

export const network: Network = {
  async fetch(input, init) {
    const request = new Request(input, init);
    return fetch(request, { signal: AbortSignal.any([request.signal, radioSignal()]) });
  },
  async upload(upload) {
    const radio = radioSignal();
    const photo = await readBlob(upload.uri);
    radio.throwIfAborted();
    const reply = await uploadPhoto(upload, photo);
    // An upload that the switch interrupts loses its reply.
    radio.throwIfAborted();
    return reply;
  },
  watch(onChange) {
    const report = () => onChange(!conditions.get().airplaneMode);
    report();
    return conditions.watch(['airplaneMode'], report);
  },
};
