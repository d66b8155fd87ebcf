// Screen tests leave `className` unresolved. These compile the theme for the phone, as Metro does.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { PixelRatio, Platform, View } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { Text, ThemeScope, Touchable } from '~/components/ui';
import { PALETTES } from '~/constants/theme';
import { PaletteContext } from '~/contexts/PaletteContext';

const CONTENT_FILES = [__filename, 'components/ui/base/*.tsx', 'constants/theme.ts'];

const css = execFileSync(
  process.execPath,
  [
    require.resolve('tailwindcss/lib/cli.js'),
    '--input',
    'global.css',
    '--content',
    CONTENT_FILES.join(','),
  ],
  { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, encoding: 'utf8', stdio: 'pipe' }
);

beforeEach(() => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

function Theme({ palette = PALETTES.light, children }) {
  return (
    <PaletteContext value={palette}>
      <ThemeScope>{children}</ThemeScope>
    </PaletteContext>
  );
}

it('resolves a colour token with an alpha channel', () => {
  render(<View testID="box" className="bg-background/50" />, { wrapper: Theme });

  expect(screen.getByTestId('box')).toHaveStyle({ backgroundColor: 'rgba(255, 255, 255, 0.5)' });
});

it('recolours a mounted view when the palette changes', () => {
  const box = <View testID="box" className="bg-background" />;
  render(<Theme>{box}</Theme>);

  screen.rerender(<Theme palette={PALETTES.dark}>{box}</Theme>);

  expect(screen.getByTestId('box')).toHaveStyle({ backgroundColor: 'rgba(18, 19, 23, 1)' });
});

it('selects a weight by font family and gives sizes in points', () => {
  render(
    <Text variant="title" color="accent">
      Ledger
    </Text>,
    { wrapper: Theme }
  );

  expect(screen.getByText('Ledger').props.style).toEqual({
    color: 'rgba(194, 65, 12, 1)',
    fontFamily: 'Inter_700Bold',
    fontSize: 26,
    letterSpacing: -0.5,
    lineHeight: 32,
  });
});

// iOS applies the limit to the line height by itself.
const itOnAndroid = Platform.OS === 'android' ? it : it.skip;

itOnAndroid('limits the line height along with the font size', () => {
  jest.mocked(PixelRatio.getFontScale).mockReturnValue(2);

  render(
    <Text variant="strong" maxFontSizeMultiplier={1.5}>
      Save
    </Text>,
    { wrapper: Theme }
  );

  expect(screen.getByText('Save')).toHaveProp('allowFontScaling', false);
  expect(screen.getByText('Save')).toHaveStyle({
    fontFamily: 'Inter_600SemiBold',
    fontSize: 24,
    lineHeight: 33,
  });
});

it('gives a touchable a 44-point target', () => {
  render(<Touchable />, { wrapper: Theme });

  expect(screen.getByRole('button')).toHaveStyle({ minHeight: 44, minWidth: 44 });
});

it('dims a touchable while it is pressed', () => {
  render(<Touchable />, { wrapper: Theme });

  fireEvent(screen.getByRole('button'), 'pressIn');

  expect(screen.getByRole('button').props.style.opacity).toBeCloseTo(0.6);
});
