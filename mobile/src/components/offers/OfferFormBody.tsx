import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { OfferArrivalFields } from './OfferArrivalFields';
import { type OfferFieldsProps, OfferPriceFields } from './OfferPriceFields';
import { LIMITS } from '../../forms/limits';
import { spacing } from '../../theme/layout';
import { bodyStyles } from '../ui/ScrollBody';
import { TextField } from '../ui/TextField';

/** `children` precede the fields. */
export function OfferFormBody({ form, children }: OfferFieldsProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const isNoteFocused = useRef(false);
  // The keyboard shrinks the viewport and the note grows while typing. Both would hide its last line.
  const revealNote = () => {
    if (isNoteFocused.current) scrollRef.current?.scrollToEnd({ animated: false });
  };
  const handleNoteFocus = () => {
    isNoteFocused.current = true;
    revealNote();
  };
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealNote}
      onContentSizeChange={revealNote}
      contentContainerStyle={[bodyStyles.content, styles.content]}
    >
      {children}
      <OfferPriceFields form={form} />
      <OfferArrivalFields form={form} />
      <TextField
        control={form.control}
        name="note"
        label={t('provider.offerForm.note')}
        characterLimit={LIMITS.noteLength}
        multiline
        onFocus={handleNoteFocus}
        onBlur={() => (isNoteFocused.current = false)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
