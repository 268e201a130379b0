import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Page} from 'playwright-core';
import {launchChromium} from '../launchChromium';
import {PROJECT_ROOT} from '../projectRoot';
import {CANVAS_SIZE, MARK_SVG} from './artwork';
import {BITMAPS, type Bitmap} from './bitmaps';
import {createVectorDrawables} from './createVectorDrawables';

const DRAWABLE_DIRECTORY = 'android/app/src/main/res/drawable';

async function writeProjectFile(outputPath: string, data: string | Buffer) {
  const absolutePath = path.join(PROJECT_ROOT, outputPath);
  await mkdir(path.dirname(absolutePath), {recursive: true});
  await writeFile(absolutePath, data);
  console.log(outputPath);
}

async function renderBitmap(page: Page, bitmap: Bitmap): Promise<Buffer> {
  await page.setViewportSize({width: bitmap.sizePx, height: bitmap.sizePx});
  await page.setContent(`
    <style>
      body {margin: 0; overflow: hidden; color: ${bitmap.markColor}}
      div {height: 100vh; ${bitmap.backgroundCss}}
      svg {display: block; scale: ${CANVAS_SIZE / bitmap.cropSize}}
    </style>
    <div>${MARK_SVG}</div>`);
  return page.screenshot({omitBackground: true});
}

async function generateIcons() {
  for (const [name, xml] of Object.entries(createVectorDrawables())) {
    await writeProjectFile(`${DRAWABLE_DIRECTORY}/${name}.xml`, xml);
  }
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const bitmap of BITMAPS) {
      await writeProjectFile(
        bitmap.outputPath,
        await renderBitmap(page, bitmap),
      );
    }
  } finally {
    await browser.close();
  }
}

generateIcons();
