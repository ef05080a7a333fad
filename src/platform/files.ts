import { File, FileMode, Paths } from 'expo-file-system';
import type { FileService } from '../services/files';

const kept = (name: string) => new File(Paths.document, name);

export const phoneFiles: FileService = {
  async readStart(uri, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async keep(name, base64) {
    kept(name).write(base64, { encoding: 'base64' });
  },
  read: async (name) => (kept(name).exists ? kept(name).base64() : null),
  async remove(name) {
    if (kept(name).exists) kept(name).delete();
  },
};
