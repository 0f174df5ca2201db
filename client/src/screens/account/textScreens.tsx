import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/text/Text';
import { OperatorContact } from './OperatorContact';

function LegalScreen({ page }: { page: 'terms' | 'privacy' }): ReactNode {
  const { t } = useTranslation('account');
  return (
    <Screen title={t(`${page}.title`)}>
      {Object.values(t(`${page}.sections`, { returnObjects: true })).map(({ title, text }) => (
        <Section key={title} title={title}>
          <Text selectable>{text}</Text>
        </Section>
      ))}
      <OperatorContact />
    </Screen>
  );
}

export function TermsScreen(): ReactNode {
  return <LegalScreen page="terms" />;
}

export function PrivacyScreen(): ReactNode {
  return <LegalScreen page="privacy" />;
}

export function SupportScreen(): ReactNode {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('support.title')}>
      <OperatorContact />
      <Section title={t('support.common')}>
        {Object.values(t('support.answers', { returnObjects: true })).map(({ question, answer }) => (
          <Card key={question} className="gap-1 p-4">
            <Text variant="strong">{question}</Text>
            <Text variant="detail">{answer}</Text>
          </Card>
        ))}
      </Section>
    </Screen>
  );
}
