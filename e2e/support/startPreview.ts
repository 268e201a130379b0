import {launchChromium} from '../../dev/launchChromium';
import type {PreviewServer} from '../../dev/server/startPreviewServer';
import {openApp, type AppOptions, type AppPage} from './openApp';

export interface Preview {
  openApp(options?: AppOptions): Promise<AppPage>;
  close(): Promise<void>;
}

/** Reuses the server at PREVIEW_URL, or starts one on a free port. */
export async function connectServer(): Promise<PreviewServer> {
  const url = process.env.PREVIEW_URL;
  if (url) {
    return {url, close: async () => {}};
  }
  const {startPreviewServer} =
    await import('../../dev/server/startPreviewServer');
  return startPreviewServer(0);
}

/** Starts the server and Chromium. */
export async function startPreview(): Promise<Preview> {
  const browser = await launchChromium();
  const server = await connectServer();
  return {
    openApp: options => openApp(browser, server.url, options),
    async close() {
      await browser.close();
      await server.close();
    },
  };
}
