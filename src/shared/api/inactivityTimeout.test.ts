import {sendWithInactivityTimeout} from './inactivityTimeout';

function startTransfer() {
  let options;
  const result = sendWithInactivityTimeout(requestOptions => {
    options = requestOptions;
    return new Promise((_resolve, reject) => options.signal.addEventListener('abort', reject));
  });
  return {...options, result};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('rejects with needs_connection after 15 s without progress', async () => {
  const {result} = startTransfer();

  jest.advanceTimersByTime(15_000);

  await expect(result).rejects.toMatchObject({code: 'needs_connection'});
});

it('lets a transfer that makes progress exceed 15 s', () => {
  const {signal, onUploadProgress} = startTransfer();

  jest.advanceTimersByTime(14_000);
  onUploadProgress();
  jest.advanceTimersByTime(14_000);

  expect(signal.aborted).toBe(false);
});

it('passes on a cancellation that precedes the request', async () => {
  const controller = new AbortController();
  controller.abort();

  const isAborted = await sendWithInactivityTimeout(async ({signal}) => signal.aborted, controller.signal);

  expect(isAborted).toBe(true);
});
