import { useCallback, useEffect } from 'react';
import type { Binding } from '../../../modules/relay';
import { useServices } from '../../services/ServicesContext';
import { useAsyncValue, type AsyncValue } from '../../services/useAsyncValue';
import { readBindingSecrets, type BindingSecrets } from './bindingSecrets';

/** Reads the secrets, and again whenever an event changes, since a reply can replace the token. */
export function useBindingSecrets(binding: Binding): AsyncValue<BindingSecrets | null> {
  const { keychain, relay } = useServices();
  const { urlRef, tokenRef, signingKeyRef, headersRef } = binding;
  const secrets = useAsyncValue(
    useCallback(
      () => readBindingSecrets(keychain, { urlRef, tokenRef, signingKeyRef, headersRef }),
      [keychain, urlRef, tokenRef, signingKeyRef, headersRef],
    ),
  );
  const { reloadValue } = secrets;
  useEffect(() => relay.subscribeToEvents(() => reloadValue()), [relay, reloadValue]);
  return secrets;
}
