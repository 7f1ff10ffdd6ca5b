import type { LinkingOptions } from '@react-navigation/native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { SERVER_ORIGIN } from './serverOrigin';

/** Returns the URL that a tapped push opens, and clears the tap so that it opens only once. */
function consumePushTap(tap: Notifications.NotificationResponse | null): string | undefined {
  Notifications.clearLastNotificationResponse();
  const path = tap?.notification.request.content.data?.path;
  return typeof path === 'string' ? SERVER_ORIGIN + path : undefined;
}

/** Gives the navigator the URLs of links and of tapped pushes, at launch and afterwards. */
export const incomingLinks: Pick<LinkingOptions<object>, 'getInitialURL' | 'subscribe'> = {
  getInitialURL: () =>
    consumePushTap(Notifications.getLastNotificationResponse()) ?? Linking.getInitialURL(),
  subscribe: (listener) => {
    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => listener(url)),
      Notifications.addNotificationResponseReceivedListener((tap) => {
        const url = consumePushTap(tap);
        if (url) listener(url);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
