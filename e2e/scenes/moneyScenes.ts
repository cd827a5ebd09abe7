import {
  holdSubmit,
  openClientWithDebts,
  openPartlyPaidBooking,
  pressSave,
  searchWithoutResults,
  stayOnFirstScreen,
} from './steps';
import type { Scene, SceneStep } from './types';

const pressRecord: SceneStep = (app) => app.press(app.texts.payments.recordAmount);

const openPayment: SceneStep = async (app) => {
  await openPartlyPaidBooking(app);
  await app.press('Sinal');
};

export const moneyScenes: Scene[] = [
  {
    name: 'dashboard',
    user: 'operator',
    open: stayOnFirstScreen,
    dataPath: /^\/dashboard$/,
    hasEmptyState: true,
  },
  {
    name: 'payment-picker',
    user: 'operator',
    open: (app) => app.press(app.texts.dashboard.shortcuts.recordPayment),
    dataPath: /^\/bookings$/,
    hasEmptyState: true,
    states: { 'no-results': searchWithoutResults },
  },
  {
    name: 'record-payment',
    user: 'operator',
    open: async (app) => {
      await openPartlyPaidBooking(app);
      await app.press(app.texts.payments.record);
    },
    states: {
      submitting: holdSubmit(pressRecord),
      refused: async (app) => {
        await app.fill(app.texts.payments.fields.amount, '250');
        await pressRecord(app);
      },
      unconfirmed: async (app) => {
        await app.page.route('**/payments', (route) => route.fulfill({ status: 500 }));
        await pressRecord(app);
      },
      success: async (app) => {
        await app.page.route('**/payments', (route) =>
          route.fulfill({ status: 201, json: route.request().postDataJSON() }),
        );
        await pressRecord(app);
      },
    },
  },
  {
    name: 'batch-payment',
    user: 'operator',
    open: async (app) => {
      await openClientWithDebts(app);
      await app.press(app.texts.payments.record);
      await app.fill(app.texts.payments.fields.amount, '1000');
    },
    states: { adjustment: (app) => app.press(app.texts.payments.batch.adjust) },
  },
  {
    name: 'payment-detail',
    user: 'operator',
    open: openPayment,
    dataPath: /^\/payments\/./,
    isRecord: true,
    states: { voiding: (app) => app.press(app.texts.payments.voiding.action) },
  },
  {
    name: 'payment-edit',
    user: 'operator',
    open: async (app) => {
      await openPayment(app);
      await app.press(app.texts.payments.edit);
    },
  },
  {
    name: 'finance',
    user: 'operator',
    open: (app) => app.openTab('Finance'),
    dataPath: /^\/finance\//,
    hasEmptyState: true,
  },
  {
    name: 'received',
    user: 'operator',
    open: (app) => app.press(app.texts.dashboard.receivedIn),
    dataPath: /^\/finance\//,
    hasEmptyState: true,
  },
  {
    name: 'receivable',
    user: 'operator',
    open: async (app) => {
      await app.openTab('Finance');
      await app.press(app.texts.finance.indicators.receivable);
    },
    hasEmptyState: true,
  },
  {
    name: 'open-balances',
    user: 'operator',
    open: (app) => app.press(app.texts.dashboard.unpaid),
    dataPath: /^\/finance\/open-balances$/,
    states: { 'no-results': searchWithoutResults },
  },
  {
    name: 'expense-form',
    user: 'operator',
    open: (app) => app.press(app.texts.dashboard.shortcuts.recordExpense),
    states: {
      'field-errors': pressSave,
      booking: (app) => app.press(app.texts.finance.expense.booking.none),
    },
  },
];
