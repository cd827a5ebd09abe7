import {
  holdSubmit,
  openFromMore,
  pressSave,
  searchWithoutResults,
  stayOnFirstScreen,
} from './steps';
import type { Scene, SceneStep } from './types';

const submitSignIn: SceneStep = async (app) => {
  await app.fill(app.texts.auth.email, 'nobody@example.com');
  await app.fill(app.texts.auth.password, 'wrong-password');
  await app.press(app.texts.auth.signIn.submit);
};

const openDriver: SceneStep = async (app) => {
  await openFromMore(app, app.texts.drivers.description);
  await app.press('Anderson Lima');
};

export const accountScenes: Scene[] = [
  {
    name: 'sign-in',
    user: null,
    open: stayOnFirstScreen,
    states: {
      'wrong-credentials': submitSignIn,
      submitting: holdSubmit(submitSignIn),
      unreachable: async (app) => {
        await app.device.setOffline(true);
        await submitSignIn(app);
      },
    },
  },
  {
    name: 'sign-up',
    user: null,
    open: (app) => app.press(app.texts.auth.signIn.createAccount),
    states: { 'field-errors': (app) => app.press(app.texts.auth.signUp.submit) },
  },
  { name: 'join', user: null, open: (app) => app.press(app.texts.auth.signIn.join) },
  {
    name: 'password-reset',
    user: null,
    open: (app) => app.press(app.texts.auth.signIn.forgotPassword),
    states: {
      'code-sent': async (app) => {
        await app.fill(app.texts.auth.email, 'nobody@example.com');
        await app.press(app.texts.auth.reset.sendCode);
      },
    },
  },
  {
    name: 'more',
    user: 'operator',
    open: (app) => app.openTab('More'),
    states: {
      language: (app) => app.press(app.texts.company.language.title),
      'sign-out': (app) => app.press(app.texts.auth.signOut.confirm),
    },
  },
  {
    name: 'company-profile',
    user: 'operator',
    open: (app) => openFromMore(app, app.texts.company.profile.title),
    dataPath: /^\/company$/,
    hasEmptyState: true,
    states: {
      'field-error': async (app) => {
        await app.fill(app.texts.company.profile.taxId, '111.111.111-11');
        await pressSave(app);
      },
    },
  },
  {
    name: 'contract-terms',
    user: 'operator',
    open: (app) => openFromMore(app, app.texts.company.terms.title),
    dataPath: /^\/company$/,
  },
  {
    name: 'change-password',
    user: 'operator',
    open: (app) => openFromMore(app, app.texts.company.password.title),
    states: { 'field-errors': (app) => app.press(app.texts.auth.reset.submit) },
  },
  {
    name: 'delete-account',
    user: 'operator',
    open: (app) => openFromMore(app, app.texts.company.deletion.title),
  },
  {
    name: 'drivers',
    user: 'operator',
    open: (app) => openFromMore(app, app.texts.drivers.description),
    dataPath: /^\/drivers$/,
    hasEmptyState: true,
    states: { 'no-results': searchWithoutResults },
  },
  {
    name: 'driver-detail',
    user: 'operator',
    open: openDriver,
    dataPath: /^\/drivers\/./,
    isRecord: true,
  },
  {
    name: 'driver-form',
    user: 'operator',
    open: async (app) => {
      await openFromMore(app, app.texts.drivers.description);
      await app.press(app.texts.drivers.new);
    },
    states: { 'field-errors': pressSave },
  },
];
