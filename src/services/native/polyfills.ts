import 'expo';
import 'intl-pluralrules';
import 'react-native-get-random-values';

import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

// Importing expo installs a UTF-8-only TextDecoder. CSV files also use UTF-16 and Windows-1252.
Object.assign(globalThis, {TextDecoder});
