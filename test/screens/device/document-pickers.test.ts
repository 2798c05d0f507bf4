import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { pickFiles } from '@/device/document-pickers';
import { prepareDocument } from '@/device/prepare-document';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

describe('pickFiles', () => {
  beforeEach(() => {
    const cancelledResult = { canceled: true, assets: null } as const;
    jest.mocked(launchCameraAsync).mockResolvedValue(cancelledResult);
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(cancelledResult);
    jest.mocked(getDocumentAsync).mockResolvedValue(cancelledResult);
  });

  test.each(['camera', 'photoLibrary', 'files'] as const)('cancelling %s picks nothing', async (source) => {
    expect(await pickFiles(source, 3)).toEqual([]);
  });

  test('a camera photo is returned without its generated name', async () => {
    const asset = { uri: 'file:///photo.jpg', fileName: 'IMG_0001.jpg', width: 4, height: 3 };
    jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    expect(await pickFiles('camera', 3)).toEqual([{ uri: asset.uri, isPdf: false }]);
  });

  test('the photo library receives the selection limit', async () => {
    await pickFiles('photoLibrary', 2);
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 2 }),
    );
  });
});

describe('prepareDocument', () => {
  const resize = jest.fn();

  async function saveAsync({ format }: { format: string }) {
    const outputFile = new File(Paths.cache, 'manipulator-output');
    outputFile.write(`${format} content`);
    return { uri: outputFile.uri };
  }

  function prepareHeicPhoto(dimensions: { width: number; height: number }) {
    const image = { ...dimensions, saveAsync, release: jest.fn() };
    const context = { resize, renderAsync: async () => image, release: jest.fn() };
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
    const pickedFile = new File(Paths.cache, 'picker-output.heic');
    pickedFile.write('heic content');
    return prepareDocument({ uri: pickedFile.uri, isPdf: false }, 'IMG_0001.HEIC');
  }

  test('a HEIC photo is converted to a JPEG', async () => {
    const document = await prepareHeicPhoto({ width: 800, height: 600 });
    expect(document).toMatchObject({ fileName: 'IMG_0001.jpg', contentType: 'image/jpeg' });
    expect(await document.blob.text()).toBe('jpeg content');
  });

  test.each([
    { width: 4032, height: 3024, expected: { width: 2400 } },
    { width: 3024, height: 4032, expected: { height: 2400 } },
  ])('a $width × $height photo is scaled by its longer edge', async ({ width, height, expected }) => {
    await prepareHeicPhoto({ width, height });
    expect(resize).toHaveBeenCalledWith(expected);
  });

  test('a small photo is not enlarged', async () => {
    await prepareHeicPhoto({ width: 800, height: 600 });
    expect(resize).not.toHaveBeenCalled();
  });
});
