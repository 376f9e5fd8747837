export async function saveJsonFile(fileName: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function deleteSavedFiles(): void {
  // A download leaves no copy with the app.
}
