import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';
import { v4 as generateUuid } from 'uuid';
import type { Files } from '../types';

// Neither platform backs up the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
const RESERVED_NAME_CHARACTERS = /[/\\:*?"<>|#%]/g;

export const files: Files = {
  async saveFile({ name, type, bytes }) {
    // A directory per file keeps the name readable in the share sheet and gives each version its own URI.
    const directory = `${EXPORT_DIRECTORY}/${generateUuid()}`;
    const safeName = name.replace(RESERVED_NAME_CHARACTERS, '-');
    const path = `${directory}/${safeName}`;
    await mkdir(directory);
    await writeFile(path, fromByteArray(bytes), 'base64');
    return { uri: `file://${encodeURI(path)}`, name: safeName, type };
  },
  async shareFile({ uri, type }) {
    await Share.open({ url: uri, type, failOnCancel: false });
  },
  async deleteSavedFiles() {
    if (await exists(EXPORT_DIRECTORY)) {
      await unlink(EXPORT_DIRECTORY);
    }
  },
  async createUploadBody(file) {
    const body = new FormData();
    body.append('file', file);
    return body;
  },
};
