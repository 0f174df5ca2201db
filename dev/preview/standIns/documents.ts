import type { Documents } from '@eightcount/client/src/ports/documents';
import { ask, askForFile } from './ask';

export const documents: Documents = {
  async pick() {
    const file = await askForFile('*/*');
    return file && { name: file.name, sizeBytes: file.size, read: () => file.arrayBuffer() };
  },
  async shareFile({ name, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  shareText: (text) => ask('Share', text, [[undefined, 'OK']]),
};
