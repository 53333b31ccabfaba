import type { ReactNode } from 'react';
import { requestBodyFields, requestHeaders, setupCodeFields, signingRules } from '../../setup-code';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { TextRow } from '../../ui/rows';

export function PayloadFormatScreen(): ReactNode {
  return (
    <Screen>
      <Section
        title="Setup code: required fields"
        footer="The QR code holds these fields as one JSON object."
      >
        <FieldRows fields={setupCodeFields.filter(({ isRequired }) => isRequired)} />
      </Section>
      <Section title="Setup code: optional fields">
        <FieldRows fields={setupCodeFields.filter(({ isRequired }) => !isRequired)} />
      </Section>
      <Section title="Signing rules">
        {signingRules.map((rule) => (
          <TextRow key={rule} text={rule} />
        ))}
      </Section>
      <Section title="Request body">
        <FieldRows fields={requestBodyFields} />
      </Section>
      <Section title="Request headers">
        <FieldRows fields={requestHeaders} />
      </Section>
    </Screen>
  );
}

function FieldRows({ fields }: { fields: typeof requestBodyFields }): ReactNode {
  return fields.map(({ name, description }) => (
    <ListRow key={name} accessibilityLabel={`${name}, ${description}`}>
      <AppText variant="codeHeadline" color="accent">
        {name}
      </AppText>
      <AppText variant="subheadline">{description}</AppText>
    </ListRow>
  ));
}
