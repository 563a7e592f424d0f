import { AxiosError } from 'axios';
import { UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import mapKeys from 'lodash/mapKeys';
import omit from 'lodash/omit';
import { fileAt } from './files';

async function uploadNatively(path, config) {
  const { baseURL, url, headers, signal, onUploadProgress } = config;
  try {
    return await fileAt(path).upload(`${baseURL}${url}`, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'application/octet-stream',
      headers: omit(headers.toJSON(true), 'Content-Type'),
      // iOS's background session waits for days when there is no network, and the queue does its own retrying.
      sessionType: 'foreground',
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onUploadProgress({ loaded: bytesSent, total: totalBytes }),
    });
  } catch (error) {
    throw new AxiosError(error.message, AxiosError.ERR_NETWORK, config);
  }
}

/** The part of an axios request that sends a file as the multipart field `file`, streamed from disk by native code. */
export const fileRequest = async (path) => ({
  async adapter(config) {
    const { status, headers, body } = await uploadNatively(path, config);
    const response = { status, headers: mapKeys(headers, (_, name) => name.toLowerCase()), data: body, config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError(`Refused with ${status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  },
});

export const fileSource = async (path) => ({ uri: fileAt(path).uri });

/** Native images and players fetch for themselves, headers and all, and expo-image keeps what it has shown. */
export const serverSource = async ({ uri, headers }) => ({ uri, headers });

export const playsAac = () => true;

export function releaseSource() {}

export const forgetDownloads = () => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
