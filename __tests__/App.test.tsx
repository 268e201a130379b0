import {screen} from '@testing-library/react-native';
import {createFakeDevice} from '../dev/fakes/createFakeDevice';
import {pressButton, renderApp} from '../test/renderApp';

test('opens on the Monitor tab', async () => {
  await renderApp();

  expect(screen.getByRole('heading', {name: 'Monitor'})).toBeOnTheScreen();
});

test.each(['Timeline', 'Settings'])('opens the %s tab', async name => {
  await renderApp();

  await pressButton(name);

  expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name})).toBeSelected();
});

test('follows a Korean system language', async () => {
  await renderApp({device: createFakeDevice({languageCodes: ['ko']})});

  expect(screen.getByRole('button', {name: '타임라인'})).toBeOnTheScreen();
});
