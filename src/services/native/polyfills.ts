import 'intl-pluralrules';
import 'react-native-get-random-values';

import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

// Expo installs a TextDecoder that decodes only UTF-8. CSV files also use UTF-16 and Windows-1252.
Object.assign(globalThis, {TextDecoder});
