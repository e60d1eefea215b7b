import {BYTES_PER_MEGABYTE} from '@domain/fileSize';

export const MAX_CSV_BYTE_COUNT = 50 * BYTES_PER_MEGABYTE;
