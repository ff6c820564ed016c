import { openURL } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useLanguage } from '@/hooks/use-language';

import { Banner } from '../ui/banner';
import { Button } from '../ui/button';

const CRISIS_NUMBER = '988';

/** 988 routes a text that says AYUDA to its Spanish-speaking counselors. */
const SPANISH_TEXT_URL = `sms:${CRISIS_NUMBER}${Platform.OS === 'ios' ? '&' : '?'}body=AYUDA`;

export function CrisisLineButtons(): ReactElement {
  const { t } = useTranslation('safety');
  const [hasFailed, setHasFailed] = useState(false);
  const textUrl = useLanguage() === 'es' ? SPANISH_TEXT_URL : `sms:${CRISIS_NUMBER}`;

  function openLine(url: string): void {
    // A tablet may have no phone or messaging app.
    openURL(url).catch(() => setHasFailed(true));
  }

  return (
    <View className="gap-2 pt-3">
      {hasFailed && <Banner tone="warning" message={t('linkFailed', { number: CRISIS_NUMBER })} />}
      <Button
        icon="call"
        label={t('call', { number: CRISIS_NUMBER })}
        onPress={() => openLine(`tel:${CRISIS_NUMBER}`)}
      />
      <Button
        variant="tinted"
        icon="chatbubble"
        label={t('text', { number: CRISIS_NUMBER })}
        onPress={() => openLine(textUrl)}
      />
    </View>
  );
}
