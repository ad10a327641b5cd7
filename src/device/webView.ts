import type { ComponentType, Ref } from 'react';

export type WebViewHandle = { goBack(): void; reload(): void };

export type WebViewProps = {
  /** Loaded with no header, cookie or script from the app. */
  url: string;
  title: string;
  /** Separates the storage of sites between users. No view inherits an earlier one's cookies. */
  profileName: string;
  /** Decides on each navigation of the main frame after the first. */
  shouldLoadUrl: (url: string) => boolean;
  /** `fraction` runs from 0 to 1 for each page. */
  onProgress: (fraction: number) => void;
  onNavigate: (page: { url: string; canGoBack: boolean }) => void;
  onError: () => void;
  ref?: Ref<WebViewHandle>;
};

export type WebViewComponent = ComponentType<WebViewProps>;
