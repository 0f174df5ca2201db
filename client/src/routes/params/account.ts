export type AccountParams = {
  EditProfile: undefined;
  Settings: undefined;
  Terms: undefined;
  Privacy: undefined;
};
