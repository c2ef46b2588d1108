import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { ContactFields } from '../../components/auth/ContactFields';
import { RoleChoice, type SelectableRole } from '../../components/auth/RoleChoice';
import { Button } from '../../components/ui/Button';
import { Hint } from '../../components/ui/Hint';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Column } from '../../components/ui/Stack';
import { useDiscardConfirmation } from '../../components/ui/useDiscardConfirmation';
import { useContactForm } from '../../hooks/useContactForm';
import type { ScreenProps } from '../../navigation/routes';
import { clearApplicationDraft } from '../../stores/applicationDraft';
import { useCurrentUser } from '../../stores/session';

export function EditAccountScreen({ navigation }: ScreenProps<'EditAccount'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [newRole, setNewRole] = useState<SelectableRole>();
  const [isSaved, setIsSaved] = useState(false);
  const isRoleChanged = newRole !== undefined && newRole !== user?.role;
  const { form, submit, isSubmitting } = useContactForm((savedUser) => {
    // An application holds the name, and a change of role deletes it.
    void queryClient.resetQueries({ queryKey: queryKeys.ownProvider });
    if (savedUser.role === 'customer') clearApplicationDraft();
    setIsSaved(true);
  });
  const discardSheet = useDiscardConfirmation((form.formState.isDirty || isRoleChanged) && !isSaved);

  // In an effect, so that the discard confirmation is already off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  if (!user) return null;
  const isNameLocked = user.role === 'provider' && !user.canChangeRole;
  const deletesApplication = newRole === 'customer' && user.providerStatus !== null;
  return (
    <Screen
      header={<ScreenHeader title={t('settings.edit.title')} />}
      footer={
        <Button label={t('common.save')} isLoading={isSubmitting} onPress={() => submit({ role: newRole })} />
      }
    >
      <ScrollBody gap="lg">
        <ContactFields
          control={form.control}
          isNameLocked={isNameLocked}
          hasPhone={user.role !== 'reviewer'}
        />
        {user.canChangeRole && (
          <Column gap="sm">
            <RoleChoice value={newRole ?? user.role} onChange={setNewRole} />
            {deletesApplication ? (
              <Hint tone="warning" text={t('settings.edit.applicationWarning')} />
            ) : (
              <Hint text={t('settings.edit.roleHint')} />
            )}
          </Column>
        )}
      </ScrollBody>
      {discardSheet}
    </Screen>
  );
}
