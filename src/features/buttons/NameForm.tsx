import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { ButtonConfiguration } from '../../../modules/relay';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/AppStoreProvider';
import { useButtons } from '../../store/selectors';
import { ActionButton, ActionStack } from '../../ui/ActionButton';
import { TextField } from '../../ui/TextField';
import { saveFailureTitle, useAction } from '../../ui/useAction';
import { renameButton } from './actions';
import { listOtherNames, parseButtonName } from './buttonName';

/** A button below the name. It saves the name, then calls `onSaved`. */
interface SubmitAction {
  label: string;
  onSaved: () => void;
}

export interface SubmitActions {
  primaryAction: SubmitAction;
  secondaryAction?: SubmitAction;
}

interface NameFormProps extends SubmitActions {
  button: ButtonConfiguration;
  autoFocus?: boolean;
}

export function NameForm({
  button,
  autoFocus,
  primaryAction,
  secondaryAction,
}: NameFormProps): ReactNode {
  const { dialogs, system } = useServices();
  const appStore = useAppStore();
  const buttons = useButtons();
  const [draft, setDraft] = useState<string | null>(null);
  const text = draft ?? button.name;
  const { name, error } = parseButtonName(text, listOtherNames(buttons, button.id));

  async function confirmDiscard(leaveScreen: () => void): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Discard the new name?',
      message: `The button keeps the name ${button.name}.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setDraft(null);
    leaveScreen();
  }
  const allowLeaving = usePreventRemove(
    text !== button.name,
    ({ repeat }) => void confirmDiscard(repeat),
  );

  const [submitName] = useAction(saveFailureTitle, async ({ onSaved }: SubmitAction) => {
    if (name === undefined) {
      system.playHaptic('error');
      return;
    }
    if (name !== button.name) await renameButton(appStore, button.id, name);
    setDraft(null);
    allowLeaving();
    onSaved();
  });

  return (
    <>
      <TextField
        label="Name"
        value={text}
        error={error}
        autoFocus={autoFocus}
        onChangeText={setDraft}
        onSubmitEditing={() => submitName(primaryAction)}
      />
      <ActionStack>
        <ActionButton
          label={primaryAction.label}
          isPrimary
          onPress={() => submitName(primaryAction)}
        />
        {secondaryAction && (
          <ActionButton label={secondaryAction.label} onPress={() => submitName(secondaryAction)} />
        )}
      </ActionStack>
    </>
  );
}
