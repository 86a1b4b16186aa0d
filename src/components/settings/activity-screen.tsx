import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayLabel } from '@/components/ui/date-labels';
import { EmptyState } from '@/components/ui/empty-state';
import { ItemRow } from '@/components/ui/item-row';
import { Page } from '@/components/ui/page';
import { PagedList } from '@/components/ui/paged-list';
import { type Activity, listActivities } from '@/db/repositories/activity-log';
import { formatTime, toLocalDate } from '@/domain/dates';
import { useLocalPages } from '@/hooks/use-local-query';
import { useMemberName, useShop } from '@/hooks/use-shop';

import { describeActivity } from './describe-activity';

function ActivityRow({ activity }: { activity: Activity }): ReactNode {
  const { icon, title, target, path } = describeActivity(activity);
  const { t } = useTranslation('settings');
  const name = useMemberName(activity.actorId);
  const origin = compact([formatTime(activity.at), name && t('activity.actor', { name })]).join(' ');
  return (
    <ItemRow
      icon={icon}
      title={title}
      caption={compact([origin, target]).join('\n')}
      onPress={path === undefined ? undefined : () => router.push(path)}
    />
  );
}

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const { today } = useShop();
  const query = useLocalPages(['activities'], listActivities);
  return (
    <Page title={t('pages.activity')} isScrollable={false}>
      <PagedList
        query={query}
        getGroup={(activity) => ({ title: formatDayLabel(toLocalDate(activity.at), today) })}
        renderItem={(activity) => <ActivityRow activity={activity} />}
        empty={
          <EmptyState icon="time" title={t('activity.emptyTitle')} message={t('activity.emptyMessage')} />
        }
      />
    </Page>
  );
}
