// Every screen, dialog and sheet. Each stop's steps start where the previous stop ended.

import type { TourAccounts } from './scene';
import {
  closeOverlay,
  enterSentCode,
  enterText,
  goBack,
  openLink,
  openTab,
  pickPlace,
  pressControl,
  selectTime,
  type Label,
  type Step,
} from './steps';

export interface TourStop {
  name: string;
  /** The route, dialog or sheet that this stop covers, relative to frontend/. */
  file?: string;
  steps: Step[];
  /** Visible once the stop has loaded. */
  expectedText: Label;
}

const NEWCOMER_EMAIL = 'nora@example.org';

/** The stops of each account, starting from Home. The newcomer starts signed out. */
export const TOUR: Record<keyof TourAccounts, TourStop[]> = {
  newcomer: [
    { name: 'welcome', steps: [], expectedText: 'signIn.title' },
    {
      name: 'welcome, refused',
      steps: [enterText('signIn.contact', 'nora@'), pressControl('signIn.sendCode')],
      expectedText: 'problems.NOT_AN_EMAIL',
    },
    {
      name: 'code',
      steps: [enterText('signIn.contact', NEWCOMER_EMAIL), pressControl('signIn.sendCode')],
      expectedText: 'signIn.codeTitle',
    },
    {
      name: 'profile setup',
      steps: [enterSentCode(NEWCOMER_EMAIL)],
      expectedText: 'profile.setupTitle',
    },
    {
      name: 'search form',
      file: 'app/(tabs)/index.tsx',
      steps: [
        enterText('profile.name', 'Nora Ruiz'),
        pressControl('profile.acceptTerms', 'checkbox'),
        pressControl('profile.finish'),
      ],
      expectedText: 'search.form.earliest',
    },
    {
      name: 'notices, empty',
      steps: [pressControl('notices.title')],
      expectedText: 'notices.empty.title',
    },
    {
      name: 'my requests, empty',
      steps: [closeOverlay, openTab('requests')],
      expectedText: 'myRequests.empty.title',
    },
    {
      name: 'inbox, empty',
      steps: [pressControl('common.roles.driver', 'radio')],
      expectedText: 'inbox.empty.title',
    },
    { name: 'chats, empty', steps: [openTab('chat')], expectedText: 'chat.list.emptyTitle' },
    {
      name: 'history, empty',
      steps: [openTab('profile'), pressControl('history.title')],
      expectedText: 'history.empty.title',
    },
    { name: 'week, empty', steps: [pressControl('week.title')], expectedText: 'week.empty.title' },
    {
      name: 'my routes, empty',
      steps: [pressControl('week.empty.action')],
      expectedText: 'myRoutes.empty.title',
    },
    {
      name: 'new route',
      file: 'app/route/new.tsx',
      steps: [pressControl('myRoutes.add')],
      expectedText: 'routeEditor.newTitle',
    },
    {
      name: 'new route, refused',
      steps: [pressControl('routeEditor.saveRoute')],
      expectedText: 'routeEditor.invalidFields',
    },
    {
      name: 'place picker',
      file: 'components/places/place-picker.tsx',
      steps: [pressControl('places.placeholder.origin')],
      expectedText: 'places.useLocation',
    },
    {
      name: 'place credits',
      file: 'components/places/data-credits.tsx',
      steps: [pressControl('places.credits.title')],
      expectedText: 'places.credits.text',
    },
    {
      name: 'place not found',
      steps: [closeOverlay, enterText('places.searchLabel', 'zzqqxx')],
      expectedText: 'places.notFound.title',
    },
    {
      name: 'pin on the map',
      steps: [pressControl('places.chooseOnMap')],
      expectedText: 'places.pin.hint',
    },
    {
      name: 'public spots',
      steps: [pressControl('places.pin.confirm')],
      expectedText: 'places.publicSpots.title',
    },
    {
      name: 'place matches',
      steps: [
        pressControl('places.publicSpots.distance'),
        pressControl('places.placeholder.destination'),
        enterText('places.searchLabel', 'SCK1'),
      ],
      expectedText: /Amazon SCK1/,
    },
    {
      name: 'driver confirmation',
      file: 'components/route-editor/driver-confirmation-dialog.tsx',
      steps: [
        pressControl(/Amazon SCK1/),
        pressControl(/Monday|lunes/, 'checkbox'),
        selectTime('routeEditor.fields.departTime', '05:00'),
        pressControl('routeEditor.fairShare.use'),
        pressControl('routeEditor.saveRoute'),
      ],
      expectedText: 'routeEditor.confirmation.title',
    },
    {
      name: 'discard changes',
      file: 'components/shared/discard-dialog.tsx',
      steps: [closeOverlay, goBack],
      expectedText: 'common.discard.title',
    },
  ],
  rider: [
    { name: 'rider home', steps: [], expectedText: 'rides.next.rider' },
    {
      name: 'results',
      steps: [
        ...pickPlace('places.placeholder.origin', 'Delta College'),
        ...pickPlace('places.placeholder.destination', 'Amazon SCK1'),
        pressControl('search.form.submit'),
      ],
      expectedText: 'search.order',
    },
    {
      name: 'route detail',
      file: 'app/route/[id]/index.tsx',
      steps: [pressControl(/Lupe/)],
      expectedText: 'routeDetail.request.days',
    },
    {
      name: 'safety menu',
      file: 'components/safety/safety-sheet.tsx',
      steps: [pressControl('safety.open')],
      expectedText: 'safety.emergency',
    },
    {
      name: 'block',
      steps: [pressControl('safety.block.action')],
      expectedText: 'safety.block.effects',
    },
    {
      name: 'report',
      steps: [closeOverlay, pressControl('safety.open'), pressControl('safety.report.route')],
      expectedText: 'safety.report.privacy',
    },
    {
      name: 'report sent',
      steps: [
        pressControl('safety.report.reasons.other', 'radio'),
        pressControl('safety.report.send'),
      ],
      expectedText: 'safety.report.sent',
    },
    {
      name: 'route detail, requested',
      steps: [
        closeOverlay,
        pressControl('routeDetail.request.send'),
        pressControl('requests.status.pending'),
      ],
      expectedText: 'routeDetail.alreadyRequested',
    },
    {
      name: 'no results',
      steps: [
        goBack,
        openTab('home'),
        pressControl('search.edit'),
        selectTime('search.form.earliest', '08:30'),
        selectTime('search.form.latest', '09:00'),
        pressControl('search.form.submit'),
      ],
      expectedText: 'search.empty.widen_one',
    },
    {
      name: 'alert saved',
      steps: [pressControl('search.alerts.save')],
      expectedText: 'search.alerts.saved',
    },
    {
      name: 'notices',
      file: 'components/notices/notice-sheet.tsx',
      steps: [pressControl('notices.title')],
      expectedText: /Rosa/,
    },
    {
      name: 'my requests',
      file: 'app/(tabs)/requests.tsx',
      steps: [closeOverlay, openTab('requests')],
      expectedText: 'myRequests.groups.pending',
    },
    {
      name: 'drop days',
      file: 'components/my-requests/drop-days-sheet.tsx',
      steps: [pressControl('myRequests.dropDays.title')],
      expectedText: 'myRequests.dropDays.body',
    },
    {
      name: 'cancel request',
      file: 'components/my-requests/cancel-request-sheet.tsx',
      steps: [closeOverlay, pressControl('common.cancel')],
      expectedText: 'myRequests.cancel.foundRide',
    },
    {
      name: 'chats',
      file: 'app/(tabs)/chats.tsx',
      steps: [closeOverlay, openTab('chat')],
      expectedText: /ahí te veo/,
    },
    { name: 'chat, empty', steps: [pressControl(/Lupe/)], expectedText: 'chat.emptyTitle' },
    {
      name: 'chat',
      file: 'app/chat/[id].tsx',
      steps: [goBack, pressControl(/Rosa/)],
      expectedText: /por la esquina/,
    },
    {
      name: 'message options',
      file: 'components/chat/message-actions-sheet.tsx',
      steps: [pressControl(/ahí te veo/)],
      expectedText: 'chat.actions.copy',
    },
    {
      name: 'profile',
      file: 'app/(tabs)/profile.tsx',
      steps: [closeOverlay, goBack, openTab('profile')],
      expectedText: 'profile.groups.driving',
    },
    {
      name: 'week',
      file: 'app/week.tsx',
      steps: [pressControl('week.title')],
      expectedText: 'week.status.rider',
    },
    {
      name: 'skip a date',
      file: 'components/week/skip-sheet.tsx',
      steps: [pressControl('week.skip.action')],
      expectedText: 'week.skip.message.rider',
    },
    {
      name: 'time off',
      file: 'components/week/time-off-sheet.tsx',
      steps: [closeOverlay, pressControl('week.timeOff.title')],
      expectedText: 'week.timeOff.message',
    },
    {
      name: 'calendar',
      file: 'components/week/calendar-sheet.tsx',
      steps: [closeOverlay, pressControl('week.calendar.title')],
      expectedText: 'week.calendar.create',
    },
    {
      name: 'calendar link',
      steps: [pressControl('week.calendar.create')],
      expectedText: 'week.calendar.linkHint',
    },
    {
      name: 'revoke calendar link',
      file: 'components/week/calendar-link-panel.tsx',
      steps: [pressControl('week.calendar.revoke')],
      expectedText: 'week.calendar.revokeMessage',
    },
    {
      name: 'edit profile',
      file: 'app/settings/profile.tsx',
      steps: [closeOverlay, closeOverlay, goBack, pressControl('profile.edit')],
      expectedText: 'profile.nameHint',
    },
    {
      name: 'settings',
      file: 'app/settings/index.tsx',
      steps: [goBack, pressControl('settings.title')],
      expectedText: 'settings.languageHint',
    },
    {
      name: 'notification settings',
      file: 'app/settings/notifications.tsx',
      steps: [pressControl('settings.notifications.title')],
      expectedText: 'settings.notifications.pushGroup',
    },
    {
      name: 'change e-mail',
      file: 'app/settings/contact.tsx',
      steps: [goBack, pressControl('settings.contact.email')],
      expectedText: 'settings.contact.explanation',
    },
    {
      name: 'change e-mail, codes',
      steps: [
        enterText('settings.contact.new.email', 'ana@example.org'),
        pressControl('settings.contact.sendCodes'),
      ],
      expectedText: 'settings.contact.startOver',
    },
    {
      name: 'blocked people',
      file: 'app/settings/blocks.tsx',
      steps: [goBack, pressControl('common.discard.confirm'), pressControl('safety.blocks.title')],
      expectedText: 'safety.blocks.since',
    },
    {
      name: 'credits',
      file: 'components/settings/about-group.tsx',
      steps: [goBack, pressControl('settings.credits.title')],
      expectedText: 'settings.credits.fontsText',
    },
    {
      name: 'sign out',
      file: 'components/settings/end-session-dialog.tsx',
      steps: [closeOverlay, pressControl(/^(Sign out|Cerrar sesión)$/)],
      expectedText: 'settings.signOut.message',
    },
    {
      name: 'sign out everywhere',
      steps: [closeOverlay, pressControl('settings.signOutEverywhere.action')],
      expectedText: 'settings.signOutEverywhere.message',
    },
    {
      name: 'delete account',
      steps: [closeOverlay, pressControl('settings.deleteAccount.action')],
      expectedText: 'settings.deleteAccount.message',
    },
  ],
  driver: [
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
  ],
  formerProDriver: [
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
  ],
  staff: [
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
  ],
};
