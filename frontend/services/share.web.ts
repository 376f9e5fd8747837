import { setStringAsync } from 'expo-clipboard';

export async function shareText(message: string): Promise<{ isCopied: boolean }> {
  if (!navigator.share) {
    if (!(await setStringAsync(message))) throw new Error('The browser denied clipboard access');
    return { isCopied: true };
  }
  await navigator.share({ text: message }).catch((error: Error) => {
    // Closing the share sheet rejects with AbortError.
    if (error.name !== 'AbortError') throw error;
  });
  return { isCopied: false };
}
