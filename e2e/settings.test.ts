import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setUpPreview} from './support/setUpPreview';
import {openTab} from './support/userActions';

const DEFAULT_THRESHOLD_DB = 55;

const openApp = setUpPreview();

test('a dragged threshold is kept after a relaunch', async context => {
  const {page, relaunch} = await openApp(context);
  await openTab(page, 'Settings');
  const slider = page.getByRole('slider', {name: 'Threshold'});

  await slider.dragTo(page.getByRole('button', {name: 'Decrease Threshold'}));
  await page.waitForFunction(defaultDb => {
    const {settings$} = window.preview.services.settingsRepository;
    return settings$.getValue().thresholdDb !== defaultDb;
  }, DEFAULT_THRESHOLD_DB);
  await relaunch();
  await openTab(page, 'Settings');

  assert.equal(await slider.getAttribute('aria-valuetext'), '30 decibels');
});

test('a custom tag keeps its label when the language changes', async context => {
  const {page} = await openApp(context);
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: 'New tag'}).click();
  await page.getByRole('textbox').fill('Piano');
  await page.keyboard.press('Enter');

  await page.getByRole('radio', {name: '한국어'}).click();

  await page.getByRole('button', {name: 'Piano 이름 바꾸기'}).waitFor();
});

test('deleting old clips reports the confirmed count', async context => {
  const {page} = await openApp(context, {sampleData: 'weeks'});
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: 'Delete old clips'}).click();
  await page
    .getByRole('slider', {name: 'Delete clips older than'})
    .click({position: {x: 1, y: 22}});
  await page.getByRole('button', {name: 'Delete clips', exact: true}).click();
  const title = await page.getByText(/^Delete \d+ clips\?$/).innerText();

  await page.getByRole('button', {name: 'Delete', exact: true}).click();

  await page.getByText(`Deleted ${title.replace(/\D/g, '')} clips`).waitFor();
});
