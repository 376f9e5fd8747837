import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getExportDirectory = (): Directory => new Directory(Paths.cache, 'exports');

/** Opens the share sheet, from which the user saves or sends the file. */
export async function saveJsonFile(fileName: string, json: string): Promise<void> {
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(json);
  // The file has to outlast this call: on Android, the receiving app may read it later.
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Deletes the app's own copies of the files that `saveJsonFile` shared. */
export function deleteSavedFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
