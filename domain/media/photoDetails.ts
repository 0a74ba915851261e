/** What the camera recorded about an exposure. A value that the file lacks is null. */
export interface PhotoDetails {
  camera: string | null;
  lens: string | null;
  focalLengthMm: number | null;
  fNumber: number | null;
  exposureTimeSec: number | null;
  iso: number | null;
}
