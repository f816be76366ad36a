export type PracticeParamList = {
  ClinicSetup: undefined;
  GstRate: undefined;
};
