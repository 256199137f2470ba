import NetInfo from '@react-native-community/netinfo';
import type { Network } from './types';
import { uploadPhoto } from './uploadPhoto';

// By default NetInfo polls a Google address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  fetch: (input, init) => fetch(input, init),
  upload: upload => uploadPhoto(upload, { uri: upload.uri, name: 'photo.jpg', type: 'image/jpeg' }),
  watch: onChange => NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
};
