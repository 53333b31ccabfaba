import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import type { ButtonConfiguration } from '../../../modules/relay';
import { useServices } from '../../services/ServicesContext';
import { useButtons } from '../../store/selectors';
import { useAction } from '../../ui/useAction';
import { isDuplicateName, listOtherNames } from '../buttons/buttonName';
import { maskSerial } from '../buttons/masking';
import { chooseButtonAtom } from './scanState';

export function openPairSheet(): void {
  router.navigate('/confirm/pair');
}

/** Stored names can be duplicates, so such a label includes the masked serial. */
function getButtonLabel(
  { id, name, serial }: ButtonConfiguration,
  buttons: ButtonConfiguration[],
): string {
  return isDuplicateName(name, listOtherNames(buttons, id))
    ? `${name} (${maskSerial(serial)})`
    : name;
}

/** Returns a function that asks which button, paired or new, the scanned code is for. */
export function useChooseButton(): () => void {
  const { dialogs } = useServices();
  const buttons = useButtons();
  const setChosenButton = useSetAtom(chooseButtonAtom);

  const [chooseButton] = useAction("Couldn't list the buttons", async () => {
    const labels = [
      ...buttons.map((button) => getButtonLabel(button, buttons)),
      'Pair a new button',
    ];
    const index = await dialogs.chooseOption({ title: 'Use this setup code for', labels });
    if (index === null) return;
    const button = buttons[index];
    if (button) setChosenButton(button.id);
    else openPairSheet();
  });
  return chooseButton;
}
