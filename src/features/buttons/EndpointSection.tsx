import type { ReactNode } from 'react';
import type { Binding } from '../../../modules/relay';
import { Section } from '../../ui/Section';
import { ActionRow, TextRow, ValueRow } from '../../ui/rows';
import { SecretRow } from './SecretRow';
import type { BindingSecrets } from './bindingSecrets';
import { mask } from './masking';
import { useBindingSecrets } from './useBindingSecrets';

interface EndpointSectionProps {
  binding: Binding;
  onRescan: () => void;
}

export function EndpointSection({ binding, onRescan }: EndpointSectionProps): ReactNode {
  const secrets = useBindingSecrets(binding);
  return (
    <Section title="Endpoint">
      <ValueRow label="Host" value={binding.host} />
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

function SecretRows({ url, token, headers }: BindingSecrets): ReactNode {
  const path = new URL(url).pathname;
  return (
    <>
      {token === null ? (
        // With no token, the path is the credential.
        <SecretRow label="Path" secret={path} />
      ) : (
        <>
          <ValueRow label="Path" value={path} isCode />
          <SecretRow label="Token" secret={token} />
        </>
      )}
      {Object.keys(headers).map((name) => (
        <ValueRow key={name} label={name} value={mask} isCode />
      ))}
    </>
  );
}
