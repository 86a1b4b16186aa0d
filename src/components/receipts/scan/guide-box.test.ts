import { getInitialCropBox } from './guide-box';

const PREVIEW_SIZE = { width: 300, height: 800 };

test('a portrait photo is cropped to the frame guide', () => {
  const box = getInitialCropBox(PREVIEW_SIZE, { width: 3000, height: 4000 });

  expect(box).toEqual({ x: 0.29, y: 0.13, width: 0.42, height: 0.6 });
});

test('a landscape photo from a portrait preview is not cropped', () => {
  const box = getInitialCropBox(PREVIEW_SIZE, { width: 4000, height: 3000 });

  expect(box).toEqual({ x: 0, y: 0, width: 1, height: 1 });
});
