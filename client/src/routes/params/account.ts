export type AccountParams = {
  EditProfile: undefined;
  Settings: undefined;
  Terms: undefined;
  Privacy: undefined;
  Support: undefined;
  Licences: undefined;
  ExportData: undefined;
  DeleteAccount: undefined;
};
