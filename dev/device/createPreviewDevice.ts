import type { Device } from '../../src/device/types';
import { BlurView } from './BlurView';
import { CallView } from './CallView';
import { DateTimePicker } from './DateTimePicker';
import { files, photoPicker } from './files';
import { network } from './network';
import { notifications } from './notifications';
import { PdfView } from './PdfView';
import { previewState } from './previewState';
import { keyValueStorage, tokenStorage } from './storage';

export function createPreviewDevice(): Device {
  // A test's init script may have set `window.preview` to initial values.
  window.preview = Object.assign(previewState, window.preview);

  return {
    languageTag: navigator.language,
    tokenStorage,
    keyValueStorage,
    network,
    notifications,
    permissions: {
      requestCallPermissions: async () => previewState.areCallPermissionsGranted,
      async openSettings() {
        previewState.openSettingsCount += 1;
      },
    },
    photoPicker,
    files,
    CallView,
    PdfView,
    DateTimePicker,
    BlurView,
  };
}
