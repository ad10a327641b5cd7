import fc from 'fast-check';
import { thresholdImage } from './thresholdImage';

function buildGrayImage(width: number, levels: number[]) {
  const data = Uint8Array.from(
    levels.flatMap(level => [level, level, level, 255]),
  );
  return { width, height: levels.length / width, data };
}

test('a pixel is black only below the threshold', () => {
  const bitmap = thresholdImage(buildGrayImage(3, [127, 128, 129]), 128);
  expect([...bitmap.data]).toEqual([0b1000_0000]);
});

test('a transparent pixel is white', () => {
  const image = { width: 1, height: 1, data: Uint8Array.of(0, 0, 0, 0) };
  expect([...thresholdImage(image, 128).data]).toEqual([0]);
});

test('red is darker than green', () => {
  const image = {
    width: 2,
    height: 1,
    data: Uint8Array.of(255, 0, 0, 255, 0, 255, 0, 255),
  };
  expect([...thresholdImage(image, 128).data]).toEqual([0b1000_0000]);
});

test('pixels at an unaligned byte offset are read', () => {
  const data = Uint8Array.of(9, 0, 0, 0, 255).subarray(1);
  expect([...thresholdImage({ width: 1, height: 1, data }, 128).data]).toEqual([
    0b1000_0000,
  ]);
});

test('every bit equals the comparison of its pixel, and row padding is white', () => {
  const level = fc.oneof(
    { arbitrary: fc.constant(255), weight: 8 },
    fc.nat(255),
  );
  const levels = fc.array(level, { minLength: 90, maxLength: 90 });
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 30 }),
      levels,
      fc.nat(255),
      (width, allLevels, bwThreshold) => {
        const expectedData = new Uint8Array(Math.ceil(width / 8) * 3);
        const imageLevels = allLevels.slice(0, width * 3);
        imageLevels.forEach((pixelLevel, index) => {
          const x = index % width;
          if (pixelLevel < bwThreshold) {
            expectedData[
              Math.floor(index / width) * Math.ceil(width / 8) + (x >> 3)
            ] |= 0x80 >> (x % 8);
          }
        });
        expect(
          thresholdImage(buildGrayImage(width, imageLevels), bwThreshold).data,
        ).toEqual(expectedData);
      },
    ),
    { seed: 1 },
  );
});
