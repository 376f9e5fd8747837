import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/shared/choice-row';
import { Dialog } from '@/components/shared/dialog';
import { Column } from '@/components/shared/layout';
import { useProfileUpdate } from '@/hooks/use-profile-update';

const STATEMENTS = ['license', 'insurance', 'ownTrip'] as const;

interface DriverConfirmationDialogProps {
  onConfirmed: () => void;
  onClose: () => void;
}

export function DriverConfirmationDialog({
  onConfirmed,
  onClose,
}: DriverConfirmationDialogProps): ReactNode {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState({ license: false, insurance: false, ownTrip: false });
  const { mutate, isPending, error } = useProfileUpdate();

  return (
    <Dialog
      icon="shield-checkmark-outline"
      title={t('routeEditor.confirmation.title')}
      message={t('routeEditor.confirmation.body')}
      confirmButton={{
        label: t('routeEditor.confirmation.confirm'),
        disabled: !STATEMENTS.every((statement) => answers[statement]),
        loading: isPending,
        requiresConnection: true,
        onPress: () => mutate({ body: { confirmDriver: true } }, { onSuccess: onConfirmed }),
      }}
      error={error}
      onClose={onClose}
    >
      <Column gap="sm">
        {STATEMENTS.map((statement) => (
          <ChoiceRow
            key={statement}
            role="checkbox"
            label={t(`routeEditor.confirmation.${statement}`)}
            value={answers[statement]}
            onChange={(isChecked) => setAnswers({ ...answers, [statement]: isChecked })}
          />
        ))}
      </Column>
    </Dialog>
  );
}
