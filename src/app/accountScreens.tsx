import {CodeEntryScreen} from '@/features/auth/ui/CodeEntryScreen';
import {EmailEntryScreen} from '@/features/auth/ui/EmailEntryScreen';
import {NewAccountScreen} from '@/features/auth/ui/NewAccountScreen';
import {NewPasswordScreen} from '@/features/auth/ui/NewPasswordScreen';
import {SignInScreen} from '@/features/auth/ui/SignInScreen';
import {AboutScreen} from '@/features/settings/ui/AboutScreen';
import {ChangePasswordScreen} from '@/features/settings/ui/ChangePasswordScreen';
import {DeleteAccountScreen} from '@/features/settings/ui/DeleteAccountScreen';
import {FuelPricesScreen} from '@/features/settings/ui/FuelPricesScreen';
import {SettingsScreen} from '@/features/settings/ui/SettingsScreen';
import {UserNameScreen} from '@/features/settings/ui/UserNameScreen';
import {DeleteTeamScreen} from '@/features/team/ui/DeleteTeamScreen';
import {TeamNameScreen} from '@/features/team/ui/TeamNameScreen';
import {TeamScreen} from '@/features/team/ui/TeamScreen';
import {TeamSetupScreen} from '@/features/team/ui/TeamSetupScreen';
import {Stack} from './Stack';

export const SIGN_IN_SCREENS = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="EmailEntry" component={EmailEntryScreen} />
    <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    <Stack.Screen name="NewAccount" component={NewAccountScreen} />
    <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
  </>
);

export const TEAM_SETUP_SCREENS = (
  <>
    <Stack.Screen name="TeamSetup" component={TeamSetupScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

export const ACCOUNT_SCREENS = (
  <>
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen name="TeamName" component={TeamNameScreen} />
    <Stack.Screen name="DeleteTeam" component={DeleteTeamScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="FuelPrices" component={FuelPricesScreen} />
    <Stack.Screen name="UserName" component={UserNameScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
