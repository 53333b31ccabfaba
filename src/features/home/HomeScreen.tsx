import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useButtons, useButtonSummaries, usePhoneState } from '../../store/selectors';
import { ActionButton, ActionStack } from '../../ui/ActionButton';
import { ButtonIllustration } from '../../ui/ButtonIllustration';
import { ListGroup } from '../../ui/ListGroup';
import { PlainButton } from '../../ui/PlainButton';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { StatusHeader } from '../../ui/StatusHeader';
import { StepRow } from '../../ui/StepRow';
import { Toolbar } from '../../ui/Toolbar';
import { useOpenEventLog } from '../events/logFilter';
import { ButtonRow } from './ButtonRow';
import { HomeBanners } from './HomeBanners';
import { OverallStatus } from './OverallStatus';

const screenOptions = { headerRight: () => <HomeToolbar /> };

export function HomeScreen(): ReactNode {
  const { bluetoothState } = usePhoneState();
  const isEmpty = useButtons().length === 0;

  return (
    <Screen>
      <Stack.Screen options={screenOptions} />
      {isEmpty ? (
        <EmptyHome />
      ) : (
        <>
          <ActionStack>
            <HomeBanners />
            <OverallStatus />
          </ActionStack>
          <ButtonList />
        </>
      )}
      <ActionStack>
        <ActionButton
          label="Pair button"
          symbol="plus"
          isPrimary={isEmpty}
          isDisabled={bluetoothState === 'unauthorized' || bluetoothState === 'unsupported'}
          onPress={() => router.navigate('/pair')}
        />
        <ActionButton
          label="Scan setup code"
          symbol="qrcode.viewfinder"
          isPrimary={!isEmpty}
          onPress={() => router.navigate('/scan')}
        />
      </ActionStack>
    </Screen>
  );
}

function HomeToolbar(): ReactNode {
  const openEventLog = useOpenEventLog();
  return (
    <Toolbar>
      <PlainButton label="Event Log" symbol="list.bullet" onPress={openEventLog} />
      <PlainButton
        label="Settings"
        symbol="gearshape"
        onPress={() => router.navigate('/settings')}
      />
    </Toolbar>
  );
}

function ButtonList(): ReactNode {
  const buttons = useButtonSummaries();
  return (
    <Section title="Buttons">
      {buttons.map((button) => (
        <ButtonRow key={button.id} button={button} />
      ))}
    </Section>
  );
}

function EmptyHome(): ReactNode {
  return (
    <>
      <HomeBanners />
      <StatusHeader
        illustration={<ButtonIllustration size={104} />}
        title="No buttons yet"
        message="Pair, then scan. After that, every press goes straight to your provider."
      />
      <ListGroup>
        <StepRow number={1} text="Pair your Flic button." />
        <StepRow number={2} text="Scan your setup code." />
      </ListGroup>
    </>
  );
}
