import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/shared/query-fallback';
import { Screen } from '@/components/shared/screen';
import { ScrollPage } from '@/components/shared/scroll-page';
import { TopBar } from '@/components/shared/top-bar';
import { ActionLog } from '@/components/staff/action-log';
import { MemberActions } from '@/components/staff/member-actions';
import { MemberCard } from '@/components/staff/member-card';
import { ReportQueue } from '@/components/staff/report-queue';
import { SectionPicker, type StaffSection } from '@/components/staff/section-picker';
import { getMemberQuery } from '@/services/api/staff';

export default function StaffMemberScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getMemberQuery(id));
  const [section, setSection] = useState<StaffSection>('reports');
  const History = section === 'reports' ? ReportQueue : ActionLog;
  const member = query.data;

  return (
    <Screen>
      <TopBar title={member?.displayName || t('staff.title')} />
      {member ? (
        <History
          userId={id}
          header={
            <>
              <MemberCard member={member}>
                <MemberActions member={member} />
              </MemberCard>
              <SectionPicker sections={['reports', 'log']} value={section} onChange={setSection} />
            </>
          }
        />
      ) : (
        <ScrollPage>
          <QueryFallback query={query} />
        </ScrollPage>
      )}
    </Screen>
  );
}
