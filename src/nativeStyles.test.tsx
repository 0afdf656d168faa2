import 'nativewind';

import { screen } from '@testing-library/react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { compileNativeCss } from '../test/compileNativeCss';
import { pressControl, renderApp } from '../test/renderApp';
import { designTokens } from './constants/designTokens';

// A phone resolves class names at run time, by code that neither the browser nor other tests run.
const css = compileNativeCss();

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
});

function getCrisisButton() {
  return screen.getByRole('button', { name: 'Linha de apoio em crise, CVV 188' });
}

it('resolves the colour and size classes of a control', async () => {
  await renderApp();

  expect(getCrisisButton()).toHaveStyle({
    backgroundColor: designTokens.light.crisisTint,
    minHeight: 48,
  });
});

it('resolves the dark colours inside SOS while the app is light', async () => {
  await renderApp();

  await pressControl('SOS', 'tab');

  expect(getCrisisButton()).toHaveStyle({ backgroundColor: designTokens.dark.crisisTint });
});

it('uses no style that a phone cannot apply', async () => {
  await renderApp();

  expect([...getWarnings()]).toEqual([]);
});
