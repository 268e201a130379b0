import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import {json} from 'node:stream/consumers';
import {waitFor} from '@testing-library/react-native/pure';
import appConfig from '../../../../app.json';
import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {flushPromises} from '../../../../dev/fakes/flushPromises';
import {launchServices} from '../../../../test/launchServices';

const WAIT_OPTIONS = {timeout: 20_000, interval: 5};

let server: Server;
let requests = [];
let fetchSpy: jest.SpyInstance;

beforeEach(async () => {
  requests = [];
  server = createServer(async (request, response) => {
    requests.push({request, response, report: await json(request)});
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}/reports`;
  jest.replaceProperty(appConfig, 'crashReportUrl', url);
  fetchSpy = jest.spyOn(globalThis, 'fetch');
});

afterEach(async () => {
  server.closeAllConnections();
  server.close();
  await waitForResponses();
  jest.restoreAllMocks();
});

/** The server holds each request until the test responds to it. */
async function waitForRequest() {
  await waitFor(() => expect(requests).not.toHaveLength(0), WAIT_OPTIONS);
  return requests.shift();
}

/** Resolves when the app has handled the outcome of every request so far. */
async function waitForResponses() {
  await Promise.allSettled(fetchSpy.mock.results.map(result => result.value));
  await flushPromises();
}

async function respondToRequest(statusCode: number) {
  const {response, report} = await waitForRequest();
  response.writeHead(statusCode).end();
  await waitForResponses();
  return report;
}

async function launchWithReport({isOnline = true} = {}) {
  const app = await launchServices({device: createFakeDevice({isOnline})});
  app.crashSink.report(new Error('first'));
  await flushPromises();
  return app;
}

test('posts the report as JSON', async () => {
  const {crashSink} = await launchWithReport();

  const {request, report} = await waitForRequest();

  expect(request).toMatchObject({
    method: 'POST',
    url: '/reports',
    headers: {'content-type': 'application/json'},
  });
  expect([report]).toEqual(crashSink.listReports());
});

test('keeps the report while the response is pending', async () => {
  const app = await launchWithReport();

  await waitForRequest();

  expect(app.listErrors()).toEqual(['Error: first']);
});

test.each([200, 202, 204])('removes the report after a %d', async status => {
  const app = await launchWithReport();

  await respondToRequest(status);

  expect(app.listErrors()).toEqual([]);
});

test.each([304, 400, 429, 500])('keeps the report after a %d', async status => {
  const app = await launchWithReport();

  await respondToRequest(status);

  expect(app.listErrors()).toEqual(['Error: first']);
});

test('keeps the report, and adds none, when the connection closes', async () => {
  const app = await launchWithReport();

  (await waitForRequest()).response.destroy();
  await waitForResponses();

  expect(app.listErrors()).toEqual(['Error: first']);
});

test('does not retry a rejected report in a loop', async () => {
  await launchWithReport();

  await respondToRequest(500);

  expect(fetchSpy).toHaveBeenCalledTimes(1);
});

test('retries a rejected report at the next launch', async () => {
  const app = await launchWithReport();
  const rejectedReport = await respondToRequest(500);

  await app.relaunch();

  expect(await respondToRequest(200)).toEqual(rejectedReport);
});

test('sends nothing while offline', async () => {
  await launchWithReport({isOnline: false});

  expect(fetchSpy).not.toHaveBeenCalled();
});

test('sends the queue, oldest first, on reconnecting', async () => {
  const app = await launchWithReport({isOnline: false});
  app.crashSink.report(new Error('second'));

  app.device.networkStatus.setOnline(true);

  const reports = [await respondToRequest(200), await respondToRequest(200)];
  expect(reports.map(report => report.error)).toEqual([
    'Error: first',
    'Error: second',
  ]);
});

test('sends nothing on reconnecting after an opt-out', async () => {
  const app = await launchWithReport({isOnline: false});
  app.settingsRepository.updateSettings({crashReporting: false});

  app.device.networkStatus.setOnline(true);
  await flushPromises();

  expect(fetchSpy).not.toHaveBeenCalled();
});

test('sends nothing when crashReportUrl is empty', async () => {
  jest.replaceProperty(appConfig, 'crashReportUrl', '');

  await launchWithReport();

  expect(fetchSpy).not.toHaveBeenCalled();
});
