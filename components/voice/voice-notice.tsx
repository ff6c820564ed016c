import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpeechRecorder } from '@/hooks/use-speech-recorder';

import { PermissionBanner } from '../permission-banner';
import { MessageErrorBanner } from '../safety/message-error-banner';
import { Banner } from '../ui/banner';

/** Says why the last recording gave no text. */
export function VoiceNotice({ recorder }: { recorder: SpeechRecorder }): ReactElement {
  const { t } = useTranslation('voice');
  const { notice, transcriptionError } = recorder;

  if (notice === null) return <MessageErrorBanner error={transcriptionError} />;
  if (notice === 'denied') return <PermissionBanner message={t('denied')} />;
  return (
    <Banner tone={notice === 'tooShort' ? 'primary' : 'warning'} icon="mic" message={t(notice)} />
  );
}
