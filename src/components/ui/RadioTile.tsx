import type { ReactElement } from 'react';

import { Touchable, type TouchableProps } from './Touchable';

/** The padding shrinks by the added border width, so that a selection moves nothing. */
const PADDING_CLASSES = {
  tile: { checked: 'p-[7px]', unchecked: 'p-2' },
  row: { checked: 'px-[15px] py-[11px]', unchecked: 'px-4 py-3' },
};

interface RadioTileProps extends TouchableProps {
  isChecked: boolean;
  variant?: keyof typeof PADDING_CLASSES;
}

/** One bordered option of a radio group. */
export function RadioTile({
  isChecked,
  variant = 'tile',
  className = '',
  ...touchableProps
}: RadioTileProps): ReactElement {
  const { checked, unchecked } = PADDING_CLASSES[variant];
  const stateClass = isChecked
    ? `border-2 border-primary bg-primaryTint ${checked}`
    : `border border-border bg-surface ${unchecked}`;

  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-checked={isChecked}
      className={`rounded-option ${stateClass} ${className}`}
    />
  );
}
