import { AccountScreen } from './AccountScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { GoogleResultScreen } from './GoogleResultScreen';
import { GOOGLE_RETURN_PATH } from './googleReturnPath';

export const stackRoutes = [
  { name: 'Account', component: AccountScreen, path: 'account' },
  { name: 'ChangePassword', component: ChangePasswordScreen, path: 'account/password' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'account/delete' },
  {
    name: 'GoogleResult',
    component: GoogleResultScreen,
    path: `${GOOGLE_RETURN_PATH}/:feature(spreadsheet|calendar)`,
  },
];
