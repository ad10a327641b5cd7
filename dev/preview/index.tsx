import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import type { Dependencies } from '../../src/device/dependencies';
import { API_URL } from './apiUrl';
import { ControlPanel } from './controls/ControlPanel';
import { updatePhoneSettings } from './phoneSettings';
import { simulateFontScale } from './simulateFontScale';
import { CssGradientView } from './standIns/CssGradientView';
import { HtmlDateTimePicker } from './standIns/HtmlDateTimePicker';
import { SamplePageWebView } from './standIns/SamplePageWebView';
import { browserFilePicker } from './standIns/browserFilePicker';
import { browserFileViewer } from './standIns/browserFileViewer';
import { browserKeyValueStore } from './standIns/browserKeyValueStore';
import { canvasPageCapturer } from './standIns/canvasPageCapturer';
import { downloadFileSharer } from './standIns/downloadFileSharer';
import { httpFontLoader } from './standIns/httpFontLoader';
import {
  setWifiState,
  simulatedLan,
  simulatedPrinters,
} from './standIns/simulatedLan';
import { openLink, simulatedLinkSource } from './standIns/simulatedLinkSource';
import { simulatedLocationProvider } from './standIns/simulatedLocationProvider';
import { simulatedNetworkMonitor } from './standIns/simulatedNetworkMonitor';
import { simulatedTokenStore } from './standIns/simulatedTokenStore';

const dependencies: Dependencies = {
  defaultServerUrl: API_URL,
  allowsHttp: true,
  getLanguageTags: () => [...navigator.languages],
  filePicker: browserFilePicker,
  fileSharer: downloadFileSharer,
  fileViewer: browserFileViewer,
  fontLoader: httpFontLoader,
  pageCapturer: canvasPageCapturer,
  keyValueStore: browserKeyValueStore,
  linkSource: simulatedLinkSource,
  locationProvider: simulatedLocationProvider,
  networkMonitor: simulatedNetworkMonitor,
  screenWakeLock: { acquire() {}, release() {} },
  secureTokenStore: simulatedTokenStore,
  tcpConnector: simulatedLan,
  udpSocketFactory: simulatedLan,
  DateTimePicker: HtmlDateTimePicker,
  GradientView: CssGradientView,
  WebView: SamplePageWebView,
};

// Playwright operates the stand-ins through this object.
Object.assign(window, {
  preview: {
    openLink,
    updatePhoneSettings,
    setWifiState,
    simulatedLan,
    simulatedPrinters,
  },
});

simulateFontScale();
createRoot(document.getElementById('root')!).render(
  <App dependencies={dependencies} />,
);

// The element exists when the app runs inside frame.html.
const controlsElement = window.parent.document.getElementById('controls');
if (controlsElement) {
  createRoot(controlsElement).render(<ControlPanel />);
}
