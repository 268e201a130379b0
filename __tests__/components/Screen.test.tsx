import {screen} from '@testing-library/react-native';
import {AppText} from '@components/AppText';
import {Screen} from '@components/Screen';
import {MAX_BAR_FONT_SCALE} from '@styles/typography';
import {renderComponent} from '../../test/renderComponent';

/** React Native's Jest preset reports a font scale of 2. */
async function renderScreen() {
  await renderComponent(
    <Screen
      header={<AppText>header</AppText>}
      bottomBar={<AppText>bottomBar</AppText>}>
      <AppText>content</AppText>
    </Screen>,
  );
}

test.each(['header', 'bottomBar'])(
  'limits the font scale of %s',
  async text => {
    await renderScreen();

    expect(screen.getByText(text)).toHaveProp(
      'maxFontSizeMultiplier',
      MAX_BAR_FONT_SCALE,
    );
  },
);

test('does not limit the font scale of the content', async () => {
  await renderScreen();

  expect(screen.getByText('content')).not.toHaveProp('maxFontSizeMultiplier');
});
