import { wrapMetadata } from './wrapMetadata';

it('keeps a short line', () => {
  expect(wrapMetadata('Noodles · #1 in Euljiro')).toBe('Noodles · #1 in Euljiro');
});

it('breaks a long line at the separator', () => {
  expect(wrapMetadata('Chinese · #1 in Myeongdong')).toBe('Chinese\n#1 in Myeongdong');
});
