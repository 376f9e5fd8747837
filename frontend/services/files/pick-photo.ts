import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { ApiError } from '../api/api-error';

const PHOTO_WIDTH = 512;
const JPEG_QUALITY = 0.8;

/** Returns the URI of a resized JPEG, or null if the user cancels. The system picker needs no permission. */
export async function pickPhoto(): Promise<string | null> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: true,
      aspect: [1, 1],
    });
    if (!assets?.[0]) return null;
    const image = await ImageManipulator.manipulate(assets[0].uri)
      .resize({ width: PHOTO_WIDTH })
      .renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } catch {
    throw new ApiError('INVALID_PHOTO');
  }
}
