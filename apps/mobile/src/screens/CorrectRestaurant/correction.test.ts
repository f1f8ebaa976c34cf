import { buildCorrection, type CorrectionDraft } from './correction';

const ORIGINAL: CorrectionDraft = {
  name: 'Golmok Kalguksu',
  category: 'noodles',
  address: '14 Supyo-ro',
  position: { lat: 37.5663, lng: 126.991 },
  isClosed: true,
};

it('ignores surrounding spaces and an equal position', () => {
  const draft = { ...ORIGINAL, name: ' Golmok Kalguksu ', position: { ...ORIGINAL.position } };

  expect(buildCorrection(ORIGINAL, draft)).toEqual({});
});

it('includes a change to false or to an empty string', () => {
  const expected = { address: '', isClosed: false };

  expect(buildCorrection(ORIGINAL, { ...ORIGINAL, ...expected })).toEqual(expected);
});
