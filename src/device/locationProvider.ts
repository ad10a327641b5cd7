export type Coordinates = { lat: number; lng: number };

export interface LocationProvider {
  /**
   * Requests the permission if needed. Resolves to null when it is denied or no
   * position arrives within `timeoutMs`. An open permission prompt delays the result.
   */
  getCoordinates(timeoutMs: number): Promise<Coordinates | null>;
}
