// Babel replaces process.env.GABARIT_API_URL with its value when the bundle is built.
declare const process: {env: {GABARIT_API_URL?: string}};

export function getApiUrl(): string {
  const apiUrl = process.env.GABARIT_API_URL;
  if (__DEV__) return apiUrl ?? 'http://localhost:4000';
  if (!apiUrl?.startsWith('https://'))
    throw new Error(`GABARIT_API_URL must be an https URL in a release build, got ${apiUrl}`);
  return apiUrl;
}
