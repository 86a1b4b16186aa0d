import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Avatar } from '@/components/ui/icon';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { Column, Row } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { Text } from '@/components/ui/text';
import { useReviewCount } from '@/hooks/use-review-count';
import { useRuntime } from '@/hooks/use-runtime';
import { useShop } from '@/hooks/use-shop';
import { lockPinSession } from '@/runtime/pin-session';

import { MENU_SECTIONS, type MenuItem } from './menu-items';

function MemberCard(): ReactNode {
  const { t } = useTranslation(['menu', 'common']);
  const runtime = useRuntime();
  const { member, business } = useShop();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={member.name} size={52} />
        <Column grow>
          <Text variant="subtitle">{member.name}</Text>
          <Text variant="footnote" color="muted">
            {`${t(`common:roles.${member.role}`)} · ${business.name}`}
          </Text>
        </Column>
      </Row>
      <Button
        variant="secondary"
        icon="lock-closed"
        label={t('switchMember')}
        onPress={() => lockPinSession(runtime)}
      />
    </Card>
  );
}

export function MenuScreen(): ReactNode {
  const { t } = useTranslation(['menu', 'common']);
  const { isOwner, profile, member } = useShop();
  const reviewCount = useReviewCount();

  const isShown = (item: MenuItem): boolean =>
    (isOwner || item.isForStaff === true) && !profile.tabs[member.role].some((tab) => tab === item.tab);
  const sections = MENU_SECTIONS.map((section) => ({
    ...section,
    items: section.items.filter(isShown),
  })).filter((section) => section.items.length > 0);

  return (
    <Page title={t('common:tabs.more')}>
      <MemberCard />
      {sections.map((section) => (
        <Section key={section.name} title={t(`sections.${section.name}`)}>
          <RowGroup>
            {section.items.map(({ name, icon, tone, path }) => (
              <ItemRow
                key={name}
                icon={icon}
                tone={tone}
                title={t(`items.${name}.title`)}
                caption={t(`items.${name}.caption`)}
                trailing={
                  name === 'review' && reviewCount > 0 ? (
                    <Badge tone="warning" icon="flag" label={String(reviewCount)} />
                  ) : undefined
                }
                onPress={() => router.push(path)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Text variant="caption" color="muted" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Page>
  );
}
