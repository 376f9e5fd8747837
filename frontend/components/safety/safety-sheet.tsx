import { useInfiniteQuery } from '@tanstack/react-query';
import type { Message } from '@tuleruta/contract/schemas/chat';
import type { Person } from '@tuleruta/contract/schemas/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '@/components/shared/banner';
import { BottomSheet } from '@/components/shared/bottom-sheet';
import { Button } from '@/components/shared/button';
import { MenuGroup } from '@/components/shared/menu-group';
import { MenuRow } from '@/components/shared/menu-row';
import { useReportForm } from '@/hooks/safety/use-report-form';
import { blocksQuery } from '@/services/api/safety';
import { BlockConfirmation } from './block-confirmation';
import { ReportFields } from './report-fields';

interface SafetySheetProps {
  person: Person;
  /** A route that `person` drives. */
  routeId?: string;
  /** A message that `person` sent. */
  messageId?: string;
  /** The latest message that `person` sent. A report about them includes it. */
  latestMessage?: Message;
  onBlocked?: () => void;
  onClose: () => void;
}

export function SafetySheet({
  person,
  routeId,
  messageId,
  latestMessage,
  onBlocked,
  onClose,
}: SafetySheetProps): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<'menu' | 'report' | 'reported' | 'block'>('menu');
  const form = useReportForm(
    { userId: person.id, routeId, messageId: messageId ?? latestMessage?.id },
    () => setStep('reported'),
  );
  const { data: blocks } = useInfiniteQuery(blocksQuery);
  const isBlocked = blocks?.some(({ userId }) => userId === person.id) ?? false;
  const name = person.displayName;
  const subjectKind = messageId ? 'message' : routeId ? 'route' : 'person';
  const titles = {
    menu: t('safety.open'),
    report: t('safety.report.title'),
    reported: t('safety.report.sentTitle'),
    block: t('safety.block.title', { name }),
  };

  function finishBlock(): void {
    onClose();
    onBlocked?.();
  }

  return (
    <BottomSheet
      title={titles[step]}
      hasUnsavedChanges={step === 'report' && form.details.value !== ''}
      onClose={onClose}
    >
      {step !== 'block' && (
        <Button
          variant="dangerOutlined"
          icon="call"
          label={t('safety.emergency')}
          onPress={() => Linking.openURL('tel:911')}
        />
      )}
      {step === 'menu' && (
        <MenuGroup>
          <MenuRow
            icon="flag-outline"
            label={t(`safety.report.${subjectKind}`, { name })}
            description={t('safety.report.summary')}
            onPress={() => setStep('report')}
          />
          {!isBlocked && (
            <MenuRow
              destructive
              icon="ban"
              label={t('safety.block.action', { name })}
              description={t('safety.block.summary')}
              onPress={() => setStep('block')}
            />
          )}
        </MenuGroup>
      )}
      {step === 'menu' && isBlocked && (
        <Banner tone="neutral" icon="ban" message={t('safety.block.alreadyBlocked', { name })} />
      )}
      {step === 'report' && <ReportFields form={form} name={name} latestMessage={latestMessage} />}
      {step === 'reported' && (
        <Banner
          icon="checkmark-circle"
          message={t(isBlocked ? 'safety.report.thanks' : 'safety.report.sent', { name })}
        />
      )}
      {((step === 'reported' && !isBlocked) || step === 'block') && (
        <>
          <BlockConfirmation person={person} onBlocked={finishBlock} />
          <Button variant="text" label={t('safety.report.skipBlock')} onPress={onClose} />
        </>
      )}
    </BottomSheet>
  );
}
