import {
  holdSubmit,
  openClientWithDebts,
  openPartlyPaidBooking,
  pressSave,
  searchWithoutResults,
  stayOnFirstScreen,
} from './steps';
import type { Scene, SceneStep } from './types';

const openNewBooking: SceneStep = (app) => app.press(app.texts.dashboard.shortcuts.newBooking);

export const bookingScenes: Scene[] = [
  {
    name: 'bookings',
    user: 'operator',
    open: (app) => app.openTab('Bookings'),
    dataPath: /^\/bookings$/,
    hasEmptyState: true,
    states: {
      'custom-period': (app) =>
        app.page.getByRole('radio', { name: app.texts.bookings.filter.periods.custom }).click(),
    },
  },
  {
    name: 'booking-detail',
    user: 'operator',
    open: openPartlyPaidBooking,
    dataPath: /^\/bookings\/./,
    isRecord: true,
    states: {
      status: (app) => app.press(app.texts.bookings.status.change),
      cancellation: async (app) => {
        await app.press(app.texts.bookings.status.change);
        await app.press(app.texts.bookings.status.actions.cancelled);
      },
      deletion: async (app) => {
        await app.press(app.texts.common.moreActions);
        await app.press(app.texts.bookings.deletion.action);
      },
    },
  },
  { name: 'booking-map', user: 'operator', open: (app) => app.press('08:30 Rafael Nogueira') },
  {
    name: 'booking-form',
    user: 'operator',
    open: openNewBooking,
    states: {
      'field-errors': pressSave,
      driver: (app) => app.press(app.texts.bookings.noDriver),
    },
  },
  {
    name: 'booking-edit',
    user: 'operator',
    open: async (app) => {
      await openPartlyPaidBooking(app);
      await app.press(app.texts.common.edit);
    },
    states: {
      submitting: holdSubmit(pressSave),
      discard: async (app) => {
        await app.fill(app.texts.bookings.fields.flight, 'LA 3000');
        await app.press(app.texts.common.close);
      },
    },
  },
  {
    name: 'client-picker',
    user: 'operator',
    open: async (app) => {
      await openNewBooking(app);
      await app.press(app.texts.bookings.form.chooseClient);
    },
    hasEmptyState: true,
    states: { 'inline-client': (app) => app.press(app.texts.clients.new) },
  },
  {
    name: 'clients',
    user: 'operator',
    open: (app) => app.openTab('Clients'),
    dataPath: /^\/clients$/,
    hasEmptyState: true,
    states: { 'no-results': searchWithoutResults },
  },
  {
    name: 'client-detail',
    user: 'operator',
    open: openClientWithDebts,
    dataPath: /^\/clients\/./,
    isRecord: true,
    states: {
      'deletion-refused': async (app) => {
        await app.press(app.texts.common.moreActions);
        await app.press(app.texts.clients.deletion.action);
        await app.page.getByRole('alertdialog').waitFor();
        await app.press(app.texts.clients.deletion.action);
      },
    },
  },
  {
    name: 'client-form',
    user: 'operator',
    open: (app) => app.press(app.texts.dashboard.shortcuts.newClient),
    states: { 'field-errors': pressSave },
  },
  { name: 'driver-dashboard', user: 'driver', open: stayOnFirstScreen, dataPath: /^\/bookings$/ },
  {
    name: 'driver-bookings',
    user: 'driver',
    open: (app) => app.openTab('Bookings'),
    dataPath: /^\/bookings$/,
  },
  {
    name: 'trip-start',
    user: 'driver',
    open: openPartlyPaidBooking,
    dataPath: /^\/bookings\/./,
    isRecord: true,
    states: { 'field-error': (app) => app.press(app.texts.trips.start) },
  },
  { name: 'trip-finish', user: 'driver', open: (app) => app.press(app.texts.trips.openTrip) },
  { name: 'driver-more', user: 'driver', open: (app) => app.openTab('More') },
];
