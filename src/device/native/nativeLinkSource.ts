import { Linking } from 'react-native';
import type { LinkSource } from '../linkSource';

export const nativeLinkSource: LinkSource = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
