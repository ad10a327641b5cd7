/** The URLs with which other apps, such as the camera, open Shiftline. */
export type LinkSource = {
  /** Returns the URL that launched the app, if one did. */
  getInitialUrl: () => Promise<string | null>;
  /** Reports URLs that arrive while the app runs. Returns the function that unsubscribes. */
  subscribe: (listener: (url: string) => void) => () => void;
};
