import { assertValidImage, FULL_IMAGE_BOX, mapPreviewBox, moveCorner, toPixelRectangle } from './images';

test.each([
  ['invalid_image', { width: 0, height: 0, byteCount: 12 }],
  ['image_too_large', { width: 0, height: 0, byteCount: 15 * 1024 * 1024 + 1 }],
  ['image_too_large', { width: 10_000, height: 5_001, byteCount: null }],
])('%s is the code for %j', (code, image) => {
  expect(() => assertValidImage(image)).toThrow(expect.objectContaining({ code }));
});

test('an image at both limits is valid', () => {
  expect(() => assertValidImage({ width: 10_000, height: 5_000, byteCount: 15 * 1024 * 1024 })).not.toThrow();
});

test('a narrow preview covers the centre of a wider photo', () => {
  const photo = { width: 3000, height: 4000 };

  const box = mapPreviewBox(FULL_IMAGE_BOX, { width: 300, height: 800 }, photo);

  expect(toPixelRectangle(box, photo)).toEqual({ originX: 750, originY: 0, width: 1500, height: 4000 });
});

test('moving a corner leaves the opposite corner where it is', () => {
  expect(moveCorner(FULL_IMAGE_BOX, 'topRight', { x: -0.25, y: 0.5 })).toEqual({
    x: 0,
    y: 0.5,
    width: 0.75,
    height: 0.5,
  });
});

test('a corner stops at the edge of the image and at the minimum size', () => {
  expect(moveCorner(FULL_IMAGE_BOX, 'bottomRight', { x: 2, y: -2 })).toEqual({
    x: 0,
    y: 0,
    width: 1,
    height: 0.15,
  });
});
