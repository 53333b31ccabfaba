import { useCallback, type ReactNode } from 'react';
import type { Binding } from '../../../modules/relay';
import { useServices } from '../../services/ServicesContext';
import { useAsyncValue } from '../../services/useAsyncValue';
import { Section } from '../../ui/Section';
import { ActionRow, TextRow, ValueRow } from '../../ui/rows';
import { SecretRow } from './SecretRow';
import { readBindingSecrets, type BindingSecrets } from './bindingSecrets';

interface EndpointSectionProps {
  binding: Binding;
  onRescan: () => void;
}

export function EndpointSection({ binding, onRescan }: EndpointSectionProps): ReactNode {
  const { keychain } = useServices();
  const { host, urlRef, tokenRef, signingKeyRef } = binding;
  const secrets = useAsyncValue(
    useCallback(
      () => readBindingSecrets(keychain, { urlRef, tokenRef, signingKeyRef }),
      [keychain, urlRef, tokenRef, signingKeyRef],
    ),
  );

  return (
    <Section title="Endpoint">
      <ValueRow label="Host" value={host} />
      {secrets.value && <SecretRows {...secrets.value} />}
      {secrets.status === 'failed' && (
        <>
          <TextRow text="The path and the token couldn't be read." />
          <ActionRow label="Try again" onPress={secrets.reloadValue} />
        </>
      )}
      <ActionRow label="Rescan QR" onPress={onRescan} />
    </Section>
  );
}

function SecretRows({ url, token }: BindingSecrets): ReactNode {
  const path = new URL(url).pathname;
  // With no token, the path is the credential.
  if (token === null) return <SecretRow label="Path" secret={path} />;
  return (
    <>
      <ValueRow label="Path" value={path} isCode />
      <SecretRow label="Token" secret={token} />
    </>
  );
}
