export type ServerClock = {
  /** Returns the server's current time in milliseconds since the epoch. */
  getTime: () => number;
  synchronize: (serverTimestamp: string) => void;
};

/** Creates a clock that shows the phone's time until it is first synchronized. */
export function createServerClock(): ServerClock {
  let offsetMs = 0;
  return {
    getTime: () => Date.now() + offsetMs,
    synchronize(serverTimestamp) {
      offsetMs = Date.parse(serverTimestamp) - Date.now();
    },
  };
}
