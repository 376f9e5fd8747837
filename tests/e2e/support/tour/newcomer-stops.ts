import {
  closeOverlay,
  enterSentCode,
  enterText,
  goBack,
  openTab,
  pressControl,
  selectTime,
  type TourStop,
} from './steps';

const NEWCOMER_EMAIL = 'nora@example.org';

export const NEWCOMER_STOPS: TourStop[] = [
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
    name: 'place not found',
    steps: [enterText('places.searchLabel', 'zzqqxx')],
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
];
