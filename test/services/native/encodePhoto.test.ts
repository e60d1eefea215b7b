import {encodePhoto} from '@services/native/encodePhoto';
import {ImageManipulator} from 'expo-image-manipulator';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));

function mockSourceImage(width, height) {
  const saveAsync = async ({format}) => ({uri: `file:///cache/ImageManipulator/1.${format}`});
  const context = {
    renderAsync: jest.fn(async () => ({width, height, saveAsync, release: jest.fn()})),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it.each([
  [4032, 3024, {width: 1600}],
  [3024, 4032, {height: 1600}],
])('limits the longer side of a %i x %i image', async (width, height, expectedSize) => {
  const context = mockSourceImage(width, height);

  await encodePhoto('file:///picked.heic');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small image', async () => {
  const context = mockSourceImage(600, 800);

  await encodePhoto('file:///picked.png');

  expect(context.resize).not.toHaveBeenCalled();
});

it('encodes a small JPEG again, which drops its metadata', async () => {
  mockSourceImage(600, 800);

  expect(await encodePhoto('file:///picked.jpg')).toBe('file:///cache/ImageManipulator/1.jpeg');
});

it('releases the native context when decoding fails', async () => {
  const context = mockSourceImage(600, 800);
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(encodePhoto('file:///notes.txt')).rejects.toThrow('Could not load the image');

  expect(context.release).toHaveBeenCalledTimes(1);
});
