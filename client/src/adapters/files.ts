import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { Files } from '../ports/files';

const downloads = new Directory(Paths.document, 'downloads');

export const files: Files = {
  exists: (uri) => new File(uri).exists,
  upload: ({ uri, url, headers, fields, onProgress, signal }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      headers,
      signal,
      // In the background iOS waits for days for a server that is out of reach, so only what can be cancelled goes there.
      sessionType: signal ? 'background' : 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    }),
  async download(url, name) {
    downloads.create({ idempotent: true });
    try {
      return (await File.downloadFileAsync(url, new File(downloads, name), { idempotent: true })).size;
    } catch (error) {
      // Android leaves what it had written so far.
      files.removeDownload(name);
      throw error;
    }
  },
  uriOfDownload(name) {
    const file = new File(downloads, name);
    return file.exists ? file.uri : null;
  },
  removeDownload(name) {
    const file = new File(downloads, name);
    if (file.exists) file.delete();
  },
};
