import {after, type TestContext} from 'node:test';
import type {AppOptions, AppPage} from './openApp';
import {startPreview, type Preview} from './startPreview';

/**
 * Call once at the top of a test file. The returned function opens the app for
 * one test, which then fails if the page has an uncaught error.
 */
export function setUpPreview() {
  let preview: Promise<Preview> | undefined;
  after(async () => (await preview)?.close());

  return async (
    context: TestContext,
    options?: AppOptions,
  ): Promise<AppPage> => {
    preview ??= startPreview();
    const app = await (await preview).openApp(options);
    context.after(app.close);
    return app;
  };
}
