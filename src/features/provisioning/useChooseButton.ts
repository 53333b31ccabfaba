import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useServices } from '../../services/ServicesContext';
import { useButtons } from '../../store/selectors';
import { useAction } from '../../ui/useAction';
import { chooseButtonAtom } from './scanState';

export function openPairSheet(): void {
  router.navigate('/confirm/pair');
}

/** Returns a function that asks which button, paired or new, the scanned code is for. */
export function useChooseButton(): () => void {
  const { dialogs } = useServices();
  const buttons = useButtons();
  const setChosenButton = useSetAtom(chooseButtonAtom);

  const [chooseButton] = useAction("Couldn't list the buttons", async () => {
    const labels = [...buttons.map(({ name }) => name), 'Pair a new button'];
    const index = await dialogs.chooseOption({ title: 'Use this setup code for', labels });
    if (index === null) return;
    const button = buttons[index];
    if (button) setChosenButton(button.id);
    else openPairSheet();
  });
  return chooseButton;
}
