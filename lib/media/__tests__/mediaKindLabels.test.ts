import { formatMediaCount } from '@/lib/media/mediaKindLabels';
import { listPhotoDetailLabels } from '@/lib/media/photoDetailLabels';

test.each([
  [['photo', 'photo'], 2, '2 photos'],
  [['video'], 1, '1 video'],
  [['photo', 'audio'], 2, '2 items'],
  [['photo', 'photo'], 9, '9 items'],
])('counts %p of %d as "%s"', (kinds, count, expected) => {
  expect(
    formatMediaCount(
      kinds.map((kind) => ({ kind })),
      count,
    ),
  ).toBe(expected);
});

test.each([
  [0.004, '1/250'],
  [0.5, '0.5 s'],
])('writes an exposure of %d s as "%s", and skips missing details', (exposureTimeSec, expected) => {
  const details = {
    camera: null,
    lens: null,
    focalLengthMm: 6.86,
    fNumber: 1.78,
    exposureTimeSec,
    iso: null,
  };

  expect(listPhotoDetailLabels(details)).toEqual(['6.9 mm', 'f/1.8', expected]);
});
