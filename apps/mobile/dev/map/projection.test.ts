import { fitCamera, projectToScreen, unprojectFromScreen, zoomCamera } from './projection';

const REGION = { lat: 37.5663, lng: 126.991, latDelta: 0.01, lngDelta: 0.01 };
const SIZE = { width: 390, height: 844 };
const CAMERA = fitCamera(REGION, SIZE);

it('fits the east edge of a square region to the edge of a portrait screen', () => {
  const actual = projectToScreen({ lat: REGION.lat, lng: REGION.lng + 0.005 }, CAMERA, SIZE);

  expect(actual).toEqual({ x: expect.closeTo(390), y: expect.closeTo(422) });
});

it('keeps the coordinates under the focus point stationary while zooming', () => {
  const focus = { x: 40, y: 700 };
  const coordinates = unprojectFromScreen(focus, CAMERA, SIZE);

  const actual = projectToScreen(coordinates, zoomCamera(CAMERA, 2, focus, SIZE), SIZE);

  expect(actual).toEqual({ x: expect.closeTo(40), y: expect.closeTo(700) });
});
