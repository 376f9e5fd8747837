import { closeOverlay, goBack, openTab, pressControl, type TourStop } from './steps';

export const DRIVER_STOPS: TourStop[] = [
  { name: 'driver home', steps: [], expectedText: 'myRoutes.freeUsage' },
  {
    name: 'complete a ride',
    file: 'components/rides/completion-sheet.tsx',
    steps: [pressControl('rides.completion.markToday')],
    expectedText: 'rides.completion.title',
  },
  {
    name: 'route limit',
    file: 'components/pro/upgrade-dialog.tsx',
    steps: [closeOverlay, pressControl('myRoutes.add')],
    expectedText: 'pro.upgrade.body',
  },
  {
    name: 'pro plans',
    file: 'app/pro.tsx',
    steps: [pressControl('pro.seePro')],
    expectedText: 'pro.plans.yearly.price',
  },
  {
    name: 'route options',
    file: 'components/my-routes/route-options-sheet.tsx',
    steps: [goBack, pressControl('myRoutes.options')],
    expectedText: 'myRoutes.pauseHint',
  },
  {
    name: 'pause a route',
    file: 'components/my-routes/rider-warning-dialog.tsx',
    steps: [pressControl('myRoutes.pause')],
    expectedText: 'myRoutes.warning.pause.body',
  },
  {
    name: 'delete a route',
    steps: [closeOverlay, pressControl('myRoutes.delete')],
    expectedText: 'myRoutes.warning.delete.body',
  },
  {
    name: 'own route',
    steps: [closeOverlay, pressControl('myRoutes.preview')],
    expectedText: 'routeDetail.ownRoute',
  },
  {
    name: 'edit route',
    file: 'app/route/[id]/edit.tsx',
    steps: [pressControl('routeDetail.edit')],
    expectedText: 'routeEditor.saveChanges',
  },
  {
    name: 'riders on route',
    file: 'app/route/[id]/riders.tsx',
    steps: [goBack, goBack, pressControl('myRoutes.riders')],
    expectedText: 'routeRiders.catchUp.title',
  },
  {
    name: 'pickup',
    file: 'components/route-riders/pickup-sheet.tsx',
    steps: [pressControl('routeRiders.pickup.actionFor')],
    expectedText: 'routeRiders.pickup.message',
  },
  {
    name: 'remove a rider',
    file: 'components/route-riders/remove-rider-sheet.tsx',
    steps: [closeOverlay, pressControl('routeRiders.remove.actionFor')],
    expectedText: 'routeRiders.remove.message',
  },
  {
    name: 'history',
    file: 'app/history.tsx',
    steps: [closeOverlay, pressControl('history.title')],
    expectedText: 'history.description.driver',
  },
  {
    name: 'week, driving',
    steps: [goBack, goBack, pressControl('week.title')],
    expectedText: 'week.status.driver',
  },
  { name: 'inbox', steps: [goBack, openTab('requests')], expectedText: 'inbox.groups.pending' },
  {
    name: 'decline',
    file: 'components/inbox/decline-sheet.tsx',
    steps: [pressControl('inbox.decline')],
    expectedText: 'inbox.declineSheet.body',
  },
  {
    name: 'car',
    file: 'app/settings/car.tsx',
    steps: [closeOverlay, openTab('profile'), pressControl('profile.car.title')],
    expectedText: 'profile.car.plateHint',
  },
];

export const FORMER_PRO_DRIVER_STOPS: TourStop[] = [
  {
    name: 'pro ended',
    file: 'components/pro/expiry-prompt.tsx',
    steps: [],
    expectedText: 'pro.expired.body',
  },
  {
    name: 'routes to keep',
    file: 'app/keep-routes.tsx',
    steps: [pressControl('pro.keep.choose')],
    expectedText: 'pro.keep.selectedCount',
  },
  {
    name: 'route limit, swap',
    steps: [goBack, pressControl('myRoutes.add')],
    expectedText: 'pro.upgrade.swapBody',
  },
  {
    name: 'pro active',
    steps: [
      pressControl('pro.seePro'),
      pressControl('pro.plans.yearly.name', 'radio'),
      pressControl('pro.plans.yearly.subscribe'),
    ],
    expectedText: 'pro.states.renews',
  },
];
