import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { useState, type ReactElement } from 'react';
import { SettingsRow } from '../../components/SettingsRow';
import { OptionSheet, type SheetOption } from '../../components/Sheet/OptionSheet';

interface OptionRowProps<Value> {
  icon: IconDefinition;
  label: string;
  options: SheetOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet to change it. */
export function OptionRow<Value extends string | number>({
  icon,
  label,
  ...sheetProps
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find(({ value }) => value === sheetProps.selectedValue);

  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
