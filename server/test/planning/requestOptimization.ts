/** Repeats the request while the optimisation is running, as the app does, and returns the result. */
export async function requestOptimization(client, draft) {
  const {status, body} = await client.post('/plans/optimize').send(draft);
  if (body.code === 'optimization_running') return requestOptimization(client, draft);
  if (status !== 200) throw new Error(`POST /plans/optimize answered ${status}: ${body.message}`);
  return body;
}
