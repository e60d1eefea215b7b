import {BYTES_PER_MEGABYTE} from '@domain/fileSize';

/** On Android, react-native-fs reads at 32-bit offsets. */
export const MAX_ARCHIVE_BYTE_COUNT = 2000 * BYTES_PER_MEGABYTE;
