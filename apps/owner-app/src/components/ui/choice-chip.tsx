import { type ReactElement, type ReactNode, useState } from 'react';

import { Chip } from './chip';
import { OptionRow } from './option-row';
import { Sheet } from '@/components/foundation/sheet';
import type { GlyphName } from '@/design/icons';

interface Props {
  title: string;
  /** Names the choice of no filter. */
  anyLabel: string;
  options: { value: string; title: string; icon?: GlyphName }[];
  value?: string;
  onChange: (value?: string) => void;
  /** Shown under the options, as while they load. */
  children?: ReactNode;
}

/** A filter whose options open in a sheet. */
export function ChoiceChip({ title, anyLabel, options, value, onChange, children }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const choose = (next?: string): void => {
    setOpen(false);
    onChange(next);
  };
  return (
    <>
      <Chip
        label={chosen?.title ?? title}
        selected={chosen !== undefined}
        trailingIcon="chevronDown"
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setOpen(false)}>
        <OptionRow title={anyLabel} selected={!chosen} onPress={() => choose()} />
        {options.map((option) => (
          <OptionRow
            key={option.value}
            title={option.title}
            icon={option.icon}
            selected={option === chosen}
            onPress={() => choose(option.value)}
          />
        ))}
        {children}
      </Sheet>
    </>
  );
}
