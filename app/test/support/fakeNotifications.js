// Replaces expo-notifications, whose native part needs a device. Tests control it through `device`.
const { EventEmitter } = require('node:events');

const tapEmitter = new EventEmitter();
const device = {
  isPermissionGranted: false,
  lastTap: null,
  tapPush: (data) => {
    device.lastTap = { notification: { request: { content: { data } } } };
    tapEmitter.emit('tap', device.lastTap);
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
    tapEmitter.on('tap', listener);
    return { remove: () => tapEmitter.off('tap', listener) };
  },
};
