import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { NotifierRoot } from 'react-native-notifier';
import { hasActiveBanner, subscribeToBanner } from './showBanner';

/**
 * Draws the banners of `showBanner`. An idle NotifierRoot stays off-screen,
 * where screen readers would reach it, so it is hidden between banners.
 */
export function BannerHost() {
  const isActive = useSyncExternalStore(subscribeToBanner, hasActiveBanner);
  return (
    <View style={[styles.host, !isActive && styles.idle]}>
      <NotifierRoot />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  idle: { display: 'none' },
});
