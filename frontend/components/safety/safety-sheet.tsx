import { useInfiniteQuery } from '@tanstack/react-query';
import type { Person } from '@tuleruta/contract/schemas/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '@/components/shared/app-text';
import { Banner } from '@/components/shared/banner';
import { BottomSheet } from '@/components/shared/bottom-sheet';
import { Button } from '@/components/shared/button';
import { MenuGroup } from '@/components/shared/menu-group';
import { MenuRow } from '@/components/shared/menu-row';
import { useMessageText } from '@/hooks/chat/use-message-text';
import { useReportForm } from '@/hooks/safety/use-report-form';
import { blocksQuery } from '@/services/api/safety';
import type { ChatItem } from '@/services/chat/chat-items';
import { BlockFooter } from './block-footer';
import { ReportFields } from './report-fields';
import { ReportFooter } from './report-footer';

type Step = 'menu' | 'report' | 'reported' | 'block';

interface SafetySheetProps {
  person: Person;
  /** A route that `person` drives. */
  routeId?: string;
  /** A message that `person` sent. A report includes it. */
  message?: Pick<ChatItem, 'id' | 'body' | 'quickReply'>;
  initialStep?: Step;
  onBlocked?: () => void;
  onClose: () => void;
}

export function SafetySheet({
  person,
  routeId,
  message,
  initialStep = 'menu',
  onBlocked,
  onClose,
}: SafetySheetProps): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState(initialStep);
  const form = useReportForm({ userId: person.id, routeId, messageId: message?.id }, () =>
    setStep('reported'),
  );
  const { data: blocks } = useInfiniteQuery(blocksQuery);
  const isBlocked = blocks?.some(({ userId }) => userId === person.id) ?? false;
  const name = person.displayName;
  const messageText = useMessageText(message);
  const offersBlock = step === 'block' || (step === 'reported' && !isBlocked);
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

  const blockFooter = offersBlock && (
    <BlockFooter person={person} onBlocked={finishBlock} onCancel={onClose} />
  );

  return (
    <BottomSheet
      title={titles[step]}
      footer={step === 'report' ? <ReportFooter form={form} /> : blockFooter}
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
            label={t(routeId ? 'safety.report.route' : 'safety.report.person', { name })}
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
      {step === 'report' && <ReportFields form={form} name={name} messageText={messageText} />}
      {step === 'reported' && (
        <Banner
          icon="checkmark-circle"
          message={t(isBlocked ? 'safety.report.thanks' : 'safety.report.sent', { name })}
        />
      )}
      {offersBlock && <AppText color="muted">{t('safety.block.effects')}</AppText>}
    </BottomSheet>
  );
}
