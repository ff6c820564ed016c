import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { type LegalDocumentName, LEGAL_TITLE_KEYS } from '@/lib/legal-documents';

import { Text } from './ui/text';

const DOCUMENTS: LegalDocumentName[] = ['terms', 'privacy'];

interface LegalLinksProps {
  onOpen: (document: LegalDocumentName) => void;
}

export function LegalLinks({ onOpen }: LegalLinksProps): ReactElement {
  const { t } = useTranslation('common');

  return (
    <View className="flex-row flex-wrap justify-center">
      {DOCUMENTS.map((document) => (
        <Pressable
          key={document}
          role="link"
          onPress={() => onOpen(document)}
          className="min-h-11 justify-center px-3 active:opacity-60"
        >
          <Text variant="captionStrong" color="primaryText" className="underline">
            {t(LEGAL_TITLE_KEYS[document])}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
