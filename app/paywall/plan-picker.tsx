import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { RadioRow } from '@/components/ui/radio-row';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import {
  type PurchaseStatus,
  type Subscription,
  usePurchasePlanMutation,
  useRecoverPurchasesMutation,
  useRestorePurchasesMutation,
  useSubscriptionPlansQuery,
} from '@/hooks/use-subscription';
import { ApiError } from '@/lib/api/api-error';
import type { SubscriptionPlan } from '@/lib/store-billing';

interface PlanCardProps {
  plan: SubscriptionPlan;
  isSelected: boolean;
  onPress: () => void;
}

function PlanCard({ plan, isSelected, onPress }: PlanCardProps): ReactElement {
  const { t } = useTranslation('paywall');
  const { unit, count } = plan.period;

  return (
    <RadioRow
      isSelected={isSelected}
      onPress={onPress}
      className={`min-h-16 flex-wrap content-center rounded-card border-2 ${isSelected ? 'border-primaryText bg-primaryTint' : 'border-border bg-surface'}`}
    >
      <Text variant="bodyStrong" className="grow">
        {count === 1
          ? t(`singlePeriod.${unit}`)
          : t(`multiplePeriods.${unit}`, { periodCount: count })}
      </Text>
      <Text role="none" variant="heading" color={isSelected ? 'primaryText' : 'foreground'}>
        {plan.displayPrice}
      </Text>
    </RadioRow>
  );
}

interface PurchaseNoticeProps {
  result: PurchaseStatus | undefined;
  error: Error | null;
}

function PurchaseNotice({ result, error }: PurchaseNoticeProps): ReactElement | null {
  const { t } = useTranslation('paywall');

  if (error instanceof ApiError) return <ErrorBanner error={error} />;
  if (error) return <Banner tone="error" icon="alert-circle" message={t('storeFailed')} />;
  if (!result || result === 'active') return null;
  return <Banner tone="info" icon="information-circle" message={t(`notices.${result}`)} />;
}

/** The store's plans with the Subscribe and Restore actions. */
export function PlanPicker({ subscription }: { subscription: Subscription }): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const plans = useSubscriptionPlansQuery(subscription.productIds);
  const purchase = usePurchasePlanMutation(subscription.accountId);
  const restore = useRestorePurchasesMutation();
  const { mutate: recoverPurchases } = useRecoverPurchasesMutation();
  const [chosenProductId, setChosenProductId] = useState<string>();
  const productId = chosenProductId ?? plans.data?.[0]?.productId;
  const latestAttempt = restore.submittedAt > purchase.submittedAt ? restore : purchase;

  useEffect(() => recoverPurchases(), [recoverPurchases]);

  return (
    <>
      {plans.isPending && (
        <SkeletonGroup className="gap-2">
          <Skeleton className="h-16" />
          <Skeleton className="h-16" />
        </SkeletonGroup>
      )}
      {!plans.isPending && !productId && (
        <Banner
          tone="error"
          icon="alert-circle"
          message={t('plansUnavailable')}
          action={{ label: t('common:retry'), onPress: () => plans.refetch() }}
        />
      )}
      <View role="radiogroup" className="gap-2">
        {plans.data?.map((plan) => (
          <PlanCard
            key={plan.productId}
            plan={plan}
            isSelected={plan.productId === productId}
            onPress={() => setChosenProductId(plan.productId)}
          />
        ))}
      </View>
      <PurchaseNotice result={latestAttempt.data} error={latestAttempt.error} />
      <Button
        label={t('subscribe')}
        isLoading={purchase.isPending}
        isDisabled={!productId || restore.isPending}
        onPress={() => productId && purchase.mutate(productId)}
      />
      <Text variant="caption" color="muted" className="text-center">
        {t('renewalTerms')}
      </Text>
      <Button
        label={t('restore')}
        variant="outline"
        size="small"
        isLoading={restore.isPending}
        isDisabled={purchase.isPending}
        onPress={() => restore.mutate()}
      />
    </>
  );
}
