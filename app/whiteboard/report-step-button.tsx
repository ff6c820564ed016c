import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { type ReportReason, type StepPath, useReportMutation } from '@/hooks/use-steps';

const REPORT_REASONS: ReportReason[] = ['incorrect', 'confusing', 'inappropriate'];

export function ReportStepButton({ stepPath }: { stepPath: StepPath }): ReactElement {
  const { t } = useTranslation(['whiteboard', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const report = useReportMutation(stepPath);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <IconButton
        icon={report.isSuccess ? 'flag' : 'flag-outline'}
        color="muted"
        label={t('report.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t('report.title')} onClose={closeSheet}>
        <ErrorBanner error={report.error} />
        {report.isSuccess ? (
          <>
            <Banner tone="success" icon="checkmark-circle" message={t('report.thanks')} />
            <Button label={t('common:done')} onPress={closeSheet} />
          </>
        ) : (
          REPORT_REASONS.map((reason) => (
            <Button
              key={reason}
              variant="tinted"
              label={t(`report.reasons.${reason}`)}
              isDisabled={report.isPending}
              isLoading={report.isPending && report.variables === reason}
              onPress={() => report.mutate(reason)}
            />
          ))
        )}
      </Sheet>
    </>
  );
}
