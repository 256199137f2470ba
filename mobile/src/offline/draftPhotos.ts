import difference from 'lodash/difference';
import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import type { RawImage } from '../device/viewTypes';
import { apiError } from '../lib/apiError';
import { photoUrl } from '../lib/photos';
import { useAppSelector, useDevice } from '../store/hooks';
import type { AppThunk } from '../store/types';
import { photoId, type DraftPhoto } from './draftTypes';
import { fileNoted, fileRemoved, filesInUse } from './outbox';

/** Re-encodes a picked or captured image, and moves it to where the system will not clear it. */
export const keepPhoto =
  (image: RawImage, capturedLive: boolean): AppThunk<Promise<DraftPhoto>> =>
  async (dispatch, _getState, { device }) => {
    const { uri, width, height } = await device.images
      .toJpeg(image)
      .catch(() => Promise.reject(apiError('photo_not_jpeg')));
    const file = await device.files.keep(uri).catch(() => Promise.reject(apiError('storage_full')));
    dispatch(fileNoted({ file, objectKey: null }));
    return { file, object_key: null, width, height, captured_live: capturedLive };
  };

/** A file that cannot be removed stays on record, and is tried again at the next start. */
export const removeUnusedFiles =
  (files: string[]): AppThunk =>
  async (dispatch, getState, { device }) => {
    await Promise.allSettled(
      difference(files, filesInUse(getState().outbox)).map(async file => {
        await device.files.remove(file);
        dispatch(fileRemoved(file));
      }),
    );
  };

export function useDraftPhotoUri({ file, object_key }: DraftPhoto) {
  const { files, serverUrl } = useDevice();
  const [located, setLocated] = useState<Record<string, string | null>>({});
  useEffect(() => {
    if (!file) return;
    files.locate(file).then(uri => setLocated(known => ({ ...known, [file]: uri })), noop);
  }, [files, file]);
  if (file) return located[file] ?? null;
  return object_key && photoUrl(serverUrl, object_key, 'thumbnail');
}

/** From 0 to 1 while the photo is going up, and otherwise null. */
export const useUploadProgress = (photo: DraftPhoto) =>
  useAppSelector(state => state.sending.uploads[photoId(photo)] ?? null);
