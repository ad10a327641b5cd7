import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import type { AppEntry, AppRoute } from '../../models/apps';
import { Card } from '../../ui/Card';
import { CountBadge } from '../../ui/CountBadge';
import { EmptyList } from '../../ui/EmptyList';
import { Gradient } from '../../ui/Gradient';
import { Icon, isIconName } from '../../ui/Icon';
import { Skeleton } from '../../ui/Skeleton';
import { Touchable } from '../../ui/Touchable';
import { Typography } from '../../ui/Typography';
import { cornerRadii, gradientStops, spacingScale } from '../../ui/tokens';
import { getAppTitle } from '../../viewmodels/apps/getAppTitle';
import { useOpenApp } from './useOpenApp';

type Props = {
  apps: AppEntry[];
  badgeCounts?: Partial<Record<AppRoute, number>>;
};

const ICON_SIZE = 50;
const SKELETON_TILE_COUNT = 8;

const BUILT_IN_GRADIENTS: Record<AppRoute, string[]> = {
  attendance: gradientStops.blueTile,
  requests: gradientStops.roseTile,
  approvals: gradientStops.skyTile,
  team: gradientStops.indigoTile,
  orders: gradientStops.navyTile,
  schedule: gradientStops.tealTile,
  printers: gradientStops.slateTile,
  assistant: gradientStops.violetTile,
};

const DISTRIBUTED_GRADIENTS = [
  gradientStops.greenTile,
  gradientStops.amberTile,
  gradientStops.skyTile,
  gradientStops.indigoTile,
];

export function AppGrid({ apps, badgeCounts = {} }: Props) {
  const { t } = useTranslation();
  const openApp = useOpenApp();
  const distributedApps = apps.filter(app => app.route === null);

  function getGradient(app: AppEntry): string[] {
    return app.route
      ? BUILT_IN_GRADIENTS[app.route]
      : DISTRIBUTED_GRADIENTS[
          distributedApps.indexOf(app) % DISTRIBUTED_GRADIENTS.length
        ];
  }

  if (apps.length === 0) {
    return (
      <Card>
        <EmptyList
          compact
          icon="grid"
          title={t('apps.emptyTitle')}
          message={t('apps.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <Card testID="appGrid" style={styles.grid}>
      {apps.map(app => {
        const title = getAppTitle(app, t);
        const badgeCount = (app.route && badgeCounts[app.route]) ?? 0;
        return (
          <Touchable
            key={app.id}
            aria-label={badgeCount > 0 ? `${title}, ${badgeCount}` : title}
            onPress={() => openApp(app)}
            style={styles.tile}
          >
            <View>
              <Gradient colors={getGradient(app)} style={styles.icon}>
                <Icon
                  name={isIconName(app.icon) ? app.icon : 'globe'}
                  size={22}
                  color="onBrand"
                />
              </Gradient>
              <CountBadge count={badgeCount} style={styles.badge} />
            </View>
            <Typography
              variant="caption"
              color="textPrimary"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={1.15}
            >
              {title}
            </Typography>
          </Touchable>
        );
      })}
    </Card>
  );
}

export function AppGridSkeleton() {
  return (
    <>
      <Skeleton width={48} height={16} style={styles.titleSkeleton} />
      <Card style={styles.grid}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <View key={index} style={styles.tile}>
            <Skeleton
              width={ICON_SIZE}
              height={ICON_SIZE}
              radius={cornerRadii.card}
            />
            <Skeleton width={44} height={10} style={styles.titleSkeleton} />
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    rowGap: spacingScale.md,
    paddingHorizontal: spacingScale.xs,
  },
  tile: { width: '25%', alignItems: 'center', gap: 6 },
  icon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.card,
  },
  badge: { position: 'absolute', top: -5, right: -5 },
  titleSkeleton: { marginVertical: 3 },
});
