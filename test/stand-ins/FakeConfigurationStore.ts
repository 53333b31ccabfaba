import type { ButtonConfiguration, Configuration, RelayEvent } from '../../modules/relay';

/** The configuration and the keychain items that it references, in memory. */
export class FakeConfigurationStore {
  configuration: Configuration | null = null;
  readonly secrets = new Map<string, string>();

  findButton(buttonId: string): ButtonConfiguration | undefined {
    return this.listButtons().find((button) => button.id === buttonId);
  }

  listButtons(): ButtonConfiguration[] {
    return this.configuration?.buttons ?? [];
  }

  /** Whether the button of `event` still has the binding that it had, or still has none. */
  hasSameBinding({ buttonId, bindingId }: RelayEvent): boolean {
    return (this.findButton(buttonId)?.binding?.id ?? null) === bindingId;
  }

  /** Has no `url` unless the button is bound, and both its URL and its token are stored. */
  readSecrets(buttonId: string): { url?: string; token?: string } {
    const { urlRef = '', tokenRef } = this.findButton(buttonId)?.binding ?? {};
    const token = this.secrets.get(tokenRef ?? '');
    return tokenRef && !token ? {} : { url: this.secrets.get(urlRef), token };
  }

  deleteUnusedSecrets(): void {
    const usedKeys = this.listButtons().flatMap(({ binding }) =>
      binding ? [binding.urlRef, binding.tokenRef, binding.signingKeyRef, binding.headersRef] : [],
    );
    for (const key of this.secrets.keys()) {
      if (!usedKeys.includes(key)) this.secrets.delete(key);
    }
  }
}
