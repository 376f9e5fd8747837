import { closeOverlay, goBack, openLink, openTab, pressControl, type TourStop } from './steps';

export const STAFF_STOPS: TourStop[] = [
  {
    name: 'staff reports',
    file: 'app/staff/index.tsx',
    steps: [openTab('profile'), pressControl('staff.title')],
    expectedText: 'staff.reports.copy',
  },
  {
    name: 'close a report',
    file: 'components/staff/close-report-sheet.tsx',
    steps: [pressControl('staff.reports.close')],
    expectedText: 'staff.reports.closeMessage',
  },
  {
    name: 'staff member',
    file: 'app/staff/[id].tsx',
    steps: [closeOverlay, pressControl('staff.reports.openPerson')],
    expectedText: 'staff.people.joined',
  },
  {
    name: 'suspend',
    file: 'components/staff/member-action-sheet.tsx',
    steps: [pressControl('staff.actions.suspend.label')],
    expectedText: 'staff.actions.suspend.message',
  },
  {
    name: 'grant pro',
    steps: [closeOverlay, pressControl('staff.actions.grantPro.label')],
    expectedText: 'staff.actions.until',
  },
  {
    name: 'staff log',
    steps: [
      pressControl('staff.actions.grantPro.label'),
      goBack,
      pressControl('staff.sections.log', 'radio'),
    ],
    expectedText: 'staff.log.kinds.grant_pro',
  },
  {
    name: 'staff people',
    steps: [pressControl('staff.sections.people', 'radio')],
    expectedText: 'staff.people.joined',
  },
  {
    name: 'staff overview',
    steps: [pressControl('staff.sections.overview', 'radio')],
    expectedText: 'staff.overview.seatsFilled',
  },
  {
    name: 'route not found',
    steps: [openLink('/route/00000000-0000-4000-8000-000000000000')],
    expectedText: 'routeDetail.missing.title',
  },
  {
    name: 'page not found',
    file: 'app/+not-found.tsx',
    steps: [openLink('/no-such-page')],
    expectedText: 'common.notFound.title',
  },
];
