const { validateReleaseApiUrl } = require('./buildEnvironment');

it('accepts an https API_URL for a release build', () => {
  expect(() => validateReleaseApiUrl('https://api.example.com')).not.toThrow();
});

it.each([undefined, '', 'api.example.com', 'http://api.example.com'])(
  'rejects the API_URL %j for a release build',
  (apiUrl) => {
    expect(() => validateReleaseApiUrl(apiUrl)).toThrow('requires API_URL to be an https URL');
  },
);
