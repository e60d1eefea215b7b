import {configure} from '@testing-library/react-native';
import {AppState, BackHandler} from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-font', () => ({useFonts: () => [true, null]}));
// The drawer and react-native-modal trigger a deprecation notice in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce');

// Nothing is laid out under Jest, so FlashList gets a tall viewport and short items.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({x: 0, y: 0, width: 400, height: 4000}),
  measureFirstChildLayout: () => ({x: 0, y: 0, width: 400, height: 4000}),
  measureItemLayout: () => ({x: 0, y: 0, width: 400, height: 100}),
}));

configure({asyncUtilTimeout: 3000});

/** Replaces `emitter.addEventListener`, and returns the set of its current listeners. */
function trackListeners(emitter) {
  const listeners = new Set();
  emitter.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  };
  return listeners;
}

const appStateListeners = trackListeners(AppState);
AppState.emitChange = appState => {
  AppState.currentState = appState;
  [...appStateListeners].forEach(listener => listener(appState));
};

const backListeners = trackListeners(BackHandler);
BackHandler.emitBackPress = () => [...backListeners].reverse().some(listener => listener());

beforeEach(() => {
  AppState.currentState = 'active';
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
});
