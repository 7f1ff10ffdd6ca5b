// Replaces expo-notifications, whose native part needs a device. Tests control it through `device`.
const { EventEmitter } = require('node:events');

const taps = new EventEmitter();
const device = {
  isPermissionGranted: false,
  lastTap: null,
  tapPush: (data) => {
    device.lastTap = { notification: { request: { content: { data } } } };
    taps.emit('tap', device.lastTap);
  },
};

module.exports = {
  device,
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: device.isPermissionGranted, canAskAgain: true }),
  requestPermissionsAsync: jest.fn(async () => void (device.isPermissionGranted = true)),
  getExpoPushTokenAsync: jest.fn(async () => ({ type: 'expo', data: 'ExponentPushToken[a]' })),
  getLastNotificationResponse: () => device.lastTap,
  clearLastNotificationResponse: () => void (device.lastTap = null),
  addNotificationResponseReceivedListener: (listener) => {
    taps.on('tap', listener);
    return { remove: () => taps.off('tap', listener) };
  },
};
