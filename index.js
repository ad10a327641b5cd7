import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { getLocales } from 'react-native-localize';
import { App } from './App';
import { defaultServerUrl, name as appName } from './app.json';
import { NativeDateTimePicker } from './src/device/native/NativeDateTimePicker';
import { NativeGradientView } from './src/device/native/NativeGradientView';
import { NativeWebView } from './src/device/native/NativeWebView';
import { createChunkedKeyValueStore } from './src/device/native/chunkedKeyValueStore';
import { keychainTokenStore } from './src/device/native/keychainTokenStore';
import { nativeFilePicker } from './src/device/native/nativeFilePicker';
import { nativeFileSharer } from './src/device/native/nativeFileSharer';
import { nativeFileViewer } from './src/device/native/nativeFileViewer';
import { nativeFontLoader } from './src/device/native/nativeFontLoader';
import { nativeLinkSource } from './src/device/native/nativeLinkSource';
import { createNativeLocationProvider } from './src/device/native/nativeLocationProvider';
import { nativeScreenWakeLock } from './src/device/native/nativeScreenWakeLock';
import { nativeTcpConnector } from './src/device/native/nativeTcpConnector';
import { nativeUdpSocketFactory } from './src/device/native/nativeUdpSocketFactory';
import { createNetInfoNetworkMonitor } from './src/device/native/netInfoNetworkMonitor';
import { viewShotPageCapturer } from './src/device/native/viewShotPageCapturer';

/** @type {import('./src/device/dependencies').Dependencies} */
const dependencies = {
  defaultServerUrl,
  allowsHttp: __DEV__,
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  filePicker: nativeFilePicker,
  fileSharer: nativeFileSharer,
  fileViewer: nativeFileViewer,
  fontLoader: nativeFontLoader,
  pageCapturer: viewShotPageCapturer,
  keyValueStore: createChunkedKeyValueStore(createAsyncStorage('shiftline')),
  linkSource: nativeLinkSource,
  locationProvider: createNativeLocationProvider(),
  networkMonitor: createNetInfoNetworkMonitor(),
  screenWakeLock: nativeScreenWakeLock,
  secureTokenStore: keychainTokenStore,
  tcpConnector: nativeTcpConnector,
  udpSocketFactory: nativeUdpSocketFactory,
  DateTimePicker: NativeDateTimePicker,
  GradientView: NativeGradientView,
  WebView: NativeWebView,
};

function NativeApp() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
