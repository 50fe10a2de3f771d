// Babel replaces process.env.GABARIT_API_URL with its value when the bundle is built.
declare const process: {env: {GABARIT_API_URL?: string}};

/** The default applies only to debug builds: metro.config.js requires an https URL for a release. */
export function getApiUrl(): string {
  return process.env.GABARIT_API_URL ?? 'http://localhost:4000';
}
