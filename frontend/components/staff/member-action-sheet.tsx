import { addDays } from '@tuleruta/contract/calendar';
import type { Member } from '@tuleruta/contract/schemas/staff';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/shared/date-time/date-field';
import { ReasonSheet } from '@/components/shared/reason-sheet';
import { useMemberAction, type MemberAction } from '@/hooks/staff/use-member-action';
import { useToday } from '@/hooks/use-now';
import { showToast } from '@/services/toast';

const DEFAULT_GRANT_DAYS = 30;
const MAX_GRANT_DAYS = 365;

interface MemberActionSheetProps {
  member: Member;
  action: MemberAction;
  onClose: () => void;
}

export function MemberActionSheet({ member, action, onClose }: MemberActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [until, setUntil] = useState(addDays(today, DEFAULT_GRANT_DAYS));
  const mutation = useMemberAction(action, member.id, () => {
    showToast(t('staff.actions.done'));
    onClose();
  });
  const label = t(`staff.actions.${action}.label`);

  return (
    <ReasonSheet
      title={label}
      message={t(`staff.actions.${action}.message`, { name: member.displayName })}
      reasonLabel={t('staff.actions.note')}
      confirmLabel={label}
      confirmVariant={action === 'suspend' ? 'danger' : 'primary'}
      mutation={mutation}
      onConfirm={(note) => mutation.mutate({ note, until })}
      onClose={onClose}
    >
      {action === 'grantPro' && (
        <DateField
          label={t('staff.actions.until')}
          value={until}
          onChange={setUntil}
          minDate={today}
          maxDate={addDays(today, MAX_GRANT_DAYS)}
        />
      )}
    </ReasonSheet>
  );
}
