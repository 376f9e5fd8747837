/** React Native's FormData takes a file reference where the DOM types expect a Blob. */
export const createPhotoPart = async (uri: string): Promise<Blob> =>
  ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob;
