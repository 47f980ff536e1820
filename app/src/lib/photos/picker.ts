import {
  launchImageLibrary,
  type ImageLibraryOptions,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {discardPickerCopies} from '../leftovers';

/** Opens the system's picker. Whatever `keep` does not move out of the cache is deleted. */
export async function withPicked<Kept>(
  options: ImageLibraryOptions,
  keep: (response: ImagePickerResponse) => Promise<Kept>,
): Promise<Kept> {
  try {
    return await keep(
      await launchImageLibrary({
        ...options,
        // iOS then gives JPEG and H.264, in place of HEIC and HEVC.
        assetRepresentationMode: 'compatible',
      }),
    );
  } finally {
    await discardPickerCopies();
  }
}
