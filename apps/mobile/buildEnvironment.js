/** Names of the environment variables that are inlined into the bundle. */
const INLINED_VARIABLES = ['API_URL', 'GOOGLE_MAPS_API_KEY'];

/** Returns a string that changes whenever an inlined variable does. */
function getBuildCacheKey() {
  return JSON.stringify(INLINED_VARIABLES.map((name) => process.env[name]));
}

/** Throws unless apiUrl is an https URL. */
function validateReleaseApiUrl(apiUrl = '') {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`A release build requires API_URL to be an https URL, got "${apiUrl}".`);
  }
}

module.exports = { INLINED_VARIABLES, getBuildCacheKey, validateReleaseApiUrl };
