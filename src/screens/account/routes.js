import { GOOGLE_RETURN_PATH } from './googleReturnPath';

export const stackRoutes = [
  {
    name: 'Account',
    getComponent: () => require('./AccountScreen').AccountScreen,
    path: 'account',
  },
  {
    name: 'ChangePassword',
    getComponent: () => require('./ChangePasswordScreen').ChangePasswordScreen,
    path: 'account/password',
  },
  {
    name: 'DeleteAccount',
    getComponent: () => require('./DeleteAccountScreen').DeleteAccountScreen,
    path: 'account/delete',
  },
  {
    name: 'GoogleResult',
    getComponent: () => require('./GoogleResultScreen').GoogleResultScreen,
    path: `${GOOGLE_RETURN_PATH}/:feature(spreadsheet|calendar)`,
  },
];
