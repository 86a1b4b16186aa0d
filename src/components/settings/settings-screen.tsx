import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/card';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { Page } from '@/components/ui/page';
import type { IconName, Tone } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-runtime';
import { useShop } from '@/hooks/use-shop';
import { useTillStatus } from '@/hooks/use-till-status';
import type settingsTexts from '@/locales/en/settings.json';

import { AppearanceRow } from './appearance-row';
import { SignOutRow } from './sign-out-row';
import { getTillState, TILL_APPEARANCES } from './till-state';
import { useSyncSummary } from './use-sync-summary';

interface PageRowProps {
  /** The last segment of the page's path. */
  page: keyof typeof settingsTexts.pages;
  icon: IconName;
  tone?: Tone;
  caption?: string;
}

function PageRow({ page, ...props }: PageRowProps): ReactNode {
  const { t } = useTranslation('settings');
  return <ItemRow title={t(`pages.${page}`)} onPress={() => router.push(`/settings/${page}`)} {...props} />;
}

function TillRow(): ReactNode {
  const { t } = useTranslation('settings');
  const state = getTillState(useTillStatus().data, useIsOnline());
  const tone = state === 'connected' || state === 'disconnected' ? TILL_APPEARANCES[state].tone : 'accent';
  const caption = t(state === 'unknown' ? 'captions.till' : `till.states.${state}`);
  return <PageRow page="till" icon="calculator" tone={tone} caption={caption} />;
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { business, settings, members, profile } = useShop();
  const syncSummary = useSyncSummary();
  const endings = settings.payeeAccountEndings;
  return (
    <Page title={t('title')} caption={business.name}>
      <Section title={t('sections.shop')}>
        <RowGroup>
          <PageRow
            page="business"
            icon={profile.icon}
            caption={t(`common:businessTypes.${business.type}.name`)}
          />
          <PageRow
            page="payee-accounts"
            icon="business"
            caption={t(endings.length > 0 ? 'captions.endings' : 'captions.noEndings', {
              endings: endings.join(', '),
            })}
          />
          <PageRow page="categories" icon="pricetag" caption={t('captions.categories')} />
        </RowGroup>
      </Section>
      <Section title={t('sections.access')}>
        <RowGroup>
          <PageRow
            page="staff"
            icon="people"
            caption={t('captions.staff', { count: members.filter((member) => member.active).length })}
          />
          <PageRow page="devices" icon="phone-portrait" caption={t('captions.devices')} />
          <TillRow />
        </RowGroup>
      </Section>
      <Section title={t('sections.data')}>
        <RowGroup>
          <PageRow page="sync" icon={syncSummary.icon} tone={syncSummary.tone} caption={syncSummary.title} />
          <PageRow page="activity" icon="time" caption={t('captions.activity')} />
          <PageRow page="export" icon="download" caption={t('captions.export')} />
        </RowGroup>
      </Section>
      <Section title={t('sections.device')}>
        <RowGroup>
          <AppearanceRow />
          <SignOutRow />
        </RowGroup>
      </Section>
      <Section title={t('sections.account')}>
        <RowGroup>
          <PageRow page="password" icon="key" tone="neutral" />
          <PageRow page="delete-account" icon="trash" tone="negative" />
        </RowGroup>
      </Section>
    </Page>
  );
}
