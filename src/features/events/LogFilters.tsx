import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useButton, useButtons } from '../../store/selectors';
import { ListGroup } from '../../ui/ListGroup';
import { PickerRow, SwitchRow } from '../../ui/rows';
import { useAction } from '../../ui/useAction';
import type { EventFilter } from './LiveEventQuery';

interface LogFiltersProps {
  filter: EventFilter;
  onChange: (filter: EventFilter) => void;
}

const allButtonsLabel = 'All buttons';

export function LogFilters({ filter, onChange }: LogFiltersProps): ReactNode {
  const { dialogs } = useServices();
  const buttons = useButtons();
  const selectedButton = useButton(filter.buttonId);

  const [chooseButton] = useAction("Couldn't list the buttons", async () => {
    const options = [{ id: undefined, name: allButtonsLabel }, ...buttons];
    const labels = options.map(({ name }) => name);
    const index = await dialogs.chooseOption({ title: 'Show events from', labels });
    if (index !== null) onChange({ ...filter, buttonId: options[index]?.id });
  });

  return (
    <ListGroup>
      <PickerRow
        label="Button"
        value={selectedButton?.name ?? allButtonsLabel}
        onPress={chooseButton}
      />
      <SwitchRow
        label="Failures only"
        value={filter.failuresOnly ?? false}
        onChange={(failuresOnly) => onChange({ ...filter, failuresOnly })}
      />
    </ListGroup>
  );
}
