import type { ReactElement } from 'react';

import { getThemes } from '../../repositories/contentRepository';
import { ThemeRow } from './ThemeRow';

export function ThemeList(): ReactElement {
  return (
    <>
      {getThemes().map((theme) => (
        <ThemeRow key={theme.id} theme={theme} />
      ))}
    </>
  );
}
