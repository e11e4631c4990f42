import type { Device } from '../types';
import { BlurView } from './BlurView';
import { CallView } from './CallView';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { keyValueStorage } from './keyValueStorage';
import { network } from './network';
import { notifications } from './notifications';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { photoPicker } from './photoPicker';
import { tokenStorage } from './tokenStorage';

export function createNativeDevice(): Device {
  return {
    languageTag: new Intl.DateTimeFormat().resolvedOptions().locale,
    tokenStorage,
    keyValueStorage,
    network,
    notifications,
    permissions,
    photoPicker,
    files,
    CallView,
    PdfView,
    DateTimePicker,
    BlurView,
  };
}
