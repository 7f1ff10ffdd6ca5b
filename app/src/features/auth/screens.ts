import type { ScreenTable } from '../../navigation/screenDefinition';
import { SignInScreen } from './SignInScreen';

export type AuthParams = { SignIn: undefined };

export const authScreens: ScreenTable<AuthParams> = {
  SignIn: { path: 'sign-in', access: 'user', component: SignInScreen },
};
