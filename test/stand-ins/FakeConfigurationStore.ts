import type { Binding, ButtonConfiguration, Configuration, RelayEvent } from '../../modules/relay';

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

  /** Returns null if the binding of `event` was removed or replaced. */
  findBinding(event: RelayEvent): Binding | null {
    const binding = this.findButton(event.buttonId)?.binding;
    return binding?.id === event.bindingId ? binding : null;
  }

  readSecrets(event: RelayEvent): { url?: string; token?: string } {
    const binding = this.findBinding(event);
    if (!binding) return {};
    const token = binding.tokenRef === null ? undefined : this.secrets.get(binding.tokenRef);
    return { url: this.secrets.get(binding.urlRef), token };
  }

  deleteUnusedSecrets(): void {
    const usedKeys = this.listButtons().flatMap(({ binding }) =>
      binding ? [binding.urlRef, binding.tokenRef, binding.signingKeyRef] : [],
    );
    for (const key of this.secrets.keys()) {
      if (!usedKeys.includes(key)) this.secrets.delete(key);
    }
  }
}
