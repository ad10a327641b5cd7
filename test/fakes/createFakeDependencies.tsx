import { View } from 'react-native';
import { InMemoryNetwork } from '../../dev/printerSimulator/inMemoryNetwork';
import { fileFontLoader } from '../printing/fonts';
import { createFakeTokenStore } from './createFakeTokenStore';
import { createMemoryKeyValueStore } from './createMemoryKeyValueStore';

export function createFakeDependencies(overrides = {}) {
  return {
    defaultServerUrl: 'https://shiftline.example',
    allowsHttp: true,
    getLanguageTags: () => ['en-US'],
    fileSharer: { sharePdf: jest.fn(async () => undefined) },
    fontLoader: fileFontLoader,
    pageCapturer: { captureView: jest.fn(async () => new Uint8Array()) },
    keyValueStore: createMemoryKeyValueStore(),
    screenWakeLock: { acquire: jest.fn(), release: jest.fn() },
    secureTokenStore: createFakeTokenStore(),
    networkMonitor: {
      subscribe(listener) {
        listener(true);
        return () => undefined;
      },
      getLocalNetwork: async () => null,
    },
    filePicker: { pickFiles: async () => ({ files: [] }) },
    fileViewer: { viewFile: async () => undefined },
    linkSource: {
      getInitialUrl: async () => null,
      subscribe: () => () => undefined,
    },
    locationProvider: { getCoordinates: async () => null },
    tcpConnector: new InMemoryNetwork([]),
    udpSocketFactory: new InMemoryNetwork([]),
    GradientView: View,
    DateTimePicker: View,
    WebView: View,
    ...overrides,
  };
}
