import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/account/EditProfileScreen';
import { ExportDataScreen } from '../../screens/account/ExportDataScreen';
import { PrivacyScreen, SupportScreen, TermsScreen } from '../../screens/account/textScreens';
import { LicencesScreen } from '../../screens/account/LicencesScreen';
import { SettingsScreen } from '../../screens/account/SettingsScreen';
import type { Screens } from '../params';
import type { AccountParams } from '../params/account';

export const accountScreens: Screens<AccountParams> = {
  EditProfile: EditProfileScreen,
  Settings: SettingsScreen,
  Terms: TermsScreen,
  Privacy: PrivacyScreen,
  Support: SupportScreen,
  Licences: LicencesScreen,
  ExportData: ExportDataScreen,
  DeleteAccount: DeleteAccountScreen,
};
