export type ProfileParamList = {
  EditProfile: undefined;
  Permissions: undefined;
  DataCredits: undefined;
  DeleteAccount: undefined;
};
