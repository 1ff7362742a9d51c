import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScrollPage } from '@/components/ui/Page';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { PAGES } from '@/constants/addresses';
import { useFormat } from '@/hooks/useFormat';
import { useLinks } from '@/hooks/useLinks';

const SOURCES = ['firms', 'cwfis', 'openStreetMap', 'geoNames'] as const;
const RECIPIENTS = ['firms', 'cwfis', 'photon', 'baseMap'] as const;

function Topic({ title, text, children }: { title: string; text: string; children?: ReactNode }) {
  return (
    <Card gap="xs">
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <Text color="muted">{text}</Text>
      {children}
    </Card>
  );
}

export function SourcesScreen() {
  const { t } = useFormat();
  const { open } = useLinks();
  return (
    <ScrollPage title={t('sources.title')}>
      <Column gap="md">
        {SOURCES.map((source) => (
          <Topic
            key={source}
            title={t(`sources.${source}.name`)}
            text={t(`sources.${source}.text`)}
          >
            <Row>
              <Button
                role="link"
                tone="link"
                icon="open-in-new"
                label={new URL(PAGES[source]).hostname}
                onPress={() => open(PAGES[source])}
              />
            </Row>
          </Topic>
        ))}
        <Topic title={t('sources.other.name')} text={t('sources.other.text')} />
      </Column>
    </ScrollPage>
  );
}

export function PrivacyScreen() {
  const { t } = useFormat();
  return (
    <ScrollPage title={t('privacy.title')}>
      <Text>{t('privacy.summary')}</Text>
      <Column gap="md">
        {RECIPIENTS.map((service) => (
          <Topic
            key={service}
            title={t(`privacy.${service}.name`)}
            text={t(`privacy.${service}.text`)}
          />
        ))}
      </Column>
      <Text color="muted">{t('privacy.address')}</Text>
    </ScrollPage>
  );
}
