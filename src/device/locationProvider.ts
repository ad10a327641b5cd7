export type Coordinates = { lat: number; lng: number };

export interface LocationProvider {
  /**
   * Requests the permission if needed. Resolves to null when it is denied or no position is
   * found. That can take as long as the permission prompt is open, so callers set their own timeout.
   */
  getCoordinates(): Promise<Coordinates | null>;
}
