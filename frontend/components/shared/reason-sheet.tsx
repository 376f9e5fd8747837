import { LIMITS } from '@tuleruta/contract/limits';
import { PRESET_REASONS, type PresetReason } from '@tuleruta/contract/preset-reasons';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/services/language';
import { AppText } from './app-text';
import { ErrorBanner } from './banner';
import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import { ChoiceRow } from './choice-row';
import { TextField } from './text-field';

interface ReasonSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  /** Common reasons, which fill the text field in one tap. */
  presets?: PresetReason[];
  reasonLabel?: string;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  mutation: { isPending: boolean; error: unknown };
  onConfirm: (reason: string) => void;
  onClose: () => void;
}

/** Confirms an action that takes an optional reason. */
export function ReasonSheet({
  title,
  message,
  presets = [],
  reasonLabel,
  confirmLabel,
  confirmVariant = 'danger',
  mutation,
  onConfirm,
  onClose,
  children,
}: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [reason, setReason] = useState('');
  const suggestions = presets.map((preset) => PRESET_REASONS[preset][language]);
  const footer = (
    <>
      <ErrorBanner error={mutation.error} />
      <Button
        variant={confirmVariant}
        label={confirmLabel}
        loading={mutation.isPending}
        requiresConnection
        onPress={() => onConfirm(reason)}
      />
    </>
  );

  return (
    <BottomSheet
      title={title}
      footer={footer}
      hasUnsavedChanges={reason !== '' && !suggestions.includes(reason)}
      onClose={onClose}
    >
      <AppText color="muted">{message}</AppText>
      {children}
      {suggestions.map((suggestion) => (
        <ChoiceRow
          key={suggestion}
          role="radio"
          label={suggestion}
          value={reason === suggestion}
          onChange={(isSelected) => setReason(isSelected ? suggestion : '')}
        />
      ))}
      <TextField
        label={reasonLabel ?? t('common.optionalReason')}
        value={reason}
        onChange={setReason}
        characterLimit={LIMITS.note.max}
        multiline
      />
    </BottomSheet>
  );
}
