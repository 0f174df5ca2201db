export type AuthParams = {
  Welcome: undefined;
  Code: { email: string };
  FirstRun: undefined;
};
