import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

// Android's chooser can return before the receiving app has read the file.
const ANDROID_DELETION_DELAY_MS = 60_000;

let deletionTimer: ReturnType<typeof setTimeout> | undefined;

function getSharingDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

/** Also runs at launch, because the system may end the app while the share sheet is open. */
export function deleteSharedFiles(): void {
  clearTimeout(deletionTimer);
  const directory = getSharingDirectory();
  if (directory.exists) directory.delete();
}

export async function saveJsonFile(fileName: string, json: string): Promise<void> {
  deleteSharedFiles();
  const directory = getSharingDirectory();
  directory.create({ intermediates: true });
  try {
    const file = new File(directory, fileName);
    file.create();
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  } finally {
    if (Platform.OS === 'android')
      deletionTimer = setTimeout(deleteSharedFiles, ANDROID_DELETION_DELAY_MS);
    else deleteSharedFiles();
  }
}
