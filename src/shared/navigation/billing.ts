export type BillingParamList = {
  CollectPayment: { appointmentId: string };
  Receipt: { appointmentId: string };
  CounterSummary: undefined;
};
