export interface Download {
  bytes: Uint8Array<ArrayBuffer>;
  contentType: string;
}
