import { type ApiDependencies, baseApi } from './baseApi';
import { toRequestError } from './requestError';

// Hermes provides it, and React Native's types omit it.
declare function btoa(text: string): string;

const DOWNLOAD_TIMEOUT_MS = 120_000;
// Well below the engine's limit on the number of arguments.
const CHUNK_SIZE_BYTES = 8192;

/** One character for each byte. */
function decodeLatin1(buffer: ArrayBuffer): string {
  const bytes = new Uint8Array(buffer);
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    const chunk = bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
    text += Reflect.apply(String.fromCharCode, null, chunk);
  }
  return text;
}

/** An image becomes a data URI. An error's body is ASCII JSON, and is parsed. */
function convertBody(body: ArrayBuffer, headers: Record<string, unknown>) {
  const mimeType = String(headers['content-type']);
  const text = decodeLatin1(body);
  return mimeType.startsWith('application/json')
    ? JSON.parse(text)
    : `data:${mimeType};base64,${btoa(text)}`;
}

export const { useDownloadImageQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    downloadImage: build.query<string, string>({
      async queryFn(path, { extra, signal }) {
        try {
          const { data } = await (extra as ApiDependencies).client.get(path, {
            responseType: 'arraybuffer',
            transformResponse: convertBody,
            timeout: DOWNLOAD_TIMEOUT_MS,
            signal,
          });
          return { data };
        } catch (error) {
          return { error: toRequestError(error) };
        }
      },
    }),
  }),
});
