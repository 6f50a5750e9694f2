import { posix } from 'node:path';

const sendRequest = globalThis.fetch;

type CallInterceptor = (sendCall: () => Promise<Response>) => Promise<Response>;

const interceptorsByName = new Map<string, CallInterceptor>();
let requests: { url: string; body: string }[] = [];

const getCallName = (url: string) => posix.basename(new URL(url).pathname);

beforeEach(() => {
  interceptorsByName.clear();
  requests = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation((input, init) => {
    const url = String(input);
    const sendCall = () => sendRequest(input, init);
    const interceptor = interceptorsByName.get(getCallName(url));
    requests.push({ url, body: String(init?.body) });
    return interceptor ? interceptor(sendCall) : sendCall();
  });
});

/** Routes requests whose last path segment is `name` through `interceptor`. */
export function interceptCalls(name: string, interceptor: CallInterceptor) {
  interceptorsByName.set(name, interceptor);
}

export function restoreCalls(name: string) {
  interceptorsByName.delete(name);
}

/** Returns every request of this test, or those whose last path segment is `name`. */
export function listRequests(name?: string) {
  return requests.filter(({ url }) => name === undefined || getCallName(url) === name);
}

export const dropRequest: CallInterceptor = () =>
  Promise.reject(new TypeError('Network request failed'));

export const dropResponse: CallInterceptor = async (sendCall) => {
  await sendCall();
  return dropRequest(sendCall);
};

/** The server handles the request, and the app waits for its response forever. */
export const withholdResponse: CallInterceptor = async (sendCall) => {
  await sendCall();
  return new Promise(() => undefined);
};
