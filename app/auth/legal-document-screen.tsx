import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ParentApprovalSheet } from '@/components/parent-approval-sheet';
import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { ErrorText } from '@/components/ui/error-text';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { useLegalDocumentQuery } from '@/hooks/use-operator-pages';
import { useHasLargeText } from '@/hooks/use-window-class';
import { addEmailBreaks } from '@/lib/add-email-breaks';
import { useAuthStore } from '@/lib/auth-store';
import { formatCalendarDate, LONG_DATE_FORMAT } from '@/lib/format-date';
import { LEGAL_TITLE_KEYS, type LegalDocumentName } from '@/lib/legal-documents';

interface LegalDocumentScreenProps {
  route: { params: { document: LegalDocumentName } };
}

function DocumentSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {[0, 1, 2].map((index) => (
        <View key={index} className="gap-3 pt-3">
          <Skeleton className="h-6 w-1/2" />
          <Skeleton className="h-28" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function LegalDocumentScreen({ route }: LegalDocumentScreenProps): ReactElement {
  const { t } = useTranslation(['auth', 'common', 'video']);
  const navigation = useNavigation();
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const { data: document, error, refetch } = useLegalDocumentQuery(route.params.document);
  const needsApproval = useAuthStore(({ tokens }) => tokens.account !== null && !tokens.parent);
  const [requestedUrl, setRequestedUrl] = useState<string | null>(null);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const title = t(`common:${LEGAL_TITLE_KEYS[route.params.document]}`);

  function openLink(url: string): void {
    setRequestedUrl(null);
    setFailedUrl(null);
    openURL(url).catch(() => setFailedUrl(url));
  }

  return (
    <Screen header={<Header title={title} onBack={navigation.goBack} />}>
      {!document && error && <ErrorState error={error} onRetry={() => refetch()} />}
      {!document && !error && <DocumentSkeleton />}
      {document && (
        <Text variant="caption" color="muted">
          {t('legal.updatedOn', {
            date: formatCalendarDate(document.updatedOn, language, LONG_DATE_FORMAT),
          })}
        </Text>
      )}
      {document?.sections.map(({ heading, paragraphs, links }) => (
        <View key={heading} className="gap-2 pb-2">
          <Text variant="heading">{heading}</Text>
          {paragraphs.map((paragraph) => (
            // Large text must wrap an address, and a copy of it would include the break characters.
            <Text key={paragraph} selectable={!hasLargeText}>
              {hasLargeText ? addEmailBreaks(paragraph) : paragraph}
            </Text>
          ))}
          {links.map(({ label, url }) => (
            <Button
              key={url}
              label={label}
              variant="tinted"
              size="small"
              trailingIcon="open-outline"
              className="max-w-full self-start"
              onPress={() => (needsApproval ? setRequestedUrl(url) : openLink(url))}
            />
          ))}
          {links.some(({ url }) => url === failedUrl) && (
            <ErrorText message={t('video:linkFailed')} />
          )}
        </View>
      ))}
      <ParentApprovalSheet
        isVisible={requestedUrl !== null}
        message={t('legal.linkApproval')}
        onApprove={() => requestedUrl && openLink(requestedUrl)}
        onClose={() => setRequestedUrl(null)}
      />
    </Screen>
  );
}
