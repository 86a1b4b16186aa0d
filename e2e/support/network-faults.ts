import type { App } from './app';

/** Holds the requests that match `url` until the returned function is called. */
export async function holdRequests({ page }: App, url: RegExp): Promise<() => void> {
  const controller = new AbortController();
  const release = new Promise((resolve) => controller.signal.addEventListener('abort', resolve));
  await page.route(url, (route) => release.then(() => route.continue()));
  return () => controller.abort();
}

/** Sets the amounts of the next push to zero, so that the server rejects its records as invalid. */
export async function corruptNextPush({ page }: App): Promise<void> {
  await page.route(
    '**/sync/push',
    (route) =>
      route.continue({
        postData: route
          .request()
          .postData()
          ?.replaceAll(/"amount":\d+/g, '"amount":0'),
      }),
    { times: 1 },
  );
}
