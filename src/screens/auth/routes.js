export const authRoutes = [
  {
    name: 'SignIn',
    getComponent: () => require('./SignInScreen').SignInScreen,
    options: { animationTypeForReplace: 'pop' },
  },
  { name: 'Register', getComponent: () => require('./RegisterScreen').RegisterScreen },
  {
    name: 'ForgotPassword',
    getComponent: () => require('./ForgotPasswordScreen').ForgotPasswordScreen,
  },
  {
    name: 'ResetPassword',
    getComponent: () => require('./ResetPasswordScreen').ResetPasswordScreen,
  },
];
