import { getLogoSize } from './logoSize';

it('limits a wide image by its width', () => {
  expect(getLogoSize({ width: 4000, height: 3000 })).toEqual({ width: 512, height: 384 });
});

it('limits a tall image by its height', () => {
  expect(getLogoSize({ width: 3000, height: 4000 })).toEqual({ width: 384, height: 512 });
});

it('does not enlarge a small image', () => {
  expect(getLogoSize({ width: 200, height: 80 })).toEqual({ width: 200, height: 80 });
});

it('keeps at least 1 px on the shorter side', () => {
  expect(getLogoSize({ width: 5000, height: 2 })).toEqual({ width: 512, height: 1 });
});
