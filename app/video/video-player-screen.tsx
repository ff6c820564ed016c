import { openURL } from 'expo-linking';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { Avatar } from '@/components/avatar/avatar';
import { ParentApprovalSheet } from '@/components/parent-approval-sheet';
import { Banner } from '@/components/ui/banner';
import { IllustratedMessage } from '@/components/ui/illustrated-message';
import { Header } from '@/components/ui/header';
import { ErrorText } from '@/components/ui/error-text';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useDeviceServices } from '@/hooks/use-device-services';
import { useLanguage } from '@/hooks/use-language';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useTheme } from '@/hooks/use-theme';
import type { VideoErrorReason } from '@/lib/device-services';

import { YouTubeLabel } from './youtube-label';

export const LOAD_TIMEOUT_MS = 20_000;

/** YouTube requires 200 by 200, which a 16:9 player on a small phone would not reach. */
const MIN_PLAYER_HEIGHT = 200;

type PlayerStatus = 'loading' | 'ready' | VideoErrorReason;

export function VideoPlayerScreen({
  navigation,
  route,
}: RootScreenProps<'VideoPlayer'>): ReactElement {
  const { t } = useTranslation(['video', 'common']);
  const { colors } = useTheme();
  const { VideoView } = useDeviceServices();
  const language = useLanguage();
  const [frameSize, handleFrameLayout] = useLayoutSize();
  const [status, setStatus] = useState<PlayerStatus>('loading');
  const [pendingUrl, setPendingUrl] = useState<string | null>(null);
  const [hasLinkFailed, setHasLinkFailed] = useState(false);
  const { videoId, title, channelTitle } = route.params.video;
  const closeScreen = (): void => navigation.goBack();
  const header = <Header title={t('title')} backIcon="close" onBack={closeScreen} />;

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timerId = setTimeout(() => setStatus('playback'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, [status]);

  function openApprovedUrl(url: string): void {
    setPendingUrl(null);
    setHasLinkFailed(false);
    openURL(url).catch(() => setHasLinkFailed(true));
  }

  if (status === 'unavailable' || status === 'playback') {
    return (
      <Screen header={header}>
        <IllustratedMessage
          illustration={<Avatar mood="calm" size={120} />}
          title={t('errorTitle')}
          message={t(`errors.${status}`)}
          action={
            status === 'playback'
              ? { label: t('common:retry'), icon: 'refresh', onPress: () => setStatus('loading') }
              : { label: t('common:back'), onPress: closeScreen }
          }
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} isWide>
      {/* YouTube forbids covering any part of the player, so nothing overlays or clips it. */}
      <View
        testID="video-frame"
        className="-mx-4 bg-onAccent"
        style={{ height: Math.max(MIN_PLAYER_HEIGHT, ((frameSize?.width ?? 0) * 9) / 16) }}
        onLayout={handleFrameLayout}
      >
        <VideoView
          videoId={videoId}
          title={title}
          language={language}
          onReady={() => setStatus('ready')}
          onEnd={closeScreen}
          onError={setStatus}
          onLinkPress={setPendingUrl}
        />
      </View>
      <Text variant="heading">{title}</Text>
      <View className="flex-row flex-wrap items-center gap-3">
        <Text variant="control" color="muted" className="shrink grow">
          {channelTitle}
        </Text>
        {status === 'loading' && (
          <ActivityIndicator color={colors.primaryText} aria-label={t('common:loading')} />
        )}
        <YouTubeLabel />
      </View>
      <ErrorText message={hasLinkFailed ? t('linkFailed') : null} />
      <Banner tone="neutral" icon="shield-checkmark" message={t('note')} />
      {pendingUrl !== null && (
        <ParentApprovalSheet
          isVisible
          message={t('approveLink', { host: new URL(pendingUrl).hostname })}
          onApprove={() => openApprovedUrl(pendingUrl)}
          onClose={() => setPendingUrl(null)}
        />
      )}
    </Screen>
  );
}
