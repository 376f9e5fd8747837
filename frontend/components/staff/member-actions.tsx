import type { Member } from '@tuleruta/contract/schemas/staff';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/button';
import { Row } from '@/components/shared/layout';
import type { MemberAction } from '@/hooks/staff/use-member-action';
import { MemberActionSheet } from './member-action-sheet';

function getAvailableActions({ suspended, isStaff }: Member): MemberAction[] {
  if (suspended) return ['reinstate'];
  return isStaff ? ['grantPro'] : ['grantPro', 'suspend'];
}

export function MemberActions({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const [openAction, setOpenAction] = useState<MemberAction | null>(null);
  return (
    <>
      <Row wrap>
        {getAvailableActions(member).map((action) => (
          <Button
            key={action}
            compact
            variant={action === 'suspend' ? 'dangerOutlined' : 'tinted'}
            label={t(`staff.actions.${action}.label`)}
            requiresConnection
            onPress={() => setOpenAction(action)}
          />
        ))}
      </Row>
      {openAction && (
        <MemberActionSheet
          member={member}
          action={openAction}
          onClose={() => setOpenAction(null)}
        />
      )}
    </>
  );
}
