import type { Routes } from '../../navigation/routes';
import { NewPasswordScreen } from './screens/NewPasswordScreen';
import { RequestCodeScreen } from './screens/RequestCodeScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';
import { StartScreen } from './screens/StartScreen';
import { VerifyCodeScreen } from './screens/VerifyCodeScreen';

export type CodePurpose = 'signIn' | 'resetPassword';

export type AuthParams = {
    Start: undefined;
    SignUp: { email: string } | undefined;
    SignIn: { email: string } | undefined;
    RequestCode: { email: string; purpose: CodePurpose };
    VerifyCode: { email: string; purpose: CodePurpose; resendAt: number };
    NewPassword: { customToken: string; purpose: CodePurpose };
};

export const authRoutes: Routes<AuthParams> = {
    Start: StartScreen,
    SignUp: SignUpScreen,
    SignIn: SignInScreen,
    RequestCode: RequestCodeScreen,
    VerifyCode: VerifyCodeScreen,
    NewPassword: NewPasswordScreen,
};
