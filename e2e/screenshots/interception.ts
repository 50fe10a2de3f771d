export function createErrorResponse(code = 'service_unavailable', status = 503) {
  return {status, json: {code, message: `Simulated ${code}`}};
}

/** Leaves requests to `url` pending until `releaseRequests` is called, and then answers with its `response`. */
export async function suspendRequests(page, url) {
  let releaseRequests;
  const responsePromise = new Promise(resolve => (releaseRequests = resolve));
  await page.route(url, async route => route.fulfill(await responsePromise));
  return releaseRequests;
}

/** Replaces each key of `replacements` with its value in the response bodies. */
export function rewriteResponses(page, url, replacements) {
  return page.route(url, async route => {
    const response = await route.fetch();
    let body = await response.text();
    for (const [text, replacement] of Object.entries(replacements)) body = body.replaceAll(text, replacement);
    await route.fulfill({response, body});
  });
}

/** `editBody` changes each parsed response body in place. */
export function editResponses(page, url, editBody) {
  return page.route(url, async route => {
    const json = await (await route.fetch()).json();
    editBody(json);
    await route.fulfill({json});
  });
}

/** The app synchronises when it returns to the foreground. */
export function triggerSync(page) {
  return page.evaluate(() => globalThis.document.dispatchEvent(new Event('visibilitychange')));
}

/** Makes every sync replace the app's cache with the team's data, as changed in place by `editChanges`. */
export async function overrideSyncedData(page, editChanges) {
  await page.route('**/api/sync', async route => {
    const response = await route.fetch({postData: {...route.request().postDataJSON(), cursor: null}});
    const json = {...(await response.json()), isReset: true};
    editChanges(json.changes);
    await route.fulfill({json});
  });
  await triggerSync(page);
}

export function expireTrial(page) {
  return rewriteResponses(page, '**/api/auth/*', {
    '"subscriptionState":"trial"': '"subscriptionState":"expired"',
  });
}

/** Runs in the page. Writes to IndexedDB throw until the returned function is called. */
export function failStorageWrites() {
  const {prototype} = globalThis.IDBObjectStore;
  const {put} = prototype;
  prototype.put = () => {
    throw new Error('Simulated full storage');
  };
  return () => void Object.assign(prototype, {put});
}
