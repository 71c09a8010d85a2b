// The phone's hardware, and nothing else. Tests work it through `global.phone`.
import '@shopify/flash-list/jestSetup';

global.phone = {};
afterAll(require('./phoneFiles').removeCache);
beforeEach(() => {
  Object.assign(phone, {
    permission: 'authorized',
    keychain: new Map(),
    camera: null,
    isCameraBroken: false,
    torch: 'off',
    ticks: [],
    fileToPick: null,
    shared: [],
  });
  jest.clearAllMocks();
  require('./phoneStorage').phoneStorage.values.clear();
});

jest.mock('@react-native-async-storage/async-storage', () => require('./phoneStorage'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-haptic-feedback', () => ({
  trigger: (kind) => global.phone.ticks.push(kind),
}));
jest.mock('@react-native-documents/picker', () => require('./phoneFiles').picker);
jest.mock('react-native-file-access', () => require('./phoneFiles').fileAccess);
jest.mock('react-native-share', () => require('./phoneFiles').shareSheet);

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async ({ service }) => global.phone.keychain.get(service) ?? false,
  setGenericPassword: async (_, password, { service }) =>
    global.phone.keychain.set(service, { password }),
  resetGenericPassword: async ({ service }) => global.phone.keychain.delete(service),
}));

jest.mock('react-native-vision-camera', () => {
  const device = { hasTorch: true };
  return {
    useCameraPermission: () => ({
      hasPermission: global.phone.permission === 'authorized',
      canRequestPermission: false,
    }),
    useCameraDevice: () => device,
    isScannedCode: (object) => 'value' in object,
    useFrameOutput: (options) => options,
    useObjectOutput(options) {
      if (require('react-native').Platform.OS === 'android') throw new Error('Not on Android');
      return options;
    },
    Camera(props) {
      const { useEffect, useRef } = require('react');
      const { phone } = global;
      phone.camera = props;
      const isRunning = useRef(false);
      useEffect(() => {
        const timer = setTimeout(() => {
          isRunning.current = props.isActive && !phone.isCameraBroken;
          phone.torch = 'off';
          if (isRunning.current) phone.camera.onStarted?.();
          else if (props.isActive) phone.camera.onError?.(new Error('The camera failed'));
          else phone.camera.onStopped?.();
        }, 20);
        return () => clearTimeout(timer);
      }, [props.isActive]);
      // Like the real one, it tries once for each change.
      useEffect(() => {
        if (props.torchMode && isRunning.current) phone.torch = props.torchMode;
        else if (props.torchMode) phone.camera.onError?.(new Error('The camera is not running'));
      }, [props.torchMode]);
      return null;
    },
  };
});

// iOS presents one at a time, and React Native never tries a second one again.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default() {
    throw new Error('A Modal may never show');
  },
}));

// Replies from the real server arrive between a test's steps, where React would warn of each.
const { error } = console;
console.error = (message, ...rest) => /not wrapped in act/.test(message) || error(message, ...rest);
