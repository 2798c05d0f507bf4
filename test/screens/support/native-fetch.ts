import { SharedObject } from 'expo';

/** Receives each request that Expo's `fetch` passes to its native module. */
export const sendNativeRequest = jest.fn<Promise<Response>, [Request]>();

class NativeResponse extends SharedObject {
  response!: Response;

  get status() {
    return this.response.status;
  }

  get _rawHeaders() {
    return [...this.response.headers];
  }

  text() {
    return this.response.text();
  }
}

class NativeRequest {
  constructor(private readonly nativeResponse: NativeResponse) {}

  async start(url: string, { method, headers }: RequestInit, body: Uint8Array<ArrayBuffer> | null) {
    this.nativeResponse.response = await sendNativeRequest(new Request(url, { method, headers, body }));
  }
}

/** Like React Native's FormData, and unlike Node's, this accepts an expo-file-system `File` as a part. */
class ReactNativeFormData extends FormData {
  private readonly parts: [string, string | Blob][] = [];

  override append(name: string, value: string | Blob) {
    super.append(name, value);
    this.parts.push([name, value]);
  }

  override entries() {
    return this.parts.values() as ReturnType<FormData['entries']>;
  }
}

/** Replaces only the native module, so that Expo's own `fetch` encodes each request, as it does on a phone. */
export function installNativeFetch(): void {
  globalThis.expo.modules.ExpoFetchModule = { NativeRequest, NativeResponse };
  globalThis.FormData = ReactNativeFormData;
}
