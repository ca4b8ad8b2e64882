import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { localDay, localTime } from '@/domain/dates';
import { useFormat } from '@/stores/locale';

import { refreshVersions, restoreVersion } from './backups';
import { useCloudStatus } from './status';

export function Versions({ disabled }: { disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const versions = useCloudStatus((status) => status.versions);
  const failed = useCloudStatus((status) => status.listFailed);
  useEffect(() => void refreshVersions(), []);
  return (
    <Card title={t('cloud.versions')}>
      {failed && (
        <Banner
          message={t('cloud.problems.unreachable')}
          action={{ label: t('common.retry'), onPress: refreshVersions }}
        />
      )}
      {!failed && !versions?.length && (
        <Text preset="small" ink="muted">
          {t(versions ? 'cloud.noVersions' : 'common.loading')}
        </Text>
      )}
      {versions?.map(({ id, createdAt, kind, deviceName }) => {
        const date = format.date(localDay(Date.parse(createdAt)), 'shortWithYear');
        const time = format.time(localTime(Date.parse(createdAt)));
        const line = `${t(`cloud.kinds.${kind}`)} · ${deviceName}`;
        return (
          <ListRow
            key={id}
            title={`${date} · ${time}`}
            line={line}
            aria-label={`${t('cloud.restoreVersion', { date, time })}, ${line}`}
            end={<Icon name="download-cloud" ink="accent" />}
            testID="cloud-version"
            disabled={disabled}
            onPress={() => restoreVersion(id)}
          />
        );
      })}
    </Card>
  );
}
