import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { ButtonIllustration } from '../../ui/ButtonIllustration';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { StatusHeader } from '../../ui/StatusHeader';
import { TextRow } from '../../ui/rows';
import { backgroundLimitsMessage } from '../buttons/FirstSetupBanner';

export function AboutScreen(): ReactNode {
  const { system } = useServices();
  return (
    <Screen>
      <StatusHeader
        illustration={<ButtonIllustration size={72} />}
        title="Button Relay"
        message={`Version ${system.appVersion}`}
      />
      <Section title="What it does">
        <TextRow text="It turns each press of a Flic 2 button into a secure web request, with no hub and no account." />
        <TextRow text={backgroundLimitsMessage} />
      </Section>
      <Section title="Privacy">
        <TextRow text="Presses go straight from this iPhone to the server in your setup code. There is no third-party relay and no analytics." />
        <TextRow text="Addresses, tokens and keys are kept in this iPhone's keychain. A token leaves it only in a request to your server." />
        <TextRow text="The Flic software inside this app checks with the button's maker for firmware updates. That can't be turned off." />
      </Section>
      <Section title="Independence">
        <TextRow text="Button Relay is an independent utility. It is not made or endorsed by Shortcut Labs, the maker of Flic." />
      </Section>
    </Screen>
  );
}
