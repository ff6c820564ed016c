import { Image } from 'expo-image';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { MessageErrorBanner } from '@/components/safety/message-error-banner';
import { SafetyOverlay } from '@/components/safety/safety-overlay';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useDeviceServices } from '@/hooks/use-device-services';
import { useUploadPhotoMutation } from '@/hooks/use-photos';
import { hasErrorCode } from '@/lib/api/api-error';
import type { Photo } from '@/lib/api/lesson-types';

import { getPhotoProblemInput } from './photo-problem-input';
import { PhotoPickerNotice } from './photo-picker-notice';
import { PhotoProgress } from './photo-progress';
import { PhotoTips } from './photo-tips';
import { SubmissionFeedback } from './submission-feedback';
import { usePhotoPicker } from './use-photo-picker';
import { useProblemSubmission } from './use-problem-submission';

/** Sending the same photo again would fail in the same way. */
const RETAKE_CODES = [
  'photo_invalid',
  'photo_too_large',
  'photo_unreadable',
  'photo_has_no_problems',
];

/** Uploads a photo, and keeps it on screen until it leads to a problem. */
export function PhotoScreen({ navigation, route }: RootScreenProps<'Photo'>): ReactElement {
  const { t } = useTranslation(['photo', 'ask']);
  const { uri } = route.params;
  const { deleteLocalFile } = useDeviceServices();
  const [sentFraction, setSentFraction] = useState(0);
  const upload = useUploadPhotoMutation(setSentFraction);
  const submission = useProblemSubmission({ transition: 'popTo' });
  const picker = usePhotoPicker((newUri) => navigation.replace('Photo', { uri: newUri }));
  const photo = upload.data?.photo;
  const isWorking = upload.isIdle || upload.isPending || submission.mutation.isPending;
  const needsRetake = RETAKE_CODES.some((code) => hasErrorCode(upload.error, code));

  function openProblems({ id, problems: [firstProblem, ...otherProblems] }: Photo): void {
    if (firstProblem && otherProblems.length === 0) {
      submission.submitProblem(getPhotoProblemInput(id, firstProblem));
    } else {
      navigation.replace('ProblemSelect', { photoId: id });
    }
  }

  function sendPhoto(): void {
    if (photo) openProblems(photo);
    else upload.mutate(uri, { onSuccess: (reply) => reply.photo && openProblems(reply.photo) });
  }

  const sendOnOpen = useEffectEvent(sendPhoto);
  useEffect(() => sendOnOpen(), []);
  useEffect(() => () => deleteLocalFile(uri), [deleteLocalFile, uri]);

  const footer = isWorking ? (
    <PhotoProgress sentFraction={upload.isSuccess ? 1 : sentFraction} />
  ) : (
    <>
      {photo && <Button label={t('ask:solve')} onPress={sendPhoto} />}
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          variant={needsRetake ? 'primary' : 'tinted'}
          icon="camera"
          label={t('retake')}
          isLoading={picker.isPreparing}
          onPress={() => picker.pickPhoto('camera')}
        />
        <IconButton
          variant="tinted"
          size="large"
          icon="images"
          label={t('library')}
          onPress={() => picker.pickPhoto('library')}
        />
      </View>
    </>
  );

  const preview = (
    <View className="mb-4 min-h-40 grow">
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={t('title')}
        contentFit="contain"
        style={{ flex: 1 }}
      />
    </View>
  );

  return (
    <>
      <Screen
        header={<Header isOnHero title={t('title')} onBack={() => navigation.goBack()} />}
        hero={{ content: preview, isExpanded: true }}
        footer={footer}
        className="-mb-3"
      >
        <MessageErrorBanner
          hasLearnerWords={false}
          error={upload.error}
          onRetry={needsRetake ? undefined : sendPhoto}
        />
        <SubmissionFeedback submission={submission} onRetry={sendPhoto} />
        <PhotoPickerNotice notice={picker.notice} />
        {needsRetake && <PhotoTips />}
      </Screen>
      <SafetyOverlay />
    </>
  );
}
