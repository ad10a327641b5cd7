import type { ComponentType } from 'react';
import type { GradientViewProps } from '../ui/Gradient';
import type { DateTimePickerView } from './dateTimePicker';
import type { FilePicker } from './filePicker';
import type { FileSharer } from './fileSharer';
import type { FileViewer } from './fileViewer';
import type { FontLoader } from './fontLoader';
import type { KeyValueStore } from './keyValueStore';
import type { LinkSource } from './linkSource';
import type { LocationProvider } from './locationProvider';
import type { NetworkMonitor } from './networkMonitor';
import type { PageCapturer } from './pageCapturer';
import type { ScreenWakeLock } from './screenWakeLock';
import type { SecureTokenStore } from './secureTokenStore';
import type { TcpConnector } from './tcpConnector';
import type { UdpSocketFactory } from './udpSocketFactory';
import type { WebViewComponent } from './webView';

/** Everything that differs between a phone, the preview and a test. */
export type Dependencies = {
  defaultServerUrl: string;
  /** False in release builds, which accept only HTTPS server addresses. */
  allowsHttp: boolean;
  /** Returns the phone's preferred languages as BCP 47 tags, in order. */
  getLanguageTags: () => string[];
  filePicker: FilePicker;
  fileSharer: FileSharer;
  fileViewer: FileViewer;
  fontLoader: FontLoader;
  pageCapturer: PageCapturer;
  keyValueStore: KeyValueStore;
  linkSource: LinkSource;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  screenWakeLock: ScreenWakeLock;
  secureTokenStore: SecureTokenStore;
  tcpConnector: TcpConnector;
  udpSocketFactory: UdpSocketFactory;
  DateTimePicker: DateTimePickerView;
  GradientView: ComponentType<GradientViewProps>;
  WebView: WebViewComponent;
};
