import type { Files, LocalFile, PhotoPicker } from '../../src/device/types';
import { previewState } from './previewState';

const savedFileUris: string[] = [];

function createLocalFile(file: File): LocalFile {
  return { uri: URL.createObjectURL(file), name: file.name, type: file.type };
}

export const photoPicker: PhotoPicker = {
  pickPhoto: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
      input.onchange = () => resolve(input.files?.length ? createLocalFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};

export const files: Files = {
  async saveFile({ name, type, bytes }) {
    const file = createLocalFile(new File([new Uint8Array(bytes)], name, { type }));
    savedFileUris.push(file.uri);
    return file;
  },
  async shareFile(file) {
    previewState.sharedFiles.push(file);
    Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
  },
  async deleteSavedFiles() {
    savedFileUris.splice(0).forEach((uri) => URL.revokeObjectURL(uri));
  },
  async createUploadBody(file) {
    const response = await fetch(file.uri);
    const body = new FormData();
    body.append('file', await response.blob(), file.name);
    return body;
  },
};
