import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Documents } from '../ports/documents';
import { onSignOut } from '../stores/auth';

const IOS_TYPES = { 'text/csv': 'public.comma-separated-values-text', 'application/json': 'public.json' };

const sharedFolder = new Directory(Paths.cache, 'shared');

function forgetSharedFile(): void {
  if (sharedFolder.exists) sharedFolder.delete();
}
onSignOut(forgetSharedFile);

export const documents: Documents = {
  async pick() {
    // Apps label CSV files in many ways, so any file can be picked and its content decides.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, read: () => file.arrayBuffer() };
  },
  async shareFile({ name, mimeType, bytes }) {
    // The other app may read the file after the sheet has closed, so it stays until the next one or the sign-out.
    forgetSharedFile();
    const file = new File(sharedFolder, name);
    file.create({ intermediates: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, UTI: IOS_TYPES[mimeType] });
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
