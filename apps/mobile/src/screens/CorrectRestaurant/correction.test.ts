import { buildCorrection, type CorrectionDraft } from './correction';

const ORIGINAL: CorrectionDraft = {
  name: 'Golmok Kalguksu',
  category: 'noodles',
  address: '14 Supyo-ro',
  position: { lat: 37.5663, lng: 126.991 },
  isClosed: true,
};

it('ignores surrounding spaces and a rounding error in the position', () => {
  const draft = {
    ...ORIGINAL,
    name: ' Golmok Kalguksu ',
    position: { lat: 37.566300001, lng: 126.991 },
  };

  expect(buildCorrection(ORIGINAL, draft)).toEqual({});
});

it('includes a change to false or to an empty string', () => {
  const expected = { address: '', isClosed: false };

  expect(buildCorrection(ORIGINAL, { ...ORIGINAL, ...expected })).toEqual(expected);
});
