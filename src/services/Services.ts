import type {Repository} from '@db/repository';
import type {ComponentType} from 'react';

import type {Authenticator} from './Authenticator';
import type {DateTimePickerProps} from './DateTimePicker';
import type {DeviceLocale} from './DeviceLocale';
import type {FileStorage} from './FileStorage';
import type {FileTransfer} from './FileTransfer';
import type {ImagePicker} from './ImagePicker';
import type {ReminderScheduler} from './ReminderScheduler';
import type {SettingsStorage} from './SettingsStorage';
import type {TextRecognizer} from './TextRecognizer';

/** Everything that the app needs from the device. Each entry point passes its own to `App`. */
export interface Services {
  repository: Repository;
  settingsStorage: SettingsStorage;
  textRecognizer: TextRecognizer;
  imagePicker: ImagePicker;
  fileStorage: FileStorage;
  fileTransfer: FileTransfer;
  reminderScheduler: ReminderScheduler;
  authenticator: Authenticator;
  clock: {now(): Date};
  generateId(): string;
  getDeviceLocale(): DeviceLocale;
  openSystemSettings(): Promise<void>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
