import { type ComponentType, useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProviderAccount, UserResponse } from '../../api/schema';
import { ApplicationReview } from '../../components/application/ApplicationReview';
import { AreaPicker } from '../../components/application/AreaPicker';
import { IdentityField } from '../../components/application/IdentityField';
import { NameFields } from '../../components/application/NameFields';
import { PortfolioFields } from '../../components/application/PortfolioFields';
import { ReviewerReason } from '../../components/application/ReviewerReason';
import { ServiceFieldPicker } from '../../components/application/ServiceFieldPicker';
import { Button } from '../../components/ui/Button';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { Row } from '../../components/ui/Stack';
import { StepProgress } from '../../components/ui/StepProgress';
import { APPLICATION_STEPS, type ApplicationStepName, REVIEW_STEP_INDEX } from '../../forms/providerForm';
import { useOwnProvider } from '../../hooks/ownProvider';
import { useApplicationForm } from '../../hooks/useApplicationForm';
import type { ScreenProps } from '../../navigation/routes';
import { clearApplicationDraft } from '../../stores/applicationDraft';
import { useCurrentUser } from '../../stores/session';

const STEP_COUNT = REVIEW_STEP_INDEX + 1;

const STEP_COMPONENTS: Record<ApplicationStepName, ComponentType> = {
  name: NameFields,
  fields: ServiceFieldPicker,
  areas: AreaPicker,
  portfolio: PortfolioFields,
  identity: IdentityField,
};

interface ApplicationFormProps {
  user: UserResponse;
  /** The application that was submitted earlier, if any. */
  provider?: ProviderAccount;
  onSubmitted(): void;
}

function ApplicationForm({ user, provider, onSubmitted }: ApplicationFormProps) {
  const { t } = useTranslation();
  const { form, stepIndex, setStepIndex, completeStep, submit, isSubmitting } = useApplicationForm(
    user,
    provider,
    onSubmitted,
  );
  const step = APPLICATION_STEPS[stepIndex];
  const StepFields = step && STEP_COMPONENTS[step.name];
  const progressLabel = t('application.progress', { number: stepIndex + 1, total: STEP_COUNT });

  const stepButtons = (
    <Row align="stretch">
      {stepIndex > 0 && (
        <Button
          variant="secondary"
          label={t('application.previous')}
          onPress={() => setStepIndex(stepIndex - 1)}
        />
      )}
      <Button grows label={t('common.continue')} onPress={() => void completeStep()} />
    </Row>
  );
  const submitButton = (
    <Button label={t('application.submit')} isLoading={isSubmitting} onPress={() => void submit()} />
  );
  return (
    <Screen
      header={
        <>
          <ScreenHeader
            overline={progressLabel}
            title={t(`application.steps.${step?.name ?? 'review'}.title`)}
          />
          <StepProgress label={progressLabel} completedCount={stepIndex + 1} stepCount={STEP_COUNT} />
        </>
      }
      footer={step ? stepButtons : submitButton}
    >
      <FormProvider {...form}>
        <ScrollBody key={stepIndex} gap="lg">
          {StepFields ? (
            <StepFields />
          ) : (
            <>
              <ReviewerReason reason={provider?.rejectReason} />
              <ApplicationReview onOpenStep={setStepIndex} />
            </>
          )}
        </ScrollBody>
      </FormProvider>
    </Screen>
  );
}

export function ProviderApplicationScreen({ navigation }: ScreenProps<'ProviderApplication'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useOwnProvider();
  const isApproved = user?.providerStatus === 'approved';

  // A pending application can be approved while it is being edited.
  useEffect(() => {
    if (!isApproved) return;
    clearApplicationDraft();
    navigation.popTo('Tabs', { screen: 'Inbox' });
  }, [isApproved, navigation]);

  if (!user) return null;
  if (user.providerStatus && !query.data) {
    return (
      <QueryFallbackScreen
        title={t('settings.provider.application')}
        query={query}
        skeleton={<SkeletonRows count={APPLICATION_STEPS.length} />}
        errorTitle={t('common.loadErrors.application')}
      />
    );
  }
  return (
    <ApplicationForm
      user={user}
      provider={user.providerStatus ? query.data : undefined}
      onSubmitted={() => navigation.popTo('Tabs', { screen: 'Inbox' })}
    />
  );
}
