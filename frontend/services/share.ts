import { Share } from 'react-native';

/** Opens the system's share sheet. The web version copies `message` where there is none. */
export async function shareText(message: string): Promise<{ isCopied: boolean }> {
  await Share.share({ message });
  return { isCopied: false };
}
