import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shared/screen';
import { TopBar } from '@/components/shared/top-bar';
import { ActionLog } from '@/components/staff/action-log';
import { MemberSearch } from '@/components/staff/member-search';
import { OverviewCharts } from '@/components/staff/overview-charts';
import { ReportQueue } from '@/components/staff/report-queue';
import { SectionPicker, type StaffSection } from '@/components/staff/section-picker';

export default function StaffScreen(): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<StaffSection>('reports');
  return (
    <Screen>
      <TopBar title={t('staff.title')}>
        <SectionPicker
          sections={['reports', 'people', 'overview', 'log']}
          value={section}
          onChange={setSection}
        />
      </TopBar>
      {section === 'reports' && <ReportQueue />}
      {section === 'people' && <MemberSearch />}
      {section === 'overview' && <OverviewCharts />}
      {section === 'log' && <ActionLog />}
    </Screen>
  );
}
