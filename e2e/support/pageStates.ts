import type { AppPage } from './AppPage';
import { API_URL } from './environment';

/** Scrolls every visible scroll view to its end. */
export function scrollToEnd({ page }: AppPage): Promise<void> {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
}

/** Waits for a toast, and closes it. */
export function closeToast(app: AppPage): Promise<void> {
  return app.pressButton(app.t('common.closeToast'));
}

/** Answers the lists whose path matches `pattern` with an empty page, which the shared database never has. */
export async function stubEmptyLists({ page }: AppPage, pattern: RegExp): Promise<void> {
  await page.route(
    (url) => url.origin === API_URL && pattern.test(url.pathname),
    (route) => route.fulfill({ json: { items: [], nextCursor: null } }),
  );
}
