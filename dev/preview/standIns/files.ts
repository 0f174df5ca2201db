import type { Files } from '@eightcount/client/src/ports/files';
import axios from 'axios';

const downloads = new Map<string, string>();

export const files: Files = {
  exists: () => true,
  async upload({ uri, url, headers, fields, onProgress, signal }) {
    const file = await (await fetch(uri)).blob();
    const { status, data } = await axios.postForm(
      url,
      { ...fields, file },
      {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      },
    );
    return { status, body: data };
  },
  async download(url, name) {
    const { data } = await axios.get<Blob>(url, { responseType: 'blob' });
    downloads.set(name, URL.createObjectURL(data));
    return data.size;
  },
  uriOfDownload: (name) => downloads.get(name) ?? null,
  removeDownload: (name) => void downloads.delete(name),
};
