import { File, Paths } from 'expo-file-system';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStore } from './types';

const service = 'askyonder.sign-in';

// The iOS keychain outlives an uninstall and this file does not: without it, a token is a leftover.
const installMarker = () => new File(Paths.document, 'installed');

export const secrets: SecretStore = {
  async read() {
    if (!installMarker().exists) {
      await secrets.clear();
      return null;
    }
    const saved = await getGenericPassword({ service });
    return saved ? saved.password : null;
  },

  async write(secret) {
    installMarker().create({ overwrite: true });
    await setGenericPassword('token', secret, {
      service,
      // Both let the background task read the token while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
