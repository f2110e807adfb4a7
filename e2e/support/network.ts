import type { Page } from '@playwright/test';

/** Has the page's next write give up after a moment, where the app would wait many seconds. */
export const hurryNextTimeout = (page: Page) =>
  page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body) {
        XMLHttpRequest.prototype.send = send;
        // A request that the app gave no limit keeps none.
        this.timeout = Math.min(this.timeout, 1500);
      }
      send.call(this, body);
    };
  });
