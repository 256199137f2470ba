import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from './types';

const folder = new Directory(Paths.document, 'draft-photos');

export const files: PhotoFiles = {
  async keep(temporaryUri) {
    const name = `${randomUUID()}.jpg`;
    folder.create({ idempotent: true });
    await new File(temporaryUri).move(new File(folder, name));
    return name;
  },

  async locate(name) {
    const file = new File(folder, name);
    return file.exists ? file.uri : null;
  },

  async remove(name) {
    const file = new File(folder, name);
    if (file.exists) file.delete();
  },
};
